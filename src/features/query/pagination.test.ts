import { cursorPagination, flattenPages, updatePageItems } from './pagination';

const data = {
  pages: [{ items: ['a', 'b'], next_cursor: 'b' }, { items: ['c'] }],
  pageParams: [undefined, 'b'],
};

test('only the last page has no next page', () => {
  expect(data.pages.map(cursorPagination.getNextPageParam)).toEqual(['b', undefined]);
});

test('flattenPages keeps the order of the items', () => {
  expect(flattenPages(data)).toEqual(['a', 'b', 'c']);
});

test('updatePageItems keeps the cursors', () => {
  const actual = updatePageItems(data, (items) => items.filter((item) => item !== 'b'));
  expect(actual?.pages).toEqual([{ items: ['a'], next_cursor: 'b' }, { items: ['c'] }]);
});
