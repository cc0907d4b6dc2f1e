import { createRandomInteger } from '../../../tests/support/createRandomInteger';
import { appendItem, completeLastItem, getLastItem, trimItemList } from './itemList';

test.each([
  ['sac du', 'sạc dự phòng', 'sạc dự phòng, '],
  ['áo len, 2 hũ MAM T', 'mắm tôm', 'áo len, 2 hũ mắm tôm, '],
  ['áo len\ncà phê ', 'cà phê hòa tan', 'áo len\ncà phê hòa tan, '],
  ['2,5 kg thị'.normalize('NFD'), 'thịt bò', '2,5 kg thịt bò, '],
  ['du ph', 'sạc dự phòng', 'sạc dự phòng, '],
  ['cà phê, cà', 'cà phê', 'cà phê, cà phê, '],
])('completeLastItem completes %j with %j', (text, name, expected) => {
  expect(completeLastItem(text, name)).toBe(expected);
});

test.each(['', 'mắm, ', 'áo len', 'ôm'])('completeLastItem leaves %j uncompleted', (text) => {
  expect(completeLastItem(text, 'mắm tôm')).toBeUndefined();
});

test('completeLastItem keeps the earlier items for any prefix of a name', () => {
  const getRandomInteger = createRandomInteger(7);
  const name = 'bánh tráng trộn';
  for (let iteration = 0; iteration < 200; iteration++) {
    const earlierText = ['', 'bánh, ', 'trà;', 'a + 3 gói ', 'bánh tráng\n'][getRandomInteger(5)];
    const prefix = name.slice(0, 1 + getRandomInteger(name.length));
    expect(completeLastItem(earlierText + prefix, name)).toBe(`${earlierText}${name}, `);
  }
});

test('getLastItem is empty after a separator', () => {
  expect(getLastItem('áo len, ')).toBe('');
});

test.each([
  ['', 'trà, '],
  ['áo len', 'áo len, trà, '],
  ['áo len, ', 'áo len, trà, '],
])('appendItem adds one separator to %j', (text, expected) => {
  expect(appendItem(text, 'trà')).toBe(expected);
});

test('trimItemList removes only the outer separators', () => {
  expect(trimItemList(' áo len,\ntrà, \n')).toBe('áo len,\ntrà');
});
