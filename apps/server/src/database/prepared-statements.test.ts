import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { createDatabase } from './database.ts';
import { createPool } from './pool.ts';
import { MAXIMUM_STATEMENT_COUNT } from './prepared-statements.ts';
import { ensureTestDatabase } from '../../test/databases.ts';

/** Statements run one after another, so they share one connection. */
async function createExecuteSql() {
  const database = createDatabase(
    createPool(await ensureTestDatabase('prepared', { isMigrated: false })),
  );
  onTestFinished(() => database.destroy());
  return async (statement) => (await statement.execute(database)).rows;
}

const listPreparedStatements = sql`select statement from pg_prepared_statements`;

test('a repeated statement is prepared once', async () => {
  const executeSql = await createExecuteSql();

  for (const value of ['a', 'b']) await executeSql(sql`select ${value}::text`);

  const rows = await executeSql(listPreparedStatements);
  expect(rows.filter(({ statement }) => statement === 'select $1::text')).toHaveLength(1);
});

test('a connection prepares at most MAXIMUM_STATEMENT_COUNT statements', async () => {
  const executeSql = await createExecuteSql();

  for (let index = 0; index < MAXIMUM_STATEMENT_COUNT + 5; index++) {
    await executeSql(sql`select ${sql.lit(index)}`);
  }

  expect(await executeSql(listPreparedStatements)).toHaveLength(MAXIMUM_STATEMENT_COUNT);
});

test('a statement whose columns a migration changed succeeds on retry', async () => {
  const executeSql = await createExecuteSql();
  const selectItems = sql`select * from items`;
  await executeSql(sql`create table items as select 1 as id`);
  await executeSql(selectItems);
  await executeSql(sql`alter table items add name text`);

  await expect(executeSql(selectItems)).rejects.toMatchObject({ code: '0A000' });

  expect(await executeSql(selectItems)).toEqual([{ id: 1, name: null }]);
});
