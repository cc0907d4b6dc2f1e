import type { FieldValues } from 'react-hook-form';

import { formatNumber } from '@/domain/format/formatNumber';
import { parseVnd } from '@/domain/parseNumber';
import { useLanguage } from '@/i18n/useLanguage';

import { FormTextField, type FormTextFieldProps } from './FormTextField';

/** An amount in đồng. The iOS number pad has no separator, so digits are grouped only on blur. */
export function AmountField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  const language = useLanguage();

  function groupDigits(text: string): string {
    const amount = parseVnd(text);
    return amount.ok ? formatNumber(amount.value, language) : text;
  }

  return (
    <FormTextField
      suffix="₫"
      keyboardType="number-pad"
      formatBlurredValue={groupDigits}
      {...props}
    />
  );
}
