import {
  CompiledQuery,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type Driver,
} from 'kysely';

import type { SqliteConnection, SqlValue } from '../services/database-storage.ts';

function createDriver(sqliteConnection: SqliteConnection): Driver {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery) {
      return { rows: (await sqliteConnection.execute(sql, parameters as SqlValue[])) as Row[] };
    },
    streamQuery() {
      throw new Error('SqliteConnection does not support streaming');
    },
  };
  const executeStatement = async (statement: string): Promise<void> => {
    await connection.executeQuery(CompiledQuery.raw(statement));
  };

  return {
    init: () => executeStatement('pragma foreign_keys = on'),
    // Kysely serializes access to the one connection.
    acquireConnection: () => Promise.resolve(connection),
    releaseConnection: () => Promise.resolve(),
    beginTransaction: () => executeStatement('begin'),
    commitTransaction: () => executeStatement('commit'),
    rollbackTransaction: () => executeStatement('rollback'),
    destroy: () => sqliteConnection.close(),
  };
}

export function createSqliteDialect(sqliteConnection: SqliteConnection): Dialect {
  return {
    createDriver: () => createDriver(sqliteConnection),
    createAdapter: () => new SqliteAdapter(),
    createIntrospector: (database) => new SqliteIntrospector(database),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
