import { splitMatch } from './splitMatch';

test.each([
  ['San Jose', 'san jo', 'San Jo'],
  ['San Jose', 'sanjo', 'San Jo'],
  ['San Jose', 'san jose ca', 'San Jose'],
  ['Đà Nẵng', 'da na', 'Đà Nẵ'],
  ['Hải Phòng', 'Hải'.normalize('NFD'), 'Hải'],
  ['95112', '951', '951'],
  ['Osaka', '大阪', ''],
  ['Osaka', '', ''],
])('splitMatch(%j, %j) matches %j and loses no text', (text, query, expected) => {
  expect(splitMatch(text, query)).toEqual({ match: expected, rest: text.slice(expected.length) });
});
