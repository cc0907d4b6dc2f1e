import { QueryClient } from '@tanstack/react-query';

const TRANSIENT_GC_TIME_MS = 60_000;

/**
 * Every query is kept for the session and persisted, unless it has `transientQueryOptions`.
 * Offline, a query fails at once and keeps its data; it refetches when the server answers again.
 */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { gcTime: Infinity, networkMode: 'always', refetchOnReconnect: true, retry: false },
    mutations: { gcTime: 0, networkMode: 'always' },
  },
});

/** For queries keyed by typed text, which would otherwise fill the device's storage. */
export const transientQueryOptions = {
  gcTime: TRANSIENT_GC_TIME_MS,
  meta: { isTransient: true },
};
