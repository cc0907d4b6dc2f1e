import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmailField } from '@/components/auth/CredentialFields';
import { Card } from '@/components/ui/Card';
import { IntroHero } from '@/components/ui/IntroHero';
import { Screen } from '@/components/ui/Screen';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { emailFormSchema } from '@/domain/account/accountForms';
import { codePurposeSchema } from '@/features/auth/authentication';
import { sendCode } from '@/features/auth/codeRequests';
import { saveEmailDraft, useEmailDraft } from '@/features/auth/useEmailDraft';
import { useApiForm } from '@/features/forms/useApiForm';

export default function RequestCodeScreen() {
  const { t } = useTranslation('auth');
  const purpose = codePurposeSchema.parse(useLocalSearchParams().purpose);
  const apiForm = useApiForm({
    schema: emailFormSchema,
    defaultValues: { email: '' },
    async onSubmit(values) {
      const email = await sendCode(values.email);
      router.navigate({ pathname: '/code', params: { email, purpose } });
    },
  });
  useEmailDraft(apiForm.form);

  return (
    <Screen
      title={t(`requestCode.${purpose}.title`)}
      onBack={router.back}
      footer={<SubmitButton label={t('requestCode.submit')} apiForm={apiForm} />}
    >
      <IntroHero
        title={t(`requestCode.${purpose}.introTitle`)}
        message={t(`requestCode.${purpose}.introMessage`)}
      />
      <Card>
        <EmailField
          control={apiForm.form.control}
          name="email"
          label={t('email')}
          returnKeyType="send"
          onChangeText={saveEmailDraft}
          onSubmitEditing={apiForm.submit}
        />
      </Card>
    </Screen>
  );
}
