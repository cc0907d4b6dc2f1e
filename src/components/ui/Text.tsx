import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { fontFamilies, typeScale, type ColorToken } from '@/theme/tokens';
import { useFontScale } from '@/theme/useFontScale';
import { usePalette } from '@/theme/usePalette';

interface TextProps extends Omit<NativeTextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'> {
  variant?: keyof typeof typeScale;
  weight?: keyof typeof fontFamilies;
  color?: ColorToken;
  maxFontScale?: number;
}

/** Font and colour come from the props; `className` is for layout and alignment. */
export function Text({
  variant = 'body',
  weight,
  color = 'text',
  maxFontScale,
  style,
  ...props
}: TextProps) {
  const palette = usePalette();
  const { fontSize, lineHeight, fontFamily } = typeScale[variant];
  const fontScale = useFontScale(maxFontScale);
  const fontStyle = {
    fontSize: fontSize * fontScale,
    lineHeight: lineHeight * fontScale,
    fontFamily: weight ? fontFamilies[weight] : fontFamily,
    color: palette[color],
  };
  return <NativeText allowFontScaling={false} style={[fontStyle, style]} {...props} />;
}
