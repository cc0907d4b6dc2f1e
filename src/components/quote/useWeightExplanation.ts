import { useTranslation } from 'react-i18next';

import type { Quote, WeightBasis } from '@/api/generated';
import { formatWeightKg } from '@/domain/format/formatNumber';
import { useLanguage } from '@/i18n/useLanguage';

/** Names the weight that sets the prices, and a service's minimum where it applies. */
export function useWeightExplanation(quote: Quote): string {
  const { t } = useTranslation(['quote', 'common']);
  const language = useLanguage();
  const findOption = (basis: WeightBasis) =>
    quote.options.find(({ weight_basis }) => weight_basis === basis);
  const options = [findOption('volumetric') ?? findOption('actual'), findOption('minimum')];
  const sentences = options
    .filter((option) => option !== undefined)
    .map(({ mode, weight_basis, min_kg, chargeable_kg }) =>
      t(`weightBasis.${weight_basis}`, {
        mode: t(`common:mode.${mode}`).toLowerCase(),
        weight: formatWeightKg(weight_basis === 'minimum' ? min_kg : chargeable_kg, language),
      }),
    );
  return sentences.join(' ');
}
