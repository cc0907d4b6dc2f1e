import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountryField } from '@/components/country/CountryField';
import { FieldRow } from '@/components/ui/FieldRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { NO_COORDINATES } from '@/domain/addresses/addressForm';
import type { AddressBinding } from '@/features/addresses/bindAddress';
import { useDestinations } from '@/features/destinations/useDestinations';
import { translateFieldError } from '@/i18n/translateError';

import { CityField } from './CityField';

interface LocationFieldsProps {
  address: AddressBinding;
  /** The address is in Vietnam: the country picker, region and postcode are not shown. */
  isSender?: boolean;
}

export function LocationFields({ address, isSender = false }: LocationFieldsProps) {
  const { t } = useTranslation('addresses');
  const { control, getPath, focusField } = address;
  const countryCode: string = useWatch({ control, name: getPath('country_code') });

  return (
    <View className="gap-3">
      {!isSender && <DestinationField address={address} />}
      <CityField address={address} countryCode={countryCode} isSender={isSender} />
      <FormTextField
        control={control}
        name={getPath('line')}
        label={t('form.line')}
        placeholder={t(isSender ? 'form.originLinePlaceholder' : 'form.linePlaceholder')}
        autoCapitalize="words"
        autoComplete={isSender ? 'address-line1' : 'off'}
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => focusField('line2')}
      />
      <FormTextField
        control={control}
        name={getPath('line2')}
        label={t(isSender ? 'form.originLine2' : 'form.line2')}
        autoCapitalize="words"
        autoComplete={isSender ? 'address-line2' : 'off'}
        autoCorrect={false}
        returnKeyType={isSender ? 'done' : 'next'}
        submitBehavior={isSender ? 'blurAndSubmit' : 'submit'}
        onSubmitEditing={isSender ? undefined : () => focusField('region')}
      />
      {!isSender && <PostalFields address={address} countryCode={countryCode} />}
    </View>
  );
}

function DestinationField({ address }: { address: AddressBinding }) {
  const { t } = useTranslation('addresses');
  const { data: destinations } = useDestinations();
  const { field, fieldState } = useController({
    control: address.control,
    name: address.getPath('country_code'),
  });

  function changeCountry(countryCode: string) {
    if (countryCode === field.value) return;
    address.setValues({ country_code: countryCode, ...NO_COORDINATES });
  }

  return (
    <CountryField
      label={t('form.country')}
      destinations={destinations}
      value={field.value}
      onChange={changeCountry}
      error={translateFieldError(fieldState.error, { required: t('form.countryRequired') })}
    />
  );
}

function PostalFields({ address, countryCode }: { address: AddressBinding; countryCode: string }) {
  const { t } = useTranslation('addresses');
  const { data: destinations } = useDestinations();
  const destination = destinations?.find(({ country_code }) => country_code === countryCode);
  const example = destination?.postcode_example;

  return (
    <FieldRow
      control={address.control}
      labels={{
        [address.getPath('region')]: t('form.region'),
        [address.getPath('postcode')]: t('form.postcode'),
      }}
      errorMessages={example ? { invalid_postcode: t('form.invalidPostcode', { example }) } : {}}
    >
      <FormTextField
        control={address.control}
        name={address.getPath('region')}
        label={t('form.region')}
        placeholder={destination?.has_regions === false ? t('form.optional') : undefined}
        isErrorHidden
        className="flex-1"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => address.focusField('postcode')}
      />
      <FormTextField
        control={address.control}
        name={address.getPath('postcode')}
        label={t('form.postcode')}
        placeholder={destination && !example ? t('form.optional') : undefined}
        isErrorHidden
        className="flex-1"
        keyboardType={example && /^[\d -]+$/.test(example) ? 'numbers-and-punctuation' : 'default'}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </FieldRow>
  );
}
