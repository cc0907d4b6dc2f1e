import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { durationsMs, radii } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { Card } from './Card';
import { useOscillation } from './useOscillation';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function Skeleton({ width = '100%', height = 12, radius = radii.tile }: SkeletonProps) {
  const palette = usePalette();
  const progress = useOscillation(durationsMs.pulse);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: 1 - progress.get() / 2 }), [progress]);
  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius, backgroundColor: palette.border }, pulseStyle]}
    />
  );
}

/** Presents its skeletons to a screen reader as one loading indicator. */
export function SkeletonGroup({
  className = '',
  children,
}: {
  className?: string;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} className={`gap-3 ${className}`}>
      {children}
    </View>
  );
}

/** Loading state in the shape of a list of cards, each with a tile and two lines. */
export function SkeletonCards({ count = 4 }: { count?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3">
          <Skeleton width={40} height={40} />
          <View className="flex-1 gap-2">
            <Skeleton width="62%" />
            <Skeleton width="36%" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
