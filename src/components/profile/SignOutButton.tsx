import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { signOut } from '@/features/session/session';

export function SignOutButton() {
  const { t } = useTranslation('profile');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutate, isPending, error } = useMutation({ mutationFn: signOut });

  return (
    <>
      <Button
        variant="secondary"
        icon={LogOut}
        label={t('signOut.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onConfirm={mutate}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.confirm')}
        isLoading={isPending}
        error={error}
      />
    </>
  );
}
