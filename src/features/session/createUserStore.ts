import type { z } from 'zod';
import { create } from 'zustand';

import { parseJson } from '@/api/parseJson';

import { userStorage } from './userStorage';

/**
 * Creates a zustand store that returns to `initialState` at sign-out. With `persistence` it also
 * survives a restart and is loaded before the first screen renders; stored state that `schema`
 * rejects is discarded. The state holds data only: write actions as functions beside the store.
 */
export function createUserStore<State extends object>(
  initialState: State,
  persistence?: { name: string; schema: z.ZodType<State> },
) {
  const storageKey = `store:${persistence?.name}`;
  const readState = () =>
    persistence?.schema.safeParse(parseJson(userStorage.getItem(storageKey))).data ?? initialState;

  const useStore = create<State>(readState);
  userStorage.onUserChange(() => useStore.setState(readState(), true));
  if (persistence) {
    useStore.subscribe((state) => userStorage.setItem(storageKey, JSON.stringify(state)));
  }
  return useStore;
}
