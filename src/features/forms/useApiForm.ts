import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { applyFormError, type FieldNames } from './applyFormError';

/** The error code for a zod issue whose check names none of its own. */
function getIssueCode(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') return 'required';
  if (issue.code !== 'too_small' && issue.code !== 'too_big') return 'invalid';
  if (issue.origin === 'number') return issue.code === 'too_small' ? 'too_small' : 'too_large';
  return issue.code === 'too_small' ? 'too_short' : 'too_long';
}

interface ApiFormOptions<Input extends FieldValues, Output> {
  /** Parses typed text into values. Business rules stay on the server. */
  schema: z.ZodType<Output, Input>;
  /** Must name every field: a server error attaches only to a field that has a value. */
  defaultValues: DefaultValues<Input>;
  /** A rejection appears on the form, which keeps its input. */
  onSubmit(values: Output): unknown;
  fieldNames?: FieldNames<Input>;
}

/** react-hook-form with zod, error codes as messages, and a `submit` that ignores a double tap. */
export function useApiForm<Input extends FieldValues, Output>(
  options: ApiFormOptions<Input, Output>,
) {
  const { schema, defaultValues, onSubmit, fieldNames } = options;
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: getIssueCode }),
    defaultValues,
  });
  const isSubmitPending = useRef(false);

  async function submit(): Promise<void> {
    if (isSubmitPending.current) return;
    isSubmitPending.current = true;
    await form.handleSubmit(async (values) => {
      try {
        await onSubmit(values);
      } catch (error) {
        applyFormError(form, error, fieldNames);
      }
    })();
    isSubmitPending.current = false;
  }

  const { isSubmitting, errors } = form.formState;
  return { form, submit, isSubmitting, formErrorCode: errors.root?.message };
}
