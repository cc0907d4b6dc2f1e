import Calculator from 'lucide-react-native/icons/calculator';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useIsOffline } from '@/features/connectivity/connectivity';

export function CalculateButton(props: { onPress: () => void; isLoading: boolean }) {
  const { t } = useTranslation('quote');
  return <Button label={t('calculate')} icon={Calculator} isDisabled={useIsOffline()} {...props} />;
}
