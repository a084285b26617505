import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';

import { createDatabase } from './database.ts';
import { createPool } from './pool.ts';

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

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await migrateJobQueue({ connectionString: databaseUrl });

  await using database = createDatabase(createPool(databaseUrl));
  const { error } = await new Migrator({
    db: database,
    provider: { getMigrations },
  }).migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}
