import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { getOrder, listOrders, type Order, type OrderStatus } from '@/api/generated';
import { cursorPagination, flattenPages } from '@/features/query/pagination';
import { queryClient, transientQueryOptions } from '@/features/query/queryClient';

export const getOrderQuery = (id: string) =>
  queryOptions({
    queryKey: ['orders', 'detail', id],
    queryFn: async ({ signal }) => (await getOrder({ path: { id }, signal })).data,
  });

function cacheOrder(order: Order): void {
  queryClient.setQueryData(getOrderQuery(order.id).queryKey, order);
}

/** Each page also caches its orders one by one, so that they open offline. */
export const getOrderListQuery = (filter: { status?: OrderStatus; searchText?: string } = {}) => {
  const query = { status: filter.status, q: filter.searchText || undefined };
  return infiniteQueryOptions({
    ...cursorPagination,
    ...((query.status ?? query.q) && transientQueryOptions),
    queryKey: ['orders', 'list', query],
    select: flattenPages,
    async queryFn({ pageParam, signal }) {
      const { data } = await listOrders({ query: { ...query, cursor: pageParam }, signal });
      data.items.forEach(cacheOrder);
      return data;
    },
  });
};
