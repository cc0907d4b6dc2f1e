import { View } from 'react-native';

import { Flag } from '@/components/country/Flag';
import { Text } from '@/components/ui/Text';
import { getCountryName } from '@/domain/country';
import { useLanguage } from '@/i18n/useLanguage';

export function DestinationBadge({ countryCode }: { countryCode: string }) {
  const language = useLanguage();
  return (
    <View className="min-h-10 shrink flex-row items-center gap-2 rounded-full border border-border bg-surface pl-2.5 pr-3">
      <Flag countryCode={countryCode} size={20} />
      <Text weight="medium" numberOfLines={1} maxFontSizeMultiplier={1.3} className="shrink">
        {getCountryName(countryCode, language)}
      </Text>
    </View>
  );
}
