import type { Page } from '@playwright/test';

import type { OrderUpdate, Session } from '@/api/generated';

import {
  createAccount,
  createOrder,
  createQuote,
  RECEIVER_ADDRESS,
  signInAs,
  updateOrderAsStaff,
} from '../../tests/support/api';
import { describeScreens, type ScreenContext } from '../support/describeScreens';
import { holdRequests, refuseRequests, setAirplaneMode } from '../support/fixtures';
import { pressAndWaitForText, pressButton, scrollToText } from '../support/interactions';

const LONG_NAME = 'Công Tằng Tôn Nữ Nguyễn Thị Hoàng Phương Anh';
const ORDER_CODE = /UC-\d{6}-\d{4}/;
const UNKNOWN_ORDER_URL = '/orders/5b0e2f0c-7f0a-4a55-9d55-0c1d6a3e8b42';

const IN_TRANSIT: OrderUpdate[] = [
  { status: 'reviewing' },
  { status: 'confirmed', confirmed_vnd: 128_450_000, note: 'Thùng nặng hơn khai báo 12 kg.' },
  { status: 'picked_up', carrier: 'DHL Express', tracking_number: 'JD014600006281230704' },
  { status: 'in_transit', note: 'Hàng đã rời sân bay Tân Sơn Nhất.' },
];

/** Books three declared packages for a long name, then applies `updates` as staff. */
async function createDetailedOrder(session: Session, updates: OrderUpdate[]) {
  const dimensions = { length: 50, width: 40, height: 40 };
  const quote = await createQuote(session, {
    weight_kg: 640.5,
    packages: 3,
    dimensions_cm: dimensions,
  });
  const order = await createOrder(session, {
    quote_id: quote.id,
    receiver: { ...RECEIVER_ADDRESS, contact_name: LONG_NAME },
    goods_description: 'Áo dài lụa, cà phê rang và 2 hộp chà bông heo',
    declaration: {
      purpose: 'sale',
      lines: [
        { description: 'Silk dress', quantity: 120, unit_value_vnd: 1_250_000, hs_code: '6204.49' },
        {
          description: 'Roasted coffee',
          quantity: 40,
          unit_value_vnd: 180_000,
        },
      ],
    },
  });
  for (const update of updates) await updateOrderAsStaff(order.id, update);
  return order;
}

async function openOrder({ openApp }: ScreenContext, updates: OrderUpdate[]): Promise<Page> {
  const session = await createAccount();
  const order = await createDetailedOrder(session, updates);
  const page = await openApp({ session, url: `/orders/${order.id}` });
  await page.getByRole('heading', { name: order.code }).waitFor();
  return page;
}

async function openShareSheet(context: ScreenContext): Promise<Page> {
  const { t } = context;
  const page = await openOrder(context, []);
  return pressAndWaitForText(page, t('orders:share.title'), t('orders:share.linkTitle'));
}

async function createTrackingLink(context: ScreenContext): Promise<Page> {
  const { t } = context;
  const page = await openShareSheet(context);
  return pressAndWaitForText(page, t('orders:share.create'), t('orders:share.revoke'));
}

async function openLoadingScreen({ openApp, t }: ScreenContext, url: string): Promise<Page> {
  const page = await openApp({
    session: await createAccount(),
    url,
    prepare: (page) => holdRequests(page, '/orders**'),
  });
  await page.getByRole('progressbar', { name: t('loading') }).waitFor();
  return page;
}

async function openFailedScreen({ openApp, t }: ScreenContext, url: string): Promise<Page> {
  const page = await openApp({
    session: await createAccount(),
    url,
    prepare: (page) => refuseRequests(page, '/orders**'),
  });
  await page.getByText(t('loadFailed')).last().waitFor();
  return page;
}

