const VIETNAMESE_NUMBER = /^\+84(\d{2})(\d{3,4})(\d{4})$/;
/** No calling code starts with another, so the codes of one and two digits decide its length. */
const INTERNATIONAL_NUMBER =
  /^(\+(?:[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3}))(\d{2,}?)(\d{3})?(\d{4})$/;

/**
 * Groups the digits of an E.164 number for reading. Any other text is unchanged. Each country's own
 * grouping would take libphonenumber, which adds 210 KB to the bundle.
 */
export function formatInternationalPhone(phone: string): string {
  return INTERNATIONAL_NUMBER.exec(phone)?.slice(1).filter(Boolean).join(' ') ?? phone;
}

/** Spells an E.164 number as it is dialled in Vietnam. */
export function formatPhone(phone: string): string {
  return VIETNAMESE_NUMBER.test(phone)
    ? phone.replace(VIETNAMESE_NUMBER, '0$1 $2 $3')
    : formatInternationalPhone(phone);
}
