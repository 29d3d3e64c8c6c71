import type { TokenStore } from '@/src/services/types';

import { STORAGE_KEYS } from './storage-keys';

export const tokenStore: TokenStore = {
  getToken: async () => localStorage.getItem(STORAGE_KEYS.token),
  setToken: async (token) => localStorage.setItem(STORAGE_KEYS.token, token),
  deleteToken: async () => localStorage.removeItem(STORAGE_KEYS.token),
};
