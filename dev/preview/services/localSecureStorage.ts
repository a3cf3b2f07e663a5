import type {SecureStorage} from '../../../src/services/types';

/** Persistent but not secure: a browser has no keychain. */
export function createLocalSecureStorage(): SecureStorage {
  return {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
  };
}
