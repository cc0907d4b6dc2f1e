import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { translateFieldError } from '@/i18n/translateError';

import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'error' | 'ref' | 'onBlur'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Messages by error code, where this field has a more specific one than the default. */
  errorMessages?: Record<string, string>;
}

/** A `TextField` bound to react-hook-form. The `message` of the field's error is an error code. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  errorMessages,
  onChangeText,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const errorCode = fieldState.error?.message;
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={errorCode && translateFieldError(fieldState.error, errorMessages)}
      {...textFieldProps}
    />
  );
}
