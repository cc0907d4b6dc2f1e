import { useMemo } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RateCardInput } from '@/api/generated';
import { Hero } from '@/components/ui/Hero';
import { Text } from '@/components/ui/Text';
import { formatVnd, formatWeightKg } from '@/domain/format/formatNumber';
import { type RateCardValues, tariffFormSchema } from '@/domain/staff/rateCard';
import { usePricePreview } from '@/features/staff/rateCards';
import { useDebouncedValue } from '@/features/timers/useDebouncedValue';
import { translateError } from '@/i18n/translateError';
import { useLanguage } from '@/i18n/useLanguage';

const DEBOUNCE_DELAY_MS = 300;

/** The server's prices for the typed tariff. A constant height prevents a layout shift. */
export function PricePreview({
  control,
}: {
  control: Control<RateCardValues, unknown, RateCardInput>;
}) {
  const { t } = useTranslation('staff');
  const language = useLanguage();
  const values = useDebouncedValue(useWatch({ control }), DEBOUNCE_DELAY_MS);
  const tariff = useMemo(() => tariffFormSchema.safeParse(values).data, [values]);
  const { data: prices, error, isPlaceholderData } = usePricePreview(tariff);

  function getMessage(): string {
    if (error) return translateError(error);
    return tariff ? t('rates.previewLoading') : t('rates.previewHint');
  }

  return (
    <Hero>
      <Text variant="caption" weight="medium" color="heroTextMuted">
        {t('rates.preview')}
      </Text>
      <View
        aria-live="polite"
        aria-busy={isPlaceholderData}
        className="min-h-[84px] justify-center gap-1 pt-1"
      >
        {prices?.map(({ weight_kg: weightKg, price_vnd: priceVnd }) => (
          <View
            key={weightKg}
            accessible
            className="flex-row flex-wrap items-center justify-between gap-x-3"
          >
            <Text color="heroTextMuted">{formatWeightKg(weightKg, language)}</Text>
            <Text variant="section" color="onFill">
              {formatVnd(priceVnd, language)}
            </Text>
          </View>
        )) ?? <Text color="onFill">{getMessage()}</Text>}
      </View>
    </Hero>
  );
}
