import { useQuery } from '@tanstack/react-query';

import { checkCustoms } from '@/api/generated';
import { transientQueryOptions } from '@/features/query/queryClient';
import { useDebouncedValue } from '@/features/timers/useDebouncedValue';

const DEBOUNCE_MS = 400;

/**
 * The verdict for each item of `text`; idle while either argument is empty. While `isFetching`,
 * `data` can describe an earlier text, but never another destination.
 */
export function useCustomsCheck(destinationCode: string, text: string) {
  const currentText = text.trim();
  const checkedText = useDebouncedValue(currentText, DEBOUNCE_MS);
  const isIdle = destinationCode === '' || currentText === '';

  const { data, error, isFetching, refetch } = useQuery({
    ...transientQueryOptions,
    queryKey: ['customs-check', destinationCode, checkedText],
    async queryFn({ signal }) {
      const query = { destination_code: destinationCode, q: checkedText };
      return (await checkCustoms({ query, signal })).data.items;
    },
    enabled: destinationCode !== '' && checkedText !== '',
    placeholderData: (previousItems, previousQuery) =>
      checkedText && previousQuery?.queryKey[1] === destinationCode ? previousItems : undefined,
  });

  return {
    data: isIdle ? undefined : data,
    error: isIdle ? null : error,
    isError: !isIdle && error !== null,
    isFetching: !isIdle && (isFetching || checkedText !== currentText),
    refetch,
  };
}
