import { useInfiniteQuery } from '@tanstack/react-query';

import { savedAddressesQuery } from '@/features/addresses/savedAddresses';
import { chatListQuery } from '@/features/chat/chatQueries';
import { getOrderListQuery } from '@/features/orders/orderQueries';

/**
 * Keeps the main lists fetched, and therefore persisted, so that they open offline even if their
 * screens were never visited. No result is read, so the caller never re-renders.
 */
export function useOfflinePrefetch(): void {
  useInfiniteQuery({ ...getOrderListQuery(), notifyOnChangeProps: [] });
  useInfiniteQuery({ ...savedAddressesQuery, notifyOnChangeProps: [] });
  useInfiniteQuery({ ...chatListQuery, notifyOnChangeProps: [] });
}
