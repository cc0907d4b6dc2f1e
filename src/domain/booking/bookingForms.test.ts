import type { CheckedItem } from '@/api/generated';

import { applyDraftChange, type BookingDraft, buildRefusalChange } from './bookingDraft';
import {
  buildMissingLines,
  calculateTypedValue,
  EMPTY_DECLARATION_LINE,
  goodsFormSchema,
  mergeCheckedItems,
  toGoodsValues,
} from './goodsForm';
import { EMPTY_PARCEL_VALUES, quoteFormSchema, toParcelValues } from './parcelForm';

const QUOTE_VALUES = { ...EMPTY_PARCEL_VALUES, destination_code: 'JP', weight_kg: '2,5' };
const SWEATER: CheckedItem = {
  name: 'Áo len',
  item_kind: 'clothing',
  category: 'clothing',
  verdict: 'allowed',
  note: '',
  description_en: 'Sweater',
  hs_code: '6110',
};

describe('quoteFormSchema', () => {
  test('omits blank dimensions', () => {
    const expected = { destination_code: 'JP', weight_kg: 2.5, packages: 1 };
    expect(quoteFormSchema.parse(QUOTE_VALUES)).toEqual(expected);
  });

  test('requires the other sides once one is typed', () => {
    const dimensions_cm = { length: '50', width: '', height: ' ' };
    const actual = quoteFormSchema.safeParse({ ...QUOTE_VALUES, dimensions_cm }).error?.issues;
    expect(actual).toMatchObject([
      { path: ['dimensions_cm', 'width'], message: 'required' },
      { path: ['dimensions_cm', 'height'], message: 'required' },
    ]);
  });

  test.each(['vi', 'en'] as const)('reads back a parcel that was prefilled in %s', (language) => {
    const dimensions_cm = { length: 50.5, width: 40, height: 1.125 };
    const expected = { destination_code: 'JP', weight_kg: 2.125, packages: 3, dimensions_cm };
    const values = { ...expected, ...toParcelValues(expected, language) };
    expect(quoteFormSchema.parse(values)).toEqual(expected);
  });
});

describe('goodsFormSchema', () => {
  test('reads back a prefilled declaration', () => {
    const line = { description: 'Tea', quantity: 1000, unit_value_vnd: 850_000, hs_code: '0902' };
    const expected = {
      goods_description: 'Trà',
      declaration: { purpose: 'sale' as const, lines: [line] },
    };
    expect(goodsFormSchema.parse(toGoodsValues(expected))).toEqual(expected);
  });

  test('ignores the lines of a declaration that is switched off', () => {
    const actual = goodsFormSchema.parse({
      goods_description: 'Trà',
      hasDeclaration: false,
      declaration: { purpose: 'gift', lines: [EMPTY_DECLARATION_LINE] },
    });
    expect(actual).toEqual({ goods_description: 'Trà' });
  });
});

test('mergeCheckedItems keeps the stricter of two verdicts for one item', () => {
  const expected: CheckedItem = { ...SWEATER, name: 'áo len', verdict: 'prohibited' };
  expect(mergeCheckedItems([SWEATER], [expected])).toEqual([expected]);
});

test('mergeCheckedItems keeps two typed items of one kind', () => {
  const expected = [SWEATER, { ...SWEATER, name: 'Quần jean' }];
  expect(mergeCheckedItems([], expected)).toEqual(expected);
});

test('buildMissingLines skips an item that a line already describes', () => {
  expect(buildMissingLines([SWEATER], buildMissingLines([SWEATER], []))).toEqual([]);
});

test('buildMissingLines skips an item whose line was reworded', () => {
  const line = { ...EMPTY_DECLARATION_LINE, description: 'Wool cardigan', hs_code: '6110' };
  expect(buildMissingLines([SWEATER], [line])).toEqual([]);
});

test('calculateTypedValue leaves out an incomplete line', () => {
  const line = { ...EMPTY_DECLARATION_LINE, quantity: '2', unit_value_vnd: '1.250.000' };
  expect(calculateTypedValue([line, { ...line, quantity: '' }])).toBe(2_500_000);
});

describe('applyDraftChange', () => {
  const draft = {
    receiver: { country_code: 'JP', city: 'Osaka' },
    quote: { id: 'quote' },
    scanId: 'scan',
  } as BookingDraft;

  test('drops the quote and the scan for another country', () => {
    const actual = applyDraftChange(draft, { receiver: { ...draft.receiver, country_code: 'AU' } });
    expect([actual.quote, actual.scanId]).toEqual([undefined, undefined]);
  });

  test('keeps the quote and the scan for another city', () => {
    const actual = applyDraftChange(draft, { receiver: { ...draft.receiver, city: 'Nagoya' } });
    expect([actual.quote, actual.scanId]).toEqual([draft.quote, draft.scanId]);
  });
});

test.each([
  [['declaration.lines.0.hs_code', 'receiver.postcode'], 'destination'],
  [['mode'], 'quote'],
  [['receiver.phone'], 'contacts'],
  [['sender.line'], 'contacts'],
  [['scan_id'], 'goods'],
  [['id'], undefined],
])('buildRefusalChange opens the first step that edits %j', (fields, expected) => {
  const actual = buildRefusalChange(fields.map((field) => ({ field, code: 'invalid' })));
  expect(actual?.step).toBe(expected);
});
