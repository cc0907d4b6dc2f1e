import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '../services';

const TOKEN_KEY = 'session-token';

export const tokenStore: TokenStore = {
  // Android rejects when its keystore can no longer decrypt the entry; the user signs in again.
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY).catch(() => null),
  setToken: (token) =>
    SecureStore.setItemAsync(TOKEN_KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
