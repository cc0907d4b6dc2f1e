import type { Control, FieldPathByValue, FieldValues, UseFormReturn } from 'react-hook-form';

import { type AddressValues, toAddressValues } from '@/domain/addresses/addressForm';

type AddressFieldName = keyof AddressValues;

/** The address fields of a form, independent of the form's type and of their path in it. */
export interface AddressBinding {
  control: Control;
  getPath(fieldName: AddressFieldName): string;
  getValues(): AddressValues;
  /** Also clears the errors of the fields that change. */
  setValues(values: Partial<AddressValues>): void;
  focusField(fieldName: AddressFieldName): void;
}

const FIELD_NAMES = Object.keys(toAddressValues()) as AddressFieldName[];

/** Binds the `AddressValues` at the top level of `typedForm`, or under `prefix`. */
export function bindAddress<Values extends FieldValues, Output>(
  typedForm: UseFormReturn<Values, unknown, Output>,
  prefix?: FieldPathByValue<Values, AddressValues>,
): AddressBinding {
  // react-hook-form cannot resolve a path that is built from a type parameter.
  const form = typedForm as unknown as UseFormReturn;
  const getPath = (fieldName: AddressFieldName) => (prefix ? `${prefix}.${fieldName}` : fieldName);
  return {
    control: form.control,
    getPath,
    getValues: () =>
      Object.fromEntries(
        FIELD_NAMES.map((fieldName) => [fieldName, form.getValues(getPath(fieldName))]),
      ) as AddressValues,
    setValues(values) {
      for (const fieldName of FIELD_NAMES) {
        const path = getPath(fieldName);
        const value = values[fieldName];
        if (value === undefined || value === form.getValues(path)) continue;
        form.setValue(path, value, { shouldDirty: true });
        form.clearErrors(path);
      }
    },
    focusField: (fieldName) => form.setFocus(getPath(fieldName)),
  };
}
