import { infiniteQueryOptions, useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  type AddressInput,
  deleteAddress,
  listAddresses,
  saveAddress,
  type SavedAddress,
  updateAddress,
} from '@/api/generated';
import { cursorPagination, flattenPages, updatePageItems } from '@/features/query/pagination';
import { queryClient } from '@/features/query/queryClient';
import { queryKeys } from '@/features/query/queryKeys';

export const savedAddressesQuery = infiniteQueryOptions({
  ...cursorPagination,
  queryKey: [queryKeys.addresses, 'list'],
  queryFn: async ({ pageParam, signal }) =>
    (await listAddresses({ query: { cursor: pageParam }, signal })).data,
});

/** Most used first. */
export function useSavedAddresses() {
  return useInfiniteQuery({ ...savedAddressesQuery, select: flattenPages });
}

/** The API lists addresses but does not read one, so pages are loaded until `id` is found. */
export function useSavedAddress(id: string) {
  const { data, error, hasNextPage, isFetching, fetchNextPage, refetch } = useSavedAddresses();
  const address = data?.find((candidate) => candidate.id === id);
  const needsNextPage = !address && hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);
  return { address, isLoading: isFetching || needsNextPage, error, refetch };
}

/** Shows a change at once; the refetch then restores the server's order. */
function updateCachedAddresses(
  update: (addresses: SavedAddress[], pageIndex: number) => SavedAddress[],
): void {
  queryClient.setQueryData(savedAddressesQuery.queryKey, (data) => updatePageItems(data, update));
  void queryClient.invalidateQueries({ queryKey: [queryKeys.addresses] });
}

export async function createSavedAddress(body: AddressInput): Promise<void> {
  const { data: saved } = await saveAddress({ body });
  updateCachedAddresses((addresses, pageIndex) => [
    ...(pageIndex === 0 ? [saved] : []),
    ...addresses.filter(({ id }) => id !== saved.id),
  ]);
}

export async function updateSavedAddress(id: string, body: AddressInput): Promise<void> {
  const { data: saved } = await updateAddress({ path: { id }, body });
  updateCachedAddresses((addresses) =>
    addresses.map((address) => (address.id === id ? saved : address)),
  );
}

export function useDeleteAddress() {
  return useMutation({
    mutationFn: (id: string) => deleteAddress({ path: { id } }),
    onSuccess: (_response, deletedId) =>
      updateCachedAddresses((addresses) => addresses.filter(({ id }) => id !== deletedId)),
  });
}
