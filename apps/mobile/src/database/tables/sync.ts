import type { ErrorCode } from '@care/domain/api/errors';
import type { CollectionName, WritableCollectionName } from '@care/domain/sync/collections';
import type { Generated } from 'kysely';

/** OVERWRITTEN marks another device's write, which a write of this device replaced. */
export type UnsavedReason = ErrorCode | 'SUPERSEDED' | 'OVERWRITTEN' | 'ACCESS_REMOVED';

export interface SyncTables {
  settings: { key: string; value: string };
  children: { id: string; sortIndex: number; record: string };
  /** Other owners' children that the user lost access to, until the user dismisses the notice. */
  removedChildren: { id: string; name: string };
  syncCursors: { childId: string; collection: CollectionName; cursor: number };
  outbox: {
    sequence: Generated<number>;
    childId: string;
    collection: WritableCollectionName;
    recordId: string;
    /** The server's last copy of the record. Null if it has none. */
    serverRecord: string | null;
    /** A JSON array of the versions that the pending row replaced, oldest first. */
    baseRecords: string;
    /** 1 if the server's copy need not derive from `baseRecords`, as after a restored backup. */
    isDiverged: number;
    /** The last server time that the device had seen before the edit. */
    lastServerTime: string;
  };
  unsavedWrites: {
    id: Generated<number>;
    childId: string;
    collection: WritableCollectionName;
    record: string;
    reason: UnsavedReason;
  };
  drafts: { childId: string; key: string; value: string };
}

export const syncTableStatements = [
  'create table settings (key text primary key, value text not null)',
  'create table children (id text primary key, sortIndex integer not null, record text not null)',
  'create table removedChildren (id text primary key, name text not null)',
  `create table syncCursors (
    childId text not null, collection text not null, cursor integer not null,
    primary key (childId, collection)
  )`,
  `create table outbox (
    sequence integer primary key autoincrement,
    childId text not null, collection text not null, recordId text not null,
    serverRecord text, baseRecords text not null, isDiverged integer not null,
    lastServerTime text not null,
    unique (childId, collection, recordId)
  )`,
  `create table unsavedWrites (
    id integer primary key autoincrement,
    childId text not null, collection text not null, record text not null, reason text not null
  )`,
  `create table drafts (
    childId text not null references children on delete cascade,
    key text not null, value text not null,
    primary key (childId, key)
  )`,
];
