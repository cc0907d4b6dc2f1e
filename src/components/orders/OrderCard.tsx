import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Order } from '@/api/generated';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatDay, formatDayRange } from '@/domain/format/formatDate';
import { formatVnd, formatWeightKg } from '@/domain/format/formatNumber';
import { countReachedMilestones, getStatusTime, MILESTONES } from '@/domain/orders/orderTimeline';
import { useLanguage } from '@/i18n/useLanguage';

import { OrderSummary } from './OrderSummary';

interface OrderCardProps {
  order: Order;
  onOpen: (order: Order) => void;
}

export const OrderCard = memo(function OrderCard({ order, onOpen }: OrderCardProps) {
  const { t } = useTranslation(['orders', 'common']);
  const language = useLanguage();
  const { status, expected_delivery: delivery } = order;
  const price = formatVnd(order.confirmed_vnd ?? order.estimated_vnd, language);

  function getCaption(): string {
    if (status === 'delivered' || status === 'cancelled') {
      return t(`list.${status}`, { date: formatDay(getStatusTime(order), language) });
    }
    if (delivery)
      return t('list.expected', { dates: formatDayRange(delivery.from, delivery.to, language) });
    return `${t(`common:mode.${order.mode}`)} · ${formatWeightKg(order.weight_kg, language)}`;
  }

  return (
    <Card className="gap-2.5" onPress={() => onOpen(order)}>
      <OrderSummary order={order} />
      <ProgressBar
        label={t('list.progress', { code: order.code })}
        value={countReachedMilestones(status)}
        segmentCount={MILESTONES.length}
      />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" color="textMuted">
          {getCaption()}
        </Text>
        <Text
          variant="caption"
          weight="semibold"
          className="ml-auto"
          color={status === 'cancelled' ? 'textMuted' : 'text'}
        >
          {order.confirmed_vnd === undefined ? `${t('common:estimate')} ${price}` : price}
        </Text>
      </View>
    </Card>
  );
});
