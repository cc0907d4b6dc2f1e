import { DefaultTheme, type Theme } from 'expo-router';
import { useMemo } from 'react';

import { palettes } from './tokens';
import { usePalette } from './usePalette';

export function useNavigationTheme(): Theme {
  const palette = usePalette();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette === palettes.dark,
      colors: {
        primary: palette.primary,
        background: palette.canvas,
        card: palette.surface,
        text: palette.text,
        border: palette.border,
        notification: palette.dangerFill,
      },
    }),
    [palette],
  );
}
