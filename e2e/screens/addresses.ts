import type { Page } from '@playwright/test';

import { saveAddress, type AddressInput } from '@/api/generated';

import { callAs, createAccount, RECEIVER_ADDRESS } from '../../tests/support/api';
import { describeScreens, type ScreenContext } from '../support/describeScreens';
import { holdRequests, refuseRequests, setAirplaneMode } from '../support/fixtures';
import { pressAndWaitForText, pressButton } from '../support/interactions';

const ADDRESSES: AddressInput[] = [
  {
    contact_name: 'Công Tằng Tôn Nữ Nguyễn Hoàng Phương Thảo Nguyên',
    label: 'Kho hàng của chị Hai ở ngoại ô phía bắc thành phố',
    phone: '+4915123456789',
    line: 'Bischöflich-Geistlicher-Rat-Josef-Zinnbauer-Straße 128',
    line2: 'Hinterhaus, 4. Obergeschoss',
    city: 'Garmisch-Partenkirchen',
    region: 'Bayern',
    postcode: '82467',
    country_code: 'DE',
  },
  RECEIVER_ADDRESS,
  {
    contact_name: 'Kevin Pham',
    label: 'Anh Ba',
    phone: '+14085550134',
    line: '120 Main St',
    city: 'San Jose',
    region: 'California',
    postcode: '95112',
    country_code: 'US',
  },
];

async function openPopulatedList({ openApp }: ScreenContext): Promise<Page> {
  const session = await createAccount();
  for (const body of ADDRESSES) await saveAddress({ ...callAs(session), body });
  const page = await openApp({ session, url: '/addresses' });
  await page.getByText('Kevin Pham').waitFor();
  return page;
}

async function openNewAddress({ openApp }: ScreenContext): Promise<Page> {
  const permissions = ['clipboard-read', 'clipboard-write'];
  return openApp({ session: await createAccount(), url: '/addresses/new', permissions });
}

async function pasteText(context: ScreenContext, text: string): Promise<Page> {
  const page = await openNewAddress(context);
  await page.evaluate((clipboardText) => navigator.clipboard.writeText(clipboardText), text);
  await pressButton(page, context.t('addresses:paste.action'));
  return page;
}

describeScreens('addresses', {
  list: openPopulatedList,

  async 'list loading'({ openApp, t }) {
    const prepare = (page: Page) => holdRequests(page, '/addresses');
    const page = await openApp({ session: await createAccount(), url: '/addresses', prepare });
    await page.getByText(t('addresses:list.title')).waitFor();
    return page;
  },

  async 'list empty'({ openApp, t }) {
    const page = await openApp({ session: await createAccount(), url: '/addresses' });
    await page.getByText(t('addresses:list.emptyTitle')).waitFor();
    return page;
  },

  async 'list error'({ openApp, t }) {
    const prepare = (page: Page) => refuseRequests(page, '/addresses', 400, 'malformed_request');
    const page = await openApp({ session: await createAccount(), url: '/addresses', prepare });
    await page.getByRole('button', { name: t('actions.retry') }).waitFor();
    return page;
  },

  async 'list offline'(context) {
    const page = await openPopulatedList(context);
    await setAirplaneMode(page, true);
    const name = context.t('addresses:list.add');
    await page.getByRole('button', { name, disabled: true }).waitFor();
    return page;
  },

  async 'delete sheet'(context) {
    const page = await openPopulatedList(context);
    await pressButton(page, context.t('addresses:list.deleteFor', { name: 'Kevin Pham' }));
    await page.getByText(context.t('addresses:deletion.title')).waitFor();
    return page;
  },

  async 'deletion failed'(context) {
    const { t } = context;
    const page = await openPopulatedList(context);
    await pressButton(page, t('addresses:list.deleteFor', { name: 'Kevin Pham' }));
    await refuseRequests(page, '/addresses/*');
    return pressAndWaitForText(
      page,
      t('addresses:deletion.confirm'),
      t('errors:service_unavailable'),
    );
  },

  async 'row swiped'(context) {
    const page = await openPopulatedList(context);
    await page.getByText('Kevin Pham').hover({ position: { x: 200, y: 10 } });
    await page.mouse.down();
    await page.mouse.move(120, 90, { steps: 10 });
    await page.mouse.up();
    return page;
  },

  async 'form suggestions'(context) {
    const page = await openNewAddress(context);
    await page.getByLabel(context.t('addresses:form.city')).fill('san jo');
    await page.getByRole('button', { name: 'San Jose, California' }).waitFor();
    return page;
  },

  async 'form errors'(context) {
    const page = await openNewAddress(context);
    await pressButton(page, context.t('addresses:editor.save'));
    await page.getByText(context.t('addresses:form.countryRequired')).waitFor();
    return page;
  },

  async 'form pasted'(context) {
    const message = 'Kevin Pham, 408 555 0134\n120 Main St, San Jose, CA 95112, USA';
    const page = await pasteText(context, message);
    await page.getByText(context.t('addresses:paste.done')).waitFor();
    return page;
  },

  async 'paste too long'(context) {
    const page = await pasteText(context, '120 Main St, San Jose. '.repeat(400));
    await page.getByText(context.t('errors:too_long')).waitFor();
    return page;
  },

  async 'paste sheet'(context) {
    const page = await pasteText(context, '');
    await page.getByText(context.t('addresses:paste.instructions')).waitFor();
    return page;
  },

  async 'edit with map'(context) {
    const page = await openPopulatedList(context);
    await page.getByText('Kevin Pham').click();
    await page.getByLabel(context.t('addresses:editor.label')).scrollIntoViewIfNeeded();
    return page;
  },

  async 'discard sheet'(context) {
    const page = await openNewAddress(context);
    await page.getByLabel(context.t('addresses:form.line')).fill('120 Main St');
    await pressButton(page, context.t('actions.back'));
    await page.getByText(context.t('discard.title')).waitFor();
    return page;
  },

  async 'deleted address'({ openApp, t }) {
    const page = await openApp({ session: await createAccount(), url: '/addresses/deleted' });
    await page.getByText(t('addresses:editor.missingTitle')).waitFor();
    return page;
  },
});
