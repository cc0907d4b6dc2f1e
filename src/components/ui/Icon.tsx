import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorToken } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorToken;
  size?: number;
}

/** A decorative icon; the surrounding control carries the accessibility label. */
export function Icon({ icon: Glyph, color = 'text', size = 20 }: IconProps) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Glyph color={palette[color]} size={size} />
    </View>
  );
}
