import { useEffect, useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { durationsMs } from '@/theme/tokens';

/**
 * Returns a `scrollRef` that reveals each new quote or failure, identified by `resultKey`. On a
 * small phone it would otherwise arrive below the form, unseen.
 */
export function useScrollToResult(resultKey: string | undefined) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!resultKey) return;
    // The delay lets the keyboard close and the cards finish their layout.
    const timer = setTimeout(
      () => scrollRef.current?.scrollToEnd({ animated: !isMotionReduced }),
      durationsMs.normal,
    );
    return () => clearTimeout(timer);
  }, [resultKey, isMotionReduced]);

  return scrollRef;
}
