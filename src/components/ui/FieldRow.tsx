import type { ReactNode } from 'react';
import {
  type Control,
  type FieldError,
  type FieldPath,
  type FieldValues,
  get,
  useFormState,
} from 'react-hook-form';
import { View } from 'react-native';

import { translateFieldError } from '@/i18n/translateError';

import { Field } from './Field';

interface FieldRowProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** The label of each field by its name, in the row's order. */
  labels: Partial<Record<FieldPath<Values>, string>>;
  errorMessages?: Record<string, string>;
  /** The fields, each with `isErrorHidden`. */
  children: ReactNode;
}

/** Fields side by side. They are too narrow for a message, so the first error spans the row. */
export function FieldRow<Values extends FieldValues, Output>({
  control,
  labels,
  errorMessages,
  children,
}: FieldRowProps<Values, Output>) {
  const names = Object.keys(labels) as FieldPath<Values>[];
  const { errors } = useFormState({ control, name: names });
  const invalidName = names.find((name) => get(errors, name));
  const error: FieldError | undefined = invalidName && get(errors, invalidName);
  return (
    <Field
      label={(invalidName && labels[invalidName]) ?? ''}
      isLabelHidden
      error={translateFieldError(error, errorMessages)}
    >
      <View className="flex-row gap-3">{children}</View>
    </Field>
  );
}
