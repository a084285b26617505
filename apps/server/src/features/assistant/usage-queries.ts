import { getQuotaMonth, getQuotaResetDate, type AiUsage } from '@care/domain/assistant/ai-usage';
import type { Child } from '@care/domain/children/child';
import { planLimits } from '@care/domain/plans/plan';
import { sql } from 'kysely';

import type { Database } from '../../database/database.ts';
import type { Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/api-error.ts';

/** `plan` is the owner's plan in effect. */
export async function getAiUsage(
  transaction: Transaction,
  { ownerId, plan }: Pick<Child, 'ownerId' | 'plan'>,
  now: Date,
): Promise<AiUsage> {
  const usage = await transaction
    .selectFrom('aiUsage')
    .select('requests')
    .where('userId', '=', ownerId)
    .where('month', '=', getQuotaMonth(now))
    .executeTakeFirst();
  return {
    requestCount: usage?.requests ?? 0,
    maximumRequestCount: planLimits[plan].monthlyAiRequestCount,
    resetDate: getQuotaResetDate(now),
  };
}

/** Throws AI_QUOTA_EXCEEDED if the owner's quota for the month of `now` is used up. */
export async function reserveAiRequest(
  transaction: Transaction,
  child: Child,
  now: Date,
): Promise<void> {
  const { monthlyAiRequestCount } = planLimits[child.plan];
  const { rows } = await sql<{ isReserved: boolean }>`
    select reserve_ai_request(${child.id}, ${getQuotaMonth(now)}, ${monthlyAiRequestCount}) as is_reserved
  `.execute(transaction);
  if (!rows[0]?.isReserved) {
    throw new ApiError(
      'AI_QUOTA_EXCEEDED',
      `plan=${child.plan} allows monthlyAiRequestCount=${monthlyAiRequestCount}`,
    );
  }
}

/** Runs outside row-level security: the caller may have lost access since `reservedAt`. */
export async function refundAiRequest(
  database: Database,
  ownerId: string,
  reservedAt: Date,
): Promise<void> {
  await database
    .updateTable('aiUsage')
    .set((expression) => ({ requests: expression('requests', '-', 1) }))
    .where('userId', '=', ownerId)
    .where('month', '=', getQuotaMonth(reservedAt))
    .execute();
}
