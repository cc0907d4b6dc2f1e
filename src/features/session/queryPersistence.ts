import type { Query, QueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { parseJson } from '@/api/parseJson';
import { config } from '@/config';

import { userStorage } from './userStorage';

const KEY_PREFIX = 'query:';
/** Android cannot read a much larger AsyncStorage entry. */
const MAX_ENTRY_BYTES = 1_000_000;
const WRITE_DELAY_MS = 250;

// Another version of the app may have cached data of another shape.
const entrySchema = z.object({
  appVersion: z.literal(config.appVersion),
  queryKey: z.array(z.unknown()),
  updatedAt: z.number(),
  data: z.unknown(),
});

const infiniteDataSchema = z.object({
  pages: z.array(z.unknown()).min(2),
  pageParams: z.array(z.unknown()),
});

/** Halves an oversized infinite query until it fits. Returns null when the data cannot fit. */
function serializeQuery(query: Query, data: unknown): string | null {
  const entry = JSON.stringify({
    appVersion: config.appVersion,
    queryKey: query.queryKey,
    updatedAt: query.state.dataUpdatedAt,
    data,
  });
  if (new TextEncoder().encode(entry).length <= MAX_ENTRY_BYTES) return entry;

  const infiniteData = infiniteDataSchema.safeParse(data).data;
  if (!infiniteData) return null;
  const pageCount = Math.floor(infiniteData.pages.length / 2);
  return serializeQuery(query, {
    pages: infiniteData.pages.slice(0, pageCount),
    pageParams: infiniteData.pageParams.slice(0, pageCount),
  });
}

function restoreQueries(queryClient: QueryClient): void {
  for (const key of userStorage.listKeys()) {
    if (!key.startsWith(KEY_PREFIX)) continue;
    const entry = entrySchema.safeParse(parseJson(userStorage.getItem(key))).data;
    if (entry) queryClient.setQueryData(entry.queryKey, entry.data, { updatedAt: entry.updatedAt });
    else userStorage.removeItem(key);
  }
}

/**
 * Fills the cache from the open userStorage, then stores each changed query as its own entry, so
 * that one change never rewrites the whole cache. Returns a function that flushes and stops.
 */
export function startQueryPersistence(queryClient: QueryClient): () => void {
  const changedQueries = new Set<Query>();
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  function writeChangedQueries() {
    clearTimeout(writeTimer);
    writeTimer = undefined;
    for (const query of changedQueries) {
      const entry = serializeQuery(query, query.state.data);
      if (entry) userStorage.setItem(KEY_PREFIX + query.queryHash, entry);
      else userStorage.removeItem(KEY_PREFIX + query.queryHash);
    }
    changedQueries.clear();
  }

  restoreQueries(queryClient);
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.query.meta?.isTransient) return;
    if (event.type === 'removed') {
      changedQueries.delete(event.query);
      userStorage.removeItem(KEY_PREFIX + event.query.queryHash);
    } else if (event.type === 'updated' && event.action.type === 'success') {
      changedQueries.add(event.query);
      writeTimer ??= setTimeout(writeChangedQueries, WRITE_DELAY_MS);
    }
  });

  return () => {
    unsubscribe();
    writeChangedQueries();
  };
}
