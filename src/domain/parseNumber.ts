import { z } from 'zod';

import { cleanText } from './text';

export type NumberErrorCode = 'required' | 'invalid_number' | 'ambiguous_number';
type ParsedNumber = { ok: true; value: number } | { ok: false; code: NumberErrorCode };

/** Fifteen digits are exact in a double. */
const MAX_DIGIT_COUNT = 15;
const DECIMAL = /^(\d+[.,]?|\d*[.,]\d+)$/;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*$/;
const GROUPED_DECIMAL = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?!\2)[.,](\d+)$/;
const AMBIGUOUS_DECIMAL = /^[1-9]\d{0,2}[.,]\d{3}$/;

const removeNonDigits = (text: string) => text.replace(/\D/g, '');

function convertToNumber(numeral: string): ParsedNumber {
  if (removeNonDigits(numeral).length > MAX_DIGIT_COUNT) {
    return { ok: false, code: 'invalid_number' };
  }
  return { ok: true, value: Number(numeral) };
}

/**
 * Parses a non-negative number with a decimal comma or point. One separator before exactly three
 * digits (`1.000`) is a decimal mark in English and a group separator in Vietnamese, so it fails.
 */
export function parseDecimal(input: string): ParsedNumber {
  const text = cleanText(input);
  if (text === '') return { ok: false, code: 'required' };
  if (AMBIGUOUS_DECIMAL.test(text)) return { ok: false, code: 'ambiguous_number' };
  if (DECIMAL.test(text)) return convertToNumber(text.replace(',', '.'));
  if (GROUPED_INTEGER.test(text)) return convertToNumber(removeNonDigits(text));

  const [, integerPart, , fractionPart] = GROUPED_DECIMAL.exec(text) ?? [];
  if (!integerPart) return { ok: false, code: 'invalid_number' };
  return convertToNumber(`${removeNonDigits(integerPart)}.${fractionPart}`);
}

/** Parses a decimal with an optional unit. The server checks the range. */
export function parseWeightKg(input: string): ParsedNumber {
  return parseDecimal(cleanText(input).replace(/(\d) ?(kg|ký|kí|cân)$/i, '$1'));
}

/** Parses whole đồng with an optional currency sign. Separators must group three digits. */
export function parseVnd(input: string): ParsedNumber {
  const text = cleanText(input).replace(/(\d) ?(₫|đ|d|đồng|vn[dđ])$/i, '$1');
  if (text === '') return { ok: false, code: 'required' };
  if (/^\d+$/.test(text) || GROUPED_INTEGER.test(text)) {
    return convertToNumber(removeNonDigits(text));
  }
  return { ok: false, code: 'invalid_number' };
}

/** Adapts `parseNumber` to a form field's schema. The issue's message is the error code. */
export function createNumberSchema(parseNumber: (input: string) => ParsedNumber) {
  return z.string().transform((input, context) => {
    const result = parseNumber(input);
    if (result.ok) return result.value;
    context.addIssue({ code: 'custom', message: result.code });
    return z.NEVER;
  });
}
