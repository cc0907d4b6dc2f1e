import MapPin from 'lucide-react-native/icons/map-pin';
import PenLine from 'lucide-react-native/icons/pen-line';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Place } from '@/api/generated';
import { Flag } from '@/components/country/Flag';
import { ListCard } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { playHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import { useExtraCaretClearance } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { applyPlace, NO_COORDINATES } from '@/domain/addresses/addressForm';
import { splitMatch } from '@/domain/addresses/splitMatch';
import { ORIGIN_COUNTRY_CODE } from '@/domain/country';
import { cleanText } from '@/domain/text';
import type { AddressBinding } from '@/features/addresses/bindAddress';
import { usePlaceSuggestions } from '@/features/addresses/usePlaceSuggestions';

const ICON_SIZE = 20;
/** Shows two suggestions, and still fits the field above the keyboard of a 568-point screen. */
const SUGGESTION_CLEARANCE = 72;

interface CityFieldProps {
  address: AddressBinding;
  countryCode: string;
  isSender: boolean;
}

export function CityField({ address, countryCode, isSender }: CityFieldProps) {
  const { t } = useTranslation('addresses');
  const [typedText, setTypedText] = useState('');
  const city: string = useWatch({ control: address.control, name: address.getPath('city') });
  // A city that was pasted, or copied from a saved address, is not a search.
  const searchText = city === typedText ? cleanText(typedText) : '';
  const places = usePlaceSuggestions(searchText, countryCode).filter(
    (place) => countryCode !== '' || place.country_code !== ORIGIN_COUNTRY_CODE,
  );

  useExtraCaretClearance(places.length > 0 ? SUGGESTION_CLEARANCE : 0);

  function handleChangeText(text: string) {
    setTypedText(text);
    // A sender's region and postcode are not shown, so the user could not correct stale ones.
    address.setValues(isSender ? { ...NO_COORDINATES, region: '', postcode: '' } : NO_COORDINATES);
  }

  function finishSearch() {
    setTypedText('');
    address.focusField('line');
  }

  function selectPlace(place: Place) {
    playHaptic('selection');
    address.setValues(applyPlace(address.getValues(), place));
    finishSearch();
  }

  return (
    <View className="gap-2">
      <FormTextField
        control={address.control}
        name={address.getPath('city')}
        label={t(isSender ? 'form.originCity' : 'form.city')}
        placeholder={t('form.cityPlaceholder')}
        icon={Search}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={handleChangeText}
        onSubmitEditing={finishSearch}
      />
      {places.length > 0 && (
        <ListCard>
          {places.map((place) => (
            <SuggestionRow
              key={`${place.id} ${place.postcode}`}
              leading={
                countryCode ? (
                  <Icon icon={MapPin} color="textMuted" size={ICON_SIZE} />
                ) : (
                  <Flag countryCode={place.country_code} size={ICON_SIZE} />
                )
              }
              label={[place.city, place.postcode, place.region].filter(Boolean).join(', ')}
              onPress={() => selectPlace(place)}
            >
              <Text className="flex-1">
                <MatchText text={place.city} query={searchText} />{' '}
                <MatchText text={place.postcode ?? ''} query={searchText} />
              </Text>
              <Text
                variant="caption"
                color="textMuted"
                numberOfLines={2}
                className="max-w-[40%] text-right"
              >
                {place.region}
              </Text>
            </SuggestionRow>
          ))}
          <SuggestionRow
            leading={<Icon icon={PenLine} color="textMuted" size={ICON_SIZE} />}
            label={t('form.keepTypedCity', { city: searchText })}
            onPress={finishSearch}
          >
            <Text color="textMuted" numberOfLines={1} className="flex-1">
              {t('form.keepTypedCity', { city: searchText })}
            </Text>
          </SuggestionRow>
        </ListCard>
      )}
    </View>
  );
}

interface SuggestionRowProps {
  leading: ReactNode;
  label: string;
  onPress: () => void;
  children: ReactNode;
}

function SuggestionRow({ leading, label, onPress, children }: SuggestionRowProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-2.5 py-2 active:opacity-60"
    >
      {leading}
      {children}
    </Pressable>
  );
}

function MatchText({ text, query }: { text: string; query: string }) {
  const { match, rest } = splitMatch(text, query);
  return (
    <>
      <Text weight="bold">{match}</Text>
      {rest}
    </>
  );
}
