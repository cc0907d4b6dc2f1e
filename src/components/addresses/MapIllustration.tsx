import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { usePalette } from '@/theme/usePalette';

const PARKS = 'M52 6l58-6 6 34-58 8zM252 60l52-8 6 44h-52z';
const RIVER = 'M-10 84C40 58 70 104 130 84S230 -4 280 18s60 14 92-6';
const STREETS =
  'M-10 56L370 -2M-10 108L370 44M40-10l18 110M112-10l18 110M176-10l18 110M240-10l18 110M300-10l18 110';

/** A decorative street pattern with a pin. It depicts no real place. */
export function MapIllustration() {
  const palette = usePalette();
  return (
    <View aria-hidden className="h-[88px] items-center justify-center bg-surface-muted">
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 360 88" preserveAspectRatio="xMidYMid slice">
          <Path d={PARKS} fill={palette.successSoft} />
          <Path d={RIVER} fill="none" stroke={palette.primary} strokeWidth={14} opacity={0.16} />
          <Path d={STREETS} fill="none" stroke={palette.surface} strokeWidth={5} />
        </Svg>
      </View>
      <View className="size-11 items-center justify-center rounded-full border-[3px] border-surface bg-primary-fill">
        <Icon icon={MapPin} color="onFill" />
      </View>
    </View>
  );
}
