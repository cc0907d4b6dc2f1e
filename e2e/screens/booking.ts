import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { BookingDraft } from '@/domain/booking/bookingDraft';
import { toGoodsValues } from '@/domain/booking/goodsForm';
import { toParcelValues } from '@/domain/booking/parcelForm';
import { durationsMs } from '@/theme/tokens';

import {
  createAccount,
  createOrder,
  createQuote,
  RECEIVER_ADDRESS,
  SENDER_ADDRESS,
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

const EMPTY_ADDRESS = { contact_name: '', phone: '', line: '', city: '', country_code: 'JP' };
const LONG_RECEIVER = {
  ...RECEIVER_ADDRESS,
  contact_name: 'Công Tằng Tôn Nữ Nguyễn Thị Hoàng Mai Phương',
  line: '2-7-1 Nanba, Chuo-ku, Namba Parks Tower 21F, phòng 2104',
};
const DECLARED_GOODS = toGoodsValues({
  goods_description: '2 áo len, sạc dự phòng',
  declaration: {
    purpose: 'sale',
    lines: [{ description: 'Sweater', quantity: 2, unit_value_vnd: 350_000, hs_code: '6110' }],
  },
});

/** Opens Booking on a stored draft, as after a restart, for an account with one saved address. */
async function openDraft(
  { openApp, t }: ScreenContext,
  change: Partial<BookingDraft> & Pick<BookingDraft, 'step'>,
  { weightKg = 2, hasReplacement = false, isQuoteGone = false, hasScan = false } = {},
): Promise<Page> {
  const session = await createAccount();
  await createOrder(session, { save_address: true });
  if (hasScan) await scanSamplePhoto(session);
  const quote = await createQuote(session, { weight_kg: weightKg });
  const draft: BookingDraft = {
    orderId: randomUUID(),
    hasProgress: true,
    returnsToReview: false,
    receiver: { ...RECEIVER_ADDRESS, contact_name: 'Trần Minh Anh' },
    sender: SENDER_ADDRESS,
    saveAddress: true,
    parcel: toParcelValues(quote, 'vi'),
    quote: isQuoteGone ? { ...quote, id: randomUUID() } : quote,
    mode: 'air',
    goods: toGoodsValues({ goods_description: '2 áo len' }),
    ...change,
  };
  const entry = {
    key: `user:${session.user.id}:store:booking`,
    value: JSON.stringify({ draft, replacement: hasReplacement ? draft : undefined }),
  };
  const page = await openApp({
    session,
    url: '/booking',
    async prepare(newPage) {
      await newPage.addInitScript(({ key, value }) => localStorage.setItem(key, value), entry);
    },
  });
  await page.getByText(t(`booking:steps.${change.step}`)).waitFor();
  return page;
}

/** Keeps each timeout of `durationMs` from firing, so that a transient screen stays for its capture. */
async function suppressTimeouts(page: Page, durationMs: number): Promise<void> {
  await page.evaluate((suppressedDurationMs) => {
    const { setTimeout } = window;
    Reflect.set(window, 'setTimeout', (callback: () => void, delayMs?: number) =>
      delayMs === suppressedDurationMs ? 0 : setTimeout(callback, delayMs),
    );
  }, durationMs);
}

async function openScanPicker(context: ScreenContext): Promise<Page> {
  const page = await openDraft(context, { step: 'goods' }, { hasScan: true });
  await page.getByRole('button', { name: context.t('booking:scan.link') }).click();
  await page.getByRole('dialog').getByRole('button').nth(1).waitFor();
  return page;
}

describeScreens('booking', {
  destination: (context) => openDraft(context, { step: 'destination', receiver: EMPTY_ADDRESS }),

  async 'destination errors'(context) {
    const page = await openDraft(context, { step: 'destination', receiver: EMPTY_ADDRESS });
    return pressAndWaitForText(page, context.t('actions.continue'), context.t('errors:required'));
  },

  async 'postcode error'(context) {
    const receiver = { ...RECEIVER_ADDRESS, postcode: '12' };
    const page = await openDraft(context, { step: 'destination', receiver });
    await pressButton(page, context.t('actions.continue'));
    await page.getByRole('alert').waitFor();
    return scrollToText(page, context.t('addresses:form.line'));
  },

  async 'destination changed'(context) {
    const { t } = context;
    const page = await openDraft(context, { step: 'destination' });
    await page.getByRole('button', { name: `${t('addresses:form.country')}: ` }).click();
    await page.getByRole('radio', { name: 'Canada' }).click();
    return waitForText(page, t('booking:destination.changed'));
  },

  service: (context) => openDraft(context, { step: 'quote' }),

  contacts: (context) => openDraft(context, { step: 'contacts' }),

  async 'contact errors'(context) {
    const sender = { ...SENDER_ADDRESS, line: '', city: '' };
    const receiver = { ...LONG_RECEIVER, phone: '' };
    const page = await openDraft(context, { step: 'contacts', sender, receiver });
    return pressAndWaitForText(page, context.t('actions.continue'), context.t('errors:required'));
  },

  goods: (context) =>
    openDraft(context, { step: 'goods', goods: toGoodsValues({ goods_description: '' }) }),

  async 'goods with a prohibited item'(context) {
    const page = await openDraft(context, { step: 'goods', goods: DECLARED_GOODS });
    await page.getByText(context.t('verdict.prohibited'), { exact: true }).waitFor();
    return page;
  },

  async declaration(context) {
    const page = await openDraft(context, { step: 'goods', goods: DECLARED_GOODS });
    await page.getByText(context.t('verdict.prohibited'), { exact: true }).waitFor();
    return scrollToText(page, context.t('booking:declaration.title'));
  },

  async 'declaration errors'(context) {
    const { t } = context;
    const page = await openDraft(context, { step: 'goods', goods: DECLARED_GOODS });
    await page.getByLabel(t('booking:declaration.quantity')).fill('2..');
    await pressAndWaitForText(page, t('actions.continue'), t('errors:invalid_number'));
    return scrollToText(page, t('booking:declaration.line', { number: 1 }));
  },

  async 'goods check loading'(context) {
    const page = await openDraft(context, { step: 'goods' });
    await holdRequests(page, '/customs/*');
    await page.reload();
    return waitForText(page, context.t('booking:goods.checkTitle'));
  },

  async 'goods check failed'(context) {
    const page = await openDraft(context, { step: 'goods' });
    await refuseRequests(page, '/customs/*', 400, 'malformed_request');
    await page.reload();
    return waitForText(page, context.t('booking:goods.checkFailed'));
  },

  async 'no scan to link'(context) {
    const page = await openDraft(context, { step: 'goods' });
    return pressAndWaitForText(
      page,
      context.t('booking:scan.link'),
      context.t('booking:scan.emptyHint'),
    );
  },

  'scan picker': openScanPicker,

  async 'linked scan'(context) {
    const page = await openScanPicker(context);
    await page.getByRole('dialog').getByRole('button').nth(1).click();
    await page.getByText(context.t('booking:scan.linked')).waitFor();
    return page;
  },

  review: (context) => openDraft(context, { step: 'review' }),

  async 'review with a prohibited item and long values'(context) {
    const change = { step: 'review', receiver: LONG_RECEIVER, goods: DECLARED_GOODS } as const;
    const page = await openDraft(context, change, { weightKg: 999.5 });
    await page.getByText(context.t('verdict.prohibited'), { exact: true }).waitFor();
    return page;
  },

  async 'new price'(context) {
    const { t } = context;
    const page = await openDraft(context, { step: 'review' }, { isQuoteGone: true });
    return pressAndWaitForText(
      page,
      t('booking:review.confirm'),
      t('booking:review.newPriceTitle'),
    );
  },

  async 'confirmation failed'(context) {
    const { t } = context;
    const page = await openDraft(context, { step: 'review' });
    await refuseRequests(page, '/orders');
    return pressAndWaitForText(page, t('booking:review.confirm'), t('errors:service_unavailable'));
  },

  async celebration(context) {
    const { t } = context;
    const page = await openDraft(context, { step: 'review' });
    await suppressTimeouts(page, durationsMs.celebration);
    return pressAndWaitForText(page, t('booking:review.confirm'), t('booking:created.title'));
  },

  async offline(context) {
    const page = await openDraft(context, { step: 'review' });
    await setAirplaneMode(page, true);
    await page.getByText(context.t('offline.title')).last().waitFor();
    return page;
  },

  async 'discard question'(context) {
    const page = await openDraft(context, { step: 'contacts' });
    return pressAndWaitForText(
      page,
      context.t('booking:close.label'),
      context.t('booking:close.title'),
    );
  },

  'replace question': (context) =>
    openDraft(context, { step: 'contacts' }, { hasReplacement: true }),
});
