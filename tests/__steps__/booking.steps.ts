import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { StepDefinitions } from 'jest-cucumber';
import { randomUUID } from 'node:crypto';
import { BackHandler } from 'react-native';

import { listOrders, setPushToken, type Order } from '@/api/generated';
import { setDraftQuote } from '@/features/booking/draftStore';
import { errors } from '@/i18n/vi/errors';

import { callAs, createOrder, createQuote, signInAs } from '../support/api';
import { expectText, findButton, pressButton, typeText } from '../support/interactions';
import { openApp, scenario } from '../support/scenario';
import { bindFeature } from '../support/sharedSteps';

const CONFIRM_LABEL = 'Xác nhận tạo đơn';
const SERVICE_CARD_NAME = /^(Hàng không|Chuyển phát|Đường biển), /;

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

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

const bookingSteps: StepDefinitions = ({ given, when, then }) => {
  let staffPushToken: string;

  const listMyOrders = async () => (await listOrders(callAs(scenario.session))).data.items;

  given("a consultant's phone is registered for pushes", async () => {
    staffPushToken = randomUUID();
    const body = { token: staffPushToken, platform: 'android' } as const;
    await setPushToken({ ...callAs(await signInAs('staff')), body });
  });

  given('I have calculated a quote', async () => {
    await openApp('/quote?destination=JP');
    await typeText('Tổng cân nặng', '2');
    await pressButton('Tính cước');
    await expectText('Chọn dịch vụ');
  });

  given('I have an order to a saved address', async () => {
    const line = { description: 'Sweater', quantity: 2, unit_value_vnd: 350_000, hs_code: '6110' };
    scenario.order = await createOrder(scenario.session, {
      save_address: true,
      declaration: { purpose: 'sale', lines: [line] },
    });
  });

  given('I am reviewing its Rebook', async () => {
    await openApp(`/orders/${scenario.order.id}`);
    await pressButton(/^Đặt lại/);
    await pressButton('Xem lại đơn');
    await expectText('Bước 5 trên 5', { exact: false });
  });

  given(/^the draft's quote is (gone|for another country)$/, async (problem: string) => {
    const quote =
      problem === 'gone'
        ? { ...(await createQuote(scenario.session)), id: randomUUID() }
        : await createQuote(scenario.session, { destination_code: 'AU' });
    act(() => setDraftQuote(quote));
  });

  when('I restart the app on the order', () =>
    scenario.app.restart(`/orders/${scenario.order.id}`),
  );

  when(/^I double-tap "(.*)"$/, async (name: string) => {
    const button = await findButton(name);
    fireEvent.press(button);
    fireEvent.press(button);
  });

  when('I choose the air service', () => pressButton(/^Hàng không, /));

  when('I complete the address and service steps', async () => {
    await typeText('Thành phố hoặc mã bưu chính', 'osak');
    await pressButton(/^[OŌ]saka, [OŌ]saka/);
    await typeText('Số nhà, tên đường', '1-2-3 Umeda');
    await typeText('Mã bưu chính', '5300001');
    await pressButton('Tiếp tục');
    await expectText('Bước 2 trên 5', { exact: false });
    await pressButton('Tiếp tục');
  });

  when('I complete the contact step', async () => {
    await typeText('Tên người nhận', 'Trần Minh Anh');
    await typeText('Số điện thoại người nhận', '090 1234 5678');
    expect(screen.getByRole('switch', { name: 'Lưu địa chỉ này' })).toBeChecked();
    await pressButton('Tiếp tục');
  });

  when('I attach the scan', async () => {
    await pressButton('Đính kèm lần quét');
    const itemNames = scenario.scan.items.map(({ name }) => name).join(', ');
    fireEvent.press(await screen.findByText(itemNames));
    await screen.findByDisplayValue(itemNames);
  });

  when('I double-tap the button that opens the review', async () => {
    await pressButton('Xem lại đơn');
    fireEvent.press(screen.getByRole('button', { name: CONFIRM_LABEL }));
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
    await expectText(errors.offline);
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

  then('no new order is created', async () => {
    expect(await listMyOrders()).toHaveLength(1);
  });

  then('my only order opens as submitted', async () => {
    const orders = await listMyOrders();
    expect(orders).toMatchObject([{ status: 'submitted' }]);
    [scenario.order] = orders as [Order];
    await scenario.app.waitForPathname(`/orders/${scenario.order.id}`);
    await expectText('Chờ tư vấn viên duyệt');
  });

  then("the consultant's phone gets one push for it", async () => {
    await waitFor(async () => {
      const query = { token: staffPushToken };
      const { data } = await callAs().client.get({ url: '/dev/pushes', query });
      const { items } = data as { items: { order_id?: string }[] };
      expect(items.filter(({ order_id }) => order_id === scenario.order.id)).toHaveLength(1);
    });
  });

  then('I have a copy of that order with another quote', async () => {
    await waitFor(async () => expect(await listMyOrders()).toHaveLength(2));
    const [actual] = (await listMyOrders()) as [Order];
    await scenario.app.waitForPathname(`/orders/${actual.id}`);
    const { mode, sender, receiver, goods_description, declaration, weight_kg } = scenario.order;
    const expected = { mode, sender, receiver, goods_description, declaration, weight_kg };
    expect(actual).toMatchObject(expected);
    expect(actual.quote_id).not.toBe(scenario.order.quote_id);
  });
};

bindFeature('booking', bookingSteps);
