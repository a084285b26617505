import { Kysely, sql } from 'kysely';

import { createSqliteDialect } from './sqlite-dialect.ts';
import type { SqliteConnection } from '../services/database-storage.ts';
import { assistantTableStatements, type AssistantTables } from './tables/assistant.ts';
import { briefTableStatements, type BriefTables } from './tables/briefs.ts';
import { calendarTableStatements, type CalendarTables } from './tables/calendar.ts';
import { collectionTableStatements, type CollectionTables } from './tables/collections.ts';
import { documentTableStatements, type DocumentTables } from './tables/documents.ts';
import { syncTableStatements, type SyncTables } from './tables/sync.ts';

export interface Tables
  extends
    AssistantTables,
    BriefTables,
    CalendarTables,
    CollectionTables,
    DocumentTables,
    SyncTables {}

export type TableName = keyof Tables;

/** The user's database, or an open transaction on it. */
export type Database = Kysely<Tables>;

/** Each migration is a list of statements. `user_version` is the count of applied migrations. */
const migrations = [
  [
    ...syncTableStatements,
    ...collectionTableStatements,
    ...assistantTableStatements,
    ...briefTableStatements,
    ...calendarTableStatements,
    ...documentTableStatements,
  ],
];

export async function openDatabase(
  connection: SqliteConnection,
): Promise<{ database: Database; isNew: boolean }> {
  const database = new Kysely<Tables>({ dialect: createSqliteDialect(connection) });
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(database);
  const appliedCount = rows[0]?.user_version ?? 0;

  if (appliedCount < migrations.length) {
    await database.transaction().execute(async (transaction) => {
      for (const statement of migrations.slice(appliedCount).flat()) {
        await sql.raw(statement).execute(transaction);
      }
      await sql`pragma user_version = ${sql.lit(migrations.length)}`.execute(transaction);
    });
  }
  return { database, isNew: appliedCount === 0 };
}
