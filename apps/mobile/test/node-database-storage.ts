import { DatabaseSync } from 'node:sqlite';

/** Real SQLite, in memory. A database outlasts its connections, as a file would. */
export class NodeDatabaseStorage {
  databasesByUserId = new Map();

  async openDatabase(userId) {
    const database = this.databasesByUserId.get(userId) ?? new DatabaseSync(':memory:');
    this.databasesByUserId.set(userId, database);
    let isOpen = true;

    return {
      async execute(statement, parameters) {
        if (!isOpen) throw new Error('The SQLite connection is closed');
        // Rows are copied because Jest's matchers reject objects from another realm.
        return Array.from(database.prepare(statement).all(...parameters), (row) => ({ ...row }));
      },
      async close() {
        isOpen = false;
      },
    };
  }

  async deleteDatabase(userId) {
    this.databasesByUserId.delete(userId);
  }
}
