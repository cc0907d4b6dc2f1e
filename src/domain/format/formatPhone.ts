const VIETNAMESE_NUMBER = /^\+84(\d{2})(\d{3,4})(\d{4})$/;

/** Spells a Vietnamese E.164 number as it is dialled there. Any other number is unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(VIETNAMESE_NUMBER, '0$1 $2 $3');
}
