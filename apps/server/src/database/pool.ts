import { MINUTE_MS, SECOND_MS } from '@care/domain/time/durations';
import pg from 'pg';

/** Returns values as the API represents them: numbers, "YYYY-MM-DD" and ISO 8601 in UTC. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { INT8, NUMERIC, DATE, TIMESTAMPTZ } = pg.types.builtins;
  const typeParsers = new pg.TypeOverrides();
  typeParsers.setTypeParser(INT8, Number);
  typeParsers.setTypeParser(NUMERIC, Number);
  typeParsers.setTypeParser(DATE, String);
  typeParsers.setTypeParser(TIMESTAMPTZ, (text) => new Date(text).toISOString());
  return typeParsers;
}

// Without a listener, a lost connection ends the process. The query in progress rejects with the
// same error, and the pool replaces the connection.
function ignoreConnectionError(): void {}

export function createPool(databaseUrl: string, overrides: pg.PoolConfig = {}): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    types: createTypeParsers(),
    connectionTimeoutMillis: 5 * SECOND_MS,
    // A new connection has to plan every statement again.
    idleTimeoutMillis: 5 * MINUTE_MS,
    statement_timeout: 60 * SECOND_MS,
    // Releases the locks of a server that froze or lost power in a transaction.
    idle_in_transaction_session_timeout: 30 * SECOND_MS,
    // Detects a database host that has disappeared. The system's default delay is 2 hours.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND_MS,
    ...overrides,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return pool;
}
