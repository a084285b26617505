import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';

import { createDatabase, type Database } from './database.ts';
import { createPool } from './pool.ts';
import { StartUpError } from '../configuration/start-up-error.ts';

const MIGRATIONS_DIRECTORY = join(import.meta.dirname, 'migrations');

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    const statements = await readFile(join(MIGRATIONS_DIRECTORY, fileName), 'utf8');
    migrations[fileName] = {
      up: async (database) => {
        await sql.raw(statements).execute(database);
      },
    };
  }
  return migrations;
}

async function applyMigrations(database: Database): Promise<void> {
  const migrator = new Migrator({ db: database, provider: { getMigrations } });
  const { error, results = [] } = await migrator.migrateToLatest();
  if (!error) return;

  const failure = results.find(({ status }) => status === 'Error');
  const subject = failure ? `Migration ${failure.migrationName}` : 'Migration';
  // Not passed as `cause`, because its `detail` can quote a row.
  throw new StartUpError(`${subject} failed: ${(error as Error).message}`);
}

/** Applies the pending migrations. Processes that start together run one after another. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await using database = createDatabase(
    createPool(databaseUrl, { statement_timeout: false, idle_in_transaction_session_timeout: 0 }),
  );

  // Kysely locks its own migrations, but graphile-worker does not. This transaction only holds the
  // lock: each migrator uses another connection.
  await database.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtext('migrateDatabase'))`.execute(transaction);
    await migrateJobQueue({ connectionString: databaseUrl });
    await applyMigrations(database);
  });
}
