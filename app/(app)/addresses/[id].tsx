import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SavedAddressEditor } from '@/components/addresses/SavedAddressEditor';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { updateSavedAddress, useSavedAddress } from '@/features/addresses/savedAddresses';

export default function EditAddressScreen() {
  const { t } = useTranslation('addresses');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { address, isLoading, error, refetch } = useSavedAddress(id);

  if (address) {
    return (
      <SavedAddressEditor
        key={address.id}
        title={t('editor.editTitle')}
        savedAddress={address}
        onSave={(input) => updateSavedAddress(address.id, input)}
      />
    );
  }

  return (
    <PendingScreen
      title={t('editor.editTitle')}
      query={{ error: isLoading ? null : error, refetch }}
      notFound={
        !isLoading &&
        !error && {
          title: t('editor.missingTitle'),
          message: t('editor.missingMessage'),
          action: { label: t('editor.showList'), onPress: () => router.dismissTo('/addresses') },
        }
      }
    />
  );
}
