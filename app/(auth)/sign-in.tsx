import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import { EmailField, PasswordField } from '@/components/auth/CredentialFields';
import { PromptLink } from '@/components/auth/PromptLink';
import { SignInHero } from '@/components/auth/SignInHero';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { signInWithPassword } from '@/features/auth/authentication';
import { useCredentialsForm } from '@/features/auth/useCredentialsForm';
import { saveEmailDraft } from '@/features/auth/useEmailDraft';

export default function SignInScreen() {
  const { t } = useTranslation('auth');
  const apiForm = useCredentialsForm(signInWithPassword);
  const { form, submit } = apiForm;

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
