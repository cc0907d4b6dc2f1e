import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PasswordEditor } from '@/components/auth/PasswordEditor';
import { savePassword } from '@/features/profile/profileUpdates';
import { useCurrentUser } from '@/features/session/session';

export default function PasswordScreen() {
  const { t } = useTranslation('profile');
  const user = useCurrentUser();
  return (
    <PasswordEditor
      title={t(user.has_password ? 'password.change' : 'password.set')}
      message={t('password.message')}
      user={user}
      onSave={savePassword}
      onSaved={() => router.dismissTo('/profile')}
    />
  );
}
