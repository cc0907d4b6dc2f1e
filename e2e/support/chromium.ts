import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

// The headless shell comes first, because it is much lighter than the full browser.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Launches the installed Chromium, from CHROMIUM_PATH or PATH, so that nothing is downloaded. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
      .find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable');
  }
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-gpu',
      '--no-pings',
      // A phone positions glyphs at fractions of a point; hinting rounds each to a pixel.
      '--font-render-hinting=none',
    ],
  };
}
