import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmailField, PasswordField } from '@/components/auth/CredentialFields';
import { PromptLink } from '@/components/auth/PromptLink';
import { Card } from '@/components/ui/Card';
import { IntroHero } from '@/components/ui/IntroHero';
import { Screen } from '@/components/ui/Screen';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { signUpWithPassword } from '@/features/auth/authentication';
import { useCredentialsForm } from '@/features/auth/useCredentialsForm';
import { saveEmailDraft } from '@/features/auth/useEmailDraft';

export default function SignUpScreen() {
  const { t } = useTranslation('auth');
  const apiForm = useCredentialsForm(signUpWithPassword);
  const { form, submit } = apiForm;

  return (
    <Screen
      title={t('signUp.title')}
      onBack={router.back}
      footer={<SubmitButton label={t('signUp.submit')} apiForm={apiForm} />}
    >
      <IntroHero title={t('signUp.introTitle')} message={t('signUp.introMessage')} />
      <Card className="gap-3">
        <EmailField
          control={form.control}
          name="email"
          label={t('email')}
          returnKeyType="next"
          onChangeText={saveEmailDraft}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          isNew
          control={form.control}
          name="password"
          label={t('password')}
          onSubmitEditing={submit}
        />
      </Card>
      <PromptLink prompt={t('signUp.hasAccount')} label={t('signIn.title')} onPress={router.back} />
    </Screen>
  );
}
