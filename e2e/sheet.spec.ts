import type { Page } from '@playwright/test';

import { createAccount } from '../tests/support/api';
import { expect, test } from './support/fixtures';
import { findButton } from './support/locators';

const PICKER_BUTTON_SELECTOR = '[aria-label^="Nước nhận: "]';
const CLOSE_BUTTON_SELECTOR = '[role=dialog] [aria-label="Đóng"]';
/** Longer than a sheet's animation, whose end has no event in the page. */
const SETTLE_MS = 800;

/** Clicks each element one frame after the previous one, faster than any animation. */
async function clickInSequence(page: Page, selectors: string[]): Promise<void> {
  await page.evaluate(async (selectors) => {
    for (const selector of selectors) {
      while (!document.querySelector(selector)) await new Promise(requestAnimationFrame);
      [...document.querySelectorAll<HTMLElement>(selector)].at(-1)?.click();
      await new Promise(requestAnimationFrame);
    }
  }, selectors);
  await page.waitForTimeout(SETTLE_MS);
}

test('a sheet that is closed while it opens leaves the screen', async ({ openApp }) => {
  const page = await openApp({ session: await createAccount(), url: '/quote' });

  await clickInSequence(page, [PICKER_BUTTON_SELECTOR, CLOSE_BUTTON_SELECTOR]);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a sheet that is reopened while it closes stays open', async ({ openApp }) => {
  const page = await openApp({ session: await createAccount(), url: '/quote' });
  await findButton(page, /^Nước nhận: /).click();
  await page.waitForTimeout(SETTLE_MS);

  await clickInSequence(page, [CLOSE_BUTTON_SELECTOR, PICKER_BUTTON_SELECTOR]);

  await expect(page.getByRole('dialog')).toBeInViewport();
});

test('a sheet that the backdrop closed opens again', async ({ openApp }) => {
  const page = await openApp({ session: await createAccount(), url: '/quote' });
  await findButton(page, /^Nước nhận: /).click();
  await page.waitForTimeout(SETTLE_MS);
  await page.mouse.click(100, 5);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await findButton(page, /^Nước nhận: /).click();

  await expect(page.getByRole('dialog')).toBeInViewport();
});
