import { useTranslation } from 'react-i18next';

import { EmailVerification } from '@/components/profile/EmailVerification';
import { ProfileFields } from '@/components/profile/ProfileFields';
import { SignOutButton } from '@/components/profile/SignOutButton';
import { playHaptic } from '@/components/ui/haptics';
import { IntroHero } from '@/components/ui/IntroHero';
import { Screen } from '@/components/ui/Screen';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useProfileForm } from '@/features/profile/useProfileForm';
import { useCurrentUser } from '@/features/session/session';

export default function ProfileSetupScreen() {
  const { t } = useTranslation('profile');
  const user = useCurrentUser();
  const apiForm = useProfileForm(user, () => playHaptic('success'));

  return (
    <Screen
      title={t('setup.title')}
      subtitle={user.email}
      footer={<SubmitButton label={t('setup.submit')} apiForm={apiForm} />}
    >
      <IntroHero
        mood="celebrating"
        title={t('setup.introTitle')}
        message={t('setup.introMessage')}
      />
      <EmailVerification user={user} />
      <ProfileFields form={apiForm.form} />
      <SignOutButton />
    </Screen>
  );
}
