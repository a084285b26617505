// Each test run migrates one template database, and each worker gets its own copy of it.
import { randomBytes } from 'node:crypto';

import { getDatabaseUrl, requireDatabase } from '@care/dev-server/database-url';
import pg from 'pg';

import { migrateDatabase } from '../src/database/migrate.ts';

export async function executeSql(databaseUrl, statement, parameters = []) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

function buildDatabaseUrl(databaseName) {
  const url = new URL(getDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

/** Returns the URL of a database that `dropTestDatabases` drops. It is created on first use. */
export async function ensureTestDatabase(suffix, { isMigrated = true } = {}) {
  const prefix = process.env.TEST_DATABASE_PREFIX;
  const databaseName = `${prefix}_${suffix}`;
  const rows = await executeSql(getDatabaseUrl(), 'select from pg_database where datname = $1', [
    databaseName,
  ]);
  if (rows.length === 0) {
    const templateName = isMigrated ? `${prefix}_template` : 'template0';
    await executeSql(
      getDatabaseUrl(),
      `create database ${databaseName} template ${templateName} encoding 'UTF8'`,
    );
    await executeSql(
      getDatabaseUrl(),
      `alter database ${databaseName} set synchronous_commit = off`,
    );
  }
  return buildDatabaseUrl(databaseName);
}

/** Statistics of a table that one test emptied would give the next test's rows a very slow plan. */
async function disableAutovacuum(databaseUrl) {
  const tables = await executeSql(
    databaseUrl,
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const statements = tables.map(
    ({ tablename }) => `alter table ${tablename} set (autovacuum_enabled = false)`,
  );
  await executeSql(databaseUrl, statements.join(';'));
}

/** Sets TEST_DATABASE_PREFIX, which the workers inherit. */
export async function createTemplateDatabase() {
  await requireDatabase(getDatabaseUrl());
  process.env.TEST_DATABASE_PREFIX = `care_test_${randomBytes(4).toString('hex')}`;
  const databaseUrl = await ensureTestDatabase('template', { isMigrated: false });
  await migrateDatabase(databaseUrl);
  await disableAutovacuum(databaseUrl);
}

export async function dropTestDatabases() {
  const rows = await executeSql(
    getDatabaseUrl(),
    'select datname from pg_database where starts_with(datname, $1)',
    [process.env.TEST_DATABASE_PREFIX],
  );
  for (const { datname } of rows) await executeSql(getDatabaseUrl(), `drop database ${datname}`);
}

/** Deletes every row that the migrations did not insert. */
export async function clearDatabase(pool) {
  const { rows } = await pool.query(
    `select tablename from pg_tables
     where schemaname = 'public' and tablename !~ '^(kysely_.*|collections|sync_state)$'`,
  );
  const tableNames = [
    'children',
    'users',
    'graphile_worker._private_jobs',
    ...rows.map((row) => row.tablename),
  ];
  await pool.query(tableNames.map((tableName) => `delete from ${tableName}`).join(';'));
}
