import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { suggestItems } from '@/api/generated';
import { completeLastItem, getLastItem } from '@/domain/customs/itemList';
import { transientQueryOptions } from '@/features/query/queryClient';
import { useDebouncedValue } from '@/features/timers/useDebouncedValue';

const DEBOUNCE_MS = 120;
/** The bound of `q` in GET /customs/suggestions. */
const MAX_QUERY_LENGTH = 100;

/** Completions of the last item of `text`. A failed request suggests nothing. */
export function useItemSuggestions(text: string) {
  const q = useDebouncedValue(getLastItem(text).slice(-MAX_QUERY_LENGTH), DEBOUNCE_MS);
  const { data: suggestions = [] } = useQuery({
    ...transientQueryOptions,
    queryKey: ['item-suggestions', q],
    queryFn: async ({ signal }) => (await suggestItems({ query: { q }, signal })).data.items,
    enabled: q !== '',
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });

  // Suggestions for an earlier keystroke remain only while they still complete `text`.
  return suggestions.flatMap((suggestion) => {
    const completedText = completeLastItem(text, suggestion.name);
    return completedText ? [{ ...suggestion, completedText }] : [];
  });
}
