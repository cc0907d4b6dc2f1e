import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { autoBindSteps, loadFeature, type StepDefinitions } from 'jest-cucumber';
import { randomUUID } from 'node:crypto';
import { BackHandler } from 'react-native';

import {
  listOrders,
  setPushToken,
  type CargoScan,
  type Order,
  type Session,
} from '@/api/generated';
import { setDraftQuote } from '@/features/booking/draftStore';

import { callAs, createAccount, createOrder, createQuote, signInAs } from '../support/api';
import { launchApp, type TestApp } from '../support/app';
import { setAirplaneMode } from '../support/device';
import { scanSamplePhoto } from '../support/scans';

const CONFIRM_LABEL = 'Xác nhận tạo đơn';
const SERVICE_CARD_NAME = /^(Hàng không|Chuyển phát|Đường biển), /;

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function typeText(text: string, label: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function expectText(text: string): Promise<void> {
  expect(await screen.findAllByText(text, { exact: false })).not.toHaveLength(0);
}

/** Lets the next POST /orders reach the server, and resolves once its response has been cut off. */
function dropNextOrderResponse(): Promise<void> {
  const { open } = XMLHttpRequest.prototype;
  return new Promise((resolve) => {
    const spy = jest.spyOn(XMLHttpRequest.prototype, 'open');
    spy.mockImplementation(function (this: XMLHttpRequest, method, url) {
      open.call(this, method, url, true);
      if (method !== 'POST' || !String(url).endsWith('/orders')) return;
      spy.mockRestore();
      this.addEventListener('readystatechange', () => {
        if (this.readyState !== this.HEADERS_RECEIVED) return;
        this.abort();
        resolve();
      });
    });
  });
}

const bookingSteps: StepDefinitions = ({ given, when, then }) => {
  let session: Session;
  let app: TestApp;
  let order: Order;
  let scan: CargoScan;
  let staffPushToken: string;
  let addBackListener: jest.SpiedFunction<typeof BackHandler.addEventListener>;

  const listMyOrders = async () => (await listOrders(callAs(session))).data.items;

  given('I have an account', async () => {
    addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    session = await createAccount();
  });

  given("a consultant's phone is registered for pushes", async () => {
    staffPushToken = randomUUID();
    const body = { token: staffPushToken, platform: 'android' } as const;
    await setPushToken({ ...callAs(await signInAs('staff')), body });
  });

  given('I have calculated a quote', async () => {
    app = await launchApp({ session, url: '/quote?destination=JP' });
    await typeText('2', 'Tổng cân nặng');
    await pressButton('Tính cước');
    await expectText('Chọn dịch vụ');
  });

  given('I have an order to a saved address', async () => {
    const line = { description: 'Sweater', quantity: 2, unit_value_vnd: 350_000, hs_code: '6110' };
    order = await createOrder(session, {
      save_address: true,
      declaration: { purpose: 'sale', lines: [line] },
    });
  });

  given('I have scanned a parcel', async () => {
    scan = await scanSamplePhoto(session, 'JP');
  });

  given('I am reviewing its Rebook', async () => {
    app = await launchApp({ session, url: `/orders/${order.id}` });
    await pressButton(/^Đặt lại/);
    await pressButton('Xem lại đơn');
    await expectText('Bước 5 trên 5');
  });

  given(/^the draft's quote is (gone|for another country)$/, async (problem: string) => {
    const quote =
      problem === 'gone'
        ? { ...(await createQuote(session)), id: randomUUID() }
        : await createQuote(session, { destination_code: 'AU' });
    act(() => setDraftQuote(quote));
  });

  when(/^I open "(.*)"$/, async (url: string) => {
    app = await launchApp({ session, url });
  });

  when('I open that order', async () => {
    app = await launchApp({ session, url: `/orders/${order.id}` });
  });

  when(/^I go to "(.*)"$/, (url: string) => {
    act(() => router.push(url));
  });

  when(/^I restart the app on "(.*)"$/, (url: string) => app.restart(url));

  when('I restart the app on that order', () => app.restart(`/orders/${order.id}`));

  when('I turn on airplane mode', () => setAirplaneMode(true));

  when(/^I type "(.*)" into "(.*)"$/, typeText);

  when(/^I press "(.*)"$/, pressButton);

  when('I press Rebook', () => pressButton(/^Đặt lại/));

  when(/^I double-tap "(.*)"$/, async (name: string) => {
    const button = await screen.findByRole('button', { name, disabled: false });
    fireEvent.press(button);
    fireEvent.press(button);
  });

  when(/^I choose the destination "(.*)"$/, async (name: string) => {
    await pressButton(/^(Nước nhận|Quốc gia): /);
    fireEvent.press(await screen.findByRole('radio', { name }));
  });

  when('I choose the air service', () => pressButton(/^Hàng không, /));

  when('I complete the address and service steps', async () => {
    await typeText('osak', 'Thành phố hoặc mã bưu chính');
    await pressButton(/^[OŌ]saka, [OŌ]saka/);
    await typeText('1-2-3 Umeda', 'Số nhà, tên đường');
    await typeText('5300001', 'Mã bưu chính');
    await pressButton('Tiếp tục');
    await expectText('Bước 2 trên 5');
    await pressButton('Tiếp tục');
  });

  when('I complete the contact step', async () => {
    await typeText('Trần Minh Anh', 'Tên người nhận');
    await typeText('090 1234 5678', 'Số điện thoại người nhận');
    expect(screen.getByRole('switch', { name: 'Lưu địa chỉ này' })).toBeChecked();
    await pressButton('Tiếp tục');
  });

  when('I link that scan', async () => {
    await pressButton('Đính kèm lần quét');
    const itemNames = scan.items.map(({ name }) => name).join(', ');
    fireEvent.press(await screen.findByText(itemNames));
    await screen.findByDisplayValue(itemNames);
  });

  when('I open its Rebook and tap twice where the footer button is', async () => {
    app = await launchApp({ session, url: `/orders/${order.id}` });
    await pressButton(/^Đặt lại/);
    const reviewButton = await screen.findByRole('button', { name: 'Xem lại đơn' });
    act(() => fireEvent.press(reviewButton));
    fireEvent.press(screen.getByRole('button', { name: CONFIRM_LABEL }));
  });

  then('the second tap is ignored', async () => {
    await screen.findByRole('button', { name: CONFIRM_LABEL, disabled: false });
    expect(await listMyOrders()).toHaveLength(1);
  });

  when('I press the hardware back button', () => {
    // Android calls the newest listener first.
    const [, listener] = addBackListener.mock.lastCall ?? [];
    act(() => void listener?.({ type: 'hardwareBackPress', timeStamp: Date.now() }));
  });

  when('I confirm and the response is lost', async () => {
    const responseLoss = dropNextOrderResponse();
    await pressButton(CONFIRM_LABEL);
    await responseLoss;
    await expectText('Không kết nối được');
  });

  then(/^I see "(.*)"$/, expectText);

  then(/^I do not see "(.*)"$/, async (text: string) => {
    await waitFor(() => expect(screen.queryByText(text, { exact: false })).toBeNull());
  });

  then(/^I see the saved address "(.*)"$/, async (name: string) => {
    await app.waitForPathname('/addresses');
    await expectText(name);
  });

  then(/^the field "(.*)" holds "(.*)"$/, async (label: string, expected: string) => {
    await waitFor(() => expect(screen.getByLabelText(label)).toHaveProp('value', expected));
  });

  then('the service cards read:', async (rows: { card: string }[]) => {
    const cards = await screen.findAllByRole('button', { name: SERVICE_CARD_NAME });
    expect(cards).toHaveLength(3);
    for (const { card } of rows) expect(screen.getByLabelText(card)).toBeOnTheScreen();
  });

  then('every service is not available', () => {
    expect(screen.getAllByText('Chưa có dịch vụ')).toHaveLength(3);
  });

  then('the air service is selected', async () => {
    expect(await screen.findByRole('radio', { name: /^Hàng không, / })).toBeChecked();
  });

  then(/^"(.*)" is blocked by the Offline banner$/, async (name: string) => {
    await expectText('Ngoại tuyến.');
    expect(await screen.findByRole('button', { name })).toBeDisabled();
  });

  then('my only order opens as submitted', async () => {
    const orders = await listMyOrders();
    expect(orders).toMatchObject([{ status: 'submitted' }]);
    [order] = orders as [Order];
    await app.waitForPathname(`/orders/${order.id}`);
    await expectText('Mới tạo');
  });

  then("the consultant's phone gets one push for it", async () => {
    await waitFor(async () => {
      const query = { token: staffPushToken };
      const { data } = await callAs().client.get({ url: '/dev/pushes', query });
      const { items } = data as { items: { order_id?: string }[] };
      expect(items.filter(({ order_id }) => order_id === order.id)).toHaveLength(1);
    });
  });

  then('I have a copy of that order with another quote', async () => {
    await waitFor(async () => expect(await listMyOrders()).toHaveLength(2));
    const [actual] = (await listMyOrders()) as [Order];
    await app.waitForPathname(`/orders/${actual.id}`);
    const { mode, sender, receiver, goods_description, declaration, weight_kg } = order;
    const expected = { mode, sender, receiver, goods_description, declaration, weight_kg };
    expect(actual).toMatchObject(expected);
    expect(actual.quote_id).not.toBe(order.quote_id);
  });
};

autoBindSteps([loadFeature('tests/__features__/booking.feature')], [bookingSteps]);
