import AsyncStorage from '@react-native-async-storage/async-storage';

const ALL_USERS_PREFIX = 'user:';

// A copy of the signed-in user's entries, so that stores and queries read them synchronously.
const entries = new Map<string, string>();
const userChangeListeners = new Set<() => void>();
let userPrefix: string | null = null;

async function listStorageKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

function switchUser(prefix: string | null, storedEntries: readonly [string, string | null][]) {
  userPrefix = prefix;
  entries.clear();
  for (const [key, value] of storedEntries) {
    if (value !== null) entries.set(key.slice(prefix?.length), value);
  }
  userChangeListeners.forEach((listener) => listener());
}

/** A failed write, as on a full disk, loses only the offline copy. */
function warnOfWriteFailure(error: unknown): void {
  console.warn('AsyncStorage write failed', error);
}

/** AsyncStorage scoped to the signed-in user. Writes are ignored while it is closed. */
export const userStorage = {
  async open(userId: string): Promise<void> {
    const prefix = `${ALL_USERS_PREFIX}${userId}:`;
    const keys = await listStorageKeys(prefix);
    switchUser(prefix, keys.length > 0 ? await AsyncStorage.multiGet(keys) : []);
  },

  close(): void {
    switchUser(null, []);
  },

  async deleteAllUsers(): Promise<void> {
    const keys = await listStorageKeys(ALL_USERS_PREFIX);
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },

  /** Calls `listener` after each `open` and `close`. */
  onUserChange(listener: () => void): void {
    userChangeListeners.add(listener);
  },

  listKeys: (): string[] => [...entries.keys()],

  getItem: (key: string): string | undefined => entries.get(key),

  setItem(key: string, value: string): void {
    if (!userPrefix || entries.get(key) === value) return;
    entries.set(key, value);
    AsyncStorage.setItem(userPrefix + key, value).catch(warnOfWriteFailure);
  },

  removeItem(key: string): void {
    if (!userPrefix || !entries.delete(key)) return;
    AsyncStorage.removeItem(userPrefix + key).catch(warnOfWriteFailure);
  },
};
