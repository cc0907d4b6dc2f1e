import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';

import type { Order, OrderStatus } from '@/api/generated';
import { Flag } from '@/components/country/Flag';
import { modeAppearances } from '@/components/shipping/modeAppearances';
import { Icon, type IconComponent } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/theme/usePalette';

/** The marker's position along the route, from 0 to 1. */
const MARKER_POSITIONS: Record<OrderStatus, number> = {
  submitted: 0.04,
  reviewing: 0.1,
  confirmed: 0.18,
  picked_up: 0.3,
  in_transit: 0.58,
  customs: 0.84,
  delivered: 1,
  cancelled: 0.5,
};
const FINAL_ICONS: Partial<Record<OrderStatus, IconComponent>> = { delivered: Check, cancelled: X };
const MARKER_TIMING = { duration: 1100, easing: Easing.out(Easing.cubic) };

function DashedLine({ color }: { color: string }) {
  return (
    <Svg width="100%" height={2}>
      <Line
        x1={0}
        y1={1}
        x2="100%"
        y2={1}
        stroke={color}
        strokeWidth={2}
        strokeDasharray="5 5"
        opacity={0.6}
      />
    </Svg>
  );
}

/** The two cities and a marker that moves to the order's status. With Reduce Motion it jumps. */
export function OrderRoute({
  order,
}: {
  order: Pick<Order, 'sender' | 'receiver' | 'mode' | 'status'>;
}) {
  const { t } = useTranslation('orders');
  const palette = usePalette();
  const { sender, receiver, status } = order;
  const isCancelled = status === 'cancelled';
  const color = isCancelled ? 'textMuted' : 'onFill';
  const position = useSharedValue(0);
  const coveredStyle = useAnimatedStyle(() => ({ flexGrow: position.get() }), [position]);
  const remainingStyle = useAnimatedStyle(() => ({ flexGrow: 1 - position.get() }), [position]);

  useEffect(() => {
    position.set(withTiming(MARKER_POSITIONS[status], MARKER_TIMING));
  }, [position, status]);

  return (
    <View
      accessible
      role="img"
      aria-label={t('route', { origin: sender.city, destination: receiver.city })}
      className="gap-1.5"
    >
      <View className={`flex-row items-center gap-1.5 ${isCancelled ? 'opacity-60' : ''}`}>
        <Flag countryCode={sender.country_code} size={34} />
        <Animated.View style={[{ flexBasis: 0, overflow: 'hidden' }, coveredStyle]}>
          {isCancelled ? (
            <DashedLine color={palette[color]} />
          ) : (
            <View className="h-0.5 rounded-full bg-on-fill" />
          )}
        </Animated.View>
        <View
          className={`h-9 w-9 items-center justify-center rounded-full ${isCancelled ? 'bg-border' : 'bg-on-fill/15'}`}
        >
          <Icon icon={FINAL_ICONS[status] ?? modeAppearances[order.mode].icon} color={color} />
        </View>
        <Animated.View style={[{ flexBasis: 0, overflow: 'hidden' }, remainingStyle]}>
          <DashedLine color={palette[color]} />
        </Animated.View>
        <Flag countryCode={receiver.country_code} size={34} />
      </View>
      <View className="flex-row gap-4">
        <Text variant="caption" color={color} numberOfLines={2} className="flex-1">
          {sender.city}
        </Text>
        <Text variant="caption" color={color} numberOfLines={2} className="flex-1 text-right">
          {receiver.city}
        </Text>
      </View>
    </View>
  );
}
