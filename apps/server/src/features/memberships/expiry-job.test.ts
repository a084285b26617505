import { expect, test } from 'vitest';

import { listAuditEvents } from '../../../test/memberships.ts';
import { createTestContext } from '../../../test/test-context.ts';

test('revokes only the memberships whose expiresAt has passed', async () => {
  const { createMember, runJob, executeSql } = await createTestContext();
  const expiredMember = await createMember({}, { expiresAt: '2020-01-01T00:00:00Z' });
  await createMember({}, { expiresAt: '2099-01-01T00:00:00Z' });
  await createMember({});

  await runJob('revokeExpiredMemberships');

  expect(await executeSql("select user_id from memberships where status = 'revoked'")).toEqual([
    { user_id: expiredMember.userId },
  ]);
});

test('records an expiry once, without an actor', async () => {
  const { owner, child, createMember, runJob } = await createTestContext();
  const member = await createMember({}, { expiresAt: '2020-01-01T00:00:00Z' });

  await runJob('revokeExpiredMemberships');
  await runJob('revokeExpiredMemberships');

  expect(await listAuditEvents(owner, child.id)).toMatchObject([
    { action: 'membershipExpired', actorId: null, memberId: member.userId },
  ]);
});
