import { expect, test } from 'vitest';

import { createSubscriptionContext, EXPIRES_AT } from '../../../test/subscription-context.ts';

/** Runs the job at `time`, and returns the owner's sync manifest. */
async function reconcilePlansAt({ owner, clock, runJob, runQueuedJobs }, time) {
  await runQueuedJobs();
  clock.setTime(time);
  await runJob('reconcilePlans');
  await runQueuedJobs();
  return owner.getManifest();
}

test.each([
  ['2027-03-01T13:55:00Z', 'core', false],
  [EXPIRES_AT, 'free', true],
])('while the store is unreachable, the plan at %s is %s', async (time, plan, archived) => {
  const context = await createSubscriptionContext();
  await context.purchasePlan();
  await context.owner.createChild({ name: 'Theo' });
  context.billingProvider.setReachable(false);

  const { children } = await reconcilePlansAt(context, time);

  expect(children[1]).toMatchObject({ plan, archived });
});

test('a renewal whose notification was lost archives no child', async () => {
  const context = await createSubscriptionContext();
  await context.purchasePlan();
  await context.owner.createChild({ name: 'Theo' });
  context.setStoreState({ expiresAt: '2027-04-01T14:00:00.000Z' });

  const { children } = await reconcilePlansAt(context, EXPIRES_AT);

  expect(children[1]).toMatchObject({ plan: 'core', archivedPeriods: [] });
});

test('a refund whose notification was lost ends the plan after a week', async () => {
  const context = await createSubscriptionContext();
  await context.purchasePlan();
  context.setStoreState({ productId: null });

  const { account } = await reconcilePlansAt(context, '2027-02-08T15:00:00Z');

  expect(account.plan).toBe('free');
});

test('a plan without planExpiresAt returns when a higher subscription ends', async () => {
  const context = await createSubscriptionContext({ owner: { plan: 'core' } });
  await context.purchasePlan({ productId: 'pro_monthly' });

  const { account } = await reconcilePlansAt(context, EXPIRES_AT);

  expect(account).toMatchObject({ plan: 'core', planExpiresAt: null });
});
