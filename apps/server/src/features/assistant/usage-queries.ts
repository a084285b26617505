import { randomUUID } from 'node:crypto';

import { getQuotaMonth, getQuotaResetDate, type AiUsage } from '@care/domain/assistant/ai-usage';
import type { Child } from '@care/domain/children/child';
import { planLimits } from '@care/domain/plans/plan';
import { sql } from 'kysely';

import type { Database } from '../../database/database.ts';
import type { Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/api-error.ts';

/** One request of an owner's quota, held while the AI call is in progress. */
export interface AiReservation {
  id: string;
  childId: string;
  ownerId: string;
  month: string;
}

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
  { id: childId, ownerId, plan }: Child,
  now: Date,
): Promise<AiReservation> {
  const id = randomUUID();
  const month = getQuotaMonth(now);
  const { monthlyAiRequestCount } = planLimits[plan];
  const { rows } = await sql<{ isReserved: boolean }>`
    select reserve_ai_request(${childId}, ${month}, ${id}, ${now}, ${monthlyAiRequestCount}) as is_reserved
  `.execute(transaction);
  if (!rows[0]?.isReserved) {
    throw new ApiError(
      'AI_QUOTA_EXCEEDED',
      `plan=${plan} allows monthlyAiRequestCount=${monthlyAiRequestCount}`,
    );
  }
  return { id, childId, ownerId, month };
}

export async function countAiRequest(
  transaction: Transaction,
  { id, childId, month }: AiReservation,
): Promise<void> {
  await sql`select count_ai_request(${childId}, ${month}, ${id})`.execute(transaction);
}

/**
 * Does nothing after `countAiRequest`. Runs outside row-level security: the caller may have lost
 * access during the call.
 */
export async function releaseAiReservation(
  database: Database,
  { id, ownerId, month }: AiReservation,
): Promise<void> {
  await database
    .updateTable('aiUsage')
    .set({ reservations: sql`reservations - ${id}::text` })
    .where('userId', '=', ownerId)
    .where('month', '=', month)
    .where(sql<boolean>`reservations ? ${id}`)
    .execute();
}
