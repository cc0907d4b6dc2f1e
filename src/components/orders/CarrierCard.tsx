import Copy from 'lucide-react-native/icons/copy';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Order } from '@/api/generated';
import { Card } from '@/components/ui/Card';
import { copyText } from '@/components/ui/copyText';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';

/** Renders nothing until staff enter a carrier or a tracking number. */
export function CarrierCard({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  const { carrier, tracking_number: trackingNumber } = order;
  if (!carrier && !trackingNumber) return null;
  const caption = trackingNumber
    ? [t('carrier.number'), carrier].filter(Boolean).join(' · ')
    : t('carrier.title');
  return (
    <Card className="flex-row items-center gap-3">
      <IconTile icon={Truck} tone="primary" />
      <View accessible className="flex-1">
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
        <Text weight="semibold" selectable>
          {trackingNumber || carrier}
        </Text>
      </View>
      {trackingNumber ? (
        <IconButton
          icon={Copy}
          label={t('carrier.copy')}
          onPress={() => void copyText(trackingNumber)}
        />
      ) : null}
    </Card>
  );
}
