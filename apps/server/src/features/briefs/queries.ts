import { briefContentSchema, type Brief, type BriefContent } from '@care/domain/briefs/brief';
import { mergeContent, type Edit } from '@care/domain/briefs/merge-content';
import { validateInput } from '@care/domain/validation/validate-input';
import type { SelectQueryBuilder } from 'kysely';

import type { Tables } from '../../database/database.ts';
import type { Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/api-error.ts';
import { requireAccess } from '../../http/require-access.ts';

const MAXIMUM_BRIEF_COUNT = 500;

/** One user's briefs about one child. */
interface BriefScope {
  childId: string;
  userId: string;
}

type BriefKey = BriefScope & { briefId: string };

export async function requireBriefAccess(transaction: Transaction, childId: string): Promise<void> {
  await requireAccess(transaction, { childId, area: 'assistant', level: 'use' });
  await requireAccess(transaction, { childId, area: 'calendar', level: 'view' });
}

function selectBriefs(
  transaction: Transaction,
  { childId, userId }: BriefScope,
): SelectQueryBuilder<Tables, 'briefs', Brief> {
  return transaction
    .selectFrom('briefs')
    .select(['id', 'eventId', 'eventTitle', 'eventDate', 'lookbackDays', 'endDate'])
    .select(['content', 'version', 'createdAt'])
    .where('childId', '=', childId)
    .where('userId', '=', userId);
}

/** Newest first. */
export function listBriefs(transaction: Transaction, scope: BriefScope): Promise<Brief[]> {
  return selectBriefs(transaction, scope)
    .orderBy('createdAt', 'desc')
    .limit(MAXIMUM_BRIEF_COUNT)
    .execute();
}

export function findBrief(transaction: Transaction, key: BriefKey): Promise<Brief | undefined> {
  return selectBriefs(transaction, key).where('id', '=', key.briefId).executeTakeFirst();
}

export async function insertBrief(
  transaction: Transaction,
  scope: BriefScope,
  brief: Omit<Brief, 'version'>,
): Promise<Brief> {
  await transaction
    .insertInto('briefs')
    .values({ ...brief, ...scope, content: JSON.stringify(brief.content) })
    .execute();
  return selectBriefs(transaction, scope).where('id', '=', brief.id).executeTakeFirstOrThrow();
}

/** Merges `edit` with what the author's other devices have saved since `edit.base`. */
export async function updateBrief(
  transaction: Transaction,
  { briefId, ...scope }: BriefKey,
  edit: Edit<BriefContent>,
): Promise<Brief> {
  const brief = await selectBriefs(transaction, scope)
    .where('id', '=', briefId)
    .forUpdate()
    .executeTakeFirst();
  if (!brief) throw new ApiError('FORBIDDEN', `userId=${scope.userId} has no briefId=${briefId}`);

  const content = mergeContent(brief.content, edit);
  if (!validateInput(briefContentSchema, content).isValid) {
    throw new ApiError('INVALID_REQUEST', `A merged section of briefId=${briefId} is too long`);
  }

  const version = brief.version + 1;
  await transaction
    .updateTable('briefs')
    .set({ content: JSON.stringify(content), version })
    .where((expression) => expression.and({ ...scope, id: briefId }))
    .execute();
  return { ...brief, content, version };
}

export async function deleteBrief(
  transaction: Transaction,
  { briefId, ...scope }: BriefKey,
): Promise<void> {
  await transaction
    .deleteFrom('briefs')
    .where((expression) => expression.and({ ...scope, id: briefId }))
    .execute();
}
