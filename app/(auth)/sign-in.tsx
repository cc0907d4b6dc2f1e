import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import { EmailField, PasswordField } from '@/components/auth/CredentialFields';
import { PromptLink } from '@/components/auth/PromptLink';
import { SignInHero } from '@/components/auth/SignInHero';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { credentialsFormSchema } from '@/domain/accountForms';
import { signInWithPassword } from '@/features/auth/authentication';
import { saveEmailDraft, useEmailDraft } from '@/features/auth/useEmailDraft';
import { useApiForm } from '@/features/forms/useApiForm';

export default function SignInScreen() {
  const { t } = useTranslation('auth');
  const apiForm = useApiForm({
    schema: credentialsFormSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: signInWithPassword,
  });
  const { form, submit } = apiForm;
  useEmailDraft(form);

  return (
    <Screen hero={<SignInHero />}>
      <Text role="heading" variant="heading">
        {t('signIn.title')}
      </Text>
      <EmailField
        control={form.control}
        name="email"
        label={t('email')}
        returnKeyType="next"
        onChangeText={saveEmailDraft}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('password')}
        onSubmitEditing={submit}
      />
      <Button
        variant="text"
        size="small"
        label={t('signIn.forgotPassword')}
        onPress={() => router.navigate('/request-code?purpose=resetPassword')}
        className="-my-2 self-end"
      />
      <SubmitButton label={t('signIn.title')} apiForm={apiForm} />
      <Button
        variant="secondary"
        icon={Mail}
        label={t('signIn.useCode')}
        onPress={() => router.navigate('/request-code')}
      />
      <PromptLink
        prompt={t('signIn.noAccount')}
        label={t('signUp.title')}
        onPress={() => router.navigate('/sign-up')}
      />
    </Screen>
  );
}
