import { z } from 'zod';

import type { CheckedItem, Order, Verdict } from '@/api/generated';
import { zDeclarationPurpose } from '@/api/generated/zod.gen';

import { formatNumber } from './formatNumber';
import type { Language } from './language';
import { createNumberSchema, parseDecimal, parseVnd } from './parseNumber';
import { cleanText } from './text';

const lineValuesSchema = z.object({
  description: z.string(),
  quantity: z.string(),
  unit_value_vnd: z.string(),
  hs_code: z.string(),
});

/** The goods step's fields as typed. The lines are kept while `hasDeclaration` is off. */
export const goodsValuesSchema = z.object({
  goods_description: z.string(),
  hasDeclaration: z.boolean(),
  declaration: z.object({ purpose: zDeclarationPurpose, lines: z.array(lineValuesSchema) }),
});

export type GoodsValues = z.infer<typeof goodsValuesSchema>;
export type DeclarationLineValues = z.infer<typeof lineValuesSchema>;

const requiredTextSchema = z.string().refine(cleanText, 'required');

const lineSchema = z.object({
  description: requiredTextSchema,
  quantity: createNumberSchema(parseDecimal).refine(Number.isInteger, 'invalid_number'),
  unit_value_vnd: createNumberSchema(parseVnd),
  hs_code: z.string(),
});

export const goodsFormSchema = goodsValuesSchema
  .transform(({ goods_description, hasDeclaration, declaration }) => ({
    goods_description,
    ...(hasDeclaration && declaration.lines.length > 0 && { declaration }),
  }))
  .pipe(
    z.object({
      goods_description: requiredTextSchema,
      declaration: z
        .object({ purpose: zDeclarationPurpose, lines: z.array(lineSchema) })
        .optional(),
    }),
  );

export const EMPTY_DECLARATION_LINE: DeclarationLineValues = {
  description: '',
  quantity: '',
  unit_value_vnd: '',
  hs_code: '',
};

export function toGoodsValues(
  { goods_description, declaration }: Pick<Order, 'goods_description' | 'declaration'>,
  language: Language,
): GoodsValues {
  return {
    goods_description,
    hasDeclaration: declaration !== undefined,
    declaration: {
      purpose: declaration?.purpose ?? 'gift',
      lines: (declaration?.lines ?? []).map((line) => ({
        description: line.description,
        quantity: String(line.quantity),
        unit_value_vnd: formatNumber(line.unit_value_vnd, language),
        hs_code: line.hs_code ?? '',
      })),
    },
  };
}

const VERDICTS_BY_SEVERITY: Verdict[] = ['prohibited', 'restricted', 'allowed'];

/** Lists the strictest verdicts first, and an item that the scan and the text both name once. */
export function mergeCheckedItems(
  scannedItems: CheckedItem[],
  typedItems: CheckedItem[],
): CheckedItem[] {
  const isSameItem = (first: CheckedItem, second: CheckedItem) =>
    first.name.toLowerCase() === second.name.toLowerCase() ||
    (first.item_kind !== undefined && first.item_kind === second.item_kind);
  const items = [...scannedItems, ...typedItems];
  return VERDICTS_BY_SEVERITY.flatMap((verdict) =>
    items.filter((item) => item.verdict === verdict),
  ).filter((item, index, all) => all.findIndex((other) => isSameItem(item, other)) === index);
}

/** Builds a line for each item that no line of `lines` describes yet. */
export function buildMissingLines(
  items: CheckedItem[],
  lines: DeclarationLineValues[],
): DeclarationLineValues[] {
  return items
    .map((item) => ({
      description: item.description_en ?? item.name,
      quantity: item.quantity?.toString() ?? '',
      unit_value_vnd: '',
      hs_code: item.hs_code ?? '',
    }))
    .filter(({ description }) => !lines.some((line) => line.description === description));
}
