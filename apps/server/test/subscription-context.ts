import { endpoints } from '@care/domain/api/endpoints';

import { createTestContext } from './test-context.ts';

export const EXPIRES_AT = '2027-03-01T14:00:00.000Z';
const DEFAULT_ID = 'subscription-1';

/** A test context on 1 February 2027, with functions that drive FakeBillingProvider. */
export async function createSubscriptionContext(options) {
  const context = await createTestContext({ now: '2027-02-01T14:00:00Z', ...options });
  const { owner, billingProvider, sendAnonymousRequest } = context;

  /** Sets what the store reports. A null `productId` is a subscription that grants nothing. */
  function setStoreState({
    subscriptionId = DEFAULT_ID,
    productId = 'core_monthly',
    expiresAt = EXPIRES_AT,
    ...overrides
  } = {}) {
    billingProvider.subscriptions.set(subscriptionId, {
      purchaserId: owner.userId,
      entitlement: productId && { store: 'appStore', productId, expiresAt, isAutoRenewing: true },
      isTestPurchase: false,
      replacedSubscriptionId: null,
      ...overrides,
    });
    return subscriptionId;
  }

  const submitReceipt = (user, receipt = DEFAULT_ID) =>
    user.sendRequest(endpoints.verifyPurchase, { body: { store: 'appStore', receipt } });

  return {
    ...context,
    setStoreState,
    submitReceipt,
    purchasePlan: (state) => submitReceipt(owner, setStoreState(state)),
    /** Sets the store's state, and delivers a notification about it. */
    sendNotification: (state) =>
      sendAnonymousRequest(endpoints.receiveAppStoreNotification, {
        body: { signedPayload: setStoreState(state) },
      }),
    getPlan: async (user = owner) => (await user.getManifest()).account.plan,
  };
}
