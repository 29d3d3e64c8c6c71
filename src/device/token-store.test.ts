import * as SecureStore from 'expo-secure-store';

import { tokenStore } from './token-store';

const mockKeychain = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: jest.fn(async (key: string, value: string) => void mockKeychain.set(key, value)),
  deleteItemAsync: async (key: string) => void mockKeychain.delete(key),
}));

beforeEach(() => mockKeychain.clear());

test('returns the stored token', async () => {
  await tokenStore.setToken('token-1');

  expect(await tokenStore.getToken()).toBe('token-1');
});

test('returns null after the token is deleted', async () => {
  await tokenStore.setToken('token-1');

  await tokenStore.deleteToken();

  expect(await tokenStore.getToken()).toBeNull();
});

test('stores the token for this device only', async () => {
  await tokenStore.setToken('token-1');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), 'token-1', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
