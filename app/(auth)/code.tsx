import { useMutation } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { verifyCode, type CodeInput, type Session } from '@/api/generated';
import { CodeForm } from '@/components/auth/CodeForm';
import { PasswordEditor } from '@/components/auth/PasswordEditor';
import { Card } from '@/components/ui/Card';
import { Mascot } from '@/components/ui/Mascot';
import { Screen } from '@/components/ui/Screen';
import { codePurposeSchema, startSessionWithPassword } from '@/features/auth/authentication';
import { sendCode } from '@/features/auth/codeRequests';
import { startSession } from '@/features/session/session';

const paramsSchema = z.object({ email: z.string().catch(''), purpose: codePurposeSchema });

export default function CodeScreen() {
  const { t } = useTranslation('auth');
  const { email, purpose } = paramsSchema.parse(useLocalSearchParams());
  const codeRequest = useMutation({ mutationFn: sendCode });
  const [pendingSession, setPendingSession] = useState<Session>();
  const isPasswordReset = purpose === 'resetPassword';

  async function submitCode(body: CodeInput) {
    const { data: session } = await verifyCode({ body });
    if (isPasswordReset || session.password_revoked) setPendingSession(session);
    else await startSession(session);
  }

  if (!email) return <Redirect href="/request-code" />;

  if (pendingSession) {
    return (
      <PasswordEditor
        title={t('newPassword.title')}
        message={t(isPasswordReset ? 'newPassword.resetMessage' : 'newPassword.revokedMessage')}
        user={pendingSession.user}
        onSave={(input) => startSessionWithPassword(pendingSession, input)}
        onSkip={() => startSession(pendingSession)}
      />
    );
  }

  return (
    <Screen title={t('code.title')} onBack={router.back}>
      <View className="items-center">
        <Mascot mood="thinking" size={96} />
      </View>
      <Card>
        <CodeForm email={email} codeRequest={codeRequest} onSubmit={submitCode} />
      </Card>
    </Screen>
  );
}
