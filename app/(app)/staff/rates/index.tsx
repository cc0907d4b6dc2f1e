import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CountryPickerSheet } from '@/components/country/CountryPickerSheet';
import { DestinationRatesCard } from '@/components/staff/DestinationRatesCard';
import { Button } from '@/components/ui/Button';
import { DebouncedSearchField } from '@/components/ui/DebouncedSearchField';
import { EmptyState } from '@/components/ui/EmptyState';
import { PaginatedList } from '@/components/ui/PaginatedList';
import { Screen } from '@/components/ui/Screen';
import { createCountrySearch } from '@/domain/country';
import { groupRateCards } from '@/domain/staff/rateCard';
import { useDestinations } from '@/features/destinations/useDestinations';
import { useRateCards } from '@/features/staff/rateCards';
import { useLanguage } from '@/i18n/useLanguage';

const openDestination = (countryCode: string) => router.navigate(`/staff/rates/${countryCode}`);

export default function RatesScreen() {
  const { t } = useTranslation('staff');
  const language = useLanguage();
  const query = useRateCards();
  const { data: destinations } = useDestinations();
  const [searchText, setSearchText] = useState('');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const searchCountries = useMemo(() => createCountrySearch(language), [language]);
  const cards = query.data ?? [];
  const hasCards = cards.length > 0;
  const addAction = { label: t('rates.add'), icon: Plus, onPress: () => setIsPickerOpen(true) };

  return (
    <Screen
      title={t('rates.title')}
      onBack={router.back}
      body="list"
      toolbar={
        hasCards && (
          <DebouncedSearchField placeholder={t('rates.search')} onSearch={setSearchText} />
        )
      }
      footer={hasCards && <Button {...addAction} />}
    >
      <PaginatedList
        // A new search starts at the top of its list.
        key={searchText}
        query={query}
        items={groupRateCards(cards, searchCountries(searchText))}
        keyExtractor={({ countryCode }) => countryCode}
        renderItem={({ item }) => (
          <DestinationRatesCard destination={item} onOpen={openDestination} />
        )}
        empty={
          hasCards ? (
            <EmptyState
              mood="thinking"
              title={t('rates.noMatchTitle')}
              message={t('rates.noMatchMessage')}
            />
          ) : (
            <EmptyState
              title={t('rates.emptyTitle')}
              message={t('rates.emptyMessage')}
              action={addAction}
            />
          )
        }
      />
      <CountryPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        destinations={destinations}
        value={undefined}
        onChange={openDestination}
      />
    </Screen>
  );
}
