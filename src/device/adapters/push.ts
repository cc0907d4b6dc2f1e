import * as Notifications from 'expo-notifications';
import { z } from 'zod';

import type { PushMessage, PushService } from '../services';

const pushDataSchema = z.object({
  order_id: z.uuid().optional(),
  // FCM delivers the values of a flat data map as strings.
  for_staff: z.union([z.boolean(), z.stringbool()]).optional(),
});

function toPushMessage({ request: { content } }: Notifications.Notification): PushMessage {
  const data = pushDataSchema.safeParse(content.data).data;
  return {
    title: content.title ?? '',
    body: content.body ?? '',
    orderId: data?.order_id,
    isForStaff: data?.for_staff ?? false,
  };
}

export function createPushService(): PushService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  let lastTappedId: string | undefined;
  let hasPrompted = false;

  return {
    async register(channelName) {
      // Android 13 shows no permission prompt until a channel exists.
      await Notifications.setNotificationChannelAsync('default', {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
      // Android's prompt pauses the app, so prompting at each return to the foreground would loop.
      const permission = hasPrompted
        ? Notifications.getPermissionsAsync()
        : Notifications.requestPermissionsAsync();
      hasPrompted = true;
      const { granted } = await permission;
      if (!granted) return null;
      try {
        const { type, data } = await Notifications.getDevicePushTokenAsync();
        return { token: String(data), platform: type === 'ios' ? 'ios' : 'android' };
      } catch {
        // Android rejects in a build without Firebase settings.
        return null;
      }
    },

    async unregister() {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },

    onReceive(listener) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        listener(toPushMessage(notification)),
      );
      return () => subscription.remove();
    },

    onTap(listener) {
      // The tap that launched the app can arrive both as the last response and as an event.
      function handleResponse({ notification }: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        if (notification.request.identifier === lastTappedId) return;
        lastTappedId = notification.request.identifier;
        listener(toPushMessage(notification));
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
