import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { getOrder, listOrders, type Order, type OrderPage } from '@/api/generated';
import type { OrderFilter } from '@/domain/orderFilter';
import { cursorPagination, flattenPages } from '@/features/query/pagination';
import { queryClient, transientQueryOptions } from '@/features/query/queryClient';

const DETAIL_KEY = ['orders', 'detail'];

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
  return infiniteQueryOptions({
    ...cursorPagination,
    ...((query.status ?? query.q) && transientQueryOptions),
    queryKey: ['orders', 'list', query],
    select: flattenPages<Order>,
    async queryFn({ pageParam, signal }): Promise<OrderPage> {
      const { data } = await listOrders({ query: { ...query, cursor: pageParam }, signal });
      data.items.forEach(cacheOrder);
      return data;
    },
  });
};
