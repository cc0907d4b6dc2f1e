import { formatDate, formatDateTime, formatDayRange, formatListTime } from './formatDate';
import { formatVnd, formatWeightKg } from './formatNumber';

test.each([
  [1_250_000, 'vi', '1.250.000\u00A0₫'],
  [1_250_000, 'en', '1,250,000\u00A0₫'],
  [0, 'vi', '0\u00A0₫'],
  [-110_000, 'vi', '-110.000\u00A0₫'],
] as const)('formatVnd formats %d in %s as %s', (amountVnd, language, expected) => {
  expect(formatVnd(amountVnd, language)).toBe(expected);
});

test.each([
  [2.5, 'vi', '2,5\u00A0kg'],
  [2.5, 'en', '2.5\u00A0kg'],
  [16, 'vi', '16\u00A0kg'],
  [40 / 3, 'vi', '13,33\u00A0kg'],
] as const)('formatWeightKg formats %d in %s as %s', (weightKg, language, expected) => {
  expect(formatWeightKg(weightKg, language)).toBe(expected);
});

test.each([
  ['vi', '08/01 09:12'],
  ['en', '8\u00A0Jan 09:12'],
] as const)('formatDateTime in %s gives %s', (language, expected) => {
  expect(formatDateTime(new Date(2027, 0, 8, 9, 12).toISOString(), language)).toBe(expected);
});

test('formatDate keeps the calendar day of a date without a time', () => {
  expect(formatDate('2027-01-01', 'vi')).toBe('01/01/2027');
});

test.each([
  ['2027-01-11', '2027-01-13', '11–\u206013\u00A0thg\u00A01'],
  ['2027-01-11', '2027-01-11', '11\u00A0thg\u00A01'],
  ['2027-01-30', '2027-02-02', '30\u00A0thg\u00A01 – 2\u00A0thg\u00A02'],
])('formatDayRange formats %s to %s as %s', (start, end, expected) => {
  expect(formatDayRange(start, end, 'vi')).toBe(expected);
});

test.each([
  ['2027-01-11T07:05:00', '07:05'],
  ['2027-01-10T23:59:00', '10\u00A0thg\u00A01'],
  ['2026-12-31T10:00:00', '31/12/2026'],
])('formatListTime on 11 January 2027 formats %s as %s', (isoDate, expected) => {
  expect(formatListTime(isoDate, 'vi', new Date(2027, 0, 11, 12))).toBe(expected);
});
