import { infiniteQueryOptions, queryOptions, useInfiniteQuery } from '@tanstack/react-query';

import { getScan, listScans, type CargoScan, type CargoScanPage } from '@/api/generated';
import { cursorPagination, flattenPages } from '@/features/query/pagination';
import { queryClient } from '@/features/query/queryClient';

const POLL_INTERVAL_MS = 2_000;

export const SCAN_LIST_KEY = ['scans', 'list'];

export function isScanRunning({ status }: Pick<CargoScan, 'status'>): boolean {
  return status === 'uploading' || status === 'analysing';
}

/** Polls a running scan, which the server finishes even when no client reads its stream. */
export function getScanQuery(id: string) {
  return queryOptions({
    queryKey: ['scans', 'detail', id],
    queryFn: async ({ signal }) => (await getScan({ path: { id }, signal })).data,
    refetchInterval: ({ state }) =>
      state.data && isScanRunning(state.data) ? POLL_INTERVAL_MS : false,
  });
}

/** Each listed scan also seeds its detail query, so it opens offline. */
function getScanListQuery(destinationCode?: string) {
  return infiniteQueryOptions({
    ...cursorPagination,
    queryKey: [...SCAN_LIST_KEY, { destinationCode }],
    async queryFn({ pageParam, signal }): Promise<CargoScanPage> {
      const query = { destination_code: destinationCode, cursor: pageParam };
      const { data } = await listScans({ query, signal });
      data.items.forEach((scan) => queryClient.setQueryData(getScanQuery(scan.id).queryKey, scan));
      return data;
    },
  });
}

/** The user's scans, newest first. Polls while one of the newest is running. */
export function useScanList(destinationCode?: string) {
  return useInfiniteQuery({
    ...getScanListQuery(destinationCode),
    select: flattenPages<CargoScan>,
    refetchInterval: ({ state }) =>
      state.data?.pages[0]?.items.some(isScanRunning) ? POLL_INTERVAL_MS : false,
  });
}
