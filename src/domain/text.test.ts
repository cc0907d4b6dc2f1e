import {
  capitalizeFirstWord,
  cleanText,
  countCharacters,
  foldAccents,
  removeWhitespace,
} from '@/domain/text';
import { getSiteName } from '@/domain/webUrl';

test('cleanText normalises a pasted name', () => {
  expect(cleanText('\uFEFF Đặng\u00A0 Mỹ\u200B Duyên\n'.normalize('NFD'))).toBe('Đặng Mỹ Duyên');
});

test.each([
  ['áo len LV', 'Áo len LV'],
  ['iPhone cũ', 'iPhone cũ'],
])('capitalizeFirstWord turns %j into %j', (text, expected) => {
  expect(capitalizeFirstWord(text)).toBe(expected);
});

test('removeWhitespace joins a pasted code', () => {
  expect(removeWhitespace('\u200B123\u00A0456\u200D')).toBe('123456');
});

test.each(['NFC', 'NFD'])('foldAccents removes the diacritics of %s text', (form) => {
  expect(foldAccents('Ấn Độ'.normalize(form))).toBe('an do');
});

test('countCharacters counts a decomposed letter and an astral character once each', () => {
  expect(countCharacters(`${'ệ'.normalize('NFD')}𠮷`)).toBe(2);
});

test.each([
  ['https://www.maff.go.jp/aqs?a=1', 'maff.go.jp'],
  ['http://Post.GI', 'post.gi'],
  ['tel:0905550172', undefined],
  ['https://a.example@b.example/', undefined],
])('getSiteName of %s is %s', (url, expected) => {
  expect(getSiteName(url)).toBe(expected);
});
