import { useEffect, useEffectEvent, useState } from 'react';

import type { BookingDraft } from '@/domain/booking/bookingDraft';
import { useIsOffline } from '@/features/connectivity/connectivity';
import { useQuoteForm } from '@/features/quote/useQuoteForm';

import { setDraftQuote, useDraftStore } from './draftStore';
import { useDraftBinding } from './useDraftBinding';

function getUnexpiredQuote({ quote }: BookingDraft) {
  return quote && Date.parse(quote.expires_at) > Date.now() ? quote : undefined;
}

/** The quote form bound to the draft. A parcel that arrives without a valid quote is priced at once. */
export function useQuoteStep(initialDraft: BookingDraft) {
  const [initialQuote] = useState(() => getUnexpiredQuote(initialDraft));
  const quoteForm = useQuoteForm(
    { destination_code: initialDraft.receiver.country_code, ...initialDraft.parcel },
    initialQuote,
  );
  const { form, submit, quote } = quoteForm;
  const mode = useDraftStore((state) => state.draft?.mode);
  const isOffline = useIsOffline();

  useDraftBinding(form, ({ weight_kg, packages, dimensions_cm }) => ({
    parcel: { weight_kg, packages, dimensions_cm },
  }));
  useEffect(() => setDraftQuote(quote), [quote]);

  const requestMissingQuote = useEffectEvent(() => {
    if (!quote && initialDraft.parcel.weight_kg !== '' && !isOffline) void submit();
  });
  useEffect(() => requestMissingQuote(), []);

  return { ...quoteForm, mode };
}
