import { playHaptic } from '@/components/ui/haptics';
import { showToast } from '@/components/ui/Toast';
import type { PushMessage } from '@/device/services';
import { openPushMessage } from '@/features/notifications/openNotification';

export function showNotificationBanner(message: PushMessage): void {
  playHaptic('impact');
  showToast({
    tone: 'notification',
    title: message.title,
    message: message.body,
    onPress: () => openPushMessage(message),
  });
}
