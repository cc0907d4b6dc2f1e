import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ListRenderItemInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ItemKind } from '@/api/generated';
import { categoryIcons } from '@/components/customs/categoryIcons';
import { DebouncedSearchField } from '@/components/ui/DebouncedSearchField';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { matchesSearch } from '@/domain/staff/customsRule';
import { spacing } from '@/theme/tokens';

interface ItemKindListProps {
  itemKinds: ItemKind[];
  onSelect: (itemKind: ItemKind) => void;
}

interface ItemKindSheetProps extends ItemKindListProps {
  isOpen: boolean;
  onClose: () => void;
}

export function ItemKindSheet({ isOpen, onClose, ...listProps }: ItemKindSheetProps) {
  const { t } = useTranslation('staff');
  return (
    <Sheet body="list" title={t('rules.add')} isOpen={isOpen} onClose={onClose}>
      <ItemKindList {...listProps} />
    </Sheet>
  );
}

function ItemKindList({ itemKinds, onSelect }: ItemKindListProps) {
  const { t } = useTranslation(['staff', 'common']);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const [searchText, setSearchText] = useState('');
  const getCategoryName = ({ category }: ItemKind) => t(`common:category.${category}`);

  return (
    <>
      <View className="px-4 pb-1">
        <DebouncedSearchField placeholder={t('rules.searchItems')} onSearch={setSearchText} />
      </View>
      <BottomSheetFlatList
        data={itemKinds.filter((kind) =>
          matchesSearch([kind.name, getCategoryName(kind)], searchText),
        )}
        keyExtractor={(kind: ItemKind) => kind.item_kind}
        renderItem={({ item }: ListRenderItemInfo<ItemKind>) => (
          <ListRow
            leading={<IconTile icon={categoryIcons[item.category]} />}
            title={item.name}
            subtitle={getCategoryName(item)}
            onPress={() => onSelect(item)}
          />
        )}
        initialNumToRender={14}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: spacing.screen,
          paddingBottom: Math.max(insets.bottom, keyboardHeight) + spacing.screen,
        }}
        ListEmptyComponent={
          <Text color="textMuted" className="p-8 text-center">
            {t('rules.noItems')}
          </Text>
        }
      />
    </>
  );
}
