import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import type { BookingDraft } from '@/domain/booking/bookingDraft';
import { goodsFormSchema } from '@/domain/booking/goodsForm';
import { useApiForm } from '@/features/forms/useApiForm';

import { completeStep, useDraftStore } from './draftStore';
import { useDraftBinding } from './useDraftBinding';
import { useGoodsCheck } from './useGoodsCheck';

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
