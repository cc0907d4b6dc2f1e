const { palettes, radii } = require('./src/theme/tokens');

const toKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const toRgbChannels = (hex) =>
  hex
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16))
    .join(' ');
const mapTokens = (tokens, createEntry) =>
  Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => createEntry(toKebabCase(name), value)),
  );
const createColorVariables = (palette) =>
  mapTokens(palette, (name, hex) => [`--color-${name}`, toRgbChannels(hex)]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./{app,src}/**/*.{ts,tsx}', './dev/**/*.tsx'] },
  // NativeWind throws in a browser with 'media'. The variables below follow the system scheme.
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors: mapTokens(palettes.light, (name) => [
        name,
        `rgb(var(--color-${name}) / <alpha-value>)`,
      ]),
      borderRadius: mapTokens(radii, (name, radius) => [name, `${radius}px`]),
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': createColorVariables(palettes.light),
        '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(palettes.dark) },
      }),
  ],
};
