import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import { Mascot } from '@/components/ui/Mascot';
import { Text } from '@/components/ui/Text';

const MASCOT_WIDTH_RATIO = 0.25;
const MAX_MASCOT_SIZE = 110;

export function ScanHero({ onScan }: { onScan: () => void }) {
  const { t } = useTranslation('home');
  const { width } = useWindowDimensions();
  return (
    <Hero className="flex-row items-center gap-2">
      <View className="flex-1 items-start gap-1">
        <Text role="heading" variant="heading" color="onFill">
          {t('scan.title')}
        </Text>
        <Text variant="caption" color="heroTextMuted">
          {t('scan.message')}
        </Text>
        <Button
          variant="onHero"
          size="small"
          icon={ScanLine}
          label={t('scan.action')}
          className="mt-2 max-w-full"
          onPress={onScan}
        />
      </View>
      <Mascot size={Math.min(MAX_MASCOT_SIZE, width * MASCOT_WIDTH_RATIO)} />
    </Hero>
  );
}
