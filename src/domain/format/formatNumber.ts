import type { Language } from '@/api/generated';

const SEPARATORS = { vi: { group: '.', decimal: ',' }, en: { group: ',', decimal: '.' } };
export const NO_BREAK_SPACE = '\u00A0';

/** Formats `value` with group separators and at most two fraction digits: `1.250,5`. */
export function formatNumber(value: number, language: Language): string {
  const { group, decimal } = SEPARATORS[language];
  const [integerPart = '', fractionPart] = String(Number(value.toFixed(2))).split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, group);
  return fractionPart ? `${groupedPart}${decimal}${fractionPart}` : groupedPart;
}

/** Formats `value` as the text of a field, such that `parseDecimal` returns the same value. */
export function formatDecimalInput(value: number, language: Language): string {
  // The trailing zero keeps three fraction digits from reading as a thousands group.
  return String(value)
    .replace(/\.\d{3}$/, '$&0')
    .replace('.', SEPARATORS[language].decimal);
}

export function formatVnd(amountVnd: number, language: Language): string {
  return `${formatNumber(amountVnd, language)}${NO_BREAK_SPACE}₫`;
}

export function formatWeightKg(weightKg: number, language: Language): string {
  return `${formatNumber(weightKg, language)}${NO_BREAK_SPACE}kg`;
}

/** Formats `2–4`, or one number when both bounds are equal. */
export function formatRange(minimum: number, maximum: number): string {
  return minimum === maximum ? String(minimum) : `${minimum}–${maximum}`;
}
