import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ProfileFields } from '@/components/profile/ProfileFields';
import { Banner } from '@/components/ui/Banner';
import { FormGuard } from '@/components/ui/FormGuard';
import { playHaptic } from '@/components/ui/haptics';
import { Screen } from '@/components/ui/Screen';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { showToast } from '@/components/ui/Toast';
import { useProfileForm } from '@/features/profile/useProfileForm';
import { useCurrentUser } from '@/features/session/session';

export default function EditProfileScreen() {
  const { t } = useTranslation(['profile', 'common']);
  const apiForm = useProfileForm(useCurrentUser(), () => {
    playHaptic('success');
    showToast({ message: t('edit.saved') });
  });
  const { isDirty, isSubmitSuccessful } = apiForm.form.formState;

  return (
    <Screen
      title={t('edit.title')}
      onBack={router.back}
      footer={<SubmitButton label={t('common:actions.save')} apiForm={apiForm} />}
    >
      <ProfileFields form={apiForm.form} />
      <Banner message={t('edit.note')} />
      <FormGuard
        isDirty={isDirty}
        isSaved={isSubmitSuccessful}
        onSaved={() => router.dismissTo('/profile')}
      />
    </Screen>
  );
}
