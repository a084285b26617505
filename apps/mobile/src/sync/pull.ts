import type { Child } from '@care/domain/children/child';
import { COLLECTION_NAMES } from '@care/domain/sync/collections';
import { getPullEndpoint, PULL_PAGE_SIZE, type PullResponse } from '@care/domain/sync/endpoints';
import { sql } from 'kysely';

import { setServerRecord } from './outbox.ts';
import { reduceSizeAfterTimeout } from './request-size.ts';
import { storeRecords } from './stored-records.ts';
import type { CollectionKey, SyncContext } from './sync-context.ts';
import { dequeueRestoredWrites } from './sync-epoch.ts';
import type { Database } from '../database/database.ts';

export interface StaleCollection extends CollectionKey {
  cursor: number;
  version: number;
}

/** Measured in versions, of which there is at least one for each record. */
export interface PullProgress {
  completedCount: number;
  totalCount: number;
}

/** Lists each collection whose cursor is behind the version in `children`. */
export async function listStaleCollections(
  database: Database,
  children: Child[],
): Promise<StaleCollection[]> {
  const cursors = await database.selectFrom('syncCursors').selectAll().execute();
  return COLLECTION_NAMES.flatMap((collection) =>
    children.map((child) => ({
      childId: child.id,
      collection,
      cursor:
        cursors.find((row) => row.childId === child.id && row.collection === collection)?.cursor ??
        0,
      version: child.collectionVersions[collection] ?? 0,
    })),
  ).filter(({ cursor, version }) => cursor < version);
}

async function listPendingIds(database: Database, key: CollectionKey): Promise<Set<string>> {
  const { rows } = await sql<{ recordId: string }>`
    select recordId from outbox where childId = ${key.childId} and collection = ${key.collection}
  `.execute(database);
  return new Set(rows.map(({ recordId }) => recordId));
}

async function applyPage(
  transaction: Database,
  key: CollectionKey,
  { records, cursor }: PullResponse,
): Promise<void> {
  const queuedIds = await listPendingIds(transaction, key);
  const queuedRecords = records.filter(({ id }) => queuedIds.has(id));
  await dequeueRestoredWrites(transaction, key, queuedRecords);

  const pendingIds = await listPendingIds(transaction, key);
  for (const record of records.filter(({ id }) => pendingIds.has(id))) {
    await setServerRecord(transaction, key, record);
  }
  await storeRecords(
    transaction,
    key,
    records.filter(({ id }) => !pendingIds.has(id)),
  );
  await transaction
    .replaceInto('syncCursors')
    .values({ ...key, cursor })
    .execute();
}

/** Pulls for one sync. Its calls share the page size and the progress. */
export class Puller {
  readonly #context: SyncContext;
  readonly #onProgress: (progress: PullProgress) => void;
  #pageSize = PULL_PAGE_SIZE;
  #completedCount = 0;

  constructor(context: SyncContext, onProgress: (progress: PullProgress) => void) {
    this.#context = context;
    this.#onProgress = onProgress;
  }

  /** Past `deadline`, stops between two pages and returns their collection. Null when complete. */
  async pullCollections(
    staleCollections: StaleCollection[],
    deadline: Date,
  ): Promise<CollectionKey | null> {
    const { database, clock, invalidateTables } = this.#context;
    const totalCount = staleCollections.reduce(
      (sum, { cursor, version }) => sum + version - cursor,
      this.#completedCount,
    );

    for (const { version, cursor: firstCursor, ...key } of staleCollections) {
      let cursor = firstCursor;
      let hasMore = true;
      while (hasMore) {
        this.#onProgress({ completedCount: this.#completedCount, totalCount });
        const page = await this.#fetchPage({ ...key, version, cursor });
        await database.transaction().execute((transaction) => applyPage(transaction, key, page));
        void invalidateTables([key.collection, 'syncCursors', 'outbox']);

        this.#completedCount += page.cursor - cursor;
        ({ cursor, hasMore } = page);
        if (hasMore && clock.getTime() > deadline) return key;
      }
    }
    return null;
  }

  async #fetchPage(staleCollection: StaleCollection): Promise<PullResponse> {
    const { childId, collection, cursor, version } = staleCollection;
    try {
      return await this.#context.api.sendRequest(getPullEndpoint(collection), {
        params: { childId },
        query: { cursor, limit: this.#pageSize },
      });
    } catch (error) {
      this.#pageSize = reduceSizeAfterTimeout(error, Math.min(this.#pageSize, version - cursor));
      return this.#fetchPage(staleCollection);
    }
  }
}
