import { palettes, type ColorToken } from '@/theme/tokens';
import { toneColors } from '@/theme/tones';

type ColorPair = [foreground: ColorToken, background: ColorToken];

/** WCAG 2 relative luminance. */
function calculateLuminance(hex: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function calculateContrast(firstHex: string, secondHex: string): number {
  const luminances = [firstHex, secondHex].map((hex) => calculateLuminance(hex) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const combineColors = (foregrounds: ColorToken[], backgrounds: ColorToken[]) =>
  foregrounds.flatMap((foreground) =>
    backgrounds.map((background): ColorPair => [foreground, background]),
  );

const textPairs = [
  ...combineColors(
    ['text', 'textMuted', 'primary', 'success', 'warning', 'danger'],
    ['canvas', 'surface', 'surfaceMuted'],
  ),
  ...combineColors(['onFill'], ['primaryFill', 'dangerFill']),
  ...combineColors(['onFill', 'heroTextMuted'], ['heroStart', 'heroEnd']),
  ...Object.values(toneColors).map(({ foreground, background }): ColorPair => [
    foreground,
    background,
  ]),
];

describe.each(Object.entries(palettes))('%s palette', (_scheme, palette) => {
  test.each(textPairs)('%s text on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(calculateContrast(palette[foreground], palette[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['borderStrong', 'primaryFill'] as const)(
    'a %s switch track on a card has a contrast of at least 3',
    (track) => {
      expect(calculateContrast(palette[track], palette.surface)).toBeGreaterThanOrEqual(3);
    },
  );
});
