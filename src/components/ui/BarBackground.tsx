import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme/usePalette';

/** A 70% alpha suffix, which keeps labels legible over scrolling content. */
const TINT_ALPHA_HEX = 'B3';

/** Fills a bar with glass where iOS offers it and Reduce Transparency is off, else opaquely. */
export function BarBackground() {
  const palette = usePalette();
  const [isGlassEnabled, setIsGlassEnabled] = useState(false);

  useEffect(() => {
    if (!isLiquidGlassAvailable() || !isGlassEffectAPIAvailable()) return;
    const applySetting = (isTransparencyReduced: boolean) =>
      setIsGlassEnabled(!isTransparencyReduced);
    void AccessibilityInfo.isReduceTransparencyEnabled().then(applySetting);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceTransparencyChanged',
      applySetting,
    );
    return () => subscription.remove();
  }, []);

  return isGlassEnabled ? (
    <GlassView style={StyleSheet.absoluteFill} tintColor={palette.surface + TINT_ALPHA_HEX} />
  ) : (
    <View className="absolute inset-0 border-t border-border bg-surface" />
  );
}
