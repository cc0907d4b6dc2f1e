import * as SecureStore from 'expo-secure-store';

import { tokenStore } from './tokenStore';

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    getItemAsync: jest.fn(async (key: string) => items.get(key) ?? null),
    setItemAsync: async (key: string, value: string) => items.set(key, value),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

test('a token is readable until it is deleted', async () => {
  await tokenStore.setToken('token-1');
  expect(await tokenStore.getToken()).toBe('token-1');
  await tokenStore.deleteToken();
  expect(await tokenStore.getToken()).toBeNull();
});

test('an entry that cannot be decrypted reads as no token', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Could not decrypt'));
  expect(await tokenStore.getToken()).toBeNull();
});
