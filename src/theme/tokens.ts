// tailwind.config.js loads this module in Node, so it has no imports.

const colorTable = {
  canvas: { light: '#F3F5F9', dark: '#0C1018' },
  surface: { light: '#FFFFFF', dark: '#161C27' },
  surfaceMuted: { light: '#E9EDF4', dark: '#202838' },
  border: { light: '#DDE3EC', dark: '#2A3445' },
  borderStrong: { light: '#8490A4', dark: '#66748C' },
  text: { light: '#101828', dark: '#F1F4F9' },
  textMuted: { light: '#556074', dark: '#9BA7BA' },
  onFill: { light: '#FFFFFF', dark: '#FFFFFF' },
  primary: { light: '#1D5BD8', dark: '#7AA7FF' },
  primaryFill: { light: '#1D5BD8', dark: '#2F69DE' },
  primarySoft: { light: '#E4EDFD', dark: '#18294A' },
  success: { light: '#0B7045', dark: '#55D396' },
  successSoft: { light: '#DDF3E7', dark: '#12301F' },
  warning: { light: '#845500', dark: '#F0C05A' },
  warningSoft: { light: '#FCEFD0', dark: '#382C10' },
  danger: { light: '#B92339', dark: '#FF8496' },
  dangerSoft: { light: '#FDE4E8', dark: '#3C1A22' },
  dangerFill: { light: '#C4283F', dark: '#C4283F' },
  heroStart: { light: '#0C2350', dark: '#0C2350' },
  heroEnd: { light: '#17449F', dark: '#17449F' },
  heroTextMuted: { light: '#C3D3F5', dark: '#C3D3F5' },
  airmailRed: { light: '#E5484D', dark: '#E5484D' },
  airmailBlue: { light: '#3B7BF6', dark: '#3B7BF6' },
};

export type ColorToken = keyof typeof colorTable;
export type Palette = Record<ColorToken, string>;

function createPalette(scheme: 'light' | 'dark'): Palette {
  const entries = Object.entries(colorTable).map(([token, values]) => [token, values[scheme]]);
  return Object.fromEntries(entries) as Palette;
}

export const palettes = { light: createPalette('light'), dark: createPalette('dark') };

/** One family per weight: `fontWeight` on a custom family produces synthetic bold. */
export const fontFamilies = {
  regular: 'BeVietnamPro_400Regular',
  medium: 'BeVietnamPro_500Medium',
  semibold: 'BeVietnamPro_600SemiBold',
  bold: 'BeVietnamPro_700Bold',
} as const;

/** Smaller line heights clip stacked diacritics such as Ẵ and Ễ. */
export const typeScale = {
  title: { fontSize: 28, lineHeight: 36, fontFamily: fontFamilies.bold },
  heading: { fontSize: 20, lineHeight: 28, fontFamily: fontFamilies.bold },
  section: { fontSize: 17, lineHeight: 24, fontFamily: fontFamilies.semibold },
  control: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.semibold },
  body: { fontSize: 15, lineHeight: 22, fontFamily: fontFamilies.regular },
  caption: { fontSize: 13, lineHeight: 19, fontFamily: fontFamilies.regular },
  badge: { fontSize: 12, lineHeight: 20, fontFamily: fontFamilies.semibold },
  tab: { fontSize: 11, lineHeight: 18, fontFamily: fontFamilies.semibold },
} as const;

export const MAX_FONT_SCALE = 1.6;

export const radii = { field: 10, tile: 12, card: 14, hero: 22 } as const;

export const spacing = { screen: 16, gap: 12 } as const;

export const durationsMs = { fast: 150, normal: 240, pulse: 900, celebration: 1400 } as const;
