import { isNarrativeInPlan, type Narrative } from '@care/domain/briefs/narrative';
import { MINIMUM_NOTE_COUNT } from '@care/domain/insights/note-insights';
import type { DateRange } from '@care/domain/time/dates';
import { getLocalDate } from '@care/domain/time/time-zones';

import { narrativePrompt } from './prompts.ts';
import type { ServerContext } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/api-error.ts';
import { requireAccess } from '../../http/require-access.ts';
import type { UserScope } from '../../http/user-scope.ts';
import { buildExcerpt } from '../assistant/excerpt/build-excerpt.ts';
import { runAiTask } from '../assistant/run-ai-task.ts';

async function requireMinimumNoteCount(
  transaction: Transaction,
  childId: string,
  { startDate, endDate }: DateRange,
): Promise<void> {
  const notes = await transaction
    .selectFrom('notes')
    .select('id')
    .where('childId', '=', childId)
    .where('deletedAt', 'is', null)
    .where((expression) => expression.between('occurredDate', startDate, endDate))
    .limit(MINIMUM_NOTE_COUNT)
    .execute();
  if (notes.length < MINIMUM_NOTE_COUNT) {
    throw new ApiError(
      'INVALID_REQUEST',
      `Fewer than ${MINIMUM_NOTE_COUNT} notes from startDate=${startDate} to endDate=${endDate}`,
    );
  }
}

/** The server does not store the result. */
export async function generateNarrative(
  context: ServerContext,
  userScope: UserScope,
  childId: string,
  range: DateRange,
): Promise<Narrative> {
  const now = context.clock.getTime();
  await userScope.runTransaction(async (transaction) => {
    await requireAccess(transaction, { childId, area: 'insights', level: 'view' });
    await requireAccess(transaction, { childId, area: 'notes', level: 'view' });
  });

  return runAiTask(context, userScope, {
    childId,
    prompt: narrativePrompt,
    loadInput: async (transaction, child) => {
      if (!isNarrativeInPlan(range, child.plan, getLocalDate(now, child.timeZone))) {
        throw new ApiError(
          'PLAN_LIMIT_REACHED',
          `plan=${child.plan} does not include insights from startDate=${range.startDate}`,
        );
      }
      await requireMinimumNoteCount(transaction, childId, range);
      return {
        excerpt: await buildExcerpt(transaction, { child, now, range }),
        messages: [{ role: 'user' as const, content: 'Summarize the period.' }],
      };
    },
    handleOutput: (_transaction, { output }) => ({
      text: output.text,
      createdAt: now.toISOString(),
    }),
  });
}
