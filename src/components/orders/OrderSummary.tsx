import { View } from 'react-native';

import type { Order } from '@/api/generated';
import { Flag } from '@/components/country/Flag';
import { OrderStatusChip } from '@/components/shipping/OrderStatusChip';
import { Text } from '@/components/ui/Text';

/** The receiver, city, code and status. A long city is shortened before the code is. */
export function OrderSummary({ order }: { order: Order }) {
  return (
    <View className="flex-row items-center gap-3">
      <Flag countryCode={order.receiver.country_code} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text weight="semibold" numberOfLines={1} className="flex-1">
            {order.receiver.contact_name}
          </Text>
          <OrderStatusChip status={order.status} />
        </View>
        <View className="flex-row">
          <Text variant="caption" color="textMuted" numberOfLines={1} className="shrink">
            {order.receiver.city}
          </Text>
          <Text variant="caption" color="textMuted" className="shrink-0">
            {` · ${order.code}`}
          </Text>
        </View>
      </View>
    </View>
  );
}
