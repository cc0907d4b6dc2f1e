import { useMutation } from '@tanstack/react-query';

import { toApiError } from '@/api/ApiError';
import { createOrder, createQuote, type Order } from '@/api/generated';
import {
  type BookingDraft,
  buildOrderInput,
  buildRefusalChange,
  getSelectedOption,
} from '@/domain/booking/bookingDraft';
import { quoteFormSchema } from '@/domain/booking/parcelForm';
import { cacheOrder } from '@/features/orders/orderQueries';
import { queryClient } from '@/features/query/queryClient';
import { queryKeys } from '@/features/query/queryKeys';

import { editStep, setDraft, updateDraft, useDraftStore } from './draftStore';

type ConfirmOutcome =
  | { type: 'created'; order: Order }
  /** An earlier Confirm with other details created the order. */
  | { type: 'conflict'; orderId: string }
  | { type: 'requoted'; previousPriceVnd: number }
  /** The draft is now at the step that needs a correction. */
  | { type: 'refused' };

const MUTATION_KEY = ['confirm-booking'];

/** The user may have left Booking and started another draft while the request was in flight. */
function isCurrentDraft(draft: BookingDraft): boolean {
  return useDraftStore.getState().draft?.orderId === draft.orderId;
}

function finishDraft(draft: BookingDraft): void {
  if (isCurrentDraft(draft)) setDraft(useDraftStore.getState().replacement);
  void queryClient.invalidateQueries({ queryKey: [queryKeys.orders] });
  void queryClient.invalidateQueries({ queryKey: [queryKeys.addresses] });
}

async function renewQuote(draft: BookingDraft): Promise<void> {
  const body = quoteFormSchema.parse({
    destination_code: draft.receiver.country_code,
    ...draft.parcel,
  });
  const { data: quote } = await createQuote({ body });
  if (!isCurrentDraft(draft)) return;
  updateDraft({ quote });
  if (!getSelectedOption({ quote, mode: draft.mode })) editStep('quote');
}

async function confirmDraft(draft: BookingDraft): Promise<ConfirmOutcome> {
  const body = buildOrderInput(draft);
  const option = getSelectedOption(draft);
  if (!body || !option) {
    editStep(option ? 'goods' : 'quote');
    return { type: 'refused' };
  }
  try {
    const { data: order } = await createOrder({ body });
    cacheOrder(order);
    return { type: 'created', order };
  } catch (error) {
    const { code, fieldErrors } = toApiError(error);
    if (code === 'order_id_conflict') return { type: 'conflict', orderId: draft.orderId };
    if (code === 'quote_expired' || code === 'quote_mismatch') {
      await renewQuote(draft);
      return { type: 'requoted', previousPriceVnd: option.price_vnd };
    }
    const refusalChange = buildRefusalChange(fieldErrors);
    if (!refusalChange || !isCurrentDraft(draft)) throw error;
    updateDraft(refusalChange);
    return { type: 'refused' };
  }
}

export interface ConfirmCallbacks {
  onCreated: (order: Order) => void;
  onConflict: (orderId: string) => void;
}

/** After any failure the draft stays as it was, so the next Confirm repeats the same request. */
export function useConfirmBooking({ onCreated, onConflict }: ConfirmCallbacks) {
  const mutation = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: confirmDraft,
    onSuccess(outcome, draft) {
      if (outcome.type === 'created') onCreated(outcome.order);
      else if (outcome.type === 'conflict') onConflict(outcome.orderId);
      else return;
      finishDraft(draft);
    },
  });

  function confirmBooking(): void {
    const { draft } = useDraftStore.getState();
    // A double tap arrives before `isPending` is rendered.
    if (draft && !queryClient.isMutating({ mutationKey: MUTATION_KEY })) mutation.mutate(draft);
  }

  return {
    confirmBooking,
    isPending: mutation.isPending,
    errorCode: mutation.error ? toApiError(mutation.error).code : undefined,
    previousPriceVnd:
      mutation.data?.type === 'requoted' ? mutation.data.previousPriceVnd : undefined,
  };
}
