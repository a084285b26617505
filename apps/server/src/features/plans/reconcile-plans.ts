import { addMilliseconds, DAY_MS, MINUTE_MS } from '@care/domain/time/durations';

import { applyPlan } from './apply-plan.ts';
import type { SubscriptionKey } from './billing-provider.ts';
import { refreshSubscription } from './refresh-subscription.ts';
import type { ServerJob } from '../../context.ts';
import type { Database } from '../../database/database.ts';

const REFRESH_BEFORE_EXPIRY_MS = 10 * MINUTE_MS;
const REFRESH_AFTER_EXPIRY_MS = 3 * DAY_MS;
const MAXIMUM_VERIFICATION_AGE_MS = 7 * DAY_MS;
/** Bounds the duration of a run in which every store request times out. */
const MAXIMUM_REFRESH_COUNT = 50;

function listSubscriptionsToRefresh(database: Database, now: Date): Promise<SubscriptionKey[]> {
  const getOffsetInstant = (offsetMs: number): string =>
    addMilliseconds(now, offsetMs).toISOString();
  return database
    .selectFrom('subscriptions')
    .select(['store', 'subscriptionId'])
    .where('expiresAt', '>', getOffsetInstant(-REFRESH_AFTER_EXPIRY_MS))
    .where((expression) =>
      expression.or([
        expression('expiresAt', '<', getOffsetInstant(REFRESH_BEFORE_EXPIRY_MS)),
        expression('verifiedAt', '<', getOffsetInstant(-MAXIMUM_VERIFICATION_AGE_MS)),
      ]),
    )
    .orderBy('expiresAt')
    .limit(MAXIMUM_REFRESH_COUNT)
    .execute();
}

/** Recovers renewals and refunds whose notifications were lost, then ends the expired plans. */
export const reconcilePlansJob: ServerJob = {
  name: 'reconcilePlans',
  cronSchedule: '*/5 * * * *',
  async run(context) {
    const { database, clock, logger } = context;

    for (const key of await listSubscriptionsToRefresh(database, clock.getTime())) {
      try {
        await refreshSubscription(context, key);
      } catch (error) {
        logger.error({ err: error, store: key.store }, 'Subscription refresh failed');
      }
    }

    const expiredUsers = await database
      .selectFrom('users')
      .select('id')
      .where('planExpiresAt', '<=', clock.getTime().toISOString())
      .execute();
    for (const { id } of expiredUsers) await applyPlan(context, id);
  },
};
