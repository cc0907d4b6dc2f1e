import Pencil from 'lucide-react-native/icons/pencil';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SavedAddress } from '@/api/generated';
import { Flag } from '@/components/country/Flag';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { Text } from '@/components/ui/Text';
import { getCountryName } from '@/domain/country';
import { formatAddress, formatLocality, formatStreet } from '@/domain/format/formatAddress';
import { formatPhone } from '@/domain/format/formatPhone';
import { useLanguage } from '@/i18n/useLanguage';

interface SavedAddressCardProps {
  address: SavedAddress;
  isReadOnly: boolean;
  onEdit: () => void;
  onDelete: () => void;
  onRebook: () => Promise<void>;
}

export function SavedAddressCard(props: SavedAddressCardProps) {
  const { address, isReadOnly, onEdit, onDelete, onRebook } = props;
  const { t } = useTranslation(['addresses', 'common']);
  const language = useLanguage();
  const [isRebooking, setIsRebooking] = useState(false);
  const { contact_name: name, label } = address;
  const phone = formatPhone(address.phone);
  const addressText = formatAddress(address, language);
  const deleteAction = {
    label: t('common:actions.delete'),
    icon: Trash,
    onPress: onDelete,
  };

  async function handleRebook() {
    setIsRebooking(true);
    await onRebook();
    setIsRebooking(false);
  }

  const footer = (
    <>
      <Divider />
      <View className="flex-row items-center gap-2">
        <Button
          variant="secondary"
          size="small"
          className="flex-1"
          icon={Repeat2}
          label={t('list.rebook')}
          accessibilityLabel={t('list.rebookFor', { name })}
          isLoading={isRebooking}
          onPress={handleRebook}
        />
        <IconButton
          icon={Trash}
          label={t('list.deleteFor', { name })}
          isDisabled={isReadOnly}
          onPress={onDelete}
        />
      </View>
    </>
  );

  return (
    <SwipeRow
      actions={isReadOnly ? [] : [deleteAction]}
      accessibilityLabel={[t('list.editFor', { name }), label, addressText, phone]
        .filter(Boolean)
        .join('. ')}
      onPress={onEdit}
      footer={footer}
    >
      <View className="flex-row gap-3">
        <Flag countryCode={address.country_code} />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={2}>
            {name}
          </Text>
          {label ? (
            <Text variant="caption" weight="semibold" color="primary" numberOfLines={1}>
              {label}
            </Text>
          ) : null}
          <Text variant="caption">{formatStreet(address)}</Text>
          <Text variant="caption">{formatLocality(address)}</Text>
          <Text variant="caption">{getCountryName(address.country_code, language)}</Text>
          <Text variant="caption" color="textMuted">
            {phone}
          </Text>
        </View>
        <Icon icon={Pencil} color="textMuted" size={16} />
      </View>
    </SwipeRow>
  );
}
