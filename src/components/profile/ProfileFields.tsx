import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProfileInput } from '@/api/generated';
import { LocationFields } from '@/components/addresses/LocationFields';
import { Appear } from '@/components/ui/Appear';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { ProfileValues } from '@/domain/account/accountForms';
import { bindAddress } from '@/features/addresses/bindAddress';

interface ProfileFieldsProps {
  form: UseFormReturn<ProfileValues, unknown, ProfileInput>;
}

export function ProfileFields({ form }: ProfileFieldsProps) {
  const { t } = useTranslation('profile');
  const { field: hasAddress } = useController({ control: form.control, name: 'hasAddress' });

  return (
    <>
      <Card className="gap-3">
        <FormTextField
          control={form.control}
          name="full_name"
          label={t('form.fullName')}
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('phone')}
        />
        <FormTextField
          control={form.control}
          name="phone"
          label={t('form.phone')}
          hint={t('form.phoneHint')}
          errorMessages={{ invalid_phone: t('form.invalidPhone') }}
          keyboardType="phone-pad"
          autoComplete="tel"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('company')}
        />
        <FormTextField
          control={form.control}
          name="company"
          label={t('form.company')}
          placeholder={t('form.optional')}
          autoCapitalize="words"
          autoComplete="organization"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Card>
      <Card className="gap-2">
        <SwitchRow
          label={t('form.address')}
          description={t('form.addressHint')}
          value={hasAddress.value}
          onChange={hasAddress.onChange}
        />
        {hasAddress.value && (
          <Appear effect="fade">
            <LocationFields address={bindAddress(form, 'default_address')} isSender />
          </Appear>
        )}
      </Card>
    </>
  );
}
