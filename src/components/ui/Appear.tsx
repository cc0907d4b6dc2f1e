import type { ReactNode } from 'react';
import Animated, {
  FadeIn,
  FadeInDown,
  FadeInUp,
  ReduceMotion,
  useReducedMotion,
  ZoomIn,
} from 'react-native-reanimated';

import { durationsMs } from '@/theme/tokens';

const ANIMATIONS = { slide: FadeInDown, drop: FadeInUp, zoom: ZoomIn, fade: FadeIn };
const STAGGER_MS = 60;

interface AppearProps {
  effect?: keyof typeof ANIMATIONS;
  /** Delays the animation, so that siblings which mount together enter in order. */
  index?: number;
  children: ReactNode;
}

/** Animates its children on mount. Reduce Motion replaces every effect with a fade. */
export function Appear({ effect = 'slide', index = 0, children }: AppearProps) {
  const entering = ANIMATIONS[useReducedMotion() ? 'fade' : effect]
    .duration(durationsMs.normal)
    .delay(index * STAGGER_MS)
    .reduceMotion(ReduceMotion.Never);
  return <Animated.View entering={entering}>{children}</Animated.View>;
}
