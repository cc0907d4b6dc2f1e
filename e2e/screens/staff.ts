import type { Page } from '@playwright/test';

import type { OrderUpdate } from '@/api/generated';

import {
  createAccount,
  createOrder,
  createQuote,
  SENDER_ADDRESS,
  signInAs,
  updateOrderAsStaff,
} from '../../tests/support/api';
import { scanSamplePhoto } from '../../tests/support/scans';
import { describeScreens, type ScreenContext } from '../support/describeScreens';
import { holdRequests, refuseRequests, setAirplaneMode } from '../support/fixtures';
import {
  pressAndWaitForText,
  pressButton,
  scrollToText,
  waitForText,
} from '../support/interactions';

type Prepare = (page: Page) => Promise<unknown>;

const LONG_NAME = 'Công ty TNHH Thủ công mỹ nghệ Mây Tre Đan Phú Nghĩa';

const fillField = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name }).fill(text);

function answerEmptyList(apiPath: string): Prepare {
  return (page) =>
    page.route(`${process.env.TEST_API_BASE_URL}${apiPath}`, (route) =>
      route.fulfill({ headers: { 'Access-Control-Allow-Origin': '*' }, json: { items: [] } }),
    );
}

async function openScreen({ openApp }: ScreenContext, url: string, prepare?: Prepare) {
  return openApp({
    session: await signInAs('staff'),
    url,
    async prepare(page) {
      // The orders of other areas' captures would otherwise raise banners over this screen.
      await holdRequests(page, '/events');
      await holdRequests(page, '/dev/pushes*');
      await prepare?.(page);
    },
  });
}

/** An order with a long name, a 9-digit price and a linked scan. */
async function createLargeOrder() {
  const session = await createAccount({ company: LONG_NAME });
  return createOrder(session, {
    quote_id: (await createQuote(session, { weight_kg: 950, packages: 40 })).id,
    sender: { ...SENDER_ADDRESS, contact_name: LONG_NAME },
    scan_id: (await scanSamplePhoto(session)).id,
  });
}

async function openOrder(context: ScreenContext, update?: OrderUpdate) {
  const { id } = await createLargeOrder();
  if (update) await updateOrderAsStaff(id, update);
  const page = await openScreen(context, `/staff/orders/${id}`);
  return waitForText(page, context.t('staff:order.update'));
}

