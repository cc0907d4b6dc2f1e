import { useEffect, useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { durationsMs } from '@/theme/tokens';

/** Returns a `Screen`'s `scrollRef`. On a small phone the cards arrive below the form, unseen. */
export function useScrollToResult(quoteId: string | undefined) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!quoteId) return;
    // The delay lets the keyboard close and the cards take their place.
    const timer = setTimeout(
      () => scrollRef.current?.scrollToEnd({ animated: !isMotionReduced }),
      durationsMs.normal,
    );
    return () => clearTimeout(timer);
  }, [quoteId, isMotionReduced]);

  return scrollRef;
}
