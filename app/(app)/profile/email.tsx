import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CodeInput } from '@/api/generated';
import { CodeForm } from '@/components/auth/CodeForm';
import { EmailField } from '@/components/auth/CredentialFields';
import { Card } from '@/components/ui/Card';
import { FormGuard } from '@/components/ui/FormGuard';
import { playHaptic } from '@/components/ui/haptics';
import { IntroHero } from '@/components/ui/IntroHero';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { showToast } from '@/components/ui/Toast';
import { emailFormSchema } from '@/domain/account/accountForms';
import { sendEmailChangeCode } from '@/features/auth/codeRequests';
import { useApiForm } from '@/features/forms/useApiForm';
import { saveEmail } from '@/features/profile/profileUpdates';
import { useCurrentUser } from '@/features/session/session';

export default function ChangeEmailScreen() {
  const { t } = useTranslation(['profile', 'auth']);
  const user = useCurrentUser();
  const [newEmail, setNewEmail] = useState('');
  const [step, setStep] = useState<'address' | 'code' | 'saved'>('address');
  const codeRequest = useMutation({ mutationFn: sendEmailChangeCode });
  const apiForm = useApiForm({
    schema: emailFormSchema,
    defaultValues: { email: '' },
    async onSubmit({ email }) {
      setNewEmail(await codeRequest.mutateAsync(email));
      setStep('code');
    },
  });
  const { form, submit } = apiForm;

  async function submitCode(input: CodeInput) {
    await saveEmail(input);
    playHaptic('success');
    showToast({ message: t('email.saved') });
    setStep('saved');
  }

  return (
    <Screen
      title={t('email.title')}
      subtitle={user.email}
      onBack={router.back}
      footer={<SubmitButton label={t('auth:requestCode.submit')} apiForm={apiForm} />}
    >
      <IntroHero title={t('email.introTitle')} message={t('email.introMessage')} />
      <Card>
        <EmailField
          control={form.control}
          name="email"
          label={t('email.label')}
          returnKeyType="send"
          onSubmitEditing={submit}
        />
      </Card>
      <Sheet
        isOpen={step === 'code'}
        onClose={() => setStep('address')}
        title={t('auth:code.title')}
      >
        <CodeForm email={newEmail} codeRequest={codeRequest} onSubmit={submitCode} />
      </Sheet>
      <FormGuard
        isDirty={form.formState.isDirty}
        isSaved={step === 'saved'}
        onSaved={() => router.dismissTo('/profile')}
      />
    </Screen>
  );
}
