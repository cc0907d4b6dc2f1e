import Calculator from 'lucide-react-native/icons/calculator';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';

interface ActionTilesProps {
  onAsk: () => void;
  onQuote: () => void;
  onBook: () => void;
}

export function ActionTiles({ onAsk, onQuote, onBook }: ActionTilesProps) {
  const { t } = useTranslation('home');
  const tiles = [
    { label: t('tiles.ask'), icon: Sparkles, tone: 'primary', onPress: onAsk },
    { label: t('tiles.quote'), icon: Calculator, tone: 'success', onPress: onQuote },
    { label: t('tiles.book'), icon: PackagePlus, tone: 'warning', onPress: onBook },
  ] as const;
  return (
    <View className="flex-row gap-2">
      {tiles.map(({ label, icon, tone, onPress }) => (
        <Card key={label} onPress={onPress} className="flex-1 items-center gap-1.5">
          <IconTile icon={icon} tone={tone} />
          <Text variant="caption" weight="semibold" className="-mx-2.5 text-center">
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}
