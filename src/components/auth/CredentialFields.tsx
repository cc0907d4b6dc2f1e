import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';

type FieldProps<Values extends FieldValues, Output> = ComponentProps<
  typeof FormTextField<Values, Output>
>;

export function EmailField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      placeholder={t('emailPlaceholder')}
      keyboardType="email-address"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      {...props}
    />
  );
}

/** `isNew` states the minimum length and lets the password manager suggest a password. */
export function PasswordField<Values extends FieldValues, Output>({
  isNew = false,
  ...props
}: FieldProps<Values, Output> & { isNew?: boolean }) {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      secureTextEntry
      hint={isNew ? t('passwordHint') : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      {...props}
    />
  );
}
