import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { FlatListProps } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/tokens';

import { Text } from './Text';

interface SheetListProps<Item> extends Pick<
  FlatListProps<Item>,
  'data' | 'keyExtractor' | 'renderItem' | 'initialNumToRender'
> {
  emptyMessage: string;
  paddingHorizontal?: number;
}

/** The list of a `Sheet` with `body="list"`. Its last row stays clear of the keyboard. */
export function SheetList<Item>({
  emptyMessage,
  paddingHorizontal,
  ...listProps
}: SheetListProps<Item>) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const paddingBottom = Math.max(insets.bottom, keyboardHeight) + spacing.screen;
  return (
    <BottomSheetFlatList
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal, paddingBottom }}
      ListEmptyComponent={
        <Text color="textMuted" className="p-8 text-center">
          {emptyMessage}
        </Text>
      }
      {...listProps}
    />
  );
}
