import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import type { BookingDraft } from '@/domain/bookingDraft';
import { goodsFormSchema, mergeCheckedItems } from '@/domain/goodsForm';
import { useApiForm } from '@/features/forms/useApiForm';
import { getScanQuery } from '@/features/scan/scanQueries';
import { useCustomsCheck } from '@/features/scan/useCustomsCheck';

import { completeStep, useDraftStore } from './draftStore';
import { useDraftBinding } from './useDraftBinding';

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

export function useGoodsStep(initialDraft: BookingDraft) {
  const { form, submit, formErrorCode } = useApiForm({
    schema: goodsFormSchema,
    defaultValues: initialDraft.goods,
    onSubmit: () => completeStep('goods'),
  });
  useDraftBinding(form, (goods) => ({ goods }));

  const scanId = useDraftStore((state) => state.draft?.scanId);
  const description = useWatch({ control: form.control, name: 'goods_description' });
  const check = useGoodsCheck(initialDraft.receiver.country_code, description, scanId);

  const scannedNames = check.scan?.items.map(({ name }) => name).join(', ');
  useEffect(() => {
    if (scannedNames && form.getValues('goods_description') === '') {
      form.setValue('goods_description', scannedNames, { shouldValidate: true });
    }
  }, [form, scannedNames]);

  return { form, submit, formErrorCode, scanId, ...check };
}

export type GoodsForm = ReturnType<typeof useGoodsStep>['form'];
