import { formatDecimalInput, formatVnd } from '@/domain/format/formatNumber';
import { createNumberSchema, parseDecimal, parseVnd, parseWeightKg } from '@/domain/parseNumber';

import { createRandomInteger } from '../../tests/support/createRandomInteger';

describe('parseWeightKg', () => {
  test.each([
    ['2,5', 2.5],
    ['2.5', 2.5],
    [' 2,5 ', 2.5],
    ['\u200B2,5\u00A0', 2.5],
    ['2,5 kg', 2.5],
    ['3KG', 3],
    ['2 ký'.normalize('NFD'), 2],
    [',5', 0.5],
    ['2,', 2],
    ['0,125', 0.125],
    ['1000', 1000],
    ['1 000', 1000],
    ['1.000,5', 1000.5],
    ['1,000.5', 1000.5],
  ])('reads %j as %d', (input, expected) => {
    expect(parseWeightKg(input)).toEqual({ ok: true, value: expected });
  });

  test.each([
    ['', 'required'],
    [' \uFEFF', 'required'],
    ['1.000', 'ambiguous_number'],
    ['2,500', 'ambiguous_number'],
    ['kg', 'invalid_number'],
    ['-2', 'invalid_number'],
    ['1e3', 'invalid_number'],
    ['2 5', 'invalid_number'],
    ['1.000.5', 'invalid_number'],
    ['500 g', 'invalid_number'],
    ['1234567890123456', 'invalid_number'],
  ])('refuses %j with %s', (input, expected) => {
    expect(parseWeightKg(input)).toEqual({ ok: false, code: expected });
  });
});

describe('parseVnd', () => {
  test.each([
    ['1.250.000', 1_250_000],
    ['1,250,000', 1_250_000],
    ['1 250 000', 1_250_000],
    ['850.000', 850_000],
    ['850000đ', 850_000],
    ['850.000 VND', 850_000],
    ['0', 0],
  ])('reads %j as %d', (input, expected) => {
    expect(parseVnd(input)).toEqual({ ok: true, value: expected });
  });

  test.each(['1,5', '1.25.000', '1.250,000', '-850.000', '850k'])('refuses %j', (input) => {
    expect(parseVnd(input)).toEqual({ ok: false, code: 'invalid_number' });
  });
});

describe.each(['vi', 'en'] as const)('round trip in %s', (language) => {
  test('parseVnd inverts formatVnd', () => {
    const getRandomInteger = createRandomInteger(1);
    for (let index = 0; index < 300; index++) {
      const expected = getRandomInteger(10 ** (1 + (index % 9)));
      expect(parseVnd(formatVnd(expected, language))).toEqual({ ok: true, value: expected });
    }
  });

  test('parseDecimal inverts formatDecimalInput', () => {
    const getRandomInteger = createRandomInteger(2);
    for (let index = 0; index < 300; index++) {
      const expected = getRandomInteger(1_000_000) / 10 ** (index % 4);
      expect(parseDecimal(formatDecimalInput(expected, language))).toEqual({
        ok: true,
        value: expected,
      });
    }
  });
});

test('createNumberSchema reports the error code as the issue message', () => {
  const actual = createNumberSchema(parseWeightKg).safeParse('1.000');
  expect(actual.error?.issues).toMatchObject([{ message: 'ambiguous_number' }]);
});
