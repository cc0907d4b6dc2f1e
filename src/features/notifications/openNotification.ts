import { router } from 'expo-router';

import type { Notification } from '@/api/generated';
import type { PushMessage } from '@/device/services';
import { useSession } from '@/features/session/session';

import { markOrderRead, markRead } from './inbox';

/** A notification that cannot be marked stays unread, which must not keep its order closed. */
const ignoreFailure = () => undefined;

function openOrder(id: string, isForStaff: boolean): void {
  if (!isForStaff) {
    router.navigate(`/orders/${id}`);
  } else if (useSession.getState().user?.role === 'staff') {
    router.navigate(`/staff/orders/${id}`);
  }
}

export function openPushMessage({ orderId, isForStaff }: PushMessage): void {
  if (!orderId) return router.navigate('/notifications');
  openOrder(orderId, isForStaff);
  markOrderRead(orderId).catch(ignoreFailure);
}

export function openNotification({ id, order_id, for_staff, read_at }: Notification): void {
  if (order_id) openOrder(order_id, for_staff);
  if (!read_at) markRead([id]).catch(ignoreFailure);
}
