import { z } from 'zod';

import type { CheckedItem, Order } from '@/api/generated';
import { zDeclarationPurpose } from '@/api/generated/zod.gen';
import { sortByStrictness } from '@/domain/customs/verdicts';
import { calculateLineValue } from '@/domain/orders/declaration';
import { createNumberSchema, parseDecimal, parseVnd } from '@/domain/parseNumber';
import { cleanText, foldAccents } from '@/domain/text';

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

type GoodsValues = z.infer<typeof goodsValuesSchema>;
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

export function toGoodsValues({
  goods_description,
  declaration,
}: Pick<Order, 'goods_description' | 'declaration'>): GoodsValues {
  return {
    goods_description,
    hasDeclaration: declaration !== undefined,
    declaration: {
      purpose: declaration?.purpose ?? 'gift',
      lines: (declaration?.lines ?? []).map((line) => ({
        description: line.description,
        quantity: String(line.quantity),
        unit_value_vnd: String(line.unit_value_vnd),
        hs_code: line.hs_code ?? '',
      })),
    },
  };
}

function hasSameName(first: CheckedItem, second: CheckedItem): boolean {
  return foldAccents(first.name) === foldAccents(second.name);
}

/** Lists the strictest verdicts first, and an item that the scan and the text both name once. */
export function mergeCheckedItems(
  scannedItems: CheckedItem[],
  typedItems: CheckedItem[],
): CheckedItem[] {
  const isRepeated = (item: CheckedItem) =>
    scannedItems.some(
      ({ item_kind, verdict }) =>
        item_kind && item_kind === item.item_kind && verdict === item.verdict,
    );
  const items = [...scannedItems, ...typedItems.filter((item) => !isRepeated(item))];
  return sortByStrictness(items).filter(
    (item, index, all) => all.findIndex((other) => hasSameName(item, other)) === index,
  );
}

/** The HS code still identifies a prefilled line after the user has reworded it. */
function describesSameItem(first: DeclarationLineValues, second: DeclarationLineValues): boolean {
  const hasSameCode = first.hs_code !== '' && first.hs_code === second.hs_code;
  return hasSameCode || first.description === second.description;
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
    .filter((newLine) => !lines.some((line) => describesSameItem(line, newLine)));
}

/** Sums the lines whose quantity and unit value can be parsed. */
export function calculateTypedValue(lines: DeclarationLineValues[]): number {
  const draftLineSchema = lineSchema.extend({ description: z.string() });
  return lines
    .flatMap((line) => draftLineSchema.safeParse(line).data ?? [])
    .reduce((totalVnd, line) => totalVnd + calculateLineValue(line), 0);
}
