import type { Browser } from '@playwright/test';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const SCREENSHOT_DIRECTORY = 'screenshots';

const COLUMN_COUNT = 5;
const CAPTURES_PER_SHEET = 10;

/** Joins PNG files into one picture, each captioned with its file name. */
export async function writeContactSheet(
  browser: Browser,
  capturePaths: string[],
  outputPath: string,
  { hasCaptions = true } = {},
): Promise<void> {
  const figures = capturePaths.map(
    (capturePath) => `<figure>
      <figcaption>${hasCaptions ? path.parse(capturePath).name : ''}</figcaption>
      <img src="data:image/png;base64,${readFileSync(capturePath, 'base64')}">
    </figure>`,
  );
  const page = await browser.newPage();
  await page.setContent(`<style>
    body { margin: 0 }
    main { display: inline-grid; gap: 16px; padding: 16px; background: #d9dee8; font: 15px/26px sans-serif;
      grid-template-columns: repeat(${Math.min(COLUMN_COUNT, figures.length)}, auto) }
    figure { margin: 0 }
    img { display: block; border-radius: 18px }
  </style><main>${figures.join('')}</main>`);
  await page.locator('main').screenshot({ path: outputPath });
  await page.close();
}

/** Writes the sheets of every variant whose directory starts with `directoryPrefix`. */
export async function writeContactSheets(
  browser: Browser,
  directoryPrefix: string,
  stateNames: string[],
): Promise<void> {
  const { dir: parentDirectory, base: prefix } = path.parse(directoryPrefix);
  if (!existsSync(parentDirectory)) return;

  for (const variant of readdirSync(parentDirectory).filter((name) => name.startsWith(prefix))) {
    const capturePaths = stateNames
      .map((stateName) => path.join(parentDirectory, variant, `${stateName}.png`))
      .filter(existsSync);
    for (let index = 0; index * CAPTURES_PER_SHEET < capturePaths.length; index++) {
      await writeContactSheet(
        browser,
        capturePaths.slice(index * CAPTURES_PER_SHEET, (index + 1) * CAPTURES_PER_SHEET),
        path.join(SCREENSHOT_DIRECTORY, `${variant}-${index + 1}.png`),
      );
    }
  }
}
