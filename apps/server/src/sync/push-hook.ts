import type { ErrorCode } from '@care/domain/api/errors';
import type {
  CollectionRecords,
  PushedRecord,
  WritableCollectionName,
} from '@care/domain/sync/collections';

import type { ChildAccess } from '../database/tables/children.ts';
import type { Transaction } from '../database/transaction.ts';

export interface PushScope {
  transaction: Transaction;
  access: ChildAccess;
  now: Date;
}

export interface RecordRejection {
  id: string;
  errorCode: ErrorCode;
  message: string;
}

/** A feature's part in a push. Each method runs in its transaction, with the collection locked. */
interface PushHook<Name extends WritableCollectionName> {
  collectionName: Name;
  /** Applies rules that depend on stored rows. `records` is not empty, and has passed the schema. */
  findRejections?(scope: PushScope, records: PushedRecord<Name>[]): Promise<RecordRejection[]>;
  /** Called before the write, to compare with the stored rows. A stored row can still win. */
  onRecordsAccepted?(scope: PushScope, records: PushedRecord<Name>[]): Promise<void>;
  /** Called when at least one record was written. */
  onRecordsApplied?(scope: PushScope, records: CollectionRecords[Name][]): Promise<void>;
}

export type AnyPushHook = {
  [Name in WritableCollectionName]: PushHook<Name>;
}[WritableCollectionName];
