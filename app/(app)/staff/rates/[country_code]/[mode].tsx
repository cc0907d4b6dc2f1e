import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { zCountryCode, zMode } from '@/api/generated/zod.gen';
import { RateCardEditor } from '@/components/staff/RateCardEditor';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { useRateCards } from '@/features/staff/rateCards';

const paramsSchema = z.object({ country_code: zCountryCode, mode: zMode });

export default function RateCardScreen() {
  const { t } = useTranslation();
  const { data: cardKey } = paramsSchema.safeParse(useLocalSearchParams());
  const query = useRateCards();

  if (!cardKey) return <Redirect href="/staff/rates" />;
  const { country_code: countryCode, mode } = cardKey;
  if (!query.data) return <PendingScreen title={t(`mode.${mode}`)} query={query} />;

  const card = query.data.find(
    (entry) => entry.country_code === countryCode && entry.mode === mode,
  );
  return <RateCardEditor key={`${countryCode}:${mode}`} cardKey={cardKey} card={card} />;
}
