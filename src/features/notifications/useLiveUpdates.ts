import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { type PushMessage, useServices } from '@/device/services';
import { useIsOffline } from '@/features/connectivity/connectivity';
import { queryClient } from '@/features/query/queryClient';
import { queryKeys } from '@/features/query/queryKeys';
import { useCurrentUser } from '@/features/session/session';

import { createBatchScheduler } from './createBatchScheduler';
import { type Channel, createDuplicateFilter } from './createDuplicateFilter';
import { type LiveEvent, subscribeToLiveEvents } from './liveEvents';
import { openPushMessage } from './openNotification';

const LIVE_RESOURCES: unknown[] = [
  queryKeys.orders,
  queryKeys.staffOrders,
  queryKeys.notifications,
];
const REFETCH_DELAY_MS = 400;

const refetchScheduler = createBatchScheduler(
  () =>
    queryClient.invalidateQueries({
      predicate: ({ queryKey }) => LIVE_RESOURCES.includes(queryKey[0]),
    }),
  REFETCH_DELAY_MS,
);

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const getIsInBackground = () => AppState.currentState === 'background';

/**
 * Keeps orders and the inbox current from pushes and the event stream, opens a tapped push, and
 * calls `onMessage` once for each notification that arrives in the foreground.
 */
export function useLiveUpdates(onMessage: (message: PushMessage) => void): void {
  const { push } = useServices();
  const { role } = useCurrentUser();
  const isOffline = useIsOffline();
  const isInBackground = useSyncExternalStore(subscribeToAppState, getIsInBackground);
  const [isFirstCopy] = useState(createDuplicateFilter);

  const handleMessage = useEffectEvent((message: PushMessage, channel: Channel) => {
    if (!isFirstCopy(message, channel)) return;
    refetchScheduler.schedule();
    onMessage(message);
  });

  const handleEvent = useEffectEvent(({ type, data }: LiveEvent) => {
    // `ready` refetches too, because events sent while disconnected are not replayed.
    if (type !== 'notification') return refetchScheduler.schedule();
    const { title, body, order_id: orderId, for_staff: isForStaff } = data;
    handleMessage({ title, body, orderId, isForStaff }, 'stream');
  });

  useEffect(() => push.onTap(openPushMessage), [push]);
  useEffect(() => push.onReceive((message) => handleMessage(message, 'push')), [push]);
  useEffect(() => refetchScheduler.cancel, []);

  // The server reads the role once for each connection.
  useEffect(() => {
    if (isOffline || isInBackground) return;
    return subscribeToLiveEvents((event) => handleEvent(event));
  }, [isOffline, isInBackground, role]);
}
