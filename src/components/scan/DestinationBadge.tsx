import { useWindowDimensions, View } from 'react-native';

import { Flag } from '@/components/country/Flag';
import { Text } from '@/components/ui/Text';
import { getCountryName } from '@/domain/country';
import { useLanguage } from '@/i18n/useLanguage';

const MAX_WIDTH_RATIO = 0.45;

export function DestinationBadge({ countryCode }: { countryCode: string }) {
  const language = useLanguage();
  const maxWidth = useWindowDimensions().width * MAX_WIDTH_RATIO;
  return (
    <View
      style={{ maxWidth }}
      className="min-h-10 shrink flex-row items-center gap-1.5 rounded-full border border-border bg-surface pl-2 pr-2.5"
    >
      <Flag countryCode={countryCode} size={20} />
      <Text
        variant="caption"
        weight="semibold"
        numberOfLines={1}
        maxFontScale={1.3}
        className="shrink"
      >
        {getCountryName(countryCode, language)}
      </Text>
    </View>
  );
}
