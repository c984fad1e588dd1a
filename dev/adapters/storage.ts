import type { StorageAdapter } from '../../src/platform/types';

export const storage: StorageAdapter = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};
