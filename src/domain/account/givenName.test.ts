import { getGivenName } from './givenName';

test.each([
  ['Nguyễn Ngọc Lan', 'Ngọc Lan'],
  ['Nguyễn Thị Lan', 'Lan'],
  ['Lê Thị Thu Hà', 'Thu Hà'],
  ['Kevin Pham', 'Kevin Pham'],
  ['Lan', 'Lan'],
])('getGivenName of %s is %s', (fullName, expected) => {
  expect(getGivenName(fullName)).toBe(expected);
});
