import { Dimensions } from 'react-native';

declare global {
  /** The preview's system font scale. It applies at the next resize of the window. */
  var previewFontScale: number;
}

/** A browser has no system font scale, so this supplies one before the app's listeners run. */
export function simulateFontScale(): void {
  globalThis.previewFontScale = 1;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = previewFontScale;
  });
}
