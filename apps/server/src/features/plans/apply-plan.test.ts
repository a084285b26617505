import { endpoints } from '@care/domain/api/endpoints';
import { buildNote } from '@care/domain/test/build-note';
import { describe, expect, test } from 'vitest';

import { registerPushToken } from '../../../test/push-tokens.ts';
import { createSubscriptionContext } from '../../../test/subscription-context.ts';

/** The owner's Core plan was refunded, which archived Theo, who has one note. */
async function createDowngradedContext() {
  const context = await createSubscriptionContext();
  const { owner, purchasePlan, sendNotification } = context;
  await registerPushToken(owner, 'owner-token');
  await purchasePlan();
  const archivedChild = await owner.createChild({ name: 'Theo' });
  await owner.seedRecords('notes', archivedChild.id, [buildNote()]);
  await sendNotification({ productId: null });

  return {
    ...context,
    archivedChild,
    setActiveChildren: (childIds, user = owner) =>
      user.sendRequest(endpoints.setActiveChildren, { body: { childIds } }),
    listActiveNames: async () =>
      (await owner.getManifest()).children
        .filter(({ archived }) => !archived)
        .map(({ name }) => name),
  };
}

describe('a downgrade', () => {
  test('makes the extra child read-only', async () => {
    const { owner, archivedChild } = await createDowngradedContext();

    const response = await owner.pushRecords('notes', archivedChild.id, [buildNote()]);

    expect(response.body.errorCode).toBe('CHILD_ARCHIVED');
  });

  test('deletes nothing', async () => {
    const { owner, archivedChild } = await createDowngradedContext();

    expect((await owner.pullRecords('notes', archivedChild.id)).body.records).toHaveLength(1);
  });

  test('tells the owner once, by push and by mail', async () => {
    const { owner, sendNotification, runQueuedJobs, pushSender, mailInbox } =
      await createDowngradedContext();

    await sendNotification({ productId: null });
    await runQueuedJobs();

    expect(pushSender.sentMessages).toMatchObject([{ title: 'Your plan changed' }]);
    expect(mailInbox.listMessages(owner.email)).toMatchObject([
      { text: expect.stringContaining('Nothing was deleted') },
    ]);
  });
});

test('an upgrade restores an archived child', async () => {
  const { purchasePlan, listActiveNames } = await createDowngradedContext();

  await purchasePlan();

  expect(await listActiveNames()).toEqual(['Maya', 'Theo']);
});

test('deleting the active child restores an archived sibling', async () => {
  const { owner, child, runQueuedJobs, listActiveNames } = await createDowngradedContext();
  await runQueuedJobs();

  await owner.sendRequest(endpoints.deleteChild, { params: { childId: child.id } });
  await runQueuedJobs();

  expect(await listActiveNames()).toEqual(['Theo']);
});

describe('the choice of active children', () => {
  test('outlasts a later notification', async () => {
    const { archivedChild, setActiveChildren, sendNotification, listActiveNames } =
      await createDowngradedContext();

    await setActiveChildren([archivedChild.id]);
    await sendNotification({ productId: null });

    expect(await listActiveNames()).toEqual(['Theo']);
  });

  test('cannot exceed the plan', async () => {
    const { child, archivedChild, setActiveChildren } = await createDowngradedContext();

    const response = await setActiveChildren([child.id, archivedChild.id]);

    expect(response.body.errorCode).toBe('PLAN_LIMIT_REACHED');
  });

  test('is refused to a member', async () => {
    const { archivedChild, createMember, setActiveChildren } = await createDowngradedContext();
    const member = await createMember({ notes: 'edit' }, { childId: archivedChild.id });

    expect((await setActiveChildren([archivedChild.id], member)).body.errorCode).toBe('FORBIDDEN');
  });
});
