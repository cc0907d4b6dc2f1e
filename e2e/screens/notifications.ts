import type { Page } from '@playwright/test';

import { markNotificationsRead, setLanguage } from '@/api/generated';

import { callAs, createAccount, createOrder, updateOrderAsStaff } from '../../tests/support/api';
import { describeScreens, type ScreenContext } from '../support/describeScreens';
import { holdRequests, refuseRequests, setAirplaneMode } from '../support/fixtures';

const url = '/notifications';

async function openPopulatedInbox({ openApp, language, t }: ScreenContext) {
  const session = await createAccount();
  await setLanguage({ ...callAs(session), body: { language } });
  const order = await createOrder(session);
  await updateOrderAsStaff(order.id, { status: 'reviewing' });
  await markNotificationsRead({ ...callAs(session), body: {} });
  await updateOrderAsStaff(order.id, {
    status: 'confirmed',
    confirmed_vnd: 123_456_000,
    note: 'Thùng nặng hơn khai báo 3,5 kg và cần đóng khung gỗ nên cước cao hơn ước tính.',
  });
  await updateOrderAsStaff(order.id, { status: 'picked_up' });
  const page = await openApp({ session, url });
  await page.getByText(t('notifications:unreadTotal', { total: 2 })).waitFor();
  return { page, order };
}

describeScreens('notifications', {
  inbox: async (context) => (await openPopulatedInbox(context)).page,

  async banner(context) {
    const { page, order } = await openPopulatedInbox(context);
    await updateOrderAsStaff(order.id, { status: 'customs', note: 'Hàng đã đến Osaka.' });
    await page.getByRole('alert').getByText('Hàng đã đến Osaka.').waitFor();
    return page;
  },

  async offline(context) {
    const { page } = await openPopulatedInbox(context);
    await setAirplaneMode(page, true);
    const name = context.t('notifications:markAllRead');
    await page.getByRole('button', { name, disabled: true }).waitFor();
    return page;
  },

  async loading({ openApp, t }) {
    const prepare = (page: Page) => holdRequests(page, '/notifications');
    const page = await openApp({ session: await createAccount(), url, prepare });
    await page.getByRole('heading', { name: t('notifications:title') }).waitFor();
    return page;
  },

  async empty({ openApp, t }) {
    const page = await openApp({ session: await createAccount(), url });
    await page.getByText(t('notifications:empty.title')).waitFor();
    return page;
  },

  async error({ openApp, t }) {
    const prepare = (page: Page) => refuseRequests(page, url, 400, 'malformed_request');
    const page = await openApp({ session: await createAccount(), url, prepare });
    await page.getByRole('button', { name: t('actions.retry') }).waitFor();
    return page;
  },
});
