import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { autoBindSteps, loadFeature, type StepDefinitions } from 'jest-cucumber';

import type { Order, OrderStatus, Session } from '@/api/generated';
import * as Toast from '@/components/ui/Toast';
import { queryClient } from '@/features/query/queryClient';
import { signOut, startSession } from '@/features/session/session';

import type { FakeServices } from '../../dev/fakes/services';
import {
  createAccount,
  createAccountWithoutProfile,
  createOrder,
  signInAs,
  updateOrderAsStaff,
} from '../support/api';
import { launchApp, type TestApp } from '../support/app';
import { setAppState } from '../support/device';
import { createTestServices } from '../support/services';

const showToast = jest.spyOn(Toast, 'showToast');

const notificationSteps: StepDefinitions = ({ given, when, then }) => {
  let session: Session;
  let staffSession: Session;
  let services: FakeServices;
  let order: Order;
  let app: TestApp;

  const createMessage = (isForStaff = false) => ({
    title: order.code,
    body: 'Đơn có cập nhật',
    orderId: order.id,
    isForStaff,
  });

  beforeEach(() => {
    services = createTestServices();
    showToast.mockClear();
  });

  given('I have an order', async () => {
    session = await createAccount();
    order = await createOrder(session);
  });

  given('I denied push permission', () => {
    services.push.isPermissionGranted = false;
  });

  given('I am viewing the order', async () => {
    app = await launchApp({ session, services, url: `/orders/${order.id}` });
    await screen.findAllByText(/1-2-3 Umeda/);
  });

  given('I am viewing the inbox', async () => {
    app = await launchApp({ session, services, url: '/notifications' });
    await screen.findByText('Thông báo');
  });

  given('my phone is registered for pushes', async () => {
    await waitFor(() =>
      expect(queryClient.getQueryData(['push-registration'])).toHaveProperty('token'),
    );
  });

  given('a consultant has used this phone and signed out', async () => {
    staffSession = await signInAs('staff');
    app = await launchApp({ session: staffSession, services, url: '/notifications' });
    await screen.findAllByText(/^Đơn mới/);
    await waitFor(() => expect(services.push.token).not.toBeNull());
    await act(signOut);
    await app.waitForPathname('/sign-in');
    services.push.receivedMessages.length = 0;
  });

  when(
    /^staff set the order to "(.*)" with the note "(.*)"$/,
    async (status: OrderStatus, note: string) => {
      await updateOrderAsStaff(order.id, { status, note });
    },
  );

  when('the app goes to the background', () => setAppState('background'));

  when('the app returns to the foreground', () => setAppState('active'));

  when('I allow pushes in the settings and return', async () => {
    await setAppState('background');
    services.push.isPermissionGranted = true;
    await setAppState('active');
  });

  when('a push for the order arrives and I tap its banner', async () => {
    services.push.triggerReceive(createMessage());
    fireEvent.press(await screen.findByText('Đơn có cập nhật'));
  });

  when('I launch the app by tapping a push for the order', async () => {
    services.push.triggerTap(createMessage());
    app = await launchApp({ session, services });
  });

  when('a consultant launches the app by tapping a push for the order', async () => {
    services.push.triggerTap(createMessage(true));
    app = await launchApp({ session: await signInAs('staff'), services });
  });

  when(/^I open the entry "(.*)"$/, async (text: string) => {
    fireEvent.press(await screen.findByRole('button', { name: new RegExp(text) }));
  });

  when('I go back', () => act(async () => router.back()));

  when('I mark everything as read', async () => {
    fireEvent.press(await screen.findByRole('button', { name: 'Đánh dấu tất cả là đã đọc' }));
  });

  when('I sign in on the same phone', () => act(() => startSession(session)));

  when('another sender books', async () => {
    await createOrder(await createAccount());
  });

  when('a user without a profile opens the inbox by a link', async () => {
    app = await launchApp({ session: await createAccountWithoutProfile(), url: '/notifications' });
  });

  then('my phone receives 1 push for the order', async () => {
    const expected = [{ orderId: order.id, isForStaff: false }];
    await waitFor(() => expect(services.push.receivedMessages).toMatchObject(expected));
  });

  then(/^the timeline shows the note "(.*)"$/, async (note: string) => {
    expect(await screen.findByText(note)).toBeOnTheScreen();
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

  then('the order is open', () => app.waitForPathname(`/orders/${order.id}`));

  then('the order is open in the staff area', () =>
    app.waitForPathname(`/staff/orders/${order.id}`),
  );

  then('Back leads Home', async () => {
    await act(async () => router.back());
    await app.waitForPathname('/');
  });

  then('the phone stores nothing of the consultant', async () => {
    const storageKeys = await AsyncStorage.getAllKeys();
    expect(storageKeys.filter((key) => key.includes(staffSession.user.id))).toEqual([]);
    expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain('"for_staff":true');
  });

  then('Profile setup is open', () => app.waitForPathname('/profile-setup'));
};

autoBindSteps([loadFeature('tests/__features__/notifications.feature')], [notificationSteps]);
