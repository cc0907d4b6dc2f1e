import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SavedAddress } from '@/api/generated';
import { DeleteAddressSheet } from '@/components/addresses/DeleteAddressSheet';
import { SavedAddressCard } from '@/components/addresses/SavedAddressCard';
import { SavedAddressListSkeleton } from '@/components/addresses/SavedAddressListSkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PaginatedList } from '@/components/ui/PaginatedList';
import { Screen } from '@/components/ui/Screen';
import { useSavedAddresses } from '@/features/addresses/savedAddresses';
import { rebookAddress } from '@/features/booking/startBooking';
import { useIsOffline } from '@/features/connectivity/connectivity';

export default function SavedAddressesScreen() {
  const { t } = useTranslation('addresses');
  const query = useSavedAddresses();
  const isOffline = useIsOffline();
  // The address outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [deletion, setDeletion] = useState<{ address: SavedAddress; isOpen: boolean }>();

  return (
    <Screen
      title={t('list.title')}
      body="list"
      onBack={router.back}
      footer={
        <Button
          icon={Plus}
          label={t('list.add')}
          isDisabled={isOffline}
          onPress={() => router.navigate('/addresses/new')}
        />
      }
    >
      <PaginatedList
        query={query}
        items={query.data ?? []}
        keyExtractor={({ id }) => id}
        renderItem={({ item: address }) => (
          <SavedAddressCard
            key={address.id}
            address={address}
            isReadOnly={isOffline}
            onEdit={() => router.navigate(`/addresses/${address.id}`)}
            onDelete={() => setDeletion({ address, isOpen: true })}
            onRebook={() => rebookAddress(address)}
          />
        )}
        skeleton={<SavedAddressListSkeleton />}
        empty={<EmptyState title={t('list.emptyTitle')} message={t('list.emptyMessage')} />}
      />
      {deletion && (
        <DeleteAddressSheet
          {...deletion}
          onClose={() => setDeletion({ ...deletion, isOpen: false })}
        />
      )}
    </Screen>
  );
}
