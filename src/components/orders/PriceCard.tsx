import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Order } from '@/api/generated';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Divider';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { formatVnd } from '@/domain/format/formatNumber';
import { findPriceNote } from '@/domain/orders/orderTimeline';
import { useLanguage } from '@/i18n/useLanguage';

export function PriceCard({ order }: { order: Order }) {
  const { t } = useTranslation(['orders', 'common']);
  const language = useLanguage();
  const { estimated_vnd: estimatedVnd, confirmed_vnd: confirmedVnd } = order;
  const estimate = { label: t('common:estimate'), value: formatVnd(estimatedVnd, language) };

  if (confirmedVnd === undefined) {
    return (
      <Card className="gap-1">
        <DetailRow {...estimate} isProminent />
        {order.status !== 'cancelled' && (
          <Text variant="caption" color="textMuted">
            {t('price.pending')}
          </Text>
        )}
      </Card>
    );
  }

  const isHigher = confirmedVnd > estimatedVnd;
  const amount = formatVnd(Math.abs(confirmedVnd - estimatedVnd), language);
  const note = findPriceNote(order.events);
  return (
    <Card className="gap-2">
      <DetailRow
        label={t('price.confirmed')}
        value={formatVnd(confirmedVnd, language)}
        isProminent
      />
      {confirmedVnd === estimatedVnd ? (
        <Text variant="caption" color="textMuted">
          {t('price.unchanged')}
        </Text>
      ) : (
        <>
          <Divider />
          <DetailRow {...estimate} />
          <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text color="textMuted">{t('price.difference')}</Text>
            <View className="ml-auto max-w-full">
              <StatusChip
                label={t(isHigher ? 'price.higher' : 'price.lower', { amount })}
                tone={isHigher ? 'warning' : 'success'}
                icon={isHigher ? ArrowUp : ArrowDown}
              />
            </View>
          </View>
          {note ? (
            <View accessible className="mt-1 rounded-field bg-surface-muted px-3 py-2.5">
              <Text variant="badge" color="textMuted">
                {t('timeline.note')}
              </Text>
              <Text variant="caption">{note}</Text>
            </View>
          ) : null}
        </>
      )}
    </Card>
  );
}
