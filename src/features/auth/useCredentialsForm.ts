import type { Credentials } from '@/api/generated';
import { credentialsFormSchema } from '@/domain/account/accountForms';
import { useApiForm } from '@/features/forms/useApiForm';

import { useEmailDraft } from './useEmailDraft';

/** The e-mail and password form of Sign in and Sign up. */
export function useCredentialsForm(onSubmit: (credentials: Credentials) => Promise<void>) {
  const apiForm = useApiForm({
    schema: credentialsFormSchema,
    defaultValues: { email: '', password: '' },
    onSubmit,
  });
  useEmailDraft(apiForm.form);
  return apiForm;
}
