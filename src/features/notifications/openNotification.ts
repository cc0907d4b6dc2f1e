import { router } from 'expo-router';

import type { Notification } from '@/api/generated';
import type { PushMessage } from '@/device/services';
import { openOrder, openStaffOrder } from '@/features/orders/orderNavigation';
import { useSession } from '@/features/session/session';

import { markOrderRead, markRead } from './inbox';

/** A notification that cannot be marked stays unread, which must not prevent opening its order. */
const ignoreFailure = () => undefined;

function openNotifiedOrder(id: string, isForStaff: boolean): void {
  if (!isForStaff) {
    openOrder({ id });
  } else if (useSession.getState().user?.role === 'staff') {
    openStaffOrder({ id });
  }
}

export function openPushMessage({ orderId, isForStaff }: PushMessage): void {
  if (!orderId) return router.navigate('/notifications');
  openNotifiedOrder(orderId, isForStaff);
  markOrderRead(orderId).catch(ignoreFailure);
}

export function openNotification({ id, order_id, for_staff, read_at }: Notification): void {
  if (order_id) openNotifiedOrder(order_id, for_staff);
  if (!read_at) markRead([id]).catch(ignoreFailure);
}
