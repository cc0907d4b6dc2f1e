import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { type ColorToken, typeScale } from '@/theme/tokens';
import { useFontScale } from '@/theme/useFontScale';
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

/** An icon centred on the first line of the `variant` text beside it. */
export function LineIcon({
  variant = 'caption',
  ...props
}: IconProps & { variant?: keyof typeof typeScale }) {
  const height = typeScale[variant].lineHeight * useFontScale();
  return (
    <View className="justify-center" style={{ height }}>
      <Icon {...props} />
    </View>
  );
}
