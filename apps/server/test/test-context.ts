import { requireSuccess, sendRequest } from '@care/dev-server/api-user';
import { CompiledQuery } from 'kysely';
import { onTestFinished } from 'vitest';

import { clearDatabase, ensureTestDatabase } from './databases.ts';
import { createFamily } from './family.ts';
import { startTestServer } from './test-server.ts';
import { runUserTransaction } from '../src/database/transaction.ts';

/** Starts a server on the worker's database, until the test ends. */
export async function startServerForTest(dependencyOverrides) {
  const databaseUrl = await ensureTestDatabase(process.env.VITEST_POOL_ID);
  const server = await startTestServer(databaseUrl, dependencyOverrides);
  onTestFinished(() => server.close());
  return server;
}

/**
 * Starts a server whose database holds one family.
 * Options: `now` (ISO 8601), `owner` (AccountOptions) and `dependencies` (overrides).
 */
export async function createTestContext({ now, owner, dependencies } = {}) {
  const server = await startServerForTest(dependencies);
  await clearDatabase(server.pool);
  if (now) server.clock.setTime(now);
  const family = await createFamily(server, owner);

  return {
    ...server,
    ...family,
    /** Pushes `records` to `child` as `owner`. */
    seedRecords: (collectionName, records) =>
      family.owner.seedRecords(collectionName, family.child.id, records),
    /** Pulls one page of `child` as `owner`, and returns its records. */
    pullRecords: async (collectionName, query) =>
      requireSuccess(await family.owner.pullRecords(collectionName, family.child.id, query))
        .records,
    sendAnonymousRequest: (endpoint, input) => sendRequest(server.url, endpoint, input),
    /** Runs `statement` under the request role, as `user`, and returns the rows. */
    executeSqlAs: (user, statement, parameters = []) =>
      runUserTransaction(server.database, user, async (transaction) => {
        const { rows } = await transaction.executeQuery(CompiledQuery.raw(statement, parameters));
        return rows;
      }),
  };
}
