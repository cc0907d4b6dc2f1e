import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { autoBindSteps, loadFeature, type StepDefinitions } from 'jest-cucumber';
import { randomUUID } from 'node:crypto';

import { getOrder, type Order, type OrderStatus, type Session } from '@/api/generated';
import { PaginatedList } from '@/components/ui/PaginatedList';
import type { BookingStep } from '@/domain/bookingDraft';
import { createDraft, setDraft } from '@/features/booking/draftStore';
import { getOrderListQuery } from '@/features/orders/orderQueries';
import { queryClient } from '@/features/query/queryClient';

import {
  callAs,
  createAccount,
  createOrder,
  RECEIVER_ADDRESS,
  updateOrderAsStaff,
} from '../support/api';
import { launchApp, type TestApp } from '../support/app';
import { buildOrder } from '../support/buildOrder';
import { setAirplaneMode } from '../support/device';

jest.mock('@/components/ui/PaginatedList', () => ({
  PaginatedList: jest.fn(jest.requireActual('@/components/ui/PaginatedList').PaginatedList),
}));

const SEARCH_LABEL = 'Mã đơn, người nhận';

const orderSteps: StepDefinitions = ({ given, when, then }) => {
  let session: Session;
  let order: Order;
  let app: TestApp;

  const fetchOrder = async () =>
    (await getOrder({ ...callAs(session), path: { id: order.id } })).data;

  given('I have an account', async () => {
    session = await createAccount();
  });

  given(/^I have an order in "(.*)"$/, async (status: OrderStatus) => {
    order = await updateOrderAsStaff((await createOrder(session)).id, { status });
  });

  given(/^I have orders to "(.*)"$/, async (names: string) => {
    for (const name of names.split(', ')) {
      await createOrder(session, { receiver: { ...RECEIVER_ADDRESS, contact_name: name } });
    }
  });

  given('another account has an order', async () => {
    order = await createOrder(await createAccount());
  });

  given(
    /^a consultant raised its price by (\d+) with the note "(.*)"$/,
    async (increaseVnd: string, note: string) => {
      await updateOrderAsStaff(order.id, {
        confirmed_vnd: order.estimated_vnd + Number(increaseVnd),
        note,
      });
    },
  );

  given(/^a consultant entered the tracking number "(.*)"$/, async (trackingNumber: string) => {
    await updateOrderAsStaff(order.id, { carrier: 'EMS', tracking_number: trackingNumber });
  });

  given(/^I have a booking draft at the step "(.*)"$/, async (step: BookingStep) => {
    await screen.findByText('Gửi được không?');
    act(() => setDraft(createDraft({ step, hasProgress: true })));
  });

  given('printing fails', () => {
    jest.spyOn(app.services.documents, 'print').mockRejectedValue(new Error('no space left'));
  });

  when(/^I open "([^"]*)"$/, async (url: string) => {
    app = await launchApp({ session, url });
  });

  when('I open the order', async () => {
    app = await launchApp({ session, url: `/orders/${order.id}` });
  });

  when(/^I open "(.*)" with (\d+) cached orders$/, async (url: string, orderCount: string) => {
    await setAirplaneMode(true);
    app = await launchApp({ session, url });
    await screen.findByLabelText(SEARCH_LABEL);
    const items = Array.from({ length: Number(orderCount) }, () =>
      buildOrder({ id: randomUUID() }),
    );
    act(() => {
      queryClient.setQueryData(getOrderListQuery().queryKey, {
        pages: [{ items }],
        pageParams: [undefined],
      });
    });
    await screen.findAllByText(RECEIVER_ADDRESS.contact_name);
  });

  when(/^I restart the app on "(.*)" in airplane mode$/, async (url: string) => {
    await setAirplaneMode(true);
    await app.restart(url);
  });

  when(/^I press "(.*)"$/, async (label: string) => {
    fireEvent.press(await screen.findByLabelText(label));
  });

  when(/^I press the order to "(.*)"$/, async (name: string) => {
    fireEvent.press(await screen.findByText(name));
  });

  when('I press the draft', () => {
    fireEvent.press(screen.getByText('Tiếp tục đơn đang tạo'));
  });

  when(/^I choose the status "(.*)"$/, async (name: string) => {
    fireEvent.press(await screen.findByRole('radio', { name }));
  });

  when(/^I search for "(.*)"$/, (text: string) => {
    fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), text);
  });

  when(
    /^I confirm the cancellation just after a consultant sets "(.*)"$/,
    async (status: OrderStatus) => {
      await updateOrderAsStaff(order.id, { status });
      fireEvent.press(await screen.findByLabelText('Huỷ đơn này'));
    },
  );

  then(/^I am on "(.*)"$/, async (expectedPathname: string) => {
    await app.waitForPathname(expectedPathname);
  });

  then(/^I see "(.*)"$/, async (text: string) => {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  then(/^I do not see "(.*)"$/, async (text: string) => {
    await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
  });

  then(/^the note "(.*)" is in the timeline and beside the price$/, (note: string) => {
    expect(screen.getAllByText(note)).toHaveLength(2);
  });

  then(/^the order's events are "(.*)"$/, async (expected: string) => {
    const { events } = await fetchOrder();
    expect(events.map(({ status }) => status).join(', ')).toBe(expected);
  });

  then(/^"(.*)" is on the clipboard$/, async (expected: string) => {
    expect(await getStringAsync()).toBe(expected);
  });

  then("the order's tracking link is shared", async () => {
    const { code, tracking_url: url } = await fetchOrder();
    expect(app.services.system.sharedTexts).toEqual([`Theo dõi đơn ${code} của Gửi Xa: ${url}`]);
  });

  then('the order has no tracking link', async () => {
    expect((await fetchOrder()).tracking_url).toBeUndefined();
  });

  then('the invoice is printed and the labels are shared', async () => {
    await waitFor(() =>
      expect(app.services.documents).toMatchObject({
        printedDocuments: [{ fileName: `${order.code}-invoice` }],
        sharedDocuments: [{ fileName: `${order.code}-labels` }],
      }),
    );
  });

  then(/^fewer than (\d+) orders are mounted$/, (limit: string) => {
    const rows = screen.getAllByText(RECEIVER_ADDRESS.contact_name, {
      includeHiddenElements: true,
    });
    expect(rows.length).toBeLessThan(Number(limit));
  });

  then(/^typing "(.*)" does not render the list again$/, (text: string) => {
    const expectedRenderCount = jest.mocked(PaginatedList).mock.calls.length;
    for (let length = 1; length <= text.length; length++) {
      fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), text.slice(0, length));
    }
    expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
    expect(PaginatedList).toHaveBeenCalledTimes(expectedRenderCount);
  });
};

autoBindSteps([loadFeature('tests/__features__/orders.feature')], [orderSteps]);
