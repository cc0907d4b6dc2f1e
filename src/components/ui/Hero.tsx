import { useId, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { usePalette } from '@/theme/usePalette';

const STRIPE_HEIGHT = 6;
const STRIPE_WIDTH = 14;
const STRIPE_PERIOD = 48;

interface HeroProps {
  children: ReactNode;
  /** Square corners, with the content below the status bar. */
  isFullBleed?: boolean;
  className?: string;
}

/** The navy panel. Its text uses the `onFill` and `heroTextMuted` colours. */
export function Hero({ children, isFullBleed = false, className = '' }: HeroProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const gradientId = useId();
  return (
    <View
      className={`overflow-hidden bg-hero-start ${isFullBleed ? '' : 'rounded-hero'}`}
      style={{ paddingTop: isFullBleed ? insets.top : 0 }}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
              <Stop offset={0} stopColor={palette.heroStart} />
              <Stop offset={1} stopColor={palette.heroEnd} />
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View className={`p-[18px] ${className}`}>{children}</View>
      <AirmailStripe />
    </View>
  );
}

function createStripePath(offset: number, width: number): string {
  return Array.from(
    { length: Math.ceil(width / STRIPE_PERIOD) },
    (_, index) =>
      `M${offset + index * STRIPE_PERIOD} ${STRIPE_HEIGHT}l${STRIPE_HEIGHT} -${STRIPE_HEIGHT}h${STRIPE_WIDTH}l-${STRIPE_HEIGHT} ${STRIPE_HEIGHT}z`,
  ).join('');
}

function AirmailStripe() {
  const palette = usePalette();
  const { width } = useWindowDimensions();
  return (
    <View aria-hidden className="bg-on-fill">
      <Svg width={width} height={STRIPE_HEIGHT}>
        <Path d={createStripePath(0, width)} fill={palette.airmailRed} />
        <Path d={createStripePath(STRIPE_PERIOD / 2, width)} fill={palette.airmailBlue} />
      </Svg>
    </View>
  );
}
