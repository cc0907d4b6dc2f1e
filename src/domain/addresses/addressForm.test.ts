import type { Address, Place } from '@/api/generated';

import {
  addressFormSchema,
  applyParsedAddress,
  applyPlace,
  locationFormSchema,
  toAddress,
  toAddressValues,
} from './addressForm';

const OSAKA_ADDRESS: Address = {
  contact_name: '佐藤 花',
  phone: '+819012345678',
  line: '1-2-3 Umeda',
  line2: 'Room 501',
  city: 'Osaka',
  region: 'Osaka',
  postcode: '530-0001',
  country_code: 'JP',
  lat: 34.69,
  lng: 135.5,
  place_id: 'osaka',
};

const TORONTO: Place = {
  id: 'toronto',
  city: 'Toronto',
  region: 'Ontario',
  region_code: 'ON',
  country_code: 'CA',
  lat: 43.7,
  lng: -79.4,
};

describe('addressFormSchema', () => {
  test('returns a complete address unchanged', () => {
    expect(addressFormSchema.parse(toAddressValues(OSAKA_ADDRESS))).toEqual(OSAKA_ADDRESS);
  });

  test('removes invisible characters and keeps the leading zero of a postcode', () => {
    const values = toAddressValues({ ...OSAKA_ADDRESS, postcode: '\u200B02125\u00A0\uFEFF' });
    expect(addressFormSchema.parse(values).postcode).toBe('02125');
  });

  test('reports each required field that is blank', () => {
    const { error } = addressFormSchema.safeParse(toAddressValues({ city: ' \u200B' }));
    const expected = ['contact_name', 'phone', 'line', 'city', 'country_code'];
    expect(error?.issues.map(({ path }) => path[0])).toEqual(expected);
  });
});

test('locationFormSchema accepts an address without a contact', () => {
  const values = toAddressValues({ ...OSAKA_ADDRESS, contact_name: '', phone: '' });
  expect(locationFormSchema.safeParse(values).success).toBe(true);
});

test('toAddress keeps a coordinate of zero', () => {
  expect(toAddress(toAddressValues({ lat: 51.5, lng: 0 })).lng).toBe(0);
});

describe('applyPlace', () => {
  const prefix = { postcode: 'M5V', postcode_is_prefix: true };

  test.each([
    ['takes the postcode of the place', { city: 'tor' }, { postcode: 'M5V 3L9' }, 'M5V 3L9'],
    ['keeps a searched postcode longer than the prefix', { city: 'm5v 3l9' }, prefix, 'M5V 3L9'],
    ['does not read a searched city as a postcode', { city: 'tor' }, prefix, ''],
    ['keeps a postcode typed beforehand', { postcode: 'M4C 1A1' }, {}, 'M4C 1A1'],
    ['drops the postcode of another region', { region: 'Quebec', postcode: 'H2X 1Y4' }, {}, ''],
  ])('%s', (_title, address, place, expected) => {
    const actual = applyPlace(toAddressValues(address), { ...TORONTO, ...place });
    expect(actual.postcode).toBe(expected);
  });
});

describe('applyParsedAddress', () => {
  test('replaces the whole location and keeps the contact when the text names a city', () => {
    const parsed = { line: '3-28 Sakae', city: 'Nagoya' };
    const actual = applyParsedAddress(toAddressValues(OSAKA_ADDRESS), parsed);
    const { contact_name, phone, country_code } = OSAKA_ADDRESS;
    expect(toAddress(actual)).toEqual({ contact_name, phone, country_code, ...parsed });
  });

  test('keeps the location when the text has only a contact', () => {
    const parsed = { contact_name: 'Minh Anh', phone: '+818011112222' };
    const actual = applyParsedAddress(toAddressValues(OSAKA_ADDRESS), parsed);
    expect(toAddress(actual)).toEqual({ ...OSAKA_ADDRESS, ...parsed });
  });

  test('drops the coordinates when the text names only another country', () => {
    const actual = applyParsedAddress(toAddressValues(OSAKA_ADDRESS), { country_code: 'US' });
    expect(actual).toMatchObject({ lat: null, lng: null, place_id: '' });
  });
});
