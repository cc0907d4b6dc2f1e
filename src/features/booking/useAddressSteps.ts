import { z } from 'zod';

import { ApiError, toApiError } from '@/api/ApiError';
import { type Address, validateAddress } from '@/api/generated';
import {
  addressFormSchema,
  locationFormSchema,
  toAddress,
  toAddressValues,
} from '@/domain/addresses/addressForm';
import {
  type BookingDraft,
  type BookingStep,
  findStepOfField,
} from '@/domain/booking/bookingDraft';
import type { FieldError } from '@/domain/fieldError';
import { bindAddress } from '@/features/addresses/bindAddress';
import { useApiForm } from '@/features/forms/useApiForm';

import { completeStep, updateDraft, useDraftStore } from './draftStore';
import { useDraftBinding } from './useDraftBinding';

type Party = 'sender' | 'receiver';

/**
 * Has the server check the party's address, and returns the errors in the fields of `step`.
 * Offline there are none: the user can finish the draft, and Confirm checks it again.
 */
async function listAddressErrors(step: BookingStep, party: Party, address: Address) {
  const draftBefore = useDraftStore.getState().draft;
  try {
    const { data } = await validateAddress({ body: address });
    // The review shows the server's spelling, unless the user has typed on in the meantime.
    if (useDraftStore.getState().draft?.[party] === draftBefore?.[party]) {
      updateDraft({ [party]: data });
    }
    return [];
  } catch (error) {
    const { isUnreachable, fieldErrors } = toApiError(error);
    if (!isUnreachable && fieldErrors.length === 0) throw error;
    return fieldErrors
      .map((fieldError) => ({ ...fieldError, field: `${party}.${fieldError.field}` }))
      .filter(({ field }) => findStepOfField(field) === step);
  }
}

function completeValidStep(step: BookingStep, fieldErrors: FieldError[]): void {
  if (fieldErrors.length > 0) throw new ApiError('validation_failed', { fieldErrors });
  completeStep(step);
}

const destinationSchema = z.object({ receiver: locationFormSchema });

export function useDestinationStep(initialDraft: BookingDraft) {
  const { form, ...submission } = useApiForm({
    schema: destinationSchema,
    defaultValues: { receiver: toAddressValues(initialDraft.receiver) },
    async onSubmit({ receiver }) {
      completeValidStep(
        'destination',
        await listAddressErrors('destination', 'receiver', receiver),
      );
    },
  });
  useDraftBinding(form, ({ receiver }) => ({ receiver: toAddress(receiver) }));
  return { ...submission, receiver: bindAddress(form, 'receiver') };
}

const contactsSchema = z.object({
  receiver: addressFormSchema,
  sender: addressFormSchema,
  saveAddress: z.boolean(),
});

export function useContactsStep(initialDraft: BookingDraft) {
  const { form, ...submission } = useApiForm({
    schema: contactsSchema,
    defaultValues: {
      receiver: toAddressValues(initialDraft.receiver),
      sender: toAddressValues(initialDraft.sender),
      saveAddress: initialDraft.saveAddress,
    },
    async onSubmit({ receiver, sender }) {
      const fieldErrors = await Promise.all([
        listAddressErrors('contacts', 'receiver', receiver),
        listAddressErrors('contacts', 'sender', sender),
      ]);
      completeValidStep('contacts', fieldErrors.flat());
    },
  });
  useDraftBinding(form, ({ receiver, sender, saveAddress }) => ({
    receiver: toAddress(receiver),
    sender: toAddress(sender),
    saveAddress,
  }));
  return {
    ...submission,
    form,
    receiver: bindAddress(form, 'receiver'),
    sender: bindAddress(form, 'sender'),
  };
}
