import { expect, test } from 'vitest';

import { createPolicyContext } from '../../test/policy-context.ts';
import { createTestContext } from '../../test/test-context.ts';

test.each([
  ['select from users where id = $1', ['owner']],
  ["update users set display_name = 'Lee' where id = $1 returning id", ['owner']],
  ["update users set email = 'lee@example.com' where id = $1 returning id", []],
  ["update users set plan = 'pro' where id = $1 returning id", []],
  ['select id from devices where user_id = $1', ['owner']],
  ['select refresh_token_hash from devices where user_id = $1', []],
  ['update devices set user_id = $1 returning id', []],
  ['delete from devices where user_id = $1 and user_id <> get_user_id() returning id', []],
])("with the owner's id, %s is permitted for %j", async (statement, expectedRoles) => {
  const { owner, listPermittedRoles } = await createPolicyContext();

  expect(await listPermittedRoles(statement, [owner.userId])).toEqual(expectedRoles);
});

test.each([
  'sign_in_codes',
  'rate_limits',
  'child_access',
  'collection_versions',
  'graphile_worker.jobs',
])('the request role cannot read %s', async (relationName) => {
  const { owner, executeSqlAs } = await createTestContext();

  await expect(executeSqlAs(owner, `select from ${relationName}`)).rejects.toMatchObject({
    code: '42501',
  });
});
