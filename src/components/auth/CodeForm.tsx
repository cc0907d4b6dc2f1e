import type { UseMutationResult } from '@tanstack/react-query';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CodeInput } from '@/api/generated';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { CODE_LENGTH, codeFormSchema } from '@/domain/account/accountForms';
import { useResendCountdown } from '@/features/auth/codeRequests';
import { useApiForm } from '@/features/forms/useApiForm';
import { translateError, translateFieldError } from '@/i18n/translateError';

import { CodeField } from './CodeField';

interface CodeFormProps {
  email: string;
  /** The mutation that mails a code to the address that it is given. */
  codeRequest: UseMutationResult<string, Error, string>;
  onSubmit: (input: CodeInput) => Promise<void>;
}

/** Asks for the code that was mailed to `email`, and submits it at its last digit. */
export function CodeForm({ email, codeRequest, onSubmit }: CodeFormProps) {
  const { t } = useTranslation('auth');
  const secondsLeft = useResendCountdown(email);
  const apiForm = useApiForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    // A refused address has no field here, and reads as the reason that the code failed.
    fieldNames: { email: 'code' },
    onSubmit: ({ code }) => onSubmit({ email, code }),
  });
  const { form } = apiForm;
  const {
    field: { ref, value },
    fieldState,
  } = useController({ control: form.control, name: 'code' });

  function changeCode(code: string) {
    // Each submission spends one of the code's attempts.
    if (code === value) return;
    form.setValue('code', code);
    form.clearErrors();
    if (code.length === CODE_LENGTH) void apiForm.submit();
  }

  function resendCode() {
    codeRequest.mutate(email, {
      onSuccess() {
        form.reset();
        showToast({ message: t('code.resent') });
      },
    });
  }

  return (
    <View className="gap-3">
      <View>
        <Text color="textMuted">{t('code.instruction')}</Text>
        <Text weight="semibold">{email}</Text>
      </View>
      <CodeField
        ref={ref}
        label={t('code.label')}
        isLabelHidden
        hint={t('code.hint')}
        error={translateFieldError(fieldState.error)}
        value={value}
        onChange={changeCode}
      />
      {codeRequest.error && <Banner tone="danger" message={translateError(codeRequest.error)} />}
      <SubmitButton label={t('code.submit')} apiForm={apiForm} />
      {secondsLeft > 0 ? (
        <Text color="textMuted" className="py-[11px] text-center">
          {t('code.resendIn', { seconds: secondsLeft })}
        </Text>
      ) : (
        <Button
          variant="text"
          size="small"
          label={t('code.resend')}
          isLoading={codeRequest.isPending}
          onPress={resendCode}
        />
      )}
    </View>
  );
}
