import { randomUUID } from 'node:crypto';

import {
  DEFAULT_LOOKBACK_DAYS,
  getBriefRange,
  type Brief,
  type BriefRequest,
} from '@care/domain/briefs/brief';
import type { Child } from '@care/domain/children/child';
import { planLimits } from '@care/domain/plans/plan';
import { getLocalDate } from '@care/domain/time/time-zones';

import { briefPrompt } from './prompts.ts';
import { findBrief, insertBrief, requireBriefAccess } from './queries.ts';
import type { ServerContext } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/api-error.ts';
import { createArchivedError } from '../../http/require-access.ts';
import type { UserScope } from '../../http/user-scope.ts';
import { buildExcerpt } from '../assistant/excerpt/build-excerpt.ts';
import type { ExcerptAppointment } from '../assistant/excerpt/event-section.ts';
import { runAiTask } from '../assistant/run-ai-task.ts';

function requireBriefPlan({ id, plan, archived }: Child): void {
  if (!planLimits[plan].hasBriefs) {
    throw new ApiError('PLAN_LIMIT_REACHED', `plan=${plan} does not include briefs`);
  }
  if (archived) throw createArchivedError(id);
}

async function getAppointment(
  transaction: Transaction,
  child: Child,
  eventId: string,
): Promise<ExcerptAppointment> {
  const event = await transaction
    .selectFrom('events')
    .select(['title', 'startAt', 'notes'])
    .where('childId', '=', child.id)
    .where('id', '=', eventId)
    .where('type', '=', 'appointment')
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (!event) {
    throw new ApiError('FORBIDDEN', `childId=${child.id} has no appointment eventId=${eventId}`);
  }
  const { title, startAt, notes } = event;
  return { title, date: getLocalDate(startAt, child.timeZone), notes };
}

export async function generateBrief(
  context: ServerContext,
  userScope: UserScope,
  childId: string,
  request: BriefRequest,
): Promise<Brief> {
  const now = context.clock.getTime();
  const scope = { childId, userId: userScope.userId };
  const briefId = request.briefId ?? randomUUID();
  const lookbackDays = request.lookbackDays ?? DEFAULT_LOOKBACK_DAYS;

  const storedBrief = await userScope.runTransaction(async (transaction) => {
    await requireBriefAccess(transaction, childId);
    return findBrief(transaction, { ...scope, briefId });
  });
  if (storedBrief) return storedBrief;

  return runAiTask(context, userScope, {
    childId,
    prompt: briefPrompt,
    loadInput: async (transaction, child) => {
      requireBriefPlan(child);
      const appointment = await getAppointment(transaction, child, request.eventId);
      const today = getLocalDate(now, child.timeZone);
      const endDate = appointment.date < today ? appointment.date : today;
      const range = getBriefRange({ lookbackDays, endDate });
      return {
        appointment,
        endDate,
        excerpt: await buildExcerpt(transaction, { child, now, range, appointment }),
        messages: [{ role: 'user' as const, content: 'Draft the brief.' }],
      };
    },
    findStoredResult: (transaction) => findBrief(transaction, { ...scope, briefId }),
    handleOutput: (transaction, { input: { appointment, endDate }, output }) =>
      insertBrief(transaction, scope, {
        id: briefId,
        eventId: request.eventId,
        eventTitle: appointment.title,
        eventDate: appointment.date,
        lookbackDays,
        endDate,
        content: output,
        createdAt: now.toISOString(),
      }),
  });
}
