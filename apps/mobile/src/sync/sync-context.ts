import type { CollectionName } from '@care/domain/sync/collections';

import type { CorrectedClock } from './corrected-clock.ts';
import type { ApiClient } from '../api/api-client.ts';
import type { Database, TableName } from '../database/database.ts';

export interface SyncContext {
  userId: string;
  database: Database;
  api: ApiClient;
  clock: CorrectedClock;
  /** Reloads the screens that read `tableNames`. Call it after the transaction commits. */
  invalidateTables: (tableNames: TableName[]) => Promise<void>;
}

export interface CollectionKey<Name extends CollectionName = CollectionName> {
  childId: string;
  collection: Name;
}
