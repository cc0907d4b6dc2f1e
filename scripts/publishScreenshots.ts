/** Joins captures of `npm run screenshots` into the pictures of the README and docs/screens.md. */
import { chromium } from '@playwright/test';
import path from 'node:path';

import { getChromiumLaunchOptions } from '../e2e/support/chromium';
import { SCREENSHOT_DIRECTORY, writeContactSheet } from '../e2e/support/contactSheets';

/** Each picture's captures, as `<area>-<language>-<variant>/<state>`. */
const PICTURES = {
  overview: [
    'home-vi-light-390/populated',
    'scan-vi-light-390/result',
    'quote-vi-light-390/volumetric weight',
    'order-detail-vi-light-390/in transit',
  ],
  check: [
    'auth-vi-light-390/sign in',
    'scan-vi-light-390/camera',
    'scan-vi-light-390/names checked',
    'chat-vi-light-390/reply with cards',
  ],
  book: [
    'booking-vi-light-390/destination',
    'booking-vi-light-390/declaration',
    'booking-vi-light-390/review',
    'order-detail-vi-light-390/share sheet',
  ],
  staff: [
    'staff-vi-light-390/queue',
    'staff-vi-light-390/order edited',
    'staff-vi-light-390/rate editor',
    'staff-vi-light-390/rules of a destination',
  ],
  'dark-english': [
    'home-en-dark-390/populated',
    'orders-en-dark-390/offline',
    'notifications-en-dark-390/inbox',
    'chat-en-dark-390/new',
  ],
};

async function publishScreenshots(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    for (const [name, captures] of Object.entries(PICTURES)) {
      const capturePaths = captures.map((capture) =>
        path.join(SCREENSHOT_DIRECTORY, 'captures', `${capture}.png`),
      );
      await writeContactSheet(browser, capturePaths, `docs/images/${name}.png`, {
        hasCaptions: false,
      });
    }
  } finally {
    await browser.close();
  }
}

void publishScreenshots();
