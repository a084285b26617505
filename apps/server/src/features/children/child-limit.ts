import { planLimits } from '@care/domain/plans/plan';

import type { Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/api-error.ts';
import { getAccount } from '../account/queries.ts';

export async function requireChildCountWithinPlan(
  transaction: Transaction,
  { userId, childCount, now }: { userId: string; childCount: number; now: Date },
): Promise<void> {
  const { plan } = await getAccount(transaction, userId, now);
  const maximumCount = planLimits[plan].childCount;
  if (childCount > maximumCount) {
    throw new ApiError('PLAN_LIMIT_REACHED', `plan=${plan} allows childCount=${maximumCount}`);
  }
}
