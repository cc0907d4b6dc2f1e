import { screen, waitFor } from '@testing-library/react-native';
import type { StepDefinitions } from 'jest-cucumber';
import { Platform } from 'react-native';

import { cancelOrder, checkCustoms, getOrder, saveRateCard, type Session } from '@/api/generated';

import {
  callAs,
  createAccount,
  createOrder,
  createQuote,
  updateOrderAsStaff,
} from '../support/api';
import { chooseOption, findButton, pressButton, typeText } from '../support/interactions';
import { scanSamplePhoto } from '../support/scans';
import { openApp, scenario } from '../support/scenario';
import { bindFeature } from '../support/sharedSteps';

/** Both presets run against one server, so each edits a destination that no other test uses. */
const TEST_DESTINATION_CODE = Platform.select({ ios: 'IS', default: 'FO' });
const AIR_RATE = {
  base_vnd: 200_000,
  per_kg_vnd: 100_000,
  min_kg: 0.5,
  transit_min: 3,
  transit_max: 5,
};

const listQueueCards = () => screen.getAllByRole('button', { name: /→/ });

const staffSteps: StepDefinitions = ({ given, when, then }) => {
  let sender: Session;

  async function bookOrder(input?: Parameters<typeof createOrder>[1]): Promise<void> {
    sender = await createAccount();
    scenario.order = await createOrder(sender, input);
  }

  const getSenderOrder = async () =>
    (await getOrder({ ...callAs(sender), path: { id: scenario.order.id } })).data;

  given('a sender has an order', () => bookOrder());

  given(/^a sender has an order of "(.*)"$/, (goods: string) =>
    bookOrder({ goods_description: goods }),
  );

  given('a sender has an order with an attached scan', async () => {
    sender = await createAccount();
    scenario.order = await createOrder(sender, { scan_id: (await scanSamplePhoto(sender)).id });
  });

  given('the test destination has an air rate', async () => {
    const path = { country_code: TEST_DESTINATION_CODE, mode: 'air' } as const;
    await saveRateCard({ ...callAs(scenario.session), path, body: AIR_RATE });
  });

  when('I manage the order', () => openApp(`/staff/orders/${scenario.order.id}`));

  when('I edit the air rate', async () => {
    await openApp(`/staff/rates/${TEST_DESTINATION_CODE}`);
    await pressButton('Sửa');
  });

  when('I open the rules of the test destination', () =>
    openApp(`/staff/rules?scope=${TEST_DESTINATION_CODE}`),
  );

  when("I search for the order's code", () =>
    typeText('Mã đơn, tên, điện thoại', scenario.order.code),
  );

  when("I press the order's card", () => pressButton(/→/));

  when(/^I press the count of "(.*)"$/, async (status: string) => {
    await chooseOption(new RegExp(`^${status}: [1-9]`));
  });

  when(/^another consultant confirms the order at (\d+)$/, async (price: string) => {
    await updateOrderAsStaff(scenario.order.id, {
      status: 'confirmed',
      confirmed_vnd: Number(price),
    });
  });

  when('the sender cancels the order', async () => {
    await cancelOrder({ ...callAs(sender), path: { id: scenario.order.id } });
  });

  then(/^the first order in the queue is "(.*)"$/, (expectedStatus: string) =>
    waitFor(() => expect(listQueueCards()[0]).toHaveTextContent(expectedStatus, { exact: false })),
  );

  then('the queue lists only that order', async () => {
    await waitFor(() => expect(listQueueCards()).toHaveLength(1));
    expect(listQueueCards()[0]).toHaveTextContent(scenario.order.code, { exact: false });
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

  then('the save is confirmed', async () => {
    expect(await screen.findByText(`Đã cập nhật đơn ${scenario.order.code}`)).toBeOnTheScreen();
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
      expect(card).toHaveTextContent(`${scenario.session.user.full_name} sửa ngày`, {
        exact: false,
      }),
    );
  });

  then(/^a check of "(.*)" is "(.*)"$/, async (text: string, expectedVerdict: string) => {
    const query = { destination_code: TEST_DESTINATION_CODE, q: text };
    const { data } = await checkCustoms({ ...callAs(scenario.session), query });
    expect(data.items.map(({ verdict }) => verdict)).toEqual([expectedVerdict]);
  });
};

bindFeature('staff', staffSteps);
