import { formatAddress } from './formatAddress';

const ADDRESS = { line: '120 Main St', city: 'San Jose', country_code: 'US' };

test('formatAddress joins every part and ends with the country in the given language', () => {
  const address = { ...ADDRESS, line2: 'Apt 4', region: 'California', postcode: '95112' };
  expect(formatAddress(address, 'vi')).toBe('120 Main St, Apt 4, San Jose, California 95112, Mỹ');
});

test('formatAddress leaves out a region that repeats the city', () => {
  const address = { line: '2-7-1 Nanba', city: 'Osaka', region: 'Ōsaka', country_code: 'JP' };
  expect(formatAddress(address)).toBe('2-7-1 Nanba, Osaka');
});

test('formatAddress leaves no separator for an empty street', () => {
  expect(formatAddress({ ...ADDRESS, line: '' })).toBe('San Jose');
});
