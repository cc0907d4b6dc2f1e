import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { StepDefinitions } from 'jest-cucumber';

import type { OrderStatus, Session } from '@/api/generated';
import * as Toast from '@/components/ui/Toast';
import { queryClient } from '@/features/query/queryClient';
import { signOut, startSession } from '@/features/session/session';

import { createAccount, createOrder, signInAs, updateOrderAsStaff } from '../support/api';
import { launchApp } from '../support/app';
import { setAppState } from '../support/device';
import { openApp, scenario } from '../support/scenario';
import { bindFeature } from '../support/sharedSteps';

const showToast = jest.spyOn(Toast, 'showToast');

beforeEach(() => {
  showToast.mockClear();
});

const notificationSteps: StepDefinitions = ({ given, when, then }) => {
  let staffSession: Session;

  const createMessage = () => ({
    title: scenario.order.code,
    body: 'Đơn có cập nhật',
    orderId: scenario.order.id,
    isForStaff: scenario.session.user.role === 'staff',
  });

  given('I am viewing the order', async () => {
    await openApp(`/orders/${scenario.order.id}`);
    await screen.findAllByText(/1-2-3 Umeda/);
  });

  given('I am viewing the inbox', async () => {
    await openApp('/notifications');
    await screen.findByText('Thông báo');
  });

  given('my phone is registered for pushes', async () => {
    await waitFor(() =>
      expect(queryClient.getQueryData(['push-registration'])).toHaveProperty('token'),
    );
  });

  given('a consultant has used this phone and signed out', async () => {
    staffSession = await signInAs('staff');
    scenario.app = await launchApp({
      session: staffSession,
      services: scenario.services,
      url: '/notifications',
    });
    await screen.findAllByText(/^Đơn mới/);
    await waitFor(() => expect(scenario.services.push.token).not.toBeNull());
    await act(signOut);
    await scenario.app.waitForPathname('/sign-in');
    scenario.services.push.receivedMessages.length = 0;
  });

  when(
    /^a consultant (?:has set|sets) the order to "(.*)" with the note "(.*)"$/,
    async (status: OrderStatus, note: string) => {
      await updateOrderAsStaff(scenario.order.id, { status, note });
    },
  );

  when('I allow pushes in the settings and return', async () => {
    await setAppState('background');
    scenario.services.push.isPermissionGranted = true;
    await setAppState('active');
  });

  when('a push for the order arrives and I tap its banner', async () => {
    scenario.services.push.triggerReceive(createMessage());
    fireEvent.press(await screen.findByText('Đơn có cập nhật'));
  });

  when('I launch the app by tapping a push for the order', async () => {
    scenario.services.push.triggerTap(createMessage());
    await openApp();
  });

  when('I sign in on the same phone', () => act(() => startSession(scenario.session)));

  when('another sender books', async () => {
    await createOrder(await createAccount());
  });

  then('my phone receives 1 push for the order', async () => {
    const expected = [{ orderId: scenario.order.id, isForStaff: false }];
    await waitFor(() => expect(scenario.services.push.receivedMessages).toMatchObject(expected));
  });

  then(/^the inbox has (\d+) unread$/, async (count: string) => {
    expect(await screen.findByText(`${count} chưa đọc`)).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Chưa đọc/ })).toHaveLength(Number(count));
  });

  then('no entry is unread', async () => {
    await waitFor(() => expect(screen.queryByText(/chưa đọc$/)).not.toBeOnTheScreen());
    expect(screen.queryByRole('button', { name: /^Chưa đọc/ })).toBeNull();
  });

  then('one banner was shown', () => {
    expect(showToast).toHaveBeenCalledTimes(1);
  });

  then('the order is open', () => scenario.app.waitForPathname(`/orders/${scenario.order.id}`));

  then('the order is open in the staff area', () =>
    scenario.app.waitForPathname(`/staff/orders/${scenario.order.id}`),
  );

  then('the phone stores nothing of the consultant', async () => {
    const storageKeys = await AsyncStorage.getAllKeys();
    expect(storageKeys.filter((key) => key.includes(staffSession.user.id))).toEqual([]);
    expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain('"for_staff":true');
  });
};

bindFeature('notifications', notificationSteps);
