import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { ApiError } from '@/api/ApiError';
import type { BookingDraft } from '@/domain/booking/bookingDraft';
import { applyFormError } from '@/features/forms/applyFormError';

import { updateDraft, useDraftStore } from './draftStore';

/** Saves each edit of `form` to the draft, and shows the field errors of a refused Confirm. */
export function useDraftBinding<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  toDraftChange: (values: Values) => Partial<BookingDraft>,
): void {
  const saveValues = useEffectEvent((values: Values) => updateDraft(toDraftChange(values)));

  useEffect(() => {
    // The subscription also fires for changes of form state, which are not edits.
    let savedJson = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback() {
        const json = JSON.stringify(form.getValues());
        if (json === savedJson) return;
        savedJson = json;
        // The form mutates its values in place, so the draft gets a copy.
        saveValues(JSON.parse(json) as Values);
      },
    });
  }, [form]);

  useEffect(() => {
    const fieldErrors = useDraftStore.getState().draft?.fieldErrors;
    if (fieldErrors) applyFormError(form, new ApiError('validation_failed', { fieldErrors }));
  }, [form]);
}
