import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { PasswordInput, User } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormGuard } from '@/components/ui/FormGuard';
import { playHaptic } from '@/components/ui/haptics';
import { IntroHero } from '@/components/ui/IntroHero';
import { Screen } from '@/components/ui/Screen';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { showToast } from '@/components/ui/Toast';
import { passwordFormSchema } from '@/domain/account/accountForms';
import { useApiForm } from '@/features/forms/useApiForm';

import { PasswordField } from './CredentialFields';

interface PasswordEditorProps {
  title: string;
  message: string;
  user: User;
  onSave: (input: PasswordInput) => Promise<void>;
  onSaved?: () => void;
  onSkip?: () => void;
}

/** The screen that sets or changes the password. */
export function PasswordEditor({
  title,
  message,
  user,
  onSave,
  onSaved,
  onSkip,
}: PasswordEditorProps) {
  const { t } = useTranslation('auth');
  const apiForm = useApiForm({
    schema: passwordFormSchema,
    defaultValues: { current_password: '', password: '' },
    async onSubmit(input) {
      await onSave(input);
      playHaptic('success');
      showToast({ message: t('newPassword.saved') });
    },
  });
  const { form, submit } = apiForm;
  const { errors, dirtyFields, isDirty, isSubmitSuccessful } = form.formState;
  // The exemption after a code sign-in can expire while the screen is open.
  const needsCurrentPassword =
    user.needs_current_password || errors.current_password || dirtyFields.current_password;

  return (
    <Screen
      title={title}
      subtitle={user.email}
      onBack={router.back}
      footer={
        <>
          <SubmitButton label={t('newPassword.submit')} apiForm={apiForm} />
          {onSkip && (
            <Button variant="text" size="small" label={t('newPassword.skip')} onPress={onSkip} />
          )}
        </>
      }
    >
      <IntroHero title={t('newPassword.introTitle')} message={message} />
      <Card className="gap-3">
        {needsCurrentPassword && (
          <PasswordField
            control={form.control}
            name="current_password"
            label={t('newPassword.current')}
            hint={t('newPassword.currentHint')}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('password')}
          />
        )}
        <PasswordField
          isNew
          control={form.control}
          name="password"
          label={t('newPassword.label')}
          onSubmitEditing={submit}
        />
      </Card>
      <FormGuard isDirty={isDirty} isSaved={isSubmitSuccessful} onSaved={onSaved} />
    </Screen>
  );
}