/** The states that Home and Orders share. */
function createListStates(url: string) {
  async function openPopulatedList({ openApp }: ScreenContext) {
    const page = await openApp({ session: await signInAs('sender'), url });
    await page.getByText(ORDER_CODE).first().waitFor();
    return page;
  }

  return {
    populated: openPopulatedList,
    async 'long names'({ openApp }: ScreenContext) {
      const session = await createAccount({ full_name: LONG_NAME });
      await createDetailedOrder(session, [{ status: 'cancelled', note: 'Khách đổi ý.' }]);
      await createDetailedOrder(session, IN_TRANSIT);
      await createDetailedOrder(session, [{ status: 'reviewing' }]);
      const page = await openApp({ session, url });
      await page.getByText(ORDER_CODE).first().waitFor();
      return page;
    },
    async empty({ openApp, t }: ScreenContext) {
      const page = await openApp({ session: await createAccount(), url });
      await page.getByText(t('orders:empty.title')).waitFor();
      return page;
    },
    loading: (context: ScreenContext) => openLoadingScreen(context, url),
    error: (context: ScreenContext) => openFailedScreen(context, url),
    async offline(context: ScreenContext) {
      const page = await openPopulatedList(context);
      await setAirplaneMode(page, true);
      await page.getByText(context.t('offline.title')).waitFor();
      return page;
    },
  };
}

describeScreens('home', {
  ...createListStates('/'),
  async draft({ openApp, t }) {
    const session = await createAccount();
    const order = await createOrder(session);
    const page = await openApp({ session, url: `/orders/${order.id}` });
    await pressButton(page, t('orders:rebook'));
    await page.getByRole('radio', { name: t('mode.sea') }).click();
    await page.waitForFunction(() =>
      Object.values(localStorage).join().includes('"hasProgress":true'),
    );
    await page.goto('/');
    await page.getByText(t('home:draft.title')).waitFor();
    return page;
  },
});

describeScreens('orders', {
  ...createListStates('/orders'),
  async 'no match'({ openApp, t }) {
    const page = await openApp({ session: await signInAs('sender'), url: '/orders' });
    await page.getByRole('searchbox').fill('không có ai');
    await page.getByText(t('orders:list.noMatchTitle')).waitFor();
    return page;
  },
});

describeScreens('order-detail', {
  submitted: (context) => openOrder(context, []),
  'in transit': (context) => openOrder(context, IN_TRANSIT),
  delivered: (context) => openOrder(context, [...IN_TRANSIT, { status: 'delivered' }]),
  cancelled: (context) => openOrder(context, [{ status: 'cancelled', note: 'Khách đổi ý.' }]),
  async 'lower price and a note'(context) {
    const page = await openOrder(context, [
      { status: 'confirmed' },
      { confirmed_vnd: 98_000_000 },
      { note: 'Mai 9 giờ bên em qua lấy hàng.', carrier: 'EMS' },
    ]);
    return scrollToText(page, context.t('orders:timeline.priceUpdate'));
  },
  async carrier(context) {
    const page = await openOrder(context, IN_TRANSIT);
    return scrollToText(page, context.t('orders:milestone.customs'));
  },
  async price(context) {
    return scrollToText(await openOrder(context, IN_TRANSIT), context.t('orders:price.confirmed'));
  },
  async parcel(context) {
    return scrollToText(await openOrder(context, []), context.t('orders:parcel.title'));
  },
  async addresses(context) {
    return scrollToText(await openOrder(context, []), context.t('orders:address.title'));
  },
  async 'cancel sheet'(context) {
    return pressButton(await openOrder(context, []), context.t('orders:cancel.action'));
  },
  async 'cancellation refused'(context) {
    const { t } = context;
    const page = await pressButton(await openOrder(context, []), t('orders:cancel.action'));
    await refuseRequests(page, '/orders/*/cancel', 409, 'order_not_cancellable');
    return pressAndWaitForText(page, t('orders:cancel.confirm'), t('orders:cancel.refusedTitle'));
  },
  'share sheet without a link': openShareSheet,
  'share sheet': createTrackingLink,
  async 'link revocation'(context) {
    const { t } = context;
    const page = await createTrackingLink(context);
    return pressAndWaitForText(page, t('orders:share.revoke'), t('orders:share.revokeWarning'));
  },
  async 'share sheet offline'(context) {
    const page = await openShareSheet(context);
    await setAirplaneMode(page, true);
    await page.getByText(context.t('errors:offline')).waitFor();
    return page;
  },
  async offline(context) {
    const page = await openOrder(context, []);
    await setAirplaneMode(page, true);
    await page.getByText(context.t('offline.title')).last().waitFor();
    return page;
  },
  loading: (context) => openLoadingScreen(context, UNKNOWN_ORDER_URL),
  error: (context) => openFailedScreen(context, UNKNOWN_ORDER_URL),
  async 'not found'({ openApp, t }) {
    const page = await openApp({ session: await createAccount(), url: UNKNOWN_ORDER_URL });
    await page.getByText(t('orders:notFound.title')).waitFor();
    return page;
  },
});
