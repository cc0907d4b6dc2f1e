import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { StepDefinitions } from 'jest-cucumber';
import { randomUUID } from 'node:crypto';

import { getOrder } from '@/api/generated';
import { PaginatedList } from '@/components/ui/PaginatedList';
import type { BookingStep } from '@/domain/booking/bookingDraft';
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
import { buildOrder } from '../support/buildOrder';
import { setAirplaneMode, stallNetwork } from '../support/device';
import { openApp, scenario } from '../support/scenario';
import { bindFeature } from '../support/sharedSteps';

jest.mock('@/components/ui/PaginatedList', () => ({
  PaginatedList: jest.fn(jest.requireActual('@/components/ui/PaginatedList').PaginatedList),
}));

const SEARCH_LABEL = 'Mã đơn, người nhận';

const orderSteps: StepDefinitions = ({ given, when, then }) => {
  const fetchOrder = async () =>
    (await getOrder({ ...callAs(scenario.session), path: { id: scenario.order.id } })).data;

  given(/^I have orders to "(.*)"$/, async (names: string) => {
    for (const name of names.split(', ')) {
      await createOrder(scenario.session, {
        receiver: { ...RECEIVER_ADDRESS, contact_name: name },
      });
    }
  });

  given('another account has an order', async () => {
    scenario.order = await createOrder(await createAccount());
  });

  given(
    /^a consultant raised its price by (\d+) with the note "(.*)"$/,
    async (increaseVnd: string, note: string) => {
      await updateOrderAsStaff(scenario.order.id, {
        confirmed_vnd: scenario.order.estimated_vnd + Number(increaseVnd),
        note,
      });
    },
  );

  given(/^a consultant entered the tracking number "(.*)"$/, async (trackingNumber: string) => {
    await updateOrderAsStaff(scenario.order.id, {
      carrier: 'EMS',
      tracking_number: trackingNumber,
    });
  });

  given(/^I have a booking draft at the step "(.*)"$/, async (step: BookingStep) => {
    await screen.findByText('Gửi được không?');
    act(() => setDraft(createDraft({ step, hasProgress: true })));
  });

  given('printing fails', () => {
    jest.spyOn(scenario.services.documents, 'print').mockRejectedValue(new Error('no space left'));
  });

  when(/^I open "(.*)" with (\d+) cached orders$/, async (url: string, orderCount: string) => {
    await setAirplaneMode(true);
    await openApp(url);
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

  when('the network stops answering', stallNetwork);

  then(/^the note "(.*)" is in the timeline and beside the price$/, (note: string) => {
    expect(screen.getAllByText(note)).toHaveLength(2);
  });

  then(/^the order's events are "(.*)"$/, async (expected: string) => {
    const { events } = await fetchOrder();
    expect(events.map(({ status }) => status).join(', ')).toBe(expected);
  });

  then("the order's tracking link is shared", async () => {
    const { code, tracking_url: url } = await fetchOrder();
    expect(scenario.services.system.sharedTexts).toEqual([
      `Theo dõi đơn ${code} của Gửi Xa: ${url}`,
    ]);
  });

  then('the order has no tracking link', async () => {
    expect((await fetchOrder()).tracking_url).toBeUndefined();
  });

  then('the invoice is printed and the labels are shared', async () => {
    await waitFor(() =>
      expect(scenario.services.documents).toMatchObject({
        printedDocuments: [{ fileName: `${scenario.order.code}-invoice` }],
        sharedDocuments: [{ fileName: `${scenario.order.code}-labels` }],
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

bindFeature('orders', orderSteps);
