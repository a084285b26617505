import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

import { WORKER_POOLS } from '../../src/jobs/job-runners.ts';
import { APPLICATION_NAME } from '../forked-server.ts';

/** Only this test's server processes: other databases share the PostgreSQL server. */
const SERVER_CONNECTIONS = `pg_stat_activity
  where datname = current_database() and application_name = '${APPLICATION_NAME}'`;

/** One for change notifications, and one for each worker pool. */
const LISTENER_COUNT = 1 + WORKER_POOLS.length;

/** Terminates every connection of the servers, and waits until all their listeners reconnect. */
export async function terminateConnections({ executeSql, cluster }) {
  const connections = await executeSql(
    `select pid, pg_terminate_backend(pid) from ${SERVER_CONNECTIONS}`,
  );

  const listNewListeners = () =>
    executeSql(
      `select from ${SERVER_CONNECTIONS}
       and query ilike 'listen %' and state = 'idle' and pid <> all ($1)`,
      [connections.map(({ pid }) => pid)],
    );
  await expect.poll(listNewListeners).toHaveLength(LISTENER_COUNT * cluster.runningServers.length);
}

/** Holds the locks of `statement`, which stops the servers at a known point of their work. */
export async function acquireLock({ databaseUrl, executeSql }, statement) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; ${statement}`);

  const countBlockedStatements = async () =>
    (await executeSql(`select from ${SERVER_CONNECTIONS} and wait_event_type = 'Lock'`)).length;
  return {
    waitForBlockedStatements: (statementCount) =>
      expect.poll(countBlockedStatements).toBeGreaterThanOrEqual(statementCount),
    release: () => client.query('rollback'),
  };
}
