import { buildNote } from '@care/domain/test/build-note';
import { expect, test } from 'vitest';

import { collectMessages } from '../../../test/change-messages.ts';
import { inviteMember, revokeMembership, updateMembership } from '../../../test/memberships.ts';
import { createTestContext } from '../../../test/test-context.ts';

test("an invitation reaches the invited user's socket", async () => {
  const context = await createTestContext();
  const invitee = await context.createUser();
  const messages = await collectMessages(context, invitee);

  await inviteMember(context.owner, context.child.id, { inviteEmail: invitee.email });

  await expect.poll(() => messages).toContainEqual({});
});

test("a change of rights reaches the member's socket", async () => {
  const context = await createTestContext();
  const member = await context.createMember({});
  const messages = await collectMessages(context, member);

  await updateMembership(context.owner, member.membershipId, { rights: { notes: 'view' } });

  await expect.poll(() => messages).toContainEqual({});
});

test("an expiry reaches the member's socket", async () => {
  const context = await createTestContext();
  const member = await context.createMember({}, { expiresAt: '2020-01-01T00:00:00Z' });
  const messages = await collectMessages(context, member);

  await context.runJob('revokeExpiredMemberships');

  await expect.poll(() => messages).toContainEqual({});
});

test("a revocation is the last message about the child on the member's socket", async () => {
  const context = await createTestContext();
  const { owner, child, changePublisher } = context;
  const member = await context.createMember({ notes: 'view' });
  const messages = await collectMessages(context, member);

  await revokeMembership(owner, member.membershipId);
  await owner.seedRecords('notes', child.id, [buildNote()]);
  // Messages arrive in order, so one about the note would precede this one.
  await changePublisher.publishUserChange(member.userId);

  await expect.poll(() => messages).toEqual([{}, {}]);
});
