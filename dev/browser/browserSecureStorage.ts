import type { SecureStorage } from '../../src/platform/types';

const KEY_PREFIX = 'secure:';

export const browserSecureStorage: SecureStorage = {
  getItem: async key => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async key => localStorage.removeItem(KEY_PREFIX + key),
};
