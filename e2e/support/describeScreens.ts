import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import path from 'node:path';

import type { Language } from '@/api/generated';
import { i18n } from '@/i18n';
import type { vi } from '@/i18n/vi';
import { MAX_FONT_SCALE } from '@/theme/tokens';

import { SCREENSHOT_DIRECTORY, writeContactSheets } from './contactSheets';
import { expect, test, type OpenAppOptions } from './fixtures';
import { restoreScrollPosition } from './interactions';

type Namespace = keyof typeof vi;

export interface ScreenContext {
  openApp(options?: OpenAppOptions): Promise<Page>;
  language: Language;
  /** Translates into the language being captured: `t('orders:title')`. */
  t: TFunction<['common', ...Namespace[]]>;
}

/** Brings the app into one state, waits until that state is visible, and returns the page. */
type OpenState = (context: ScreenContext) => Promise<Page>;

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

/** A screenshot has no condition to wait on for the end of a JavaScript animation. */
const ANIMATION_MS = 800;
const REPAINT_MS = 250;

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // A phone has no document title, and scrolls by touch.
    .disableRules(['document-title', 'scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
}

async function captureVariants(page: Page, directory: string, fileName: string): Promise<void> {
  async function captureVariant(variant: string, delayMs: number): Promise<void> {
    await page.waitForTimeout(delayMs);
    await restoreScrollPosition(page);
    await page.screenshot({ path: path.join(`${directory}-${variant}`, fileName) });
  }

  await captureVariant('light-390', 0);
  await page.emulateMedia({ colorScheme: 'dark' });
  await captureVariant('dark-390', REPAINT_MS);
  await page.setViewportSize(SMALL_VIEWPORT);
  await captureVariant('dark-320', ANIMATION_MS);
  await page.emulateMedia({ colorScheme: 'light' });
  await captureVariant('light-320', REPAINT_MS);
  await page.evaluate((fontScale) => (previewFontScale = fontScale), MAX_FONT_SCALE);
  await page.setViewportSize(REGULAR_VIEWPORT);
  await captureVariant('large-text', ANIMATION_MS);
}

/**
 * Captures each state of an area in both languages, both colour schemes, both sizes and with large
 * text, joins the captures into contact sheets, and fails on a serious accessibility violation.
 */
export function describeScreens(area: string, states: Record<string, OpenState>): void {
  for (const language of ['vi', 'en'] as const) {
    test.describe(`${area} ${language}`, () => {
      const directory = path.join(SCREENSHOT_DIRECTORY, 'captures', `${area}-${language}`);
      test.afterAll(({ browser }) => writeContactSheets(browser, directory, Object.keys(states)));

      for (const [stateName, openState] of Object.entries(states)) {
        test(stateName, async ({ openApp }) => {
          const page = await openState({
            openApp: (options) => openApp({ language, ...options }),
            language,
            t: i18n.getFixedT<['common', ...Namespace[]]>(language, ['common']),
          });
          await page.waitForTimeout(ANIMATION_MS);
          if (language === 'vi') expect.soft(await listSeriousViolations(page)).toEqual([]);
          await captureVariants(page, directory, `${stateName}.png`);
        });
      }
    });
  }
}
