import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {SecureKey, SecureStorage} from '../types';

/** One service per key: iOS deletes an item before rewriting it, so an interrupted write loses it. */
function getServiceName(key: SecureKey): string {
  return `app.tallyjar.${key}`;
}

export function createSecureStorage(): SecureStorage {
  return {
    async getItem(key) {
      const item = await getGenericPassword({service: getServiceName(key)});
      return item === false ? null : item.password;
    },

    async setItem(key, value) {
      const result = await setGenericPassword(key, value, {
        service: getServiceName(key),
        // Background fetch starts the app while the phone is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (result === false) {
        throw new Error(`The keychain did not store key "${key}"`);
      }
    },

    async removeItem(key) {
      await resetGenericPassword({service: getServiceName(key)});
    },
  };
}
