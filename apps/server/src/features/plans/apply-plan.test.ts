import { endpoints } from '@care/domain/api/endpoints';
import { buildNote } from '@care/domain/test/build-note';
import { describe, expect, test } from 'vitest';

import { registerPushToken } from '../../../test/push-tokens.ts';
import { createSubscriptionContext } from '../../../test/subscription-context.ts';

/** The owner's Core plan was refunded, which archived Theo, who has one note. */
async function createDowngradedContext() {
  const context = await createSubscriptionContext();
  const { owner, purchasePlan, sendNotification, getManifest } = context;
  await registerPushToken(owner, 'owner-token');
  await purchasePlan();
  const theo = await owner.createChild({ name: 'Theo' });
  await owner.seedRecords('notes', theo.id, [buildNote()]);
  await sendNotification({ productId: null });

  return {
    ...context,
    theo,
    setActiveChildren: (childIds, user = owner) =>
      user.sendRequest(endpoints.setActiveChildren, { body: { childIds } }),
    listActiveNames: async () =>
      (await getManifest()).children.filter(({ archived }) => !archived).map(({ name }) => name),
  };
}

describe('a downgrade', () => {
  test('makes the extra child read-only', async () => {
    const { owner, theo } = await createDowngradedContext();

    const response = await owner.pushRecords('notes', theo.id, [buildNote()]);

    expect(response.body.errorCode).toBe('CHILD_ARCHIVED');
  });

  test('deletes nothing', async () => {
    const { owner, theo } = await createDowngradedContext();

    expect((await owner.pullRecords('notes', theo.id)).body.records).toHaveLength(1);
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
    const { theo, setActiveChildren, sendNotification, listActiveNames } =
      await createDowngradedContext();

    await setActiveChildren([theo.id]);
    await sendNotification({ productId: null });

    expect(await listActiveNames()).toEqual(['Theo']);
  });

  test('cannot exceed the plan', async () => {
    const { child, theo, setActiveChildren } = await createDowngradedContext();

    const response = await setActiveChildren([child.id, theo.id]);

    expect(response.body.errorCode).toBe('PLAN_LIMIT_REACHED');
  });

  test('is refused to a member', async () => {
    const { theo, createMember, setActiveChildren } = await createDowngradedContext();
    const member = await createMember({ notes: 'edit' }, { childId: theo.id });

    expect((await setActiveChildren([theo.id], member)).body.errorCode).toBe('FORBIDDEN');
  });
});
