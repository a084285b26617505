import { collections, type CollectionName } from '@care/domain/sync/collections';
import type { FastifyBaseLogger } from 'fastify';
import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../database/database.ts';

export const CHANGE_CHANNEL = 'changes';

export interface ChangeNotification {
  userId: string;
  childId?: string;
  collection?: CollectionName | null;
}

/**
 * Tells open devices, on every server process, to sync. Call it after commit: `pg_notify` inside a
 * write transaction serializes all commits. A failure only delays the sync, so it is logged.
 */
export class ChangePublisher {
  readonly #database: Database;
  readonly #logger: FastifyBaseLogger;

  constructor(database: Database, logger: FastifyBaseLogger) {
    this.#database = database;
    this.#logger = logger;
  }

  /** Notifies the users who may now view `collectionName` or, without one, the child. */
  publishChildChange(childId: string, collectionName?: CollectionName): Promise<void> {
    const area = collectionName ? collections[collectionName].area : null;
    return this.#publish(sql`
      select pg_notify(${CHANGE_CHANNEL}, json_build_object(
        'userId', user_id, 'childId', child_id, 'collection', ${collectionName ?? null}::text
      )::text)
      from child_access
      where child_id = ${childId} and (${area}::text is null or has_right(rights, ${area}, 'view'))
    `);
  }

  /** Notifies one user, whose account, invitations or access changed. */
  publishUserChange(userId: string): Promise<void> {
    return this.#publish(sql`select pg_notify(${CHANGE_CHANNEL}, ${JSON.stringify({ userId })})`);
  }

  async #publish(statement: RawBuilder<unknown>): Promise<void> {
    try {
      await statement.execute(this.#database);
    } catch (error) {
      this.#logger.warn({ err: error }, 'Change notification failed');
    }
  }
}
