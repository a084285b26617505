import { NodeDatabaseStorage } from './node-database-storage.ts';
import { openDatabase } from '../src/database/database.ts';
import { storeRecords } from '../src/sync/stored-records.ts';

/** Returns a device database in which the child with the id "child" has `notes`. */
export async function createNoteDatabase(notes) {
  const { database } = await openDatabase(await new NodeDatabaseStorage().openDatabase('user'));
  await storeRecords(database, { childId: 'child', collection: 'notes' }, notes);
  return database;
}
