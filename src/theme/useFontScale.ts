import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from './tokens';

const MAX_INLINE_FONT_SCALE = 1.2;

/**
 * Returns the system's font scale, up to `maxFontScale`. Text applies it itself, because Android
 * scales a line height uncapped and on another curve than the font, which clips diacritics.
 */
export function useFontScale(maxFontScale: number = MAX_FONT_SCALE): number {
  return Math.min(useWindowDimensions().fontScale, maxFontScale);
}

/** True when text is too large for a label and its figure to share a line reliably. */
export function useIsTextLarge(): boolean {
  return useFontScale() > MAX_INLINE_FONT_SCALE;
}
