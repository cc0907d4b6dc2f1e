import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Order } from '@/api/generated';
import { Flag } from '@/components/country/Flag';
import { VerdictChip } from '@/components/customs/VerdictChip';
import { OrderStatusChip } from '@/components/shipping/OrderStatusChip';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { countVerdict } from '@/domain/customs/verdicts';
import { formatListTime } from '@/domain/format/formatDate';
import { formatVnd, formatWeightKg } from '@/domain/format/formatNumber';
import { getStatusTime, isAwaitingPickup } from '@/domain/orders/orderTimeline';
import { calculateWaitingTime } from '@/domain/staff/queue';
import { useLanguage } from '@/i18n/useLanguage';

const FLAGGED_VERDICTS = ['prohibited', 'restricted'] as const;

interface QueueCardProps {
  order: Order;
  nowMs: number;
  onOpen: (order: Order) => void;
}

export const QueueCard = memo(function QueueCard({ order, nowMs, onOpen }: QueueCardProps) {
  const { t } = useTranslation(['common', 'staff']);
  const language = useLanguage();
  const summary = [
    t(`mode.${order.mode}`),
    formatWeightKg(order.weight_kg, language),
    formatVnd(order.confirmed_vnd ?? order.estimated_vnd, language),
  ].join(' · ');

  return (
    <Card className="gap-2.5" onPress={() => onOpen(order)}>
      <View className="flex-row items-center gap-3">
        <Flag countryCode={order.receiver.country_code} />
        <View className="flex-1">
          <View className="flex-row">
            <Text weight="semibold" numberOfLines={1} className="shrink">
              {order.sender.contact_name}
            </Text>
            <Text weight="semibold" numberOfLines={1} className="max-w-[55%] shrink-0 pl-1">
              {`→ ${order.receiver.city}`}
            </Text>
          </View>
          <Text variant="caption" color="textMuted">
            {summary}
          </Text>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="caption" color="textMuted">
              {order.code}
            </Text>
            <StatusTime order={order} nowMs={nowMs} />
          </View>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <OrderStatusChip status={order.status} />
        {FLAGGED_VERDICTS.map((verdict) => {
          const count = countVerdict(order.flagged_items, verdict);
          const label = t(`staff:queue.flag.${verdict}`, { count });
          return count > 0 && <VerdictChip key={verdict} verdict={verdict} label={label} />;
        })}
      </View>
    </Card>
  );
});

/** The waiting time in the current status until pickup; afterwards, when that status was set. */
function StatusTime({ order, nowMs }: Omit<QueueCardProps, 'onOpen'>) {
  const { t } = useTranslation('staff');
  const language = useLanguage();
  const statusTime = getStatusTime(order);

  if (!isAwaitingPickup(order.status)) {
    return (
      <Text variant="caption" color="textMuted">
        {formatListTime(statusTime, language)}
      </Text>
    );
  }
  const { unit, count } = calculateWaitingTime(statusTime, nowMs);
  const color = order.status === 'submitted' && unit !== 'minutes' ? 'warning' : 'textMuted';
  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={Clock} color={color} size={13} />
      <Text variant="caption" weight="medium" color={color}>
        {t(`queue.waiting.${unit}`, { count })}
      </Text>
    </View>
  );
}
