import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { migrateDatabase } from './migrate.ts';
import { ensureTestDatabase, executeSql } from '../../test/databases.ts';

test('simultaneous runs on an empty database apply each migration once', async () => {
  const databaseUrl = await ensureTestDatabase('simultaneous', { isMigrated: false });

  await Promise.all(Array.from({ length: 4 }, () => migrateDatabase(databaseUrl)));

  const rows = await executeSql(databaseUrl, 'select name from kysely_migration');
  const fileNames = await readdir(join(import.meta.dirname, 'migrations'));
  expect(rows.map(({ name }) => name).sort()).toEqual(fileNames.sort());
});

test('a failed migration is named, and none of its run is applied', async () => {
  const databaseUrl = await ensureTestDatabase('conflicting', { isMigrated: false });
  await executeSql(databaseUrl, 'create table children ()');

  await expect(migrateDatabase(databaseUrl)).rejects.toThrow('Migration 030-children.sql failed');

  expect(await executeSql(databaseUrl, 'select name from kysely_migration')).toEqual([]);
});
