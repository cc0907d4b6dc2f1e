import Check from 'lucide-react-native/icons/check';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ListRenderItemInfo, Pressable, View } from 'react-native';

import type { Destination } from '@/api/generated';
import { Icon } from '@/components/ui/Icon';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { SheetList } from '@/components/ui/SheetList';
import { Text } from '@/components/ui/Text';
import { createCountrySearch, getCountryName } from '@/domain/country';
import { useLanguage } from '@/i18n/useLanguage';

import { Flag } from './Flag';

export interface CountryChoiceProps {
  /** Decides which countries are listed first. Every country is offered even while it is undefined. */
  destinations: readonly Pick<Destination, 'country_code' | 'is_served'>[] | undefined;
  value: string | undefined;
  onChange: (countryCode: string) => void;
}

interface CountryPickerSheetProps extends CountryChoiceProps {
  isOpen: boolean;
  onClose: () => void;
}

export function CountryPickerSheet({
  isOpen,
  onClose,
  onChange,
  ...listProps
}: CountryPickerSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet body="list" title={t('country.placeholder')} isOpen={isOpen} onClose={onClose}>
      <CountryList
        {...listProps}
        onChange={(countryCode) => {
          onChange(countryCode);
          onClose();
        }}
      />
    </Sheet>
  );
}

function CountryList({ destinations = [], value, onChange }: CountryChoiceProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const searchCountries = useMemo(() => createCountrySearch(language), [language]);

  const matches = searchCountries(query);
  const servedCodes = new Set(
    destinations.filter(({ is_served }) => is_served).map(({ country_code }) => country_code),
  );
  const served = matches.filter((code) => servedCodes.has(code));
  const others = matches.filter((code) => !servedCodes.has(code));
  const headingsByCode = new Map(
    served.length > 0
      ? [
          [served[0], t('country.served')],
          [others[0], t('country.others')],
        ]
      : [],
  );

  function renderCountry({ item: countryCode }: ListRenderItemInfo<string>) {
    const heading = headingsByCode.get(countryCode);
    const isSelected = countryCode === value;
    return (
      <>
        {heading ? (
          <Text
            role="heading"
            variant="caption"
            weight="semibold"
            color="textMuted"
            className="px-4 pb-1 pt-3"
          >
            {heading}
          </Text>
        ) : null}
        <Pressable
          role="radio"
          aria-checked={isSelected}
          onPress={() => onChange(countryCode)}
          className="min-h-[52px] flex-row items-center gap-3 px-4 py-2 active:bg-surface-muted"
        >
          <Flag countryCode={countryCode} size={30} />
          <Text
            variant="control"
            weight={isSelected ? 'semibold' : 'regular'}
            color={isSelected ? 'primary' : 'text'}
            className="flex-1"
          >
            {getCountryName(countryCode, language)}
          </Text>
          {isSelected && <Icon icon={Check} color="primary" />}
        </Pressable>
      </>
    );
  }

  return (
    <>
      <View className="px-4 pb-1">
        <SearchField value={query} onChangeText={setQuery} placeholder={t('country.search')} />
      </View>
      <SheetList
        data={[...served, ...others]}
        keyExtractor={(countryCode: string) => countryCode}
        renderItem={renderCountry}
        initialNumToRender={20}
        emptyMessage={t('country.noMatch')}
      />
    </>
  );
}
