import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { PasswordInput } from '@/api/generated';
import { PasswordEditor } from '@/components/auth/PasswordEditor';
import { savePassword } from '@/features/profile/profileUpdates';
import { useCurrentUser } from '@/features/session/session';

async function savePasswordAndClose(input: PasswordInput): Promise<void> {
  await savePassword(input);
  router.dismissTo('/profile');
}

export default function PasswordScreen() {
  const { t } = useTranslation('profile');
  const user = useCurrentUser();
  return (
    <PasswordEditor
      title={t(user.has_password ? 'password.change' : 'password.set')}
      message={t('password.message')}
      user={user}
      onSave={savePasswordAndClose}
    />
  );
}
