import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Appear } from '@/components/ui/Appear';
import { Mascot } from '@/components/ui/Mascot';
import { Text } from '@/components/ui/Text';
import { durationsMs } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

const CONFETTI_COUNT = 28;
const CONFETTI_COLORS = ['airmailRed', 'airmailBlue', 'warning', 'success'] as const;
const CONFETTI_RADII = [190, 135, 165];
const CONFETTI_FALL = 50;

interface OrderCelebrationProps {
  orderCode: string;
  onFinish: () => void;
}

/** The success animation between Confirm and the new order. */
export function OrderCelebration({ orderCode, onFinish }: OrderCelebrationProps) {
  const { t } = useTranslation('booking');
  const isMotionReduced = useReducedMotion();
  const reportFinish = useEffectEvent(onFinish);

  useEffect(() => {
    const timer = setTimeout(() => reportFinish(), durationsMs.celebration);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View className="flex-1 items-center justify-center gap-5 overflow-hidden bg-canvas px-4">
      <View className="items-center justify-center">
        {!isMotionReduced &&
          Array.from({ length: CONFETTI_COUNT }, (_, index) => (
            <ConfettiPiece key={index} index={index} />
          ))}
        <Appear effect="zoom">
          <View className="h-48 w-48 items-center justify-center rounded-full bg-primary-soft">
            <Mascot mood="celebrating" size={140} />
          </View>
        </Appear>
      </View>
      <Appear index={2}>
        <Text role="heading" variant="title" className="text-center">
          {t('created.title')}
        </Text>
        <Text variant="section" color="textMuted" className="text-center">
          {orderCode}
        </Text>
      </Appear>
    </View>
  );
}

function ConfettiPiece({ index }: { index: number }) {
  const palette = usePalette();
  const progress = useSharedValue(0);
  const angle = (2 * Math.PI * index) / CONFETTI_COUNT;
  const radius = CONFETTI_RADII[index % CONFETTI_RADII.length] ?? 0;
  const backgroundColor = palette[CONFETTI_COLORS[index % CONFETTI_COLORS.length] ?? 'primary'];

  useEffect(() => {
    progress.set(
      withTiming(1, { duration: durationsMs.celebration, easing: Easing.out(Easing.cubic) }),
    );
  }, [progress]);

  const flightStyle = useAnimatedStyle(() => {
    const distance = progress.get() * radius;
    return {
      opacity: 1 - progress.get() ** 30,
      transform: [
        { translateX: Math.cos(angle) * distance },
        { translateY: Math.sin(angle) * distance + progress.get() ** 6 * CONFETTI_FALL },
        { rotate: `${angle + progress.get() * 5}rad` },
      ],
    };
  }, [progress, angle, radius]);

  return (
    <Animated.View
      style={[
        { position: 'absolute', width: 8, height: 14, borderRadius: 2, backgroundColor },
        flightStyle,
      ]}
    />
  );
}
