import { endpoints } from '@care/domain/api/endpoints';
import { HOUR_MS } from '@care/domain/time/durations';
import type { FastifyInstance } from 'fastify';

import { applyPlan } from './apply-plan.ts';
import type { StoreNotification } from './billing-provider.ts';
import { refreshSubscription } from './refresh-subscription.ts';
import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import { requireSignedInDevice } from '../../http/user-scope.ts';
import { getAccount } from '../account/queries.ts';

/** Protects the stores' API quotas, which all users share. */
const VERIFICATION_RATE_LIMIT: RateLimit = {
  name: 'purchaseVerification',
  maximumCount: 60,
  windowMs: HOUR_MS,
};

/** An error response makes the store deliver the notification again. */
async function handleNotification(
  context: ServerContext,
  notification: StoreNotification,
): Promise<void> {
  const result = await context.billingProvider.verifyNotification(notification);
  if (result === 'ignored') return;
  if (result === 'invalid') {
    throw new ApiError(
      'UNAUTHENTICATED',
      `The notification is not from store=${notification.store}`,
    );
  }

  const subscription = await refreshSubscription(context, result);
  if (subscription) await applyPlan(context, subscription.userId);
}

export function registerPurchaseRoutes(server: FastifyInstance, context: ServerContext): void {
  const { billingProvider, clock } = context;

  registerEndpoint(server, endpoints.verifyPurchase, async ({ body, userId, runTransaction }) => {
    await requireSignedInDevice(runTransaction);
    await consumeRateLimit(context, VERIFICATION_RATE_LIMIT, userId);

    const key = await billingProvider.verifyReceipt(body);
    const subscription = key && (await refreshSubscription(context, key, userId));
    if (!subscription) {
      throw new ApiError('INVALID_RECEIPT', `store=${body.store} did not issue this receipt`);
    }
    if (subscription.userId !== userId) {
      throw new ApiError('FORBIDDEN', `The subscription does not belong to userId=${userId}`);
    }

    await applyPlan(context, userId);
    const { plan } = await runTransaction((transaction) =>
      getAccount(transaction, userId, clock.getTime()),
    );
    return { isActive: subscription.isActive, plan };
  });

  registerEndpoint(server, endpoints.receiveAppStoreNotification, ({ body }) =>
    handleNotification(context, { store: 'appStore', payload: body.signedPayload }),
  );

  registerEndpoint(server, endpoints.receiveGooglePlayNotification, ({ body, request }) =>
    handleNotification(context, {
      store: 'googlePlay',
      payload: body.message.data,
      authorizationHeader: request.headers.authorization,
    }),
  );
}
