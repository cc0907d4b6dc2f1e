import { z } from 'zod';

import type { Language, RateCard } from '@/api/generated';
import { formatDecimalInput } from '@/domain/format/formatNumber';
import { createNumberSchema, parseDecimal, parseVnd, parseWeightKg } from '@/domain/parseNumber';

export interface DestinationRates {
  countryCode: string;
  cards: RateCard[];
}

const dayCountSchema = createNumberSchema(parseDecimal).refine(Number.isInteger, 'invalid_number');

export const tariffFormSchema = z.object({
  base_vnd: createNumberSchema(parseVnd),
  per_kg_vnd: createNumberSchema(parseVnd),
  min_kg: createNumberSchema(parseWeightKg),
});

export const rateCardFormSchema = tariffFormSchema.extend({
  transit_min: dayCountSchema,
  transit_max: dayCountSchema,
});

export type RateCardValues = z.input<typeof rateCardFormSchema>;

export function toRateCardValues(card: RateCard | undefined, language: Language): RateCardValues {
  if (!card) return { base_vnd: '', per_kg_vnd: '', min_kg: '', transit_min: '', transit_max: '' };
  return {
    base_vnd: String(card.base_vnd),
    per_kg_vnd: String(card.per_kg_vnd),
    min_kg: formatDecimalInput(card.min_kg, language),
    transit_min: String(card.transit_min),
    transit_max: String(card.transit_max),
  };
}

/** Groups `cards` in the order of `countryCodes`, and omits a country that has none. */
export function groupRateCards(cards: RateCard[], countryCodes: string[]): DestinationRates[] {
  return countryCodes
    .map((countryCode) => ({
      countryCode,
      cards: cards.filter((card) => card.country_code === countryCode),
    }))
    .filter((destination) => destination.cards.length > 0);
}
