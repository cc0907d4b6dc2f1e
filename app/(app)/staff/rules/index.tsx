import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { zCategory } from '@/api/generated/zod.gen';
import { ItemKindSheet } from '@/components/staff/ItemKindSheet';
import { RuleCard } from '@/components/staff/RuleCard';
import { RuleScopePicker } from '@/components/staff/RuleScopePicker';
import { Banner } from '@/components/ui/Banner';
import { DebouncedSearchField } from '@/components/ui/DebouncedSearchField';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PaginatedList } from '@/components/ui/PaginatedList';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import {
  ALL_DESTINATIONS,
  buildRuleRows,
  type RuleRow,
  ruleScopeSchema,
  type RuleSubject,
} from '@/domain/staff/customsRule';
import { useCustomsRules } from '@/features/staff/customsRules';

const getRowKey = (row: RuleRow) =>
  typeof row === 'string' ? row : `${row.subject.category}:${row.subject.item_kind}`;

export default function CustomsRulesScreen() {
  const { t } = useTranslation(['staff', 'common']);
  const scope = ruleScopeSchema.catch(ALL_DESTINATIONS).parse(useLocalSearchParams().scope);
  const query = useCustomsRules(scope);
  const [searchText, setSearchText] = useState('');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);

  // Only a destination has category rules.
  const categories = (scope === ALL_DESTINATIONS ? [] : zCategory.options).map((category) => ({
    category,
    name: t(`common:category.${category}`),
  }));

  function openRule({ category, item_kind }: RuleSubject) {
    setIsPickerOpen(false);
    const params = item_kind ? { scope, item_kind } : { scope, category };
    router.navigate({ pathname: '/staff/rules/edit', params });
  }

  return (
    <Screen
      title={t('rules.title')}
      onBack={router.back}
      body="list"
      actions={
        <IconButton
          variant="primary"
          icon={Plus}
          label={t('rules.add')}
          isDisabled={!query.data}
          onPress={openPicker}
        />
      }
      toolbar={
        <>
          <RuleScopePicker value={scope} onChange={(value) => router.setParams({ scope: value })} />
          <DebouncedSearchField placeholder={t('rules.search')} onSearch={setSearchText} />
        </>
      }
    >
      <PaginatedList
        // A new filter starts at the top of its list.
        key={`${scope}:${searchText}`}
        query={query}
        items={query.data ? buildRuleRows({ ...query.data, categories, searchText }) : []}
        keyExtractor={getRowKey}
        getItemType={(row) => typeof row}
        header={query.data && !searchText ? <Banner message={t('rules.notice')} /> : undefined}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionHeader title={t(`rules.section.${item}`)} />
          ) : (
            <RuleCard entry={item} onOpen={openRule} />
          )
        }
        empty={
          <EmptyState
            mood="thinking"
            title={t('rules.emptyTitle')}
            message={t('rules.emptyMessage')}
            action={{ label: t('rules.addShort'), icon: Plus, onPress: openPicker }}
          />
        }
      />
      <ItemKindSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        itemKinds={query.data?.itemKinds ?? []}
        onSelect={openRule}
      />
    </Screen>
  );
}
