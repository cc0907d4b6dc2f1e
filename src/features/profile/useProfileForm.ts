import type { User } from '@/api/generated';
import { profileFormSchema, toProfileValues } from '@/domain/account/accountForms';
import { useApiForm } from '@/features/forms/useApiForm';

import { saveProfile } from './profileUpdates';

export function useProfileForm(user: User, onSaved: () => void) {
  return useApiForm({
    schema: profileFormSchema,
    defaultValues: toProfileValues(user),
    fieldNames: { 'default_address.contact_name': 'full_name', 'default_address.phone': 'phone' },
    async onSubmit(profile) {
      await saveProfile(profile);
      onSaved();
    },
  });
}
