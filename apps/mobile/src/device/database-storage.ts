import { getRandomValues } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseStorage } from '../services/database-storage.ts';
import type { SecureStorage } from '../services/secure-storage.ts';

const getFileName = (userId: string): string => `care-${userId}.db`;
const getKeyName = (userId: string): string => `databaseKey.${userId}`;

export function createDatabaseStorage(secureStorage: SecureStorage): DatabaseStorage {
  async function createKey(userId: string): Promise<string> {
    // A file restored from a backup has lost its key. deleteDatabaseAsync throws for a missing
    // file, so the file is opened, and thereby created, first.
    await (await openDatabaseAsync(getFileName(userId))).closeAsync();
    await deleteDatabaseAsync(getFileName(userId));

    const keyBytes = getRandomValues(new Uint8Array(32));
    const key = Array.from(keyBytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
    await secureStorage.setItem(getKeyName(userId), key);
    return key;
  }

  return {
    async openDatabase(userId) {
      const key = (await secureStorage.getItem(getKeyName(userId))) ?? (await createKey(userId));
      const database = await openDatabaseAsync(getFileName(userId));
      await database.execAsync(`PRAGMA key = "x'${key}'"`);

      // SQLite without SQLCipher ignores the key and would store plaintext.
      if (!(await database.getFirstAsync('PRAGMA cipher_version'))) {
        await database.closeAsync();
        throw new Error('expo-sqlite was built without useSQLCipher');
      }
      return {
        execute: (statement, parameters) => database.getAllAsync(statement, parameters),
        close: () => database.closeAsync(),
      };
    },

    async deleteDatabase(userId) {
      await secureStorage.deleteItem(getKeyName(userId));
      await deleteDatabaseAsync(getFileName(userId));
    },
  };
}
