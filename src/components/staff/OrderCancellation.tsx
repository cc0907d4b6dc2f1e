import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Order } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { showToast } from '@/components/ui/Toast';
import { cancellationFormSchema } from '@/domain/staff/orderUpdateForm';
import { useIsOffline } from '@/features/connectivity/connectivity';
import { useApiForm } from '@/features/forms/useApiForm';
import { updateOrder } from '@/features/staff/staffOrders';

import { OrderUpdateError } from './OrderUpdateError';

interface OrderCancellationProps {
  order: Order;
  /** Returns the note typed on the screen, which prefills the reason. */
  getDraftNote: () => string;
  onCancelled: () => void;
}

/** The Cancel button and its sheet, which asks for the reason. */
export function OrderCancellation({ order, getDraftNote, onCancelled }: OrderCancellationProps) {
  const { t } = useTranslation(['staff', 'orders']);
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { form, submit, isSubmitting, formErrorCode } = useApiForm({
    schema: cancellationFormSchema,
    defaultValues: { note: '' },
    async onSubmit({ note }) {
      await updateOrder(order.id, { status: 'cancelled', note });
      setIsSheetOpen(false);
      showToast({ tone: 'success', message: t('orders:cancel.done', { code: order.code }) });
      onCancelled();
    },
  });

  function openSheet() {
    form.reset({ note: form.getValues('note') || getDraftNote() });
    setIsSheetOpen(true);
  }

  return (
    <>
      {order.staff_details?.next_statuses.includes('cancelled') && (
        <Button
          variant="destructiveText"
          label={t('orders:cancel.action')}
          isDisabled={isOffline}
          onPress={openSheet}
        />
      )}
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onConfirm={submit}
        title={t('orders:cancel.title')}
        message={t('cancel.message')}
        confirmLabel={t('orders:cancel.confirm')}
        cancelLabel={t('orders:cancel.keep')}
        isLoading={isSubmitting}
      >
        <FormTextField
          control={form.control}
          name="note"
          label={t('cancel.reason')}
          errorMessages={{ required: t('cancel.reasonRequired') }}
          autoComplete="off"
          multiline
        />
        <OrderUpdateError code={formErrorCode} currentStatus={order.status} />
      </ConfirmSheet>
    </>
  );
}
