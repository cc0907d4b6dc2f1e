import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import type { Address } from '@/api/generated';
import {
  applyDraftChange,
  bookingDraftSchema,
  getNextStep,
  type BookingDraft,
  type BookingStep,
} from '@/domain/bookingDraft';
import { ORIGIN_COUNTRY_CODE } from '@/domain/country';
import { toGoodsValues } from '@/domain/goodsForm';
import { EMPTY_PARCEL_VALUES } from '@/domain/parcelForm';
import { createUserStore } from '@/features/session/createUserStore';
import { useSession } from '@/features/session/session';
import { getLanguage } from '@/i18n';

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
    goods: toGoodsValues({ goods_description: '' }, getLanguage()),
    ...prefill,
  };
}

export function setDraft(draft: BookingDraft | undefined): void {
  useDraftStore.setState({ draft, replacement: undefined });
}

export function updateDraft(change: Partial<BookingDraft>): void {
  useDraftStore.setState(({ draft }) => ({ draft: draft && applyDraftChange(draft, change) }));
}

export function goToNextStep(): void {
  const { draft } = useDraftStore.getState();
  if (draft) updateDraft({ step: getNextStep(draft), returnsToReview: false });
}

/** Opens one step from the review, to which Continue then returns. */
export function editStep(step: BookingStep): void {
  updateDraft({ step, returnsToReview: true });
}
