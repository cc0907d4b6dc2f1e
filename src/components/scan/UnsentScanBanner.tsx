import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useUnsentScanId } from '@/features/scan/scanAttempts';
import { openScan } from '@/features/scan/scanNavigation';

/** Leads back to a photo whose upload failed. */
export function UnsentScanBanner() {
  const { t } = useTranslation('scan');
  const scanId = useUnsentScanId();
  if (!scanId) return null;
  return (
    <Banner
      tone="warning"
      message={t('history.unsent')}
      action={{ label: t('history.openUnsent'), onPress: () => openScan(scanId) }}
    />
  );
}
