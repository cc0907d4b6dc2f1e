import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { autoBindSteps, loadFeature, type StepDefinitions } from 'jest-cucumber';
import { Platform } from 'react-native';

import {
  cancelOrder,
  checkCustoms,
  getOrder,
  saveRateCard,
  type Order,
  type OrderStatus,
  type Session,
} from '@/api/generated';

import {
  callAs,
  createAccount,
  createOrder,
  createQuote,
  signInAs,
  updateOrderAsStaff,
} from '../support/api';
import { launchApp, type TestApp } from '../support/app';
import { setAirplaneMode, setAppState } from '../support/device';
import { scanSamplePhoto } from '../support/scans';

/** Both presets run against one server, so each edits a destination that no other test uses. */
const TEST_DESTINATION_CODE = Platform.select({ ios: 'IS', default: 'FO' });
const AIR_RATE = {
  base_vnd: 200_000,
  per_kg_vnd: 100_000,
  min_kg: 0.5,
  transit_min: 3,
  transit_max: 5,
};

const findButton = (name: string | RegExp) =>
  screen.findByRole('button', { name, disabled: false });
const listQueueCards = () => screen.getAllByRole('button', { name: /→/ });

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await findButton(name));
}

async function typeText(text: string, label: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

const staffSteps: StepDefinitions = ({ given, when, then }) => {
  let staff: Session;
  let sender: Session;
  let order: Order;
  let app: TestApp;

  async function openAsStaff(url: string): Promise<void> {
    staff = await signInAs('staff');
    app = await launchApp({ session: staff, url });
  }

  async function bookOrder(input?: Parameters<typeof createOrder>[1]): Promise<void> {
    sender = await createAccount();
    order = await createOrder(sender, input);
  }

  const getSenderOrder = async () =>
    (await getOrder({ ...callAs(sender), path: { id: order.id } })).data;

  given('a sender has an order', () => bookOrder());

  given(/^a sender has an order of "(.*)"$/, (goods: string) =>
    bookOrder({ goods_description: goods }),
  );

  given(/^a sender has an order in the status "(.*)"$/, async (status: OrderStatus) => {
    await bookOrder();
    await updateOrderAsStaff(order.id, { status });
  });

  given('a sender has an order with a linked scan', async () => {
    sender = await createAccount();
    order = await createOrder(sender, { scan_id: (await scanSamplePhoto(sender)).id });
  });

  given('the test destination has an air rate', async () => {
    const path = { country_code: TEST_DESTINATION_CODE, mode: 'air' } as const;
    await saveRateCard({ ...callAs(await signInAs('staff')), path, body: AIR_RATE });
  });

  when(/^I open "(.*)" as a consultant$/, (url: string) => openAsStaff(url));

  when(/^I open "(.*)" as a sender$/, async (url: string) => {
    app = await launchApp({ session: await createAccount(), url });
  });

  when('I manage the order', () => openAsStaff(`/staff/orders/${order.id}`));

  when('I edit the air rate', async () => {
    await openAsStaff(`/staff/rates/${TEST_DESTINATION_CODE}`);
    await pressButton('Sửa');
  });

  when('I open the rules of the test destination', () =>
    openAsStaff(`/staff/rules?scope=${TEST_DESTINATION_CODE}`),
  );

  when("I search for the order's code", () => typeText(order.code, 'Mã đơn, tên, số điện thoại'));

  when("I press the order's card", () => pressButton(/→/));

  when(/^I press the count of "(.*)"$/, async (status: string) => {
    fireEvent.press(await screen.findByRole('radio', { name: new RegExp(`^${status}: [1-9]`) }));
  });

  when(/^I press the row of "(.*)"$/, (text: string) => pressButton(new RegExp(text)));

  when(/^I press "(.*)"$/, (name: string) => pressButton(name));

  when(/^I choose "(.*)"$/, async (name: string) => {
    fireEvent.press(await screen.findByRole('radio', { name }));
  });

  when(/^I type "(.*)" into "(.*)"$/, (text: string, label: string) => typeText(text, label));

  when('I turn on airplane mode', () => setAirplaneMode(true));

  when(/^another consultant confirms the order at (\d+)$/, async (price: string) => {
    await updateOrderAsStaff(order.id, { status: 'confirmed', confirmed_vnd: Number(price) });
  });

  when('the sender cancels while live updates are paused', async () => {
    await setAppState('background');
    await cancelOrder({ ...callAs(sender), path: { id: order.id } });
  });

  then(/^I see "(.*)"$/, async (text: string) => {
    expect(await screen.findAllByText(text, { exact: false })).not.toHaveLength(0);
  });

  then(/^there is no button "(.*)"$/, (name: string) => {
    expect(screen.queryByRole('button', { name })).toBeNull();
  });

  then(/^the field "(.*)" holds "(.*)"$/, (label: string, expected: string) =>
    waitFor(() => expect(screen.getByLabelText(label)).toHaveDisplayValue(expected)),
  );

  then(/^the first order in the queue is "(.*)"$/, (expectedStatus: string) =>
    waitFor(() => expect(listQueueCards()[0]).toHaveTextContent(expectedStatus, { exact: false })),
  );

  then('the queue lists only that order', async () => {
    await waitFor(() => expect(listQueueCards()).toHaveLength(1));
    expect(listQueueCards()[0]).toHaveTextContent(order.code, { exact: false });
  });

  then(/^the sender's order is "(.*)"$/, async (expectedStatus: string) => {
    expect((await getSenderOrder()).status).toBe(expectedStatus);
  });

  then(/^the sender's order has the tracking number "(.*)"$/, async (expected: string) => {
    expect((await getSenderOrder()).tracking_number).toBe(expected);
  });

  then(
    /^the sender's last event is "(.*)" at (\d+) with the note "(.*)"$/,
    async (status: string, price: string, note: string) => {
      const expected = { status, confirmed_vnd: Number(price), note };
      expect((await getSenderOrder()).events.at(-1)).toMatchObject(expected);
    },
  );

  then(/^the phone opens "(.*)"$/, (expectedUrl: string) => {
    expect(app.services.system.openedUrls).toEqual([expectedUrl]);
  });

  then('the save is confirmed', async () => {
    expect(await screen.findByText(`Đã cập nhật đơn ${order.code}`)).toBeOnTheScreen();
  });

  then('the photo is open', async () => {
    expect(await findButton('Đóng')).toBeOnTheScreen();
  });

  then(
    /^a new quote for (\d+) kg has the prices "(.*)"$/,
    async (weight: string, expected: string) => {
      const input = { destination_code: TEST_DESTINATION_CODE, weight_kg: Number(weight) };
      const { options } = await createQuote(await createAccount(), input);
      expect(options.map((option) => option.price_vnd).join()).toBe(expected);
    },
  );

  then(/^the rule of "(.*)" names me as its author$/, async (name: string) => {
    const card = await findButton(new RegExp(name));
    await waitFor(() =>
      expect(card).toHaveTextContent(`${staff.user.full_name} sửa ngày`, { exact: false }),
    );
  });

  then(/^a check of "(.*)" is "(.*)"$/, async (text: string, expectedVerdict: string) => {
    const query = { destination_code: TEST_DESTINATION_CODE, q: text };
    const { data } = await checkCustoms({ ...callAs(staff), query });
    expect(data.items.map(({ verdict }) => verdict)).toEqual([expectedVerdict]);
  });

  then('I am on Home', async () => {
    await app.waitForPathname('/');
    expect(screen.queryByText('Xử lý')).toBeNull();
  });
};

afterEach(() => setAppState('active'));

autoBindSteps([loadFeature('tests/__features__/staff.feature')], [staffSteps]);
