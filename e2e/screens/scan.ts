import type { Page } from '@playwright/test';

import type { CargoScan } from '@/api/generated';

import { createAccount } from '../../tests/support/api';
import { FAILING_DESTINATION_CODE, scanSamplePhoto } from '../../tests/support/scans';
import { describeScreens, type ScreenContext } from '../support/describeScreens';
import { holdRequests, refuseRequests, setAirplaneMode } from '../support/fixtures';
import {
  pressAndWaitForText,
  pressButton,
  scrollToText,
  waitForText,
} from '../support/interactions';

type Prepare = (page: Page) => Promise<unknown>;

async function openScreen({ openApp }: ScreenContext, url: string, prepare?: Prepare) {
  return openApp({ session: await createAccount(), url, prepare });
}

async function openWithScans({ openApp }: ScreenContext, url: string) {
  const session = await createAccount();
  await Promise.all(
    ['JP', 'GS', FAILING_DESTINATION_CODE].map((code) => scanSamplePhoto(session, code)),
  );
  return openApp({ session, url });
}

/** Opens a stored scan, with `getChanges` applied to the server's response. */
async function openResult(
  { openApp }: ScreenContext,
  destinationCode: string,
  getChanges?: (scan: CargoScan) => Partial<CargoScan>,
) {
  const session = await createAccount();
  const { id } = await scanSamplePhoto(session, destinationCode);
  return openApp({
    session,
    url: `/scan/${id}`,
    prepare: (page) =>
      page.route(`${process.env.TEST_API_BASE_URL}/scans/${id}`, async (route) => {
        const response = await route.fetch();
        const scan: CargoScan = await response.json();
        await route.fulfill({ response, json: { ...scan, ...getChanges?.(scan) } });
      }),
  });
}

async function openCamera(context: ScreenContext, prepare?: Prepare) {
  const page = await openScreen(context, '/scan?destination=JP', prepare);
  await pressButton(page, context.t('scan:actions.takePhoto'));
  return waitForText(page, context.t('scan:camera.hint'));
}

async function denyCamera(page: Page): Promise<void> {
  await page.evaluate(() => {
    fakeServices.camera.setPermission('denied');
    document.dispatchEvent(new Event('visibilitychange'));
  });
}

async function typeItems(context: ScreenContext, text: string, prepare?: Prepare) {
  const page = await openScreen(context, '/scan?destination=JP', prepare);
  await page.getByRole('radio', { name: context.t('scan:mode.names') }).click();
  await page.getByRole('textbox').fill(text);
  return page;
}

describeScreens('scan', {
  async 'recent scans'(context) {
    const page = await openWithScans(context, '/scan?destination=JP');
    return waitForText(page, context.t('scan:history.recent'));
  },
  async 'destination missing'(context) {
    const page = await openScreen(context, '/scan');
    await pressButton(page, context.t('scan:actions.takePhoto'));
    return waitForText(page, context.t('scan:destination.required'));
  },
  async 'permission denied'(context) {
    const page = await openScreen(context, '/scan?destination=JP');
    await waitForText(page, context.t('scan:intro.title'));
    await denyCamera(page);
    return waitForText(page, context.t('scan:camera.permission.title'));
  },
  async offline(context) {
    const page = await openScreen(context, '/scan?destination=JP');
    await waitForText(page, context.t('scan:intro.title'));
    await setAirplaneMode(page, true);
    return waitForText(page, context.t('offline.title'));
  },
  camera: (context) => openCamera(context),
  async 'camera denied'(context) {
    const page = await openCamera(context);
    await denyCamera(page);
    return waitForText(page, context.t('scan:camera.permission.title'));
  },
  async uploading(context) {
    const page = await openCamera(context, (page) => holdRequests(page, '/scans'));
    await pressButton(page, context.t('scan:camera.shutter'));
    return waitForText(page, context.t('scan:status.uploading'));
  },
  async 'upload failed'(context) {
    const { t } = context;
    const page = await openCamera(context);
    await refuseRequests(page, '/scans', 429, 'scan_rate_limited');
    return pressAndWaitForText(page, t('scan:camera.shutter'), t('errors:scan_rate_limited'));
  },
  async 'unsent photo'(context) {
    const { t } = context;
    const page = await openCamera(context);
    await refuseRequests(page, '/scans', 400, 'malformed_request');
    await pressAndWaitForText(page, t('scan:camera.shutter'), t('errors:malformed_request'));
    return pressAndWaitForText(page, t('actions.back'), t('scan:history.unsent'));
  },
  async 'gallery failed'(context) {
    const page = await openScreen(context, '/scan?destination=JP');
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(page, context.t('scan:camera.gallery'));
    await (
      await fileChooser
    ).setFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') });
    return waitForText(page, context.t('scan:camera.galleryFailed'));
  },
  async analysing(context) {
    const page = await openResult(context, 'JP', ({ items }) => ({
      status: 'analysing',
      items: items.slice(0, 2),
    }));
    return waitForText(page, context.t('scan:status.analysing'));
  },
  async result(context) {
    return waitForText(await openResult(context, 'JP'), context.t('scan:summary.prohibited'));
  },
  async 'result all allowed'(context) {
    const page = await openResult(context, 'US', ({ items }) => ({
      items: items.filter(({ verdict }) => verdict === 'allowed'),
    }));
    return waitForText(page, context.t('scan:summary.allowed'));
  },
  async 'result cut off'(context) {
    const page = await openResult(context, FAILING_DESTINATION_CODE);
    return waitForText(page, context.t('scan:result.partial'));
  },
  async 'result without items'(context) {
    const page = await openResult(context, 'GS', () => ({
      status: 'failed',
      error_code: 'scan_empty',
      items: [],
    }));
    return waitForText(page, context.t('scan:status.failed'));
  },
  async 'result loading'(context) {
    const page = await openScreen(context, '/scan/unknown', (page) =>
      holdRequests(page, '/scans/*'),
    );
    return waitForText(page, context.t('scan:result.title'));
  },
  async 'result not found'(context) {
    return waitForText(await openScreen(context, '/scan/unknown'), context.t('loadFailed'));
  },
  async 'photo viewer'(context) {
    const page = await openResult(context, 'JP');
    await pressButton(page, context.t('scan:photo.open'));
    await page.getByRole('dialog').waitFor();
    return page;
  },
  async 'names empty'(context) {
    return waitForText(await typeItems(context, ''), context.t('scan:names.empty.title'));
  },
  async 'names checked'(context) {
    const page = await typeItems(context, 'sac du phong, áo len, 2 hũ mắm');
    return waitForText(page, context.t('scan:summary.prohibited'));
  },
  async 'names restricted'(context) {
    const page = await typeItems(context, 'cà phê rang');
    await waitForText(page, context.t('scan:summary.restricted'));
    return scrollToText(page, context.t('scan:summary.restricted'));
  },
  async 'names past the limit'(context) {
    const page = await typeItems(context, 'áo len, '.repeat(130));
    await page.getByRole('alert').waitFor();
    return page;
  },
  async 'names error'(context) {
    const page = await typeItems(context, 'áo len', (page) => refuseRequests(page, '/customs/*'));
    return waitForText(page, context.t('scan:names.failed'));
  },
  async history(context) {
    const page = await openWithScans(context, '/scan/history');
    return waitForText(page, context.t('scan:status.failed'));
  },
  async 'history empty'(context) {
    const page = await openScreen(context, '/scan/history');
    return waitForText(page, context.t('scan:history.empty.title'));
  },
});
