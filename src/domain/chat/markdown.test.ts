import { closeBoldMarker, toPlainText } from './markdown';

describe('closeBoldMarker', () => {
  test.each([
    ['closes an open marker', 'Bạn nhớ **đóng gói ', 'Bạn nhớ **đóng gói**'],
    ['completes half of a closing marker', '**Gửi được*', '**Gửi được**'],
    ['hides a marker that has no text yet', 'Bạn nhớ **', 'Bạn nhớ '],
    ['keeps balanced markers', '**Gửi được** nhé', '**Gửi được** nhé'],
    ['ignores an earlier line', '2**3\n\nGửi được', '2**3\n\nGửi được'],
  ])('%s', (_title, partialMarkdown, expected) => {
    expect(closeBoldMarker(partialMarkdown)).toBe(expected);
  });
});

describe('toPlainText', () => {
  test.each([
    [
      'inline markers',
      '**Gửi được**, xem [quy định](https://example.com).',
      'Gửi được, xem quy định.',
    ],
    ['headings and lists', '# Lưu ý\n\n- Đóng *kín*\n- Khai báo', 'Lưu ý\nĐóng kín\nKhai báo'],
    ['tables', '| Món | Kg |\n| - | - |\n| Trà | 2 |', 'Món, Kg\nTrà, 2'],
  ])('removes the syntax of %s', (_title, markdown, expected) => {
    expect(toPlainText(markdown)).toBe(expected);
  });
});
