import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Moves between 0 and 1, taking `durationMs` each way. Stays at 0 with Reduce Motion. */
export function useOscillation(durationMs: number): SharedValue<number> {
  const progress = useSharedValue(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) return;
    const timing = { duration: durationMs, easing: Easing.inOut(Easing.sin) };
    progress.set(0);
    progress.set(withRepeat(withTiming(1, timing), -1, true));
    return () => cancelAnimation(progress);
  }, [durationMs, isMotionReduced, progress]);

  return progress;
}
