import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

const useOpenSheetCount = create(() => 0);

/** Marks `SheetUnderlay` as covered while the caller is mounted. */
export function useCoverUnderlay(): void {
  useEffect(() => {
    useOpenSheetCount.setState((sheetCount) => sheetCount + 1);
    return () => useOpenSheetCount.setState((sheetCount) => sheetCount - 1);
  }, []);
}

/**
 * Hides the screens from VoiceOver and TalkBack while a sheet is open. A sheet is an ordinary view,
 * and `aria-modal` does not confine a screen reader to it.
 */
export function SheetUnderlay({ children }: { children: ReactNode }) {
  const isCovered = useOpenSheetCount((sheetCount) => sheetCount > 0);
  return (
    <View
      // A flattened view would re-attach the native screens each time these props change.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      className="flex-1"
    >
      {children}
    </View>
  );
}
