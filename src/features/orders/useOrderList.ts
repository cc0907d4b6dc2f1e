import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { filterOrders, type OrderFilter } from '@/domain/orders/orderFilter';

import { getOrderListQuery, listCachedOrders } from './orderQueries';

/** Until the server answers, and when it cannot, `orders` holds the cached orders that match. */
export function useOrderList({ status, searchText }: OrderFilter = {}) {
  const query = useInfiniteQuery(getOrderListQuery({ status, searchText }));
  const orders = useMemo(
    () => query.data ?? filterOrders(listCachedOrders(), { status, searchText }),
    [query.data, status, searchText],
  );
  return { query, orders };
}
