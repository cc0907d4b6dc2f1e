import { View } from 'react-native';

import { toneColors, type Tone } from '@/theme/tones';
import { usePalette } from '@/theme/usePalette';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface StatusChipProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function StatusChip({ label, tone = 'neutral', icon }: StatusChipProps) {
  const palette = usePalette();
  const { foreground, background } = toneColors[tone];
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-tile px-2 py-0.5"
      style={{ backgroundColor: palette[background] }}
    >
      {icon && <Icon icon={icon} color={foreground} size={13} />}
      <Text variant="badge" color={foreground} className="shrink">
        {label}
      </Text>
    </View>
  );
}
