import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormTextField } from '@/components/ui/FormTextField';
import { getCountryName } from '@/domain/country';
import type { AddressBinding } from '@/features/addresses/bindAddress';
import { useLanguage } from '@/i18n/useLanguage';

interface ContactFieldsProps {
  address: AddressBinding;
  /** Autofill offers the user's own details, so only the sender's fields enable it. */
  isSender?: boolean;
}

export function ContactFields({ address, isSender = false }: ContactFieldsProps) {
  const { t } = useTranslation('addresses');
  const language = useLanguage();
  const { control, getPath, focusField } = address;
  const countryCode: string = useWatch({ control, name: getPath('country_code') });
  const country = getCountryName(countryCode, language);

  return (
    <View className="gap-3">
      <FormTextField
        control={control}
        name={getPath('contact_name')}
        label={t(isSender ? 'form.senderName' : 'form.receiverName')}
        autoCapitalize="words"
        autoComplete={isSender ? 'name' : 'off'}
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => focusField('phone')}
      />
      <FormTextField
        control={control}
        name={getPath('phone')}
        label={t(isSender ? 'form.senderPhone' : 'form.receiverPhone')}
        placeholder={country ? t('form.phonePlaceholder', { country }) : undefined}
        errorMessages={{ invalid_phone: t('form.invalidPhone', { country }) }}
        keyboardType="phone-pad"
        autoComplete={isSender ? 'tel' : 'off'}
        returnKeyType="done"
      />
    </View>
  );
}
