import type { InfiniteData } from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
  next_cursor?: string | null;
}

/** Spread into `infiniteQueryOptions`; `pageParam` is then the request's `cursor`. */
export const cursorPagination = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Page<unknown>) => page.next_cursor || undefined,
};

/** Pass as `select` to read an infinite query as one array. */
export function flattenPages<Item>(data: InfiniteData<Page<Item>, unknown>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** Applies `update` to the items of each cached page, for use with `setQueryData`. */
export function updatePageItems<Data extends InfiniteData<Page<unknown>, unknown>>(
  data: Data | undefined,
  update: (
    items: Data['pages'][number]['items'],
    pageIndex: number,
  ) => Data['pages'][number]['items'],
): Data | undefined {
  return (
    data && {
      ...data,
      pages: data.pages.map((page, pageIndex) => ({
        ...page,
        items: update(page.items, pageIndex),
      })),
    }
  );
}
