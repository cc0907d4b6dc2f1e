import { useInfiniteQuery } from '@tanstack/react-query';

import { savedAddressesQuery } from '@/features/addresses/savedAddresses';

/**
 * Keeps the main lists fetched, and therefore persisted, so that they open offline even if their
 * screens were never visited. No result is read, so the caller never re-renders.
 */
export function useOfflineWarmUp(): void {
  useInfiniteQuery({ ...savedAddressesQuery, notifyOnChangeProps: [] });
}
