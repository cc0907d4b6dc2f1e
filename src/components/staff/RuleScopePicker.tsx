import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CountryPickerSheet } from '@/components/country/CountryPickerSheet';
import { Flag } from '@/components/country/Flag';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { getCountryName } from '@/domain/country';
import { ALL_DESTINATIONS } from '@/domain/staff/customsRule';
import { useDestinations } from '@/features/destinations/useDestinations';
import { useLanguage } from '@/i18n/useLanguage';

interface RuleScopePickerProps {
  /** A country code, or `ALL_DESTINATIONS`. */
  value: string;
  onChange: (scope: string) => void;
}

export function RuleScopePicker({ value, onChange }: RuleScopePickerProps) {
  const { t } = useTranslation('staff');
  const language = useLanguage();
  const { data: destinations } = useDestinations();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);
  const isCountry = value !== ALL_DESTINATIONS;
  return (
    <>
      <ChipRow>
        <Chip
          label={t('rules.everywhere')}
          isSelected={!isCountry}
          onPress={() => onChange(ALL_DESTINATIONS)}
        />
        {isCountry ? (
          <Chip
            label={getCountryName(value, language)}
            leading={<Flag countryCode={value} size={20} />}
            isSelected
            onPress={openSheet}
          />
        ) : (
          <Chip label={t('rules.chooseCountry')} icon={ChevronDown} onPress={openSheet} />
        )}
      </ChipRow>
      <CountryPickerSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        destinations={destinations}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
