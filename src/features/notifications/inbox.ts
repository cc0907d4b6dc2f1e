import { infiniteQueryOptions, useInfiniteQuery } from '@tanstack/react-query';

import { listNotifications } from '@/api/generated';
import { cursorPagination } from '@/features/query/pagination';

const inboxQuery = infiniteQueryOptions({
  ...cursorPagination,
  queryKey: ['notifications', 'list'],
  queryFn: async ({ pageParam, signal }) =>
    (await listNotifications({ query: { cursor: pageParam }, signal })).data,
});

/** The server counts up to 100. */
export function useUnreadCount(): number {
  const { data } = useInfiniteQuery({
    ...inboxQuery,
    select: ({ pages }) => pages[0]?.unread_count,
  });
  return data ?? 0;
}
