import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from '@/components/ui/Field';
import { SelectField } from '@/components/ui/SelectField';
import { getCountryName } from '@/domain/country';
import { useLanguage } from '@/i18n/useLanguage';

import { CountryPickerSheet, type CountryChoiceProps } from './CountryPickerSheet';
import { Flag } from './Flag';

export function CountryField({
  destinations,
  value,
  onChange,
  ...fieldProps
}: CountryChoiceProps & FieldProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <SelectField
        {...fieldProps}
        value={value && getCountryName(value, language)}
        placeholder={t('country.placeholder')}
        leading={value ? <Flag countryCode={value} size={24} /> : null}
        onPress={() => setIsPickerOpen(true)}
      />
      <CountryPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        destinations={destinations}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
