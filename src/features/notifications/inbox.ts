import { infiniteQueryOptions, useInfiniteQuery } from '@tanstack/react-query';

import { listNotifications, markNotificationsRead, type Notification } from '@/api/generated';
import { cursorPagination, flattenPages, updatePageItems } from '@/features/query/pagination';
import { queryClient } from '@/features/query/queryClient';
import { queryKeys } from '@/features/query/queryKeys';

/** The server stops counting here. */
export const MAX_UNREAD_COUNT = 100;

const inboxQuery = infiniteQueryOptions({
  ...cursorPagination,
  queryKey: [queryKeys.notifications, 'list'],
  queryFn: async ({ pageParam, signal }) =>
    (await listNotifications({ query: { cursor: pageParam }, signal })).data,
});

export function useInbox() {
  return useInfiniteQuery({ ...inboxQuery, select: flattenPages });
}

export function useUnreadCount(): number {
  const { data } = useInfiniteQuery({
    ...inboxQuery,
    select: ({ pages }) => pages[0]?.unread_count,
  });
  return data ?? 0;
}

/** Marks every notification when `ids` is absent. */
export async function markRead(ids?: string[]): Promise<void> {
  await markNotificationsRead({ body: { ids } });
  const readAt = new Date().toISOString();
  const setReadAt = (item: Notification) =>
    !ids || ids.includes(item.id) ? { ...item, read_at: item.read_at ?? readAt } : item;
  queryClient.setQueryData(inboxQuery.queryKey, (data) =>
    updatePageItems(data, (items) => items.map(setReadAt)),
  );
  await queryClient.invalidateQueries({ queryKey: inboxQuery.queryKey });
}

/** A push carries no notification id, so its inbox entries are found by their order. */
export async function markOrderRead(orderId: string): Promise<void> {
  const { data } = await listNotifications();
  const unreadItems = data.items.filter((item) => item.order_id === orderId && !item.read_at);
  if (unreadItems.length > 0) await markRead(unreadItems.map(({ id }) => id));
}
