import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ListRenderItemInfo, View } from 'react-native';

import type { ItemKind } from '@/api/generated';
import { categoryIcons } from '@/components/customs/categoryIcons';
import { DebouncedSearchField } from '@/components/ui/DebouncedSearchField';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { SheetList } from '@/components/ui/SheetList';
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
  const [searchText, setSearchText] = useState('');
  const getCategoryName = ({ category }: ItemKind) => t(`common:category.${category}`);

  return (
    <>
      <View className="px-4 pb-1">
        <DebouncedSearchField placeholder={t('rules.searchItems')} onSearch={setSearchText} />
      </View>
      <SheetList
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
        paddingHorizontal={spacing.screen}
        emptyMessage={t('rules.noItems')}
      />
    </>
  );
}
