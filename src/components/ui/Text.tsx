import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { fontFamilies, MAX_FONT_SCALE, typeScale, type ColorToken } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  weight?: keyof typeof fontFamilies;
  color?: ColorToken;
}

/** Font and colour come from the props; `className` is for layout and alignment. */
export function Text({ variant = 'body', weight, color = 'text', style, ...props }: TextProps) {
  const palette = usePalette();
  const fontFamily = weight ? fontFamilies[weight] : typeScale[variant].fontFamily;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[{ ...typeScale[variant], fontFamily, color: palette[color] }, style]}
      {...props}
    />
  );
}
