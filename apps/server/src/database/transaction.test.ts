import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { runUserTransactionWithAccess } from './transaction.ts';
import { createTestContext } from '../../test/test-context.ts';

test('the statement that reads access also switches to the request role', async () => {
  const { database, owner, child } = await createTestContext();

  const { rows } = await runUserTransactionWithAccess(
    database,
    { ...owner, childId: child.id },
    (transaction) =>
      sql`select current_user as role, get_user_id() as user_id`.execute(transaction),
  );

  expect(rows).toEqual([{ role: 'care_request', userId: owner.userId }]);
});
