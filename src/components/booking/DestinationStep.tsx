import { useTranslation } from 'react-i18next';

import { AddressPreview } from '@/components/addresses/AddressPreview';
import { LocationFields } from '@/components/addresses/LocationFields';
import { PasteAddressBar } from '@/components/addresses/PasteAddressBar';
import { Flag } from '@/components/country/Flag';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { toAddressValues } from '@/domain/addresses/addressForm';
import { useSavedAddresses } from '@/features/addresses/savedAddresses';
import { useDraftStore } from '@/features/booking/draftStore';
import { useDestinationStep } from '@/features/booking/useAddressSteps';

import { ContinueButton, type StepProps, StepScreen } from './StepScreen';

export function DestinationStep({ initialDraft }: StepProps) {
  const { t } = useTranslation('booking');
  const { receiver, submit, isSubmitting, formErrorCode } = useDestinationStep(initialDraft);
  const { data: savedAddresses = [] } = useSavedAddresses();
  const hasDroppedData = useDraftStore(
    ({ draft }) => draft?.quote !== initialDraft.quote || draft?.scanId !== initialDraft.scanId,
  );

  return (
    <StepScreen
      step="destination"
      errorCode={formErrorCode}
      footer={<ContinueButton onPress={submit} isLoading={isSubmitting} />}
    >
      <PasteAddressBar address={receiver}>
        {savedAddresses.map((address) => {
          const name = address.label || address.contact_name;
          return (
            <Chip
              key={address.id}
              label={name}
              accessibilityLabel={t('destination.useSavedAddress', { name })}
              leading={<Flag countryCode={address.country_code} size={20} />}
              onPress={() => receiver.setValues(toAddressValues(address))}
            />
          );
        })}
      </PasteAddressBar>
      {hasDroppedData && <Banner message={t('destination.changed')} />}
      <LocationFields address={receiver} />
      <AddressPreview address={receiver} />
    </StepScreen>
  );
}
