import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { DiscardGuard } from './DiscardGuard';

interface FormGuardProps {
  isDirty: boolean;
  isSaved: boolean;
  /** Closes the screen. It runs only while the screen is on top, so it closes no other. */
  onSaved?: () => void;
}

/** Keeps a form's input until it is saved, also while a slow save is in flight. */
export function FormGuard({ isDirty, isSaved, onSaved }: FormGuardProps) {
  const isFocused = useIsFocused();
  const reportSaved = useEffectEvent(() => onSaved?.());

  // In an effect, so that the discard guard is inactive before the screen closes.
  useEffect(() => {
    if (isSaved && isFocused) reportSaved();
  }, [isSaved, isFocused]);

  return <DiscardGuard isActive={isDirty && !isSaved} />;
}
