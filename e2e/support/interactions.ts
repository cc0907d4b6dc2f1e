/** The steps that bring a screen into a state. Each returns the page, for the state to return. */
import type { Page } from '@playwright/test';

import { findButton, findText } from './locators';

export async function pressButton(page: Page, name: string): Promise<Page> {
  await findButton(page, name).click();
  return page;
}

export async function waitForText(page: Page, text: string): Promise<Page> {
  await findText(page, text).waitFor();
  return page;
}

export async function pressAndWaitForText(
  page: Page,
  buttonName: string,
  expectedText: string,
): Promise<Page> {
  return waitForText(await pressButton(page, buttonName), expectedText);
}

/** Scrolls `text` to the top of its screen, and marks it for `restoreScrollPosition`. */
export async function scrollToText(page: Page, text: string): Promise<Page> {
  await page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .first()
    .evaluate((element) => element.toggleAttribute('data-scroll-anchor', true));
  await restoreScrollPosition(page);
  return page;
}

/** Repeats the page's `scrollToText` after a change of the layout. */
export async function restoreScrollPosition(page: Page): Promise<void> {
  await page.evaluate(() => document.querySelector('[data-scroll-anchor]')?.scrollIntoView());
}
