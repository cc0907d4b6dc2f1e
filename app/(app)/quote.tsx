import { router, useLocalSearchParams } from 'expo-router';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { zCountryCode, zUuid } from '@/api/generated/zod.gen';
import { CountryField } from '@/components/country/CountryField';
import { CalculateButton } from '@/components/quote/CalculateButton';
import { ParcelFields } from '@/components/quote/ParcelFields';
import { QuoteResult } from '@/components/quote/QuoteResult';
import { useScrollToResult } from '@/components/quote/useScrollToResult';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { EMPTY_PARCEL_VALUES } from '@/domain/booking/parcelForm';
import { bookQuote } from '@/features/booking/startBooking';
import { useDestinations } from '@/features/destinations/useDestinations';
import { useQuoteForm } from '@/features/quote/useQuoteForm';
import { translateFieldError } from '@/i18n/translateError';

const paramsSchema = z.object({
  destination: zCountryCode.catch(''),
  scan_id: zUuid.optional().catch(undefined),
  goods: z.string().optional().catch(undefined),
});

export default function QuoteScreen() {
  const { t } = useTranslation('quote');
  const params = paramsSchema.parse(useLocalSearchParams());
  const destinations = useDestinations();
  const { form, submit, isSubmitting, formErrorCode, quote } = useQuoteForm({
    destination_code: params.destination,
    ...EMPTY_PARCEL_VALUES,
  });
  const destination = useController({ control: form.control, name: 'destination_code' });
  const scrollRef = useScrollToResult(quote?.id ?? formErrorCode);
  // A scan's verdicts hold only for the destination that it was made for.
  const scanId = destination.field.value === params.destination ? params.scan_id : undefined;

  return (
    <Screen
      title={t('title')}
      onBack={router.back}
      scrollRef={scrollRef}
      footer={!quote && <CalculateButton onPress={submit} isLoading={isSubmitting} />}
    >
      <Card className="gap-3">
        <CountryField
          label={t('form.destination')}
          destinations={destinations.data}
          value={destination.field.value}
          onChange={destination.field.onChange}
          error={translateFieldError(destination.fieldState.error)}
        />
        <ParcelFields form={form} submit={submit} />
      </Card>
      <QuoteResult
        quote={quote}
        isLoading={isSubmitting}
        errorCode={formErrorCode}
        onSelect={(mode, selectedQuote) =>
          bookQuote(selectedQuote, mode, { scanId, goodsDescription: params.goods })
        }
      />
    </Screen>
  );
}
