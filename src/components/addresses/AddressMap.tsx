import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Flag } from '@/components/country/Flag';
import { Icon } from '@/components/ui/Icon';
import { RowContent } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/device/services';
import { getCountryName } from '@/domain/country';
import { formatLocality, formatStreet, type Location } from '@/domain/format/formatAddress';
import { useLanguage } from '@/i18n/useLanguage';

import { MapIllustration } from './MapIllustration';

interface AddressMapProps {
  address: Location;
  /** Replaces the padded caption, and must state the address too. */
  children?: ReactNode;
}

/** The address as text under its map, so that it stays readable when the tiles fail to load. */
export function AddressMap({ address, children }: AddressMapProps) {
  const { t } = useTranslation('addresses');
  const language = useLanguage();
  const { MapView } = useServices().maps;
  const { city, country_code: countryCode, lat, lng } = address;

  if (!city.trim() || !countryCode) {
    return (
      <View className="min-h-32 items-center justify-center gap-1.5 rounded-card bg-surface-muted p-4">
        <Icon icon={MapIcon} color="textMuted" size={24} />
        <Text variant="caption" color="textMuted" className="text-center">
          {t('map.placeholder')}
        </Text>
      </View>
    );
  }

  const street = formatStreet(address).trim();
  const locality = formatLocality(address);
  const country = getCountryName(countryCode, language);
  return (
    <View className="overflow-hidden rounded-card border border-border bg-surface">
      {MapView && lat !== undefined && lng !== undefined ? (
        <View aria-hidden className="h-36 bg-surface-muted">
          <MapView latitude={lat} longitude={lng} />
        </View>
      ) : (
        <MapIllustration />
      )}
      {children ?? (
        <View className="p-3.5">
          <RowContent
            leading={<Flag countryCode={countryCode} />}
            title={street || locality}
            subtitle={street ? `${locality}, ${country}` : country}
          />
        </View>
      )}
    </View>
  );
}
