import { expect, test } from 'vitest';

import { createTestContext } from '../../test/test-context.ts';

test.each([
  ['use', 1],
  ['none', 0],
])('with assistant:%s, count_ai_request counts %d requests', async (assistant, expectedCount) => {
  const { owner, child, createMember, executeSql, executeSqlAs } = await createTestContext();
  const member = await createMember({ notes: 'view', assistant });
  await executeSqlAs(owner, "select reserve_ai_request($1, '2027-02', 'id', now(), 30)", [
    child.id,
  ]);

  await executeSqlAs(member, "select count_ai_request($1, '2027-02', 'id')", [child.id]);

  expect(await executeSql('select requests from ai_usage')).toEqual([{ requests: expectedCount }]);
});
