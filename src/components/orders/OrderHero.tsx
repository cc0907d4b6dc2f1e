import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Order } from '@/api/generated';
import { Hero } from '@/components/ui/Hero';
import { Text } from '@/components/ui/Text';
import { formatDay, formatDayRange } from '@/domain/format/formatDate';
import { getStatusTime } from '@/domain/orders/orderTimeline';
import { useLanguage } from '@/i18n/useLanguage';

import { OrderRoute } from './OrderRoute';

export function OrderHero({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  const language = useLanguage();
  const { status, expected_delivery: delivery } = order;
  const isCancelled = status === 'cancelled';
  const headline = delivery
    ? t('headline.expected', { dates: formatDayRange(delivery.from, delivery.to, language) })
    : t(`headline.${status}`, { date: formatDay(getStatusTime(order), language) });

  const content = (
    <View className="gap-3">
      <View accessible aria-live="polite">
        <Text variant="caption" weight="medium" color={isCancelled ? 'textMuted' : 'heroTextMuted'}>
          {t(`milestone.${status}`)}
        </Text>
        <Text variant="heading" color={isCancelled ? 'text' : 'onFill'}>
          {headline}
        </Text>
      </View>
      <OrderRoute order={order} />
    </View>
  );

  if (!isCancelled) return <Hero>{content}</Hero>;
  return (
    <View className="rounded-hero border border-border bg-surface-muted p-[18px]">{content}</View>
  );
}
