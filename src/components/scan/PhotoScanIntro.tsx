import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Sun from 'lucide-react-native/icons/sun';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FramingGuide } from '@/components/photo/FramingGuide';
import { Hero } from '@/components/ui/Hero';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { ScanSweep } from './ScanSweep';

const TIPS = [
  { key: 'spread', icon: LayoutGrid },
  { key: 'labels', icon: Tag },
  { key: 'light', icon: Sun },
] as const;

export function PhotoScanIntro() {
  const { t } = useTranslation('scan');
  return (
    <Hero className="gap-4">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-1">
          <Text role="heading" variant="heading" color="onFill" maxFontScale={1.3}>
            {t('intro.title')}
          </Text>
          <Text variant="caption" color="heroTextMuted">
            {t('intro.message')}
          </Text>
        </View>
        <View className="h-24 w-24 items-center justify-center">
          <Icon icon={PackageOpen} color="onFill" size={48} />
          <View className="absolute inset-2">
            <ScanSweep />
          </View>
          <FramingGuide cornerSize={22} />
        </View>
      </View>
      <View className="flex-row gap-2">
        {TIPS.map(({ key, icon }) => (
          <View
            key={key}
            className="flex-1 items-center gap-1.5 rounded-tile bg-white/10 px-1 py-2.5"
          >
            <Icon icon={icon} color="onFill" />
            <Text variant="badge" weight="medium" color="onFill" className="text-center">
              {t(`intro.tips.${key}`)}
            </Text>
          </View>
        ))}
      </View>
    </Hero>
  );
}
