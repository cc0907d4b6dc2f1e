import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SavedAddressEditor } from '@/components/addresses/SavedAddressEditor';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonCards } from '@/components/ui/Skeleton';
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

  function renderPlaceholder() {
    if (isLoading) return <SkeletonCards />;
    if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
    return (
      <EmptyState
        mood="concerned"
        title={t('editor.missingTitle')}
        message={t('editor.missingMessage')}
        action={{ label: t('editor.showList'), onPress: () => router.dismissTo('/addresses') }}
      />
    );
  }

  return (
    <Screen title={t('editor.editTitle')} onBack={router.back}>
      {renderPlaceholder()}
    </Screen>
  );
}
