import { useMutation } from '@tanstack/react-query';
import PackageX from 'lucide-react-native/icons/package-x';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconTile } from '@/components/ui/IconTile';
import { RowContent } from '@/components/ui/ListRow';
import { showToast } from '@/components/ui/Toast';
import { deleteAccountAndSession } from '@/features/profile/profileUpdates';

export function DeleteAccountButton() {
  const { t } = useTranslation('profile');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: deleteAccountAndSession,
    onSuccess: () => showToast({ message: t('deletion.done') }),
  });

  function openSheet() {
    reset();
    setIsSheetOpen(true);
  }

  return (
    <>
      <Button
        variant="destructiveText"
        size="small"
        label={t('deletion.action')}
        onPress={openSheet}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onConfirm={mutate}
        title={t('deletion.title')}
        message={t('deletion.message')}
        confirmLabel={t('deletion.confirm')}
        cancelLabel={t('deletion.cancel')}
        isLoading={isPending}
        error={error}
      >
        <RowContent
          leading={<IconTile icon={PackageX} tone="danger" />}
          title={t('deletion.ordersTitle')}
          subtitle={t('deletion.ordersMessage')}
        />
        <RowContent
          leading={<IconTile icon={Trash} tone="danger" />}
          title={t('deletion.dataTitle')}
          subtitle={t('deletion.dataMessage')}
        />
      </ConfirmSheet>
    </>
  );
}
