import { z } from 'zod';

import type { Address, OrderInput, QuoteOption } from '@/api/generated';
import { zMode, zQuote } from '@/api/generated/zod.gen';
import { type FieldError, fieldErrorSchema } from '@/domain/fieldError';

import { goodsFormSchema, goodsValuesSchema } from './goodsForm';
import { parcelValuesSchema } from './parcelForm';

export const BOOKING_STEPS = ['destination', 'quote', 'contacts', 'goods', 'review'] as const;
export type BookingStep = (typeof BOOKING_STEPS)[number];

/** Unlike the API's schema, it accepts an address that is incomplete or too long. */
const draftAddressSchema: z.ZodType<Address> = z.object({
  contact_name: z.string(),
  phone: z.string(),
  line: z.string(),
  line2: z.string().optional(),
  city: z.string(),
  region: z.string().optional(),
  postcode: z.string().optional(),
  country_code: z.string(),
  lat: z.number().optional(),
  lng: z.number().optional(),
  place_id: z.string().optional(),
});

export const bookingDraftSchema = z.object({
  /** Sent with every Confirm, so that a repeated one cannot create a second order. */
  orderId: z.string(),
  step: z.enum(BOOKING_STEPS),
  /** False until the user changes something; until then the draft is replaced without a question. */
  hasProgress: z.boolean(),
  /** The other steps are complete, so Continue skips them. */
  returnsToReview: z.boolean(),
  receiver: draftAddressSchema,
  sender: draftAddressSchema,
  saveAddress: z.boolean(),
  parcel: parcelValuesSchema,
  quote: zQuote.optional(),
  mode: zMode.optional(),
  goods: goodsValuesSchema,
  scanId: z.string().optional(),
  /** The fields of `step` that the server refused at Confirm. */
  fieldErrors: z.array(fieldErrorSchema).optional(),
});

export type BookingDraft = z.infer<typeof bookingDraftSchema>;

/** Applies a user's change. A quote and a scan hold for one destination, so a new one drops both. */
export function applyDraftChange(draft: BookingDraft, change: Partial<BookingDraft>): BookingDraft {
  const changedDraft = { ...draft, hasProgress: true, ...change };
  if (changedDraft.receiver.country_code === draft.receiver.country_code) return changedDraft;
  return { ...changedDraft, quote: undefined, scanId: undefined, returnsToReview: false };
}

export function getNextStep({ step, returnsToReview }: BookingDraft): BookingStep {
  return returnsToReview ? 'review' : (BOOKING_STEPS[BOOKING_STEPS.indexOf(step) + 1] ?? 'review');
}

export function getSelectedOption({
  quote,
  mode,
}: Pick<BookingDraft, 'quote' | 'mode'>): QuoteOption | undefined {
  return quote?.options.find((option) => option.mode === mode);
}

/** Returns undefined until the draft has a priced service and valid goods. */
export function buildOrderInput(draft: BookingDraft): OrderInput | undefined {
  const option = getSelectedOption(draft);
  const goods = goodsFormSchema.safeParse(draft.goods).data;
  if (!draft.quote || !option || !goods) return undefined;
  return {
    id: draft.orderId,
    quote_id: draft.quote.id,
    mode: option.mode,
    sender: draft.sender,
    receiver: draft.receiver,
    save_address: draft.saveAddress,
    scan_id: draft.scanId,
    ...goods,
  };
}

const FIELD_PATTERNS: [BookingStep, RegExp][] = [
  ['destination', /^receiver\.(?!contact_name$|phone$)/],
  ['quote', /^(mode|quote_id)$/],
  ['contacts', /^(sender\.|receiver\.(contact_name|phone)$)/],
  ['goods', /^(goods_description$|scan_id$|declaration)/],
];

/** Finds the step that edits `field`, a dotted path of `OrderInput`. */
export function findStepOfField(field: string): BookingStep | undefined {
  return FIELD_PATTERNS.find(([, pattern]) => pattern.test(field))?.[0];
}

/** The change that opens the first step with a refused field, if any step has one. */
export function buildRefusalChange(fieldErrors: FieldError[]): Partial<BookingDraft> | undefined {
  const listErrors = (step: BookingStep) =>
    fieldErrors.filter(({ field }) => findStepOfField(field) === step);
  const step = BOOKING_STEPS.find((candidate) => listErrors(candidate).length > 0);
  return step && { step, fieldErrors: listErrors(step), returnsToReview: true };
}
