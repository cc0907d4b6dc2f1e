import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { mergeCheckedItems } from '@/domain/booking/goodsForm';
import { useCustomsCheck } from '@/features/customs/useCustomsCheck';
import { getScanQuery } from '@/features/scan/scanQueries';

/** The verdicts for the typed description and the linked scan, strictest first. */
export function useGoodsCheck(destinationCode: string, description: string, scanId?: string) {
  const scanQuery = useQuery({ ...getScanQuery(scanId ?? ''), enabled: scanId !== undefined });
  const checkQuery = useCustomsCheck(destinationCode, description);
  const scan = scanQuery.data;
  const typedItems = checkQuery.data;
  const items = useMemo(
    () => mergeCheckedItems(scan?.items ?? [], typedItems ?? []),
    [scan, typedItems],
  );
  return {
    scan,
    items,
    isChecking: checkQuery.isFetching || scanQuery.isLoading,
    hasFailed: checkQuery.isError || scanQuery.isLoadingError,
  };
}
