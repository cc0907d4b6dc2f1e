import * as Notifications from 'expo-notifications';

import { createPushService } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const CHANNEL_NAME = 'Order updates';
const ORDER_ID = '7b0f6c1e-5a1d-4c57-9a54-0c2f3f6f1a11';

function createNotification(data: object) {
  const content = { title: 'UC-1', body: 'Đã giao', data };
  return { request: { identifier: 'push-1', content } } as Notifications.Notification;
}

function mockPermission(granted: boolean) {
  const status = { granted } as Notifications.NotificationPermissionsStatus;
  library.requestPermissionsAsync.mockResolvedValue(status);
  library.getPermissionsAsync.mockResolvedValue(status);
}

beforeEach(() => jest.resetAllMocks());

test('register resolves with the device token and its platform', async () => {
  mockPermission(true);
  library.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'abc' });
  expect(await createPushService().register(CHANNEL_NAME)).toEqual({
    token: 'abc',
    platform: 'ios',
  });
});

test('register resolves with null on denial', async () => {
  mockPermission(false);
  expect(await createPushService().register(CHANNEL_NAME)).toBeNull();
  expect(library.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test('register resolves with null without Firebase settings', async () => {
  mockPermission(true);
  library.getDevicePushTokenAsync.mockRejectedValue(new Error('FirebaseApp is not initialized'));
  expect(await createPushService().register(CHANNEL_NAME)).toBeNull();
});

test('an order_id that is no UUID is dropped', () => {
  const listener = jest.fn();
  createPushService().onReceive(listener);
  library.addNotificationReceivedListener.mock.lastCall?.[0](
    createNotification({ order_id: '../staff' }),
  );
  expect(listener).toHaveBeenCalledWith({ title: 'UC-1', body: 'Đã giao', isForStaff: false });
});

test('the tap that launched the app is delivered once', () => {
  const response = {
    notification: createNotification({ order_id: ORDER_ID, for_staff: true }),
    actionIdentifier: '',
  };
  library.getLastNotificationResponse.mockReturnValue(response);
  const listener = jest.fn();
  createPushService().onTap(listener);
  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);
  expect(listener.mock.calls).toEqual([
    [{ title: 'UC-1', body: 'Đã giao', orderId: ORDER_ID, isForStaff: true }],
  ]);
});

test('register prompts only once after a denial', async () => {
  mockPermission(false);
  library.requestPermissionsAsync.mockClear();
  const push = createPushService();

  await push.register(CHANNEL_NAME);
  await push.register(CHANNEL_NAME);

  expect(library.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});
