import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { createQuote, type Quote } from '@/api/generated';
import { quoteFormSchema, type QuoteValues } from '@/domain/booking/parcelForm';
import { useApiForm } from '@/features/forms/useApiForm';

/**
 * The quote form and its result. `quote` is defined only while the form holds the values that
 * were priced, so an edit hides it, also one made while the request is in flight.
 */
export function useQuoteForm(defaultValues: QuoteValues, initialQuote?: Quote) {
  const [result, setResult] = useState({
    valuesKey: JSON.stringify(defaultValues),
    quote: initialQuote,
  });
  const apiForm = useApiForm({
    schema: quoteFormSchema,
    defaultValues,
    async onSubmit(body) {
      Keyboard.dismiss();
      const { data } = await createQuote({ body });
      setResult({ valuesKey, quote: data });
    },
  });
  const valuesKey: string = JSON.stringify(useWatch({ control: apiForm.form.control }));

  return { ...apiForm, quote: result.valuesKey === valuesKey ? result.quote : undefined };
}

export type QuoteForm = ReturnType<typeof useQuoteForm>;
