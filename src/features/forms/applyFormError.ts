import { type FieldPath, type FieldValues, get, type UseFormReturn } from 'react-hook-form';

import { toApiError } from '@/api/ApiError';

/** The form's field for each API field that has another name, e.g. `{ weight_kg: 'weight' }`. */
export type FieldNames<Values extends FieldValues> = Record<string, FieldPath<Values>>;

/**
 * Shows a failed call on a form. Each error's `message` is a code, which the field translates.
 * A failure that belongs to no field of the form becomes `errors.root`.
 */
export function applyFormError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
  fieldNames: FieldNames<Values> = {},
): void {
  const { code, fieldErrors } = toApiError(error);
  const formFieldErrors = fieldErrors
    .map(({ field, ...details }) => ({
      name: fieldNames[field] ?? (field as FieldPath<Values>),
      ...details,
    }))
    .filter(({ name }) => {
      // An object is a group of fields, which cannot show an error.
      const value: unknown = get(form.getValues(), name);
      return value !== undefined && (value === null || typeof value !== 'object');
    });

  formFieldErrors.forEach(({ name, code, limit }, index) =>
    form.setError(
      name,
      { type: 'server', message: code, types: { limit: limit?.toString() } },
      { shouldFocus: index === 0 },
    ),
  );
  if (formFieldErrors.length === 0 || formFieldErrors.length < fieldErrors.length) {
    form.setError('root', { type: 'server', message: code });
  }
}
