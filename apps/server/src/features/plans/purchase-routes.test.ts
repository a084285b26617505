import { endpoints } from '@care/domain/api/endpoints';
import { SECOND_MS } from '@care/domain/time/durations';
import { describe, expect, test, vi } from 'vitest';

import { createSubscriptionContext, EXPIRES_AT } from '../../../test/subscription-context.ts';

describe('a receipt', () => {
  test("grants its plan until the store's expiry", async () => {
    const { owner, purchasePlan } = await createSubscriptionContext();

    const response = await purchasePlan({ productId: 'pro_yearly' });

    expect(response.body).toEqual({ isActive: true, plan: 'pro' });
    expect((await owner.getManifest()).account).toMatchObject({
      plan: 'pro',
      planExpiresAt: EXPIRES_AT,
    });
  });

  test('that the store does not know is rejected', async () => {
    const { owner, submitReceipt } = await createSubscriptionContext();

    expect((await submitReceipt(owner, 'forged')).body.errorCode).toBe('INVALID_RECEIPT');
  });

  test.each([
    ['expired', { expiresAt: '2027-01-31T00:00:00.000Z' }],
    ['refunded', { productId: null }],
  ])('that is %s grants nothing', async (_name, state) => {
    const { purchasePlan } = await createSubscriptionContext();

    expect((await purchasePlan(state)).body).toEqual({ isActive: false, plan: 'free' });
  });

  test('of another account grants nothing', async () => {
    const { setStoreState, submitReceipt, createUser, getPlan, runQueuedJobs } =
      await createSubscriptionContext();
    const otherUser = await createUser();

    const response = await submitReceipt(otherUser, setStoreState());
    await runQueuedJobs();

    expect(response.body.errorCode).toBe('FORBIDDEN');
    expect(await getPlan(otherUser)).toBe('free');
  });

  test('without a purchaser belongs to the first account that submits it', async () => {
    const { purchasePlan, submitReceipt, createUser, getPlan } = await createSubscriptionContext();
    await purchasePlan({ purchaserId: null });

    const response = await submitReceipt(await createUser());

    expect(response.body.errorCode).toBe('FORBIDDEN');
    expect(await getPlan()).toBe('core');
  });

  test('without a purchaser grants one plan when several accounts submit it at once', async () => {
    const { setStoreState, submitReceipt, createUser, getPlan, runQueuedJobs } =
      await createSubscriptionContext();
    const users = await Promise.all(Array.from({ length: 6 }, () => createUser()));
    setStoreState({ purchaserId: null });

    await Promise.all(users.map((user) => submitReceipt(user)));
    await runQueuedJobs();

    const plans = await Promise.all(users.map((user) => getPlan(user)));
    expect(plans.filter((plan) => plan === 'core')).toHaveLength(1);
  });

  test('of a deleted account can be restored to a new account', async () => {
    const { owner, purchasePlan, submitReceipt, createUser } = await createSubscriptionContext();
    await purchasePlan();
    await owner.sendRequest(endpoints.deleteAccount);

    expect((await submitReceipt(await createUser())).body.plan).toBe('core');
  });

  test('is acknowledged after it is stored', async () => {
    const { purchasePlan, executeSql } = await createSubscriptionContext();
    const acknowledgePurchase = vi.fn(() => executeSql('select product_id from subscriptions'));

    await purchasePlan({ acknowledgePurchase });

    expect(acknowledgePurchase).toHaveResolvedWith([{ product_id: 'core_monthly' }]);
  });

  test('leaves the plan unchanged while the store is unreachable', async () => {
    const { purchasePlan, billingProvider, getPlan } = await createSubscriptionContext();
    await purchasePlan();
    billingProvider.setReachable(false);

    expect((await purchasePlan({ productId: null })).statusCode).toBe(503);
    expect(await getPlan()).toBe('core');
  });
});

test.each([
  [null, 'free'],
  ['reviewer@example.com', 'free'],
  ['dana@example.com', 'core'],
])(
  "with reviewerEmail=%s, dana@example.com's test purchase gives %s",
  async (reviewerEmail, plan) => {
    const { purchasePlan } = await createSubscriptionContext({
      owner: { email: 'dana@example.com' },
      dependencies: { reviewerEmail },
    });

    expect((await purchasePlan({ isTestPurchase: true })).body.plan).toBe(plan);
  },
);

describe('a notification', () => {
  test('grants the plan before the app has sent the receipt', async () => {
    const { sendNotification, getPlan } = await createSubscriptionContext();

    await sendNotification();

    expect(await getPlan()).toBe('core');
  });

  test('changes nothing when it is repeated', async () => {
    const { owner, sendNotification } = await createSubscriptionContext();

    await Promise.all([sendNotification(), sendNotification(), sendNotification()]);

    expect((await owner.getManifest()).account).toMatchObject({
      plan: 'core',
      planExpiresAt: EXPIRES_AT,
    });
  });

  test('of a refund ends the plan at once', async () => {
    const { purchasePlan, sendNotification, getPlan } = await createSubscriptionContext();
    await purchasePlan();

    await sendNotification({ productId: null });

    expect(await getPlan()).toBe('free');
  });

  test('whose store response is slow does not undo a later refund', async () => {
    const { sendNotification, billingProvider, clock, getPlan } = await createSubscriptionContext();
    vi.spyOn(billingProvider, 'getSubscription').mockImplementationOnce(async (key) => {
      const outdatedState = billingProvider.subscriptions.get(key.subscriptionId);
      clock.advanceTime(SECOND_MS);
      await sendNotification({ productId: null });
      return outdatedState;
    });

    await sendNotification();

    expect(await getPlan()).toBe('free');
  });

  test('of a replaced subscription grants nothing, even after its replacement', async () => {
    const { sendNotification, getPlan } = await createSubscriptionContext();
    await sendNotification({ subscriptionId: 'new', replacedSubscriptionId: 'old' });

    await sendNotification({ subscriptionId: 'old', productId: 'pro_monthly' });

    expect(await getPlan()).toBe('core');
  });

  test('that names a new purchaser ends the plan of the previous one', async () => {
    const { purchasePlan, sendNotification, createUser, runQueuedJobs, getPlan } =
      await createSubscriptionContext();
    const otherUser = await createUser();
    await purchasePlan();

    await sendNotification({ purchaserId: otherUser.userId });
    await runQueuedJobs();

    expect([await getPlan(), await getPlan(otherUser)]).toEqual(['free', 'core']);
  });

  test('for no account is accepted, and stores nothing', async () => {
    const { sendNotification, executeSql } = await createSubscriptionContext();

    expect((await sendNotification({ purchaserId: 'not-a-user' })).statusCode).toBe(204);
    expect(await executeSql('select from subscriptions')).toEqual([]);
  });

  test.each([
    ['receiveAppStoreNotification', { signedPayload: 'forged' }],
    ['receiveGooglePlayNotification', { message: { data: 'forged' } }],
  ])('that is forged gets 401 from %s', async (endpointName, body) => {
    const { sendAnonymousRequest } = await createSubscriptionContext();

    expect((await sendAnonymousRequest(endpoints[endpointName], { body })).statusCode).toBe(401);
  });
});
