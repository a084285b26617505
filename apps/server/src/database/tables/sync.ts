import type { CollectionName, CollectionRecords } from '@care/domain/sync/collections';

/** Each collection has one table, named after it. */
type CollectionTables = { [Name in CollectionName]: CollectionRecords[Name] & { version: number } };

interface CollectionVersion {
  childId: string;
  collection: CollectionName;
  version: number;
  backupVersion: number;
}

export interface SyncTables extends CollectionTables {
  syncState: { syncEpoch: string };
  collectionVersions: CollectionVersion;
  /** A view of the collections that the current user may view. */
  visibleCollectionVersions: CollectionVersion;
}
