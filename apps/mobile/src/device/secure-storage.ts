import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '../services/secure-storage.ts';

export function createSecureStorage(): SecureStorage {
  // Readable by a background sync on a locked device, and never restored to another device.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

  return {
    getItem: (key) => SecureStore.getItemAsync(key, options),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
    deleteItem: (key) => SecureStore.deleteItemAsync(key, options),
  };
}
