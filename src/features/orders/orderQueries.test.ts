import { InfiniteQueryObserver } from '@tanstack/react-query';

import { listOrders } from '@/api/generated';
import { queryClient } from '@/features/query/queryClient';

import { getOrderListQuery, setLastVisibleOrderIndex } from './orderQueries';

jest.mock('@/api/generated', () => ({ listOrders: jest.fn() }));

const PAGE_SIZE = 20;
const LOADED_PAGE_COUNT = 5;

async function loadOrderList() {
  (listOrders as jest.Mock).mockImplementation(async ({ query }) => {
    const offset = Number(query.cursor ?? 0);
    const items = Array.from({ length: PAGE_SIZE }, (_, index) => ({ id: `${offset + index}` }));
    return { data: { items, next_cursor: `${offset + PAGE_SIZE}` } };
  });
  const observer = new InfiniteQueryObserver(queryClient, getOrderListQuery());
  for (let pageIndex = 0; pageIndex < LOADED_PAGE_COUNT; pageIndex++) {
    await observer.fetchNextPage();
  }
  jest.mocked(listOrders).mockClear();
  return observer;
}

afterEach(() => queryClient.clear());

test.each([
  [5, 1],
  [45, 3],
  [99, 5],
])('with row %i visible, a refetch loads %i of 5 pages', async (index, expected) => {
  const observer = await loadOrderList();
  setLastVisibleOrderIndex(index);
  await observer.refetch();
  expect(listOrders).toHaveBeenCalledTimes(expected);
});

test('the pages that a refetch dropped load again on scroll', async () => {
  const observer = await loadOrderList();
  setLastVisibleOrderIndex(0);
  await observer.refetch();
  expect(observer.getCurrentResult().hasNextPage).toBe(true);
  const { data } = await observer.fetchNextPage();
  expect(data).toHaveLength(2 * PAGE_SIZE);
});

test('a failed refetch keeps every loaded page', async () => {
  const observer = await loadOrderList();
  setLastVisibleOrderIndex(0);
  jest.mocked(listOrders).mockRejectedValue(new Error('offline'));
  const { data } = await observer.refetch();
  expect(data).toHaveLength(LOADED_PAGE_COUNT * PAGE_SIZE);
});
