import { createCountrySearch, getCountryName } from '@/domain/country';

const searchCountries = createCountrySearch('vi');

test.each([
  ['duc', 'DE'],
  ['an do', 'IN'],
  ['uc', 'AU'],
  ['Mỹ', 'US'],
  ['hoa ky', 'US'],
  ['USA', 'US'],
  ['anh', 'GB'],
  ['hanquoc', 'KR'],
  ['japan', 'JP'],
  [' Đài  Loan'.normalize('NFD'), 'TW'],
])('country search ranks first for %j the country %s', (query, expected) => {
  expect(searchCountries(query)[0]).toBe(expected);
});

test('an empty query lists every ISO country except Vietnam', () => {
  const actual = searchCountries('');
  expect(actual).toHaveLength(248);
  expect(actual).not.toContain('VN');
});

test.each([
  ['US', 'vi', 'Mỹ'],
  ['US', 'en', 'United States'],
  ['ZZ', 'vi', 'ZZ'],
] as const)('getCountryName of %s in %s is %s', (countryCode, language, expected) => {
  expect(getCountryName(countryCode, language)).toBe(expected);
});
