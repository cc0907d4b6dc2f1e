import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CodeInput, User } from '@/api/generated';
import { CodeForm } from '@/components/auth/CodeForm';
import { Banner } from '@/components/ui/Banner';
import { playHaptic } from '@/components/ui/haptics';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/Toast';
import { hasRecentCode, sendCode } from '@/features/auth/codeRequests';
import { verifyEmail } from '@/features/profile/profileUpdates';

/** While the address is unverified, a reminder that opens a sheet for the code. */
export function EmailVerification({ user }: { user: User }) {
  const { t } = useTranslation('profile');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const codeRequest = useMutation({ mutationFn: sendCode });

  function openSheet() {
    if (!hasRecentCode(user.email)) codeRequest.mutate(user.email);
    setIsSheetOpen(true);
  }

  async function submitCode(input: CodeInput) {
    await verifyEmail(input);
    setIsSheetOpen(false);
    playHaptic('success');
    showToast({ message: t('verification.done') });
  }

  return (
    <>
      {!user.email_verified && (
        <Banner
          icon={Mail}
          message={t('verification.message')}
          action={{ label: t('verification.action'), onPress: openSheet }}
        />
      )}
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('verification.title')}
      >
        <CodeForm email={user.email} codeRequest={codeRequest} onSubmit={submitCode} />
      </Sheet>
    </>
  );
}
