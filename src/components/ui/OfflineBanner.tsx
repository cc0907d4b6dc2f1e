import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { Text } from './Text';

export function OfflineBanner({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      message={
        <>
          <Text variant="caption" weight="bold" color="warning">
            {t('offline.title')}
          </Text>{' '}
          {t('offline.message')}
        </>
      }
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
