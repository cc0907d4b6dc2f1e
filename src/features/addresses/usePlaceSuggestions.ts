import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { searchPlaces, type Place } from '@/api/generated';
import { cleanText } from '@/domain/text';
import { transientQueryOptions } from '@/features/query/queryClient';

const MAX_SUGGESTION_COUNT = 5;

/** A failed search suggests nothing; the address can still be typed in full. */
export function usePlaceSuggestions(searchText: string, countryCode: string): Place[] {
  const query = { q: cleanText(searchText), country_code: countryCode || undefined };
  const { data: places = [] } = useQuery({
    ...transientQueryOptions,
    queryKey: ['places', query],
    queryFn: async ({ signal }) => (await searchPlaces({ query, signal })).data.items,
    enabled: query.q !== '',
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
  return query.q ? places.slice(0, MAX_SUGGESTION_COUNT) : [];
}
