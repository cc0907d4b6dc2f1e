import { toAddressValues } from '@/domain/addresses/addressForm';
import { formatPhone } from '@/domain/format/formatPhone';

import { credentialsFormSchema, parseCodeInput, profileFormSchema } from './accountForms';

describe('parseCodeInput', () => {
  test.each([
    ['appends a typed digit', '12', '123', '123'],
    ['removes a deleted digit', '123', '12', '12'],
    ['keeps leading zeros', '', '004213', '004213'],
    ['ignores invisible characters and spaces', '', '\uFEFF123\u00A0456\u200B', '123456'],
    ['reads full-width digits', '', '１２３４５６', '123456'],
    ['finds the code in a pasted mail', '', 'Mã: 123456, dùng trong 10 phút', '123456'],
    ['replaces a partial code with a pasted one', '99', '99123456', '123456'],
    ['starts again after a complete code', '999999', '9999991', '1'],
  ])('%s', (_title, previousCode, text, expected) => {
    expect(parseCodeInput(previousCode, text)).toBe(expected);
  });
});

test('credentialsFormSchema cleans the address and keeps the password as typed', () => {
  const actual = credentialsFormSchema.parse({ email: ' lan@example.com\u200B', password: ' a ' });
  expect(actual).toEqual({ email: 'lan@example.com', password: ' a ' });
});

describe('profileFormSchema', () => {
  const details = { full_name: 'Ngọc Lan', phone: '0905550172', company: '' };
  const location = { line: '12 Nguyễn Huệ', city: 'Đà Nẵng', country_code: 'VN' };

  test("gives the default address the profile's contact", () => {
    const values = { ...details, hasAddress: true, default_address: toAddressValues(location) };
    const expected = { ...location, contact_name: 'Ngọc Lan', phone: '0905550172' };
    expect(profileFormSchema.parse(values).default_address).toEqual(expected);
  });

  test('ignores an incomplete address that is switched off', () => {
    const values = { ...details, hasAddress: false, default_address: toAddressValues() };
    expect(profileFormSchema.parse(values)).toEqual({ full_name: 'Ngọc Lan', phone: '0905550172' });
  });
});

test.each([
  ['+84905550172', '090 555 0172'],
  ['+842835550100', '028 3555 0100'],
  ['+819012345678', '+81 901 234 5678'],
  ['+6591234567', '+65 9123 4567'],
  ['+886912345678', '+886 91 234 5678'],
  ['+14085550123', '+1 408 555 0123'],
  ['090-1234-5678', '090-1234-5678'],
])('formatPhone spells %s as %s', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});
