import {
  test as baseTest,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import type { ErrorCode, Language, Problem, Session } from '@/api/generated';

export interface OpenAppOptions extends BrowserContextOptions {
  /** Without a session the app opens signed out. */
  session?: Session;
  url?: string;
  language?: Language;
  /** Runs before the app loads, to hold or fail its first requests. */
  prepare?(page: Page): Promise<unknown>;
}

/** The entries that the app and the fake token store write at sign-in. */
function createStorageEntries(language: Language, session?: Session) {
  const entries = {
    language,
    ...(session && {
      'fake-session-token': session.token,
      'session-user': JSON.stringify(session.user),
    }),
  };
  return Object.entries(entries).map(([name, value]) => ({ name, value }));
}

/**
 * Chromium drops the `change` event of a media query whose `matches` is read before the next frame.
 * A render does that, so this answers each read from a new query.
 */
function preserveMediaQueryEvents(): void {
  const matchMedia = window.matchMedia.bind(window);
  window.matchMedia = (query) =>
    Object.defineProperty(matchMedia(query), 'matches', { get: () => matchMedia(query).matches });
}

/** `openApp` opens the app on a separate phone at each call. An uncaught error fails the test. */
export const test = baseTest.extend<{ openApp(options?: OpenAppOptions): Promise<Page> }>({
  async openApp({ browser, baseURL }, provide) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await provide(
      async ({ session, url = '/', language = 'vi', prepare, ...contextOptions } = {}) => {
        const localStorage = createStorageEntries(language, session);
        const context = await browser.newContext({
          storageState: { cookies: [], origins: [{ origin: String(baseURL), localStorage }] },
          ...contextOptions,
        });
        contexts.push(context);
        await context.addInitScript(preserveMediaQueryEvents);
        const page = await context.newPage();
        page.on('pageerror', (error) => pageErrors.push(error));
        await prepare?.(page);
        await page.goto(url);
        return page;
      },
    );

    // A polling screen can be inside a route handler when its context closes.
    const pages = contexts.flatMap((context) => context.pages());
    await Promise.all(pages.map((page) => page.unrouteAll({ behavior: 'ignoreErrors' })));
    await Promise.all(contexts.map((context) => context.close()));
    baseTest.expect(pageErrors).toEqual([]);
  },
});

export { expect } from '@playwright/test';

/** Cuts the page off from the API. Unlike `setOffline`, a reload still finds the app's own files. */
export async function setAirplaneMode(page: Page, isOn: boolean): Promise<void> {
  const apiPattern = `${process.env.TEST_API_BASE_URL}/**`;
  if (isOn) await page.route(apiPattern, (route) => route.abort('internetdisconnected'));
  else await page.unroute(apiPattern);
  // NetInfo listens to navigator.connection, whose `change` event makes it read `onLine` again.
  await page.evaluate((isOnline) => {
    Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
    (Reflect.get(navigator, 'connection') as EventTarget).dispatchEvent(new Event('change'));
  }, !isOn);
}

/** Leaves requests to an API path unanswered, which keeps a screen loading. `*` is a wildcard. */
export async function holdRequests(page: Page, apiPath: string): Promise<void> {
  await page.route(`${process.env.TEST_API_BASE_URL}${apiPath}`, () => {});
}

/** Refuses requests to an API path. A status of 500 or more also raises the Offline banner. */
export async function refuseRequests(
  page: Page,
  apiPath: string,
  status = 503,
  code: ErrorCode = 'service_unavailable',
): Promise<void> {
  await page.route(`${process.env.TEST_API_BASE_URL}${apiPath}`, (route) =>
    route.fulfill({
      status,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { title: code, status, code, detail: 'refused by the test' } satisfies Problem,
    }),
  );
}