describeScreens('staff', {
  async queue(context) {
    await createLargeOrder();
    return waitForText(await openScreen(context, '/queue'), context.t('staff:queue.section.new'));
  },
  async 'queue filtered'(context) {
    const page = await openScreen(context, '/queue');
    await page.getByRole('radio', { name: context.t('status.reviewing') }).click();
    return waitForText(page, 'UC-');
  },
  async 'queue loading'(context) {
    const page = await openScreen(context, '/queue', (page) => holdRequests(page, '/staff/*'));
    return waitForText(page, context.t('staff:queue.title'));
  },
  async 'queue empty'(context) {
    const page = await openScreen(context, '/queue', async (page) => {
      await answerEmptyList('/staff/*')(page);
      await answerEmptyList('/destinations')(page);
    });
    return waitForText(page, context.t('staff:queue.emptyTitle'));
  },
  async 'queue error'(context) {
    const page = await openScreen(context, '/queue', (page) => refuseRequests(page, '/staff/*'));
    return waitForText(page, context.t('loadFailed'));
  },
  async menu(context) {
    const page = await openScreen(context, '/queue');
    await pressButton(page, context.t('staff:menu.title'));
    return waitForText(page, context.t('staff:menu.rates'));
  },
  order: (context) => openOrder(context),
  async 'order edited'(context) {
    const page = await openOrder(context, { status: 'reviewing' });
    await fillField(page, context.t('staff:order.price.label'), '185500000');
    await page.locator(':focus').blur();
    return scrollToText(page, context.t('staff:order.update'));
  },
  async 'order conflict'(context) {
    const { t } = context;
    const page = await openOrder(context, { status: 'reviewing' });
    await fillField(page, t('staff:order.price.label'), '185500000');
    await refuseRequests(page, '/staff/orders/*', 409, 'status_change_refused');
    await pressButton(page, t('staff:order.advance', { status: t('status.confirmed') }));
    await page.getByRole('alert').nth(1).waitFor();
    return page;
  },
  async 'order loading'(context) {
    const page = await waitForText(await openScreen(context, '/queue'), 'UC-');
    await holdRequests(page, '/staff/orders/*');
    await page.getByRole('button', { name: 'UC-' }).first().click();
    await page.getByRole('progressbar', { name: context.t('loading') }).waitFor();
    return page;
  },
  async 'order scan'(context) {
    return scrollToText(await openOrder(context), context.t('orders:goods.scanTitle'));
  },
  async 'order cancellation'(context) {
    const page = await openOrder(context);
    await pressButton(page, context.t('orders:cancel.action'));
    await pressButton(page, context.t('orders:cancel.confirm'));
    return waitForText(page, context.t('staff:cancel.reasonRequired'));
  },
  'order cancelled': (context) => openOrder(context, { status: 'cancelled', note: 'Hàng cấm' }),
  async 'order offline'(context) {
    const page = await waitForText(await openScreen(context, '/queue'), 'UC-');
    await setAirplaneMode(page, true);
    await page.getByRole('button', { name: 'UC-' }).first().click();
    return waitForText(page, context.t('loadFailed'));
  },
  async 'order not found'(context) {
    const page = await openScreen(context, '/staff/orders/unknown');
    return waitForText(page, context.t('staff:order.missing'));
  },
  async rates(context) {
    return waitForText(await openScreen(context, '/staff/rates'), context.t('mode.air'));
  },
  async 'rates empty'(context) {
    const page = await openScreen(context, '/staff/rates', answerEmptyList('/staff/rate-cards'));
    return waitForText(page, context.t('staff:rates.emptyTitle'));
  },
  async 'rates of a destination'(context) {
    return waitForText(await openScreen(context, '/staff/rates/JP'), context.t('staff:rates.base'));
  },
  async 'rates of a new destination'(context) {
    return waitForText(
      await openScreen(context, '/staff/rates/GS'),
      context.t('staff:rates.enter'),
    );
  },
  async 'rate editor'(context) {
    return waitForText(await openScreen(context, '/staff/rates/JP/air'), '20 kg');
  },
  async 'rate editor errors'(context) {
    const page = await openScreen(context, '/staff/rates/GS/sea');
    await fillField(page, context.t('staff:rates.base'), '-5');
    await pressButton(page, context.t('staff:rates.save'));
    return waitForText(page, context.t('staff:invalidAmount'));
  },
  async 'transit range error'(context) {
    const { t } = context;
    const page = await openScreen(context, '/staff/rates/JP/air');
    await fillField(page, t('staff:rates.transitMin'), '9');
    await pressAndWaitForText(page, t('staff:rates.save'), t('errors:transit_range_inverted'));
    return scrollToText(page, t('staff:rates.transit'));
  },
  async 'rules of all destinations'(context) {
    const page = await openScreen(context, '/staff/rules');
    return waitForText(page, context.t('staff:rules.section.items'));
  },
  async 'rules of a destination'(context) {
    const page = await openScreen(context, '/staff/rules?scope=JP');
    return waitForText(page, context.t('staff:rules.section.categories'));
  },
  async 'rules missing'(context) {
    const page = await openScreen(context, '/staff/rules?scope=GS');
    return waitForText(page, context.t('staff:rules.missing'));
  },
  async 'item picker'(context) {
    const page = await openScreen(context, '/staff/rules');
    await pressButton(page, context.t('staff:rules.add'));
    await page.getByRole('dialog').waitFor();
    return page;
  },
  async 'rule editor'(context) {
    const page = await openScreen(context, '/staff/rules/edit?scope=JP&category=food');
    return waitForText(page, context.t('staff:rules.notes'));
  },
  async 'rule preview'(context) {
    const page = await openScreen(context, '/staff/rules/edit?scope=JP&category=food');
    return scrollToText(page, context.t('staff:rules.preview'));
  },
  async 'rule editor errors'(context) {
    const page = await openScreen(context, '/staff/rules/edit?scope=GS&category=food');
    return pressAndWaitForText(page, context.t('staff:rules.save'), context.t('errors:required'));
  },
});
