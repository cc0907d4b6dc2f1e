import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Flag } from '@/components/country/Flag';
import { CalculateButton } from '@/components/quote/CalculateButton';
import { ParcelFields } from '@/components/quote/ParcelFields';
import { QuoteResult } from '@/components/quote/QuoteResult';
import { useScrollToResult } from '@/components/quote/useScrollToResult';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { RowContent } from '@/components/ui/ListRow';
import { getSelectedOption } from '@/domain/booking/bookingDraft';
import { getCountryName } from '@/domain/country';
import { completeStep, updateDraft } from '@/features/booking/draftStore';
import { useQuoteStep } from '@/features/booking/useQuoteStep';
import { useLanguage } from '@/i18n/useLanguage';

import { ContinueButton, type StepProps, StepScreen } from './StepScreen';

export function QuoteStep({ initialDraft }: StepProps) {
  const { t } = useTranslation('booking');
  const language = useLanguage();
  const { form, submit, isSubmitting, formErrorCode, quote, mode } = useQuoteStep(initialDraft);
  const [hasTriedToContinue, setHasTriedToContinue] = useState(false);
  const scrollRef = useScrollToResult(quote?.id ?? formErrorCode);
  const hasSelection = getSelectedOption({ quote, mode }) !== undefined;
  const { contact_name, city, country_code } = initialDraft.receiver;
  const destination = `${city}, ${getCountryName(country_code, language)}`;

  const footer = quote?.options.length ? (
    <>
      {hasTriedToContinue && !hasSelection && (
        <Banner tone="danger" message={t('quote.selectMode')} />
      )}
      <ContinueButton
        onPress={() => (hasSelection ? completeStep('quote') : setHasTriedToContinue(true))}
      />
    </>
  ) : (
    <CalculateButton onPress={submit} isLoading={isSubmitting} />
  );

  return (
    <StepScreen step="quote" scrollRef={scrollRef} footer={footer}>
      <Card className="gap-3">
        <RowContent
          title={destination}
          subtitle={contact_name}
          leading={<Flag countryCode={country_code} />}
          numberOfLines={2}
        />
        <Divider />
        <ParcelFields form={form} submit={submit} />
      </Card>
      <QuoteResult
        quote={quote}
        isLoading={isSubmitting}
        errorCode={formErrorCode}
        selectedMode={mode ?? null}
        onSelect={(selectedMode) => updateDraft({ mode: selectedMode })}
      />
    </StepScreen>
  );
}
