import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import type { Address, Quote } from '@/api/generated';
import {
  applyDraftChange,
  BOOKING_STEPS,
  type BookingDraft,
  bookingDraftSchema,
  type BookingStep,
  getNextStep,
} from '@/domain/booking/bookingDraft';
import { toGoodsValues } from '@/domain/booking/goodsForm';
import { EMPTY_PARCEL_VALUES } from '@/domain/booking/parcelForm';
import { ORIGIN_COUNTRY_CODE } from '@/domain/country';
import { createUserStore } from '@/features/session/createUserStore';
import { useSession } from '@/features/session/session';

const stateSchema = z.object({
  draft: bookingDraftSchema.optional(),
  /** A new draft that waits for the user's consent to replace `draft`. */
  replacement: bookingDraftSchema.optional(),
});

export const useDraftStore = createUserStore<z.infer<typeof stateSchema>>(
  {},
  { name: 'booking', schema: stateSchema },
);

export function createEmptyAddress(countryCode: string): Address {
  return { contact_name: '', phone: '', line: '', city: '', country_code: countryCode };
}

export function createDraft(prefill: Partial<BookingDraft> = {}): BookingDraft {
  const { user } = useSession.getState();
  return {
    orderId: randomUUID(),
    step: 'destination',
    hasProgress: false,
    returnsToReview: false,
    receiver: createEmptyAddress(''),
    sender: user?.default_address ?? {
      ...createEmptyAddress(ORIGIN_COUNTRY_CODE),
      contact_name: user?.full_name ?? '',
      phone: user?.phone ?? '',
    },
    saveAddress: true,
    parcel: EMPTY_PARCEL_VALUES,
    goods: toGoodsValues({ goods_description: '' }),
    ...prefill,
  };
}

export function setDraft(draft: BookingDraft | undefined): void {
  useDraftStore.setState({ draft, replacement: undefined });
}

export function updateDraft(change: Partial<BookingDraft>): void {
  useDraftStore.setState(({ draft }) => ({ draft: draft && applyDraftChange(draft, change) }));
}

/** Unlike `updateDraft`, this is not progress: the app also requests quotes by itself. */
export function setDraftQuote(quote: Quote | undefined): void {
  useDraftStore.setState(({ draft }) => ({ draft: draft && { ...draft, quote } }));
}

function goToStep(step: BookingStep): void {
  updateDraft({ step, returnsToReview: false, fieldErrors: undefined });
}

/** Does nothing if the user has left `step` while its validation was in flight. */
export function completeStep(step: BookingStep): void {
  const { draft } = useDraftStore.getState();
  if (draft?.step === step) goToStep(getNextStep(draft));
}

/** Returns false at the first step. */
export function goToPreviousStep(): boolean {
  const { draft } = useDraftStore.getState();
  const previousStep = draft && BOOKING_STEPS[BOOKING_STEPS.indexOf(draft.step) - 1];
  if (previousStep) goToStep(previousStep);
  return previousStep !== undefined;
}

/** Opens one step from the review, to which Continue then returns. */
export function editStep(step: BookingStep): void {
  updateDraft({ step, returnsToReview: true });
}
