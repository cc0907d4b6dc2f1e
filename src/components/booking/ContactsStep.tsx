import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ContactFields } from '@/components/addresses/ContactFields';
import { LocationFields } from '@/components/addresses/LocationFields';
import { Flag } from '@/components/country/Flag';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { RowContent } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { addressFormSchema, toAddressValues } from '@/domain/addresses/addressForm';
import { formatAddress, formatLocality } from '@/domain/format/formatAddress';
import { formatPhone } from '@/domain/format/formatPhone';
import { useContactsStep } from '@/features/booking/useAddressSteps';

import { ContinueButton, type StepProps, StepScreen } from './StepScreen';
import { SummaryRow } from './SummaryRow';

export function ContactsStep({ initialDraft }: StepProps) {
  const { t } = useTranslation('booking');
  const { form, receiver, sender, submit, isSubmitting, formErrorCode } =
    useContactsStep(initialDraft);
  const { field: saveAddress } = useController({ control: form.control, name: 'saveAddress' });
  const [isEditingSender, setIsEditingSender] = useState(
    () =>
      initialDraft.returnsToReview ||
      !addressFormSchema.safeParse(toAddressValues(initialDraft.sender)).success,
  );
  if (form.formState.errors.sender && !isEditingSender) setIsEditingSender(true);

  return (
    <StepScreen
      step="contacts"
      errorCode={formErrorCode}
      footer={<ContinueButton onPress={submit} isLoading={isSubmitting} />}
    >
      <SectionHeader title={t('contacts.receiver')} />
      <Card className="gap-3 pb-1">
        <RowContent
          title={formatLocality(initialDraft.receiver)}
          subtitle={initialDraft.receiver.line}
          leading={<Flag countryCode={initialDraft.receiver.country_code} />}
          numberOfLines={2}
        />
        <Divider />
        <ContactFields address={receiver} />
        <SwitchRow
          label={t('contacts.saveAddress')}
          description={t('contacts.saveAddressHint')}
          value={saveAddress.value}
          onChange={saveAddress.onChange}
        />
      </Card>
      <SectionHeader title={t('contacts.sender')} />
      <Card className="gap-3">
        {isEditingSender ? (
          <>
            <ContactFields address={sender} isSender />
            <LocationFields address={sender} isSender />
          </>
        ) : (
          <SummaryRow
            leading={<Flag countryCode={initialDraft.sender.country_code} />}
            title={initialDraft.sender.contact_name}
            details={[formatPhone(initialDraft.sender.phone), formatAddress(initialDraft.sender)]}
            editLabel={t('edit.sender')}
            onEdit={() => setIsEditingSender(true)}
          />
        )}
      </Card>
    </StepScreen>
  );
}
