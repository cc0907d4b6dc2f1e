import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Address } from '@/api/generated';
import { AddressMap } from '@/components/addresses/AddressMap';
import { Flag } from '@/components/country/Flag';
import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import { formatAddress } from '@/domain/format/formatAddress';
import { formatPhone } from '@/domain/format/formatPhone';
import { useLanguage } from '@/i18n/useLanguage';

/** Both parties under the receiver's map. */
export function AddressCard({ sender, receiver }: { sender: Address; receiver: Address }) {
  const { t } = useTranslation('orders');
  return (
    <AddressMap address={receiver}>
      <PartyRow label={t('address.receiver')} address={receiver} />
      <Divider />
      <PartyRow label={t('address.sender')} address={sender} />
    </AddressMap>
  );
}

function PartyRow({ label, address }: { label: string; address: Address }) {
  const language = useLanguage();
  return (
    <View accessible className="flex-row gap-3 p-3.5">
      <Flag countryCode={address.country_code} />
      <View className="flex-1">
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text weight="semibold">{address.contact_name}</Text>
        <Text variant="caption" selectable>
          {formatPhone(address.phone)}
        </Text>
        <Text variant="caption" color="textMuted" selectable>
          {formatAddress(address, language)}
        </Text>
      </View>
    </View>
  );
}
