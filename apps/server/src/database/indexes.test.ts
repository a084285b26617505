import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { createTestContext } from '../../test/test-context.ts';

// Without one, erasing an account or a child reads the rows of every family.
test('every column that references a user or a child starts an index', async () => {
  const { executeSql } = await createTestContext();

  const unindexedKeys = await executeSql(`
    select conname from pg_constraint
    where confrelid in ('users'::regclass, 'children'::regclass)
      and not exists (select from pg_index where indrelid = conrelid and indkey[0] = conkey[1])
  `);

  expect(unindexedKeys).toEqual([]);
});

test("a join with child_access can read only its child's memberships", async () => {
  const { database } = await createTestContext();

  const { rows } = await database.transaction().execute(async (transaction) => {
    // The test's tables are so small that the planner would prefer to scan them.
    for (const planType of ['seqscan', 'hashjoin', 'mergejoin', 'material']) {
      await sql`select set_config(${`enable_${planType}`}, 'off', true)`.execute(transaction);
    }
    return sql`
      explain select from unnest(array[gen_random_uuid()]) as ids (child_id)
      join child_access using (child_id)
    `.execute(transaction);
  });

  const plan = rows.flatMap(Object.values).join('\n');
  expect(plan).toMatch(/memberships_child_id.*\n\s+Index Cond: \(child_id =/);
});
