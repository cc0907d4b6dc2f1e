import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { zCountryCode, zMode } from '@/api/generated/zod.gen';
import { Flag } from '@/components/country/Flag';
import { ModeRateCard } from '@/components/staff/ModeRateCard';
import { Banner } from '@/components/ui/Banner';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { Screen } from '@/components/ui/Screen';
import { getCountryName } from '@/domain/country';
import { useRateCards } from '@/features/staff/rateCards';
import { useLanguage } from '@/i18n/useLanguage';

export default function DestinationRatesScreen() {
  const { t } = useTranslation('staff');
  const language = useLanguage();
  const { data: countryCode } = zCountryCode.safeParse(useLocalSearchParams().country_code);
  const query = useRateCards();

  if (!countryCode) return <Redirect href="/staff/rates" />;
  const title = getCountryName(countryCode, language);
  if (!query.data) return <PendingScreen title={title} query={query} />;
  const cards = query.data.filter((card) => card.country_code === countryCode);

  return (
    <Screen
      title={title}
      subtitle={t('rates.title')}
      onBack={router.back}
      onRefresh={query.refetch}
      actions={<Flag countryCode={countryCode} />}
    >
      <Banner message={t(cards.length > 0 ? 'rates.notice' : 'rates.firstCard')} />
      {zMode.options.map((mode) => (
        <ModeRateCard
          key={mode}
          mode={mode}
          card={cards.find((card) => card.mode === mode)}
          onPress={() => router.navigate(`/staff/rates/${countryCode}/${mode}`)}
        />
      ))}
    </Screen>
  );
}
