import type { Address, Language } from '@/api/generated';
import { getCountryName } from '@/domain/country';
import { foldAccents } from '@/domain/text';

export type Location = Omit<Address, 'contact_name' | 'phone'>;

/** Returns e.g. "San Jose, California 95112". A region that repeats the city is left out. */
export function formatLocality({ city, region = '', postcode }: Location): string {
  const names = foldAccents(region) === foldAccents(city) ? [city] : [city, region];
  return [names.filter(Boolean).join(', '), postcode].filter(Boolean).join(' ');
}

export function formatStreet({ line, line2 }: Location): string {
  return [line, line2].filter(Boolean).join(', ');
}

/** Returns the address on one line, ending with the country when `language` is given. */
export function formatAddress(address: Location, language?: Language): string {
  const country = language && getCountryName(address.country_code, language);
  return [formatStreet(address), formatLocality(address), country].filter(Boolean).join(', ');
}
