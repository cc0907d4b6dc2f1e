import { z } from 'zod';

import type { Language, QuoteInput } from '@/api/generated';
import { formatDecimalInput } from '@/domain/format/formatNumber';
import { createNumberSchema, parseDecimal, parseWeightKg } from '@/domain/parseNumber';
import { cleanText } from '@/domain/text';

type Parcel = Omit<QuoteInput, 'destination_code'>;

/** The parcel's fields as typed. */
export const parcelValuesSchema = z.object({
  weight_kg: z.string(),
  packages: z.number(),
  dimensions_cm: z.object({ length: z.string(), width: z.string(), height: z.string() }),
});

export type ParcelValues = z.infer<typeof parcelValuesSchema>;
export type QuoteValues = ParcelValues & { destination_code: string };

const sideSchema = createNumberSchema(parseDecimal);

/** Dimensions are optional as a group: one typed side makes the other two required. */
const dimensionsSchema = parcelValuesSchema.shape.dimensions_cm
  .transform((sides) => (Object.values(sides).some(cleanText) ? sides : undefined))
  .pipe(z.object({ length: sideSchema, width: sideSchema, height: sideSchema }).optional());

export const quoteFormSchema = z.object({
  destination_code: z.string().min(1, 'unknown_country'),
  weight_kg: createNumberSchema(parseWeightKg),
  packages: z.number(),
  dimensions_cm: dimensionsSchema,
});

export const EMPTY_PARCEL_VALUES: ParcelValues = {
  weight_kg: '',
  packages: 1,
  dimensions_cm: { length: '', width: '', height: '' },
};

export function toParcelValues(parcel: Parcel, language: Language): ParcelValues {
  const formatValue = (value?: number) => (value ? formatDecimalInput(value, language) : '');
  return {
    weight_kg: formatValue(parcel.weight_kg),
    packages: parcel.packages,
    dimensions_cm: {
      length: formatValue(parcel.dimensions_cm?.length),
      width: formatValue(parcel.dimensions_cm?.width),
      height: formatValue(parcel.dimensions_cm?.height),
    },
  };
}
