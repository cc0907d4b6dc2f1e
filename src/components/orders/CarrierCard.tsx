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
  return (
    <Card className="gap-3">
      <View accessible className="flex-row items-center gap-3">
        <IconTile icon={Truck} tone="primary" />
        <View className="flex-1">
          {carrier ? (
            <Text variant="caption" color="textMuted">
              {t('carrier.title')}
            </Text>
          ) : null}
          <Text weight="semibold">{carrier || t('carrier.title')}</Text>
        </View>
      </View>
      {trackingNumber ? (
        <View className="flex-row items-center rounded-field bg-surface-muted py-1.5 pl-3">
          <View accessible className="flex-1">
            <Text variant="caption" color="textMuted">
              {t('carrier.number')}
            </Text>
            <Text weight="semibold" maxFontScale={1.3} selectable>
              {trackingNumber}
            </Text>
          </View>
          <IconButton
            variant="plain"
            icon={Copy}
            label={t('carrier.copy')}
            onPress={() => void copyText(trackingNumber)}
          />
        </View>
      ) : null}
    </Card>
  );
}
