import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AttributionSection } from '@/components/profile/AttributionSection';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';

export default function LicencesScreen() {
  const { t } = useTranslation('profile');
  return (
    <Screen title={t('licences.title')} onBack={router.back}>
      <Banner title={t('licences.customs.title')} message={t('licences.customs.message')} />
      <AttributionSection group="places" />
      <AttributionSection group="design" />
      <AttributionSection group="libraries" />
    </Screen>
  );
}
