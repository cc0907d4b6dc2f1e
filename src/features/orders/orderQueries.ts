import { infiniteQueryOptions, type QueryKey, queryOptions } from '@tanstack/react-query';

import { getOrder, listOrders, type Order, type OrderPage } from '@/api/generated';
import type { OrderFilter } from '@/domain/orders/orderFilter';
import { cursorPagination, flattenPages } from '@/features/query/pagination';
import { queryClient, transientQueryOptions } from '@/features/query/queryClient';
import { queryKeys } from '@/features/query/queryKeys';

const DETAIL_KEY = [queryKeys.orders, 'detail'];
/** A refetch keeps at least this many rows after the last visible one. */
const REFETCH_MARGIN_ROW_COUNT = 10;

let lastVisibleIndex = 0;

/** Reports how far the order list is scrolled, which bounds the pages that a refetch loads. */
export function setLastVisibleOrderIndex(index: number): void {
  lastVisibleIndex = index;
}

/** A refetch loads its pages in sequence, so it drops those that the user is not near. */
function hasRefetchedVisiblePages(queryKey: QueryKey, pages: OrderPage[]): boolean {
  const state = queryClient.getQueryState(queryKey);
  const isRefetching = state?.fetchStatus === 'fetching' && !state.fetchMeta?.fetchMore;
  const rowCount = pages.reduce((sum, page) => sum + page.items.length, 0);
  return isRefetching && rowCount > lastVisibleIndex + REFETCH_MARGIN_ROW_COUNT;
}

export const getOrderQuery = (id: string) =>
  queryOptions({
    queryKey: [...DETAIL_KEY, id],
    queryFn: async ({ signal }) => (await getOrder({ path: { id }, signal })).data,
  });

export function cacheOrder(order: Order): void {
  queryClient.setQueryData(getOrderQuery(order.id).queryKey, order);
}

export function listCachedOrders(): Order[] {
  return queryClient
    .getQueriesData<Order>({ queryKey: DETAIL_KEY })
    .flatMap(([, order]) => order ?? []);
}

/** Each page also caches its orders one by one, so that they open offline. */
export const getOrderListQuery = (filter: OrderFilter = {}) => {
  const query = { status: filter.status, q: filter.searchText || undefined };
  const queryKey = [queryKeys.orders, 'list', query];
  return infiniteQueryOptions({
    ...cursorPagination,
    ...((query.status ?? query.q) && transientQueryOptions),
    queryKey,
    select: flattenPages<Order>,
    async queryFn({ pageParam, signal }): Promise<OrderPage> {
      const { data } = await listOrders({ query: { ...query, cursor: pageParam }, signal });
      data.items.forEach(cacheOrder);
      return data;
    },
    getNextPageParam: (page, pages) =>
      hasRefetchedVisiblePages(queryKey, pages)
        ? undefined
        : cursorPagination.getNextPageParam(page),
  });
};
