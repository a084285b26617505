// Unencrypted storage that survives a page reload.
import type { DatabaseStorage } from '@care/mobile/src/services/database-storage.ts';
import type { SecureStorage } from '@care/mobile/src/services/secure-storage.ts';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

export const browserSecureStorage: SecureStorage = {
  getItem: (key) => Promise.resolve(localStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  deleteItem: (key) => Promise.resolve(localStorage.removeItem(key)),
};

export const browserDatabaseStorage: DatabaseStorage = {
  async openDatabase(userId) {
    const database = await openDatabaseAsync(userId);
    return {
      execute: (statement, parameters) => database.getAllAsync(statement, parameters),
      close: () => database.closeAsync(),
    };
  },
  deleteDatabase: (userId) => deleteDatabaseAsync(userId),
};
