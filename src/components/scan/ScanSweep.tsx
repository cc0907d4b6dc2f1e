import { useId } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useOscillation } from '@/components/ui/useOscillation';
import { usePalette } from '@/theme/usePalette';

const SWEEP_MS = 1300;

/** A beam that travels up and down its parent. Reduce Motion hides it. */
export function ScanSweep() {
  const palette = usePalette();
  const gradientId = useId();
  const progress = useOscillation(SWEEP_MS);
  const beamStyle = useAnimatedStyle(
    () => ({ transform: [{ translateY: `${(progress.get() - 0.5) * 84}%` }] }),
    [progress],
  );

  if (useReducedMotion()) return null;
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      <Animated.View style={[{ flex: 1 }, beamStyle]}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={palette.airmailBlue} stopOpacity={0} />
              <Stop offset={0.5} stopColor={palette.airmailBlue} stopOpacity={0.7} />
              <Stop offset={1} stopColor={palette.airmailBlue} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect y={32} width={100} height={36} fill={`url(#${gradientId})`} />
          <Rect y={49.5} width={100} height={1} fill={palette.onFill} />
        </Svg>
      </Animated.View>
    </View>
  );
}
