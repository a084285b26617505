import { planLabels } from '@care/domain/plans/labels';
import { productPlans, type ProductId } from '@care/domain/plans/products';

import { submitPurchase, type SubmissionResult } from './submit-purchase.ts';
import { errorMessages } from '../../api/error-messages.ts';
import type { Session } from '../../session/session.ts';

export interface PurchaseOutcome {
  title: string;
  message: string;
}

const outcomes = {
  pending: {
    title: 'Waiting for the payment',
    message: 'Your plan starts as soon as the store approves it.',
  },
  inactive: {
    title: 'No active subscription',
    message: "We didn't find one for the store account on this phone.",
  },
  otherAccount: {
    title: 'This subscription is on another account',
    message: 'Sign in with the e-mail address that you used when you subscribed.',
  },
  invalid: { title: 'Not confirmed', message: errorMessages.INVALID_RECEIPT },
  unverified: {
    title: 'Not confirmed yet',
    message:
      "The store has your purchase, and we'll keep trying to confirm it. You don't need to pay again.",
  },
} satisfies Record<string, PurchaseOutcome>;

function describeResult(result: SubmissionResult, productId?: ProductId): PurchaseOutcome {
  if (result.status !== 'active') return outcomes[result.status];

  const requestedPlan = productId ? productPlans[productId] : result.plan;
  return {
    title: `You're on ${planLabels[result.plan]}`,
    message:
      requestedPlan === result.plan
        ? 'Your plan covers everyone in your care circle too.'
        : `${planLabels[requestedPlan]} starts when your current period ends.`,
  };
}

export async function restoreSubscription(session: Session): Promise<PurchaseOutcome> {
  const purchases = await session.services.purchases.restorePurchases();
  const results = await Promise.all(purchases.map((purchase) => submitPurchase(session, purchase)));
  await session.syncEngine.requestSync();

  const result = results.find(({ status }) => status === 'active') ?? results[0];
  return result ? describeResult(result) : outcomes.inactive;
}

/** Returns null if the user closed the store's sheet. */
export async function purchaseSubscription(
  session: Session,
  productId: ProductId,
): Promise<PurchaseOutcome | null> {
  const storeResult = await session.services.purchases.purchaseProduct(productId, session.userId);
  switch (storeResult.status) {
    case 'cancelled':
      return null;
    case 'pending':
      return outcomes.pending;
    case 'alreadyOwned':
      return restoreSubscription(session);
    case 'purchased': {
      const result = await submitPurchase(session, storeResult.purchase);
      await session.syncEngine.requestSync();
      return describeResult(result, productId);
    }
  }
}
