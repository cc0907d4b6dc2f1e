// Renders the app icons and the splash image from assets/images/mascot.svg.
// Usage: npx tsx scripts/generate-icons.ts CHROMIUM_PATH
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { palettes } from '../src/theme/tokens';

const OUTPUT_DIRECTORY = 'assets/images';
const { heroStart, heroEnd, airmailRed, airmailBlue } = palettes.light;
const mascotShapes = readFileSync(`${OUTPUT_DIRECTORY}/mascot.svg`, 'utf8').replace(
  /<\/?svg[^>]*>/g,
  '',
);

/** Centres the mascot on a 100-unit canvas. */
const drawMascot = (scale: number, shapes = mascotShapes) =>
  `<g transform="translate(50 50) scale(${scale}) translate(-50 -52)">${shapes}</g>`;

const stripes = Array.from(
  { length: 7 },
  (_, index) =>
    `<path d="M${index * 16 - 4} 100l8-8h9l-8 8z" fill="${index % 2 ? airmailBlue : airmailRed}"/>`,
).join('');

const background = `
  <linearGradient id="navy" x2="1" y2="1">
    <stop stop-color="${heroStart}"/><stop offset="1" stop-color="${heroEnd}"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#navy)"/>
  <rect y="92" width="100" height="8" fill="#fff"/>${stripes}`;

// Android draws only a notification icon's alpha channel, so the face and tape are cut out.
const maskShapes = mascotShapes.replace(/#[0-9a-f]{3,6}/gi, (color) =>
  [heroStart, '#FFF1D6'].includes(color) ? '#000' : '#fff',
);
const silhouette = `<mask id="shape">${drawMascot(0.92, maskShapes)}</mask>
  <rect width="100" height="100" fill="#fff" mask="url(#shape)"/>`;

const images = [
  { name: 'icon', size: 1024, shapes: background + drawMascot(0.8) },
  // Launchers may crop an adaptive icon to the central 61%.
  { name: 'adaptive-icon', size: 1024, shapes: drawMascot(0.55) },
  { name: 'splash-icon', size: 1024, shapes: drawMascot(0.6) },
  { name: 'notification-icon', size: 96, shapes: silhouette },
];

async function renderImages() {
  const browser = await chromium.launch({ executablePath: process.argv[2] });
  for (const { name, size, shapes } of images) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" display="block">${shapes}</svg></body>`,
    );
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderImages();
