import { useColorScheme } from 'react-native';

import { palettes, type Palette } from './tokens';

/** Returns the colours of the system scheme, for props that take no class name. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}
