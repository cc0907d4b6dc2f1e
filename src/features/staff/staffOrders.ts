import { type InfiniteData, queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { toApiError } from '@/api/ApiError';
import {
  countStaffOrders,
  getStaffOrder,
  listStaffOrders,
  type Order,
  type OrderPage,
  type OrderUpdate,
  updateStaffOrder,
} from '@/api/generated';
import type { OrderFilter } from '@/domain/orders/orderFilter';
import { cursorPagination, flattenPages } from '@/features/query/pagination';
import { queryClient, transientQueryOptions } from '@/features/query/queryClient';
import { queryKeys } from '@/features/query/queryKeys';

const RESOURCE_KEY = [queryKeys.staffOrders];
const LIST_KEY = [...RESOURCE_KEY, 'list'];

export const refetchStaffOrders = () => queryClient.invalidateQueries({ queryKey: RESOURCE_KEY });

export function useQueue({ status, searchText }: OrderFilter) {
  const query = { status, q: searchText || undefined };
  return useInfiniteQuery({
    ...cursorPagination,
    ...((query.status ?? query.q) && transientQueryOptions),
    queryKey: [...LIST_KEY, query],
    select: flattenPages<Order>,
    queryFn: async ({ pageParam, signal }): Promise<OrderPage> =>
      (await listStaffOrders({ query: { ...query, cursor: pageParam }, signal })).data,
  });
}

export function useOrderCounts() {
  return useQuery({
    queryKey: [...RESOURCE_KEY, 'counts'],
    queryFn: async ({ signal }) => (await countStaffOrders({ signal })).data.items,
  });
}

// Transient, because a consultant opens far more orders than the device should store.
const getStaffOrderQuery = (id: string) =>
  queryOptions({
    ...transientQueryOptions,
    queryKey: [...RESOURCE_KEY, 'detail', id],
    queryFn: async ({ signal }) => (await getStaffOrder({ path: { id }, signal })).data,
  });

function findQueuedOrder(id: string): Order | undefined {
  return queryClient
    .getQueriesData<InfiniteData<OrderPage>>({ queryKey: LIST_KEY })
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find((order) => order.id === id);
}

/** Until the server answers, `order` is the queue's copy, which has no `staff_details`. */
export function useStaffOrder(id: string) {
  const { data, error, refetch } = useQuery(getStaffOrderQuery(id));
  return { order: data ?? findQueuedOrder(id), error, refetch };
}

/** A refused status change rejects after the refetch, so the caller can show the current status. */
export async function updateOrder(id: string, update: OrderUpdate): Promise<Order> {
  try {
    const { data: order } = await updateStaffOrder({ path: { id }, body: update });
    queryClient.setQueryData(getStaffOrderQuery(id).queryKey, order);
    void refetchStaffOrders();
    return order;
  } catch (error) {
    if (toApiError(error).code === 'status_change_refused') await refetchStaffOrders();
    throw error;
  }
}
