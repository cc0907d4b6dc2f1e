import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LineIcon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function ReferenceNote() {
  const { t } = useTranslation('scan');
  return (
    <View className="flex-row gap-2 px-1">
      <LineIcon icon={Info} color="textMuted" size={15} />
      <Text variant="caption" color="textMuted" className="flex-1">
        {t('referenceOnly')}
      </Text>
    </View>
  );
}
