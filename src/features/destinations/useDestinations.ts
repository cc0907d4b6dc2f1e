import { queryOptions, useQuery } from '@tanstack/react-query';

import { listDestinations } from '@/api/generated';

const STALE_TIME_MS = 5 * 60_000;

export const destinationsQuery = queryOptions({
  queryKey: ['destinations'],
  queryFn: async ({ signal }) => (await listDestinations({ signal })).data.items,
  staleTime: STALE_TIME_MS,
});

/** Every destination, served ones first. */
export function useDestinations() {
  return useQuery(destinationsQuery);
}
