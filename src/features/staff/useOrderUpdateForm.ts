import { useEffect, useRef, useState } from 'react';

import type { Order, OrderStatus } from '@/api/generated';
import {
  orderUpdateFormSchema,
  toOrderUpdate,
  toOrderUpdateValues,
} from '@/domain/staff/orderUpdateForm';
import { useApiForm } from '@/features/forms/useApiForm';

import { updateOrder } from './staffOrders';

export type OrderUpdateForm = ReturnType<typeof useOrderUpdateForm>;

/** The fields follow live updates of `order`, except those that the consultant has edited. */
export function useOrderUpdateForm(order: Order, onSaved: (order: Order) => void) {
  const [selectedStatus, selectStatus] = useState<OrderStatus>();
  const submittedStatus = useRef<OrderStatus>(undefined);
  const isPriceEditable = order.status !== 'cancelled';

  const { form, submit, isSubmitting, formErrorCode } = useApiForm({
    schema: orderUpdateFormSchema,
    defaultValues: toOrderUpdateValues(order),
    async onSubmit(values) {
      const update = { ...toOrderUpdate(values, order), status: submittedStatus.current };
      if (!isPriceEditable) delete update.confirmed_vnd;
      const updatedOrder = await updateOrder(order.id, update);
      form.reset(toOrderUpdateValues(updatedOrder));
      selectStatus(undefined);
      onSaved(updatedOrder);
    },
  });
  const { reset } = form;

  useEffect(() => {
    reset(toOrderUpdateValues(order), { keepDirtyValues: true, keepErrors: true });
  }, [reset, order]);

  const forwardStatuses: OrderStatus[] =
    order.staff_details?.next_statuses.filter((status) => status !== 'cancelled') ?? [];
  // A selection that the order has passed is dropped, not replaced by a later status.
  const targetStatus = selectedStatus
    ? forwardStatuses.find((status) => status === selectedStatus)
    : forwardStatuses[0];

  /** Without `status`, saves the fields and keeps the order's status. */
  function save(status?: OrderStatus): Promise<void> {
    submittedStatus.current = status;
    if (status) selectStatus(status);
    return submit();
  }

  return {
    form,
    save,
    isSubmitting,
    formErrorCode,
    hasChanges: Object.keys(form.formState.dirtyFields).length > 0,
    isPriceEditable,
    forwardStatuses,
    targetStatus,
    selectStatus,
  };
}
