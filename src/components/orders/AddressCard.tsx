import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Address } from '@/api/generated';
import { AddressMap } from '@/components/addresses/AddressMap';
import { Flag } from '@/components/country/Flag';
import { ListCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatAddress } from '@/domain/formatAddress';
import { useLanguage } from '@/i18n/useLanguage';

/** Both parties, and the receiver's map. */
export function AddressCard({ sender, receiver }: { sender: Address; receiver: Address }) {
  const { t } = useTranslation('orders');
  return (
    <>
      <ListCard>
        <PartyRow label={t('address.sender')} address={sender} />
        <PartyRow label={t('address.receiver')} address={receiver} />
      </ListCard>
      <AddressMap address={receiver} />
    </>
  );
}

function PartyRow({ label, address }: { label: string; address: Address }) {
  const language = useLanguage();
  return (
    <View accessible className="flex-row gap-3 py-3.5">
      <Flag countryCode={address.country_code} />
      <View className="flex-1">
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text weight="semibold">{address.contact_name}</Text>
        <Text variant="caption" selectable>
          {address.phone}
        </Text>
        <Text variant="caption" color="textMuted" selectable>
          {formatAddress(address, language)}
        </Text>
      </View>
    </View>
  );
}
