import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmailField, PasswordField } from '@/components/auth/CredentialFields';
import { IntroHero } from '@/components/auth/IntroHero';
import { PromptLink } from '@/components/auth/PromptLink';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { credentialsFormSchema } from '@/domain/accountForms';
import { signUpWithPassword } from '@/features/auth/authentication';
import { saveEmailDraft, useEmailDraft } from '@/features/auth/useEmailDraft';
import { useApiForm } from '@/features/forms/useApiForm';

export default function SignUpScreen() {
  const { t } = useTranslation('auth');
  const apiForm = useApiForm({
    schema: credentialsFormSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: signUpWithPassword,
  });
  const { form, submit } = apiForm;
  useEmailDraft(form);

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
