import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { useState } from 'react';
import { create } from 'zustand';

import { setAccessToken, subscribeToFailures } from '@/api/client';
import { signOut as revokeSession, type Session, type User } from '@/api/generated';
import { zUser } from '@/api/generated/zod.gen';
import { parseJson } from '@/api/parseJson';
import type { Services } from '@/device/services';
import { queryClient } from '@/features/query/queryClient';

import { startQueryPersistence } from './queryPersistence';
import { userStorage } from './userStorage';

const USER_STORAGE_KEY = 'session-user';
const REVOKE_TIMEOUT_MS = 3_000;

export const PROFILE_QUERY_KEY = ['profile'];

interface SessionState {
  isRestored: boolean;
  /** Null while signed out. */
  user: User | null;
}

export const useSession = create<SessionState>(() => ({ isRestored: false, user: null }));

let services: Pick<Services, 'tokenStore' | 'push' | 'system'>;
let stopQueryPersistence: (() => void) | undefined;
let lastTransition = Promise.resolve();

/** Runs transitions one at a time, so that a sign-out never deletes the next session's data. */
function enqueueTransition(transition: () => Promise<void>): Promise<void> {
  const result = lastTransition.then(transition);
  lastTransition = result.catch(() => undefined);
  return result;
}

async function loadUserData(token: string, user: User): Promise<void> {
  await userStorage.open(user.id);
  stopQueryPersistence = startQueryPersistence(queryClient);
  setAccessToken(token);
}

function unloadUserData(): void {
  setAccessToken(null);
  stopQueryPersistence?.();
  queryClient.clear();
  userStorage.close();
}

async function deleteStoredSession(): Promise<void> {
  await AsyncStorage.removeItem(USER_STORAGE_KEY);
  await Promise.allSettled([
    services.tokenStore.deleteToken(),
    userStorage.deleteAllUsers(),
    services.system.deleteTemporaryFiles(),
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
  ]);
}

async function restoreSession(): Promise<void> {
  const [token, storedUser] = await Promise.all([
    services.tokenStore.getToken(),
    AsyncStorage.getItem(USER_STORAGE_KEY),
  ]);
  const user = zUser.safeParse(parseJson(storedUser)).data;
  if (token && user) {
    await loadUserData(token, user);
    useSession.setState({ user });
  } else if (token || storedUser) {
    // The iOS keychain outlives an uninstall, so a token can exist without its user.
    await deleteStoredSession();
  }
}

/**
 * Restores the stored session without a request, and ends it on any 401. The returned function
 * releases the session from memory and leaves it stored.
 */
export function initializeSession(deviceServices: typeof services): () => void {
  services = deviceServices;
  enqueueTransition(restoreSession)
    .catch((error: unknown) => console.warn('Session restore failed', error))
    .finally(() => useSession.setState({ isRestored: true }));

  const unsubscribe = subscribeToFailures((error) => {
    if (error.status === 401 && error.code !== 'invalid_credentials') void endSession();
  });
  return () => {
    unsubscribe();
    unloadUserData();
    useSession.setState(useSession.getInitialState());
  };
}

/** Stores the result of a sign-in, which opens the app. For the same user it replaces the token. */
export function startSession({ token, user }: Session): Promise<void> {
  return enqueueTransition(async () => {
    await services.tokenStore.setToken(token);
    await AsyncStorage.setItem(USER_STORAGE_KEY, JSON.stringify(user));
    if (useSession.getState().user?.id === user.id) {
      setAccessToken(token);
    } else {
      unloadUserData();
      await loadUserData(token, user);
    }
    useSession.setState({ user });
  });
}

/** Stores a user that the server returned. */
export function updateSessionUser(user: User): Promise<void> {
  return enqueueTransition(async () => {
    if (useSession.getState().user?.id !== user.id) return;
    useSession.setState({ user });
    // A profile request that is still in flight would bring back the old values.
    await queryClient.cancelQueries({ queryKey: PROFILE_QUERY_KEY });
    await AsyncStorage.setItem(USER_STORAGE_KEY, JSON.stringify(user));
  });
}

/** Removes the session and all of the user's data from this device. */
export function endSession(): Promise<void> {
  return enqueueTransition(async () => {
    if (!useSession.getState().user) return;
    useSession.setState({ user: null });
    unloadUserData();
    // Not awaited: the push provider may be unreachable, which must not delay the next sign-in.
    services.push.unregister().catch((error) => console.warn('Push unregister failed', error));
    await deleteStoredSession();
  });
}

/** Revokes the session on the server when it is reachable, and ends it here in any case. */
export async function signOut(): Promise<void> {
  await revokeSession({ timeout: REVOKE_TIMEOUT_MS }).catch(() => undefined);
  await endSession();
}

/** The signed-in user, for components under app/(app). */
export function useCurrentUser(): User {
  const user = useSession((state) => state.user);
  // A closing screen or sheet can render once more after sign-out.
  const [userAtMount] = useState(user);
  const currentUser = user ?? userAtMount;
  if (!currentUser) throw new Error('useCurrentUser must be called under a signed-in route');
  return currentUser;
}
