import { keepPreviousData, queryOptions, skipToken, useQuery } from '@tanstack/react-query';

import {
  deleteRateCard,
  listRateCards,
  previewRateCard,
  saveRateCard,
  type RateCard,
  type RateCardInput,
  type Tariff,
} from '@/api/generated';
import { destinationsQuery } from '@/features/destinations/useDestinations';
import { queryClient, transientQueryOptions } from '@/features/query/queryClient';

export type RateCardKey = Pick<RateCard, 'country_code' | 'mode'>;

const rateCardsQuery = queryOptions({
  queryKey: ['rate-cards', 'list'],
  queryFn: async ({ signal }) => (await listRateCards({ signal })).data.items,
});

export const useRateCards = () => useQuery(rateCardsQuery);

/** The server's prices for `tariff`. The previous ones stay while the next ones load. */
export function usePricePreview(tariff: Tariff | undefined) {
  return useQuery({
    ...transientQueryOptions,
    queryKey: ['rate-cards', 'preview', tariff],
    queryFn: tariff
      ? async ({ signal }) => (await previewRateCard({ body: tariff, signal })).data.items
      : skipToken,
    placeholderData: tariff && keepPreviousData,
  });
}

/** The first or last card of a destination also changes whether it is served. */
async function refetchRates(): Promise<void> {
  void queryClient.invalidateQueries(destinationsQuery);
  await queryClient.invalidateQueries(rateCardsQuery);
}

export async function storeRateCard(key: RateCardKey, input: RateCardInput): Promise<void> {
  await saveRateCard({ path: key, body: input });
  await refetchRates();
}

export async function removeRateCard(key: RateCardKey): Promise<void> {
  await deleteRateCard({ path: key });
  await refetchRates();
}
