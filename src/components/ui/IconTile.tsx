import { View } from 'react-native';

import { toneColors, type Tone } from '@/theme/tones';
import { usePalette } from '@/theme/usePalette';

import { Icon, type IconComponent } from './Icon';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'neutral', size = 40 }: IconTileProps) {
  const palette = usePalette();
  const { foreground, background } = toneColors[tone];
  return (
    <View
      className="items-center justify-center rounded-tile"
      style={{ width: size, height: size, backgroundColor: palette[background] }}
    >
      <Icon icon={icon} color={foreground} size={size / 2} />
    </View>
  );
}
