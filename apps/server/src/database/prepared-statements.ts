import type { PostgresPool, PostgresPoolClient, PostgresQueryResult } from 'kysely';
import pg from 'pg';

/** Bounds PostgreSQL's memory for each connection. Further statements run unprepared. */
export const MAXIMUM_STATEMENT_COUNT = 300;
/** A statement with more parameters holds a list of values, so its text rarely repeats. */
const MAXIMUM_PARAMETER_COUNT = 16;
/** These have no plan, and cost less as one message of the simple protocol. */
const TRANSACTION_COMMANDS = new Set(['begin', 'commit']);
/** "Cached plan must not change result type": a migration changed the statement's columns. */
const STALE_STATEMENT_SQLSTATE = '0A000';

/**
 * Uses pg's callback form. V8 allocates the closure of its promise form in the old generation,
 * which keeps each result in memory until a full garbage collection.
 */
function sendQuery(client: pg.PoolClient, query: pg.QueryConfig | string): Promise<pg.QueryResult> {
  return new Promise((resolve, reject) => {
    client.query(query, (error, result) => (error ? reject(error) : resolve(result)));
  });
}

function createPreparingClient(
  client: pg.PoolClient,
  statementNames: Map<string, string>,
): PostgresPoolClient {
  let hasStaleStatement = false;

  function getStatementName(text: string, parameterCount: number): string | undefined {
    // A migration holds several statements, which cannot be prepared together.
    if (text.includes(';') || parameterCount > MAXIMUM_PARAMETER_COUNT) return undefined;
    if (!statementNames.has(text) && statementNames.size < MAXIMUM_STATEMENT_COUNT) {
      statementNames.set(text, `statement_${statementNames.size}`);
    }
    return statementNames.get(text);
  }

  async function executeQuery(text: string, values: unknown[]): Promise<pg.QueryResult> {
    if (TRANSACTION_COMMANDS.has(text)) return sendQuery(client, text);
    try {
      return await sendQuery(client, { name: getStatementName(text, values.length), text, values });
    } catch (error) {
      hasStaleStatement ||=
        error instanceof pg.DatabaseError && error.code === STALE_STATEMENT_SQLSTATE;
      throw error;
    }
  }

  function query<Row>(text: string, values: readonly unknown[]): Promise<PostgresQueryResult<Row>>;
  function query(cursor: object): never;
  function query(text: string | object, values: readonly unknown[] = []): Promise<unknown> {
    if (typeof text !== 'string') throw new TypeError('A cursor cannot be prepared');
    return executeQuery(text, [...values]);
  }

  return {
    query,
    release: (shouldClose) => client.release(shouldClose || hasStaleStatement),
  };
}

/**
 * Names each of Kysely's statements, so that a connection parses and plans it once. Under row-level
 * security, planning a short statement costs more than running it.
 */
export function createPreparingPool(pool: pg.Pool): PostgresPool {
  const statementNamesByClient = new WeakMap<pg.PoolClient, Map<string, string>>();

  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const statementNames = statementNamesByClient.get(client) ?? new Map<string, string>();
      statementNamesByClient.set(client, statementNames);
      return createPreparingClient(client, statementNames);
    },
  };
}
