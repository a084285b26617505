import { collections, type CollectionName } from '@care/domain/sync/collections';
import type { FastifyBaseLogger } from 'fastify';
import { sql, type RawBuilder } from 'kysely';

import type { CollectionKey } from './versions.ts';
import type { Database } from '../database/database.ts';

export const CHANGE_CHANNEL = 'changes';
const BATCH_DELAY_MS = 20;

export interface ChangeNotification {
  userId: string;
  childId?: string;
  collection?: CollectionName | null;
}

/**
 * Notifies connected devices, on every server process. Call it after commit: `pg_notify` inside a
 * write transaction serializes all commits. A failure only delays the sync, so it is logged.
 */
export class ChangePublisher {
  readonly #database: Database;
  readonly #logger: FastifyBaseLogger;
  readonly #queue: CollectionKey[] = [];

  constructor(database: Database, logger: FastifyBaseLogger) {
    this.#database = database;
    this.#logger = logger;
  }

  /** Notifies the users who may now view `collectionName` or, without one, the child. */
  publishChildChange(childId: string, collectionName?: CollectionName): Promise<void> {
    return this.#publishChildChanges([childId], collectionName);
  }

  /** Like `publishChildChange`, for frequent changes: one statement publishes a whole batch. */
  queueChildChange(childId: string, collectionName: CollectionName): void {
    this.#queue.push({ childId, collectionName });
    if (this.#queue.length === 1) setTimeout(() => void this.flushQueue(), BATCH_DELAY_MS);
  }

  async flushQueue(): Promise<void> {
    const batches = Map.groupBy(this.#queue.splice(0), ({ collectionName }) => collectionName);
    for (const [collectionName, changes] of batches) {
      const childIds = changes.map(({ childId }) => childId);
      await this.#publishChildChanges(childIds, collectionName);
    }
  }

  /** Notifies one user, whose account, invitations or access changed. */
  publishUserChange(userId: string): Promise<void> {
    return this.#publish(sql`select pg_notify(${CHANGE_CHANNEL}, ${JSON.stringify({ userId })})`);
  }

  #publishChildChanges(childIds: string[], collectionName?: CollectionName): Promise<void> {
    const area = collectionName ? collections[collectionName].area : null;
    return this.#publish(sql`
      select pg_notify(${CHANGE_CHANNEL}, json_build_object(
        'userId', user_id, 'childId', child_id, 'collection', ${collectionName ?? null}::text
      )::text)
      from unnest(${childIds}::uuid[]) as changes (child_id) join child_access using (child_id)
      where ${area}::text is null or has_right(rights, ${area}, 'view')
    `);
  }

  async #publish(statement: RawBuilder<unknown>): Promise<void> {
    try {
      await statement.execute(this.#database);
    } catch (error) {
      this.#logger.warn({ err: error }, 'Change notification failed');
    }
  }
}
