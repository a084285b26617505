import { FakeSecureStorage } from '@care/dev-preview/fakes/fake-secure-storage.ts';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createDatabaseStorage } from './database-storage.ts';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => globalThis.crypto.getRandomValues(bytes),
}));

function createStorage(cipherVersionRow = { cipher_version: '4.7.0' }) {
  const statements = [];
  deleteDatabaseAsync.mockClear();
  openDatabaseAsync.mockResolvedValue({
    execAsync: async (statement) => statements.push(statement),
    getFirstAsync: async (statement) => statements.push(statement) && cipherVersionRow,
    closeAsync: async () => {},
  });
  const secureStorage = new FakeSecureStorage();
  return { storage: createDatabaseStorage(secureStorage), secureStorage, statements };
}

test('the first statement sets a 256-bit key', async () => {
  const { storage, statements } = createStorage();

  await storage.openDatabase('user');

  expect(statements[0]).toMatch(/^PRAGMA key = "x'[\da-f]{64}'"$/);
});

test('each user keeps their own key', async () => {
  const { storage, statements } = createStorage();

  for (const userId of ['first', 'second', 'first']) await storage.openDatabase(userId);

  const [firstKey, secondKey, reopenedKey] = statements.filter((statement) =>
    statement.startsWith('PRAGMA key'),
  );
  expect(reopenedKey).toBe(firstKey);
  expect(secondKey).not.toBe(firstKey);
});

test('a file is deleted only when its key is missing', async () => {
  const { storage } = createStorage();

  await storage.openDatabase('user');
  await storage.openDatabase('user');

  expect(deleteDatabaseAsync.mock.calls).toEqual([['care-user.db']]);
});

test('SQLite without SQLCipher is refused', async () => {
  const { storage } = createStorage(null);

  await expect(storage.openDatabase('user')).rejects.toThrow('without useSQLCipher');
});

test('deleting a database deletes its key', async () => {
  const { storage, secureStorage } = createStorage();
  await storage.openDatabase('user');

  await storage.deleteDatabase('user');

  expect(secureStorage.items.size).toBe(0);
});
