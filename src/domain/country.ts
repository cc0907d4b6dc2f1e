import type { Language } from '@/api/generated';

import countries from '../../assets/countries/names.json';
import { foldAccents } from './text';

export const ORIGIN_COUNTRY_CODE = 'VN';

const countriesByCode = new Map(countries.map((country) => [country.code, country]));

/** Returns the country's name, or `countryCode` itself when it is not an ISO 3166-1 code. */
export function getCountryName(countryCode: string, language: Language): string {
  return countriesByCode.get(countryCode)?.[language] ?? countryCode;
}

const toSearchKey = (text: string) =>
  foldAccents(text)
    .replace(/[-.()]/g, ' ')
    .replace(/ +/g, ' ')
    .trim();

/**
 * Returns a search over every destination country's names, aliases and code. Results are ordered
 * by match quality (whole name, code, start of a name, start of a word), then alphabetically.
 */
export function createCountrySearch(language: Language): (query: string) => string[] {
  const entries = countries
    .filter(({ code }) => code !== ORIGIN_COUNTRY_CODE)
    .map((country) => ({
      code: country.code,
      sortKey: foldAccents(country[language]),
      keys: [country.vi, country.en, ...country.aliases].map(toSearchKey),
    }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));

  return (query) => {
    const queryKey = toSearchKey(query);
    const unspacedQueryKey = queryKey.replaceAll(' ', '');
    const filterByName = (isMatch: (key: string) => boolean) =>
      entries.filter(({ keys }) => keys.some(isMatch));
    const matches = [
      ...filterByName((key) => key === queryKey),
      ...entries.filter(({ code }) => code.toLowerCase() === queryKey),
      ...filterByName((key) => key.replaceAll(' ', '').startsWith(unspacedQueryKey)),
      ...filterByName((key) => key.includes(` ${queryKey}`)),
    ];
    return [...new Set(matches.map(({ code }) => code))];
  };
}
