import { useTranslation } from 'react-i18next';

import type { SavedAddress } from '@/api/generated';
import { Flag } from '@/components/country/Flag';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { RowContent } from '@/components/ui/ListRow';
import { showToast } from '@/components/ui/Toast';
import { formatAddress } from '@/domain/format/formatAddress';
import { useDeleteAddress } from '@/features/addresses/savedAddresses';

interface DeleteAddressSheetProps {
  address: SavedAddress;
  isOpen: boolean;
  onClose: () => void;
}

export function DeleteAddressSheet({ address, isOpen, onClose }: DeleteAddressSheetProps) {
  const { t } = useTranslation('addresses');
  const deletion = useDeleteAddress();

  function handleClose() {
    deletion.reset();
    onClose();
  }

  function handleDeleted() {
    onClose();
    showToast({ message: t('deletion.done') });
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={handleClose}
      onConfirm={() => deletion.mutate(address.id, { onSuccess: handleDeleted })}
      title={t('deletion.title')}
      message={t('deletion.message')}
      confirmLabel={t('deletion.confirm')}
      isLoading={deletion.isPending}
      error={deletion.error}
    >
      <Card>
        <RowContent
          leading={<Flag countryCode={address.country_code} />}
          title={address.contact_name}
          subtitle={formatAddress(address)}
          numberOfLines={2}
        />
      </Card>
    </ConfirmSheet>
  );
}
