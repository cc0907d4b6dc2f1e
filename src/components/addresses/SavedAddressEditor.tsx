import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { AddressInput, SavedAddress } from '@/api/generated';
import { Card } from '@/components/ui/Card';
import { FormGuard } from '@/components/ui/FormGuard';
import { FormTextField } from '@/components/ui/FormTextField';
import { playHaptic } from '@/components/ui/haptics';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { showToast } from '@/components/ui/Toast';
import { savedAddressFormSchema, toAddressValues } from '@/domain/addresses/addressForm';
import { formatInternationalPhone } from '@/domain/format/formatPhone';
import { bindAddress } from '@/features/addresses/bindAddress';
import { useApiForm } from '@/features/forms/useApiForm';

import { AddressPreview } from './AddressPreview';
import { ContactFields } from './ContactFields';
import { LocationFields } from './LocationFields';
import { PasteAddressBar } from './PasteAddressBar';

interface SavedAddressEditorProps {
  title: string;
  savedAddress?: SavedAddress;
  onSave: (input: AddressInput) => Promise<void>;
}

/** The screen that adds or edits a saved address. It returns to the list after a save. */
export function SavedAddressEditor({ title, savedAddress, onSave }: SavedAddressEditorProps) {
  const { t } = useTranslation('addresses');
  const apiForm = useApiForm({
    schema: savedAddressFormSchema,
    defaultValues: {
      ...toAddressValues(savedAddress),
      phone: formatInternationalPhone(savedAddress?.phone ?? ''),
      label: savedAddress?.label ?? '',
    },
    async onSubmit(input) {
      await onSave(input);
      playHaptic('success');
      showToast({ message: t('editor.saved') });
    },
  });
  const { form } = apiForm;
  const { isDirty, isSubmitSuccessful } = form.formState;
  const address = bindAddress(form);

  return (
    <Screen
      title={title}
      onBack={router.back}
      footer={<SubmitButton label={t('editor.save')} apiForm={apiForm} />}
    >
      <PasteAddressBar address={address} />
      <SectionHeader title={t('editor.location')} />
      <Card>
        <LocationFields address={address} />
      </Card>
      <AddressPreview address={address} />
      <SectionHeader title={t('editor.receiver')} />
      <Card className="gap-3">
        <ContactFields address={address} />
        <FormTextField
          control={form.control}
          name="label"
          label={t('editor.label')}
          placeholder={t('editor.labelPlaceholder')}
          autoComplete="off"
          returnKeyType="done"
        />
      </Card>
      <FormGuard
        isDirty={isDirty}
        isSaved={isSubmitSuccessful}
        onSaved={() => router.dismissTo('/addresses')}
      />
    </Screen>
  );
}
