import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import type {
  CheckedMedication,
  InteractionCheck,
} from '@care/domain/interactions/interaction-check';
import type { InteractionFlag } from '@care/domain/interactions/interaction-flag';
import { getLocalDate } from '@care/domain/time/time-zones';
import { sql } from 'kysely';

import type { Transaction } from '../../database/transaction.ts';
import { reserveVersions } from '../../sync/versions.ts';

/** One check of one child. `userId` is recorded as the author of the rows. */
export interface CheckScope {
  transaction: Transaction;
  childId: string;
  timeZone: string;
  userId: string;
  now: Date;
}

type FlagFields = Pick<
  InteractionFlag,
  'medicationId' | 'otherMedicationId' | 'severity' | 'summary'
>;

function buildCommonFields({
  childId,
  userId,
  now,
}: CheckScope): Omit<InteractionFlag, 'id' | keyof FlagFields> {
  const checkedAt = now.toISOString();
  return {
    childId,
    authorId: userId,
    updatedBy: userId,
    checkedAt,
    updatedAt: checkedAt,
    deletedAt: null,
  };
}

function getFlagKey({ medicationId, otherMedicationId, severity, summary }: FlagFields): string {
  return [medicationId, otherMedicationId, severity, summary].join();
}

/** Makes `flags` the child's only flags, and returns their ids. An unchanged flag keeps its row. */
export async function replaceFlags(scope: CheckScope, flags: FlagFields[]): Promise<string[]> {
  const { transaction, childId } = scope;
  const commonFields = buildCommonFields(scope);
  const storedFlags = await transaction
    .selectFrom('interactionFlags')
    .select(['id', 'medicationId', 'otherMedicationId', 'severity', 'summary'])
    .where('childId', '=', childId)
    .where('deletedAt', 'is', null)
    .execute();

  const keys = new Set(flags.map(getFlagKey));
  const storedKeys = new Set(storedFlags.map(getFlagKey));
  const unchangedFlags = storedFlags.filter((flag) => keys.has(getFlagKey(flag)));
  const deletedFlags = storedFlags
    .filter((flag) => !keys.has(getFlagKey(flag)))
    .map((flag) => ({ ...flag, ...commonFields, deletedAt: commonFields.updatedAt }));
  const newFlags = flags
    .filter((flag) => !storedKeys.has(getFlagKey(flag)))
    .map((flag) => ({ ...flag, ...commonFields, id: randomUUID() }));

  const changedFlags = [...deletedFlags, ...newFlags];
  if (changedFlags.length > 0) {
    const key = { childId, collectionName: 'interactionFlags' } as const;
    const firstVersion = await reserveVersions(transaction, key, changedFlags.length);
    await transaction
      .insertInto('interactionFlags')
      .values(changedFlags.map((flag, index) => ({ ...flag, version: firstVersion + index })))
      .onConflict((conflict) =>
        conflict.columns(['childId', 'id']).doUpdateSet((expression) => ({
          updatedBy: expression.ref('excluded.updatedBy'),
          updatedAt: expression.ref('excluded.updatedAt'),
          deletedAt: expression.ref('excluded.deletedAt'),
          version: expression.ref('excluded.version'),
        })),
      )
      .execute();
  }
  return [...unchangedFlags, ...newFlags].map(({ id }) => id).sort();
}

/**
 * Stores the check unless the same one was stored today, and returns whether it did. Devices check
 * after a sync and sync after a write, so writing every check would never end.
 */
export async function storeCheck(
  scope: CheckScope,
  { checkedMedications, flagIds }: Pick<InteractionCheck, 'checkedMedications' | 'flagIds'>,
): Promise<boolean> {
  const { transaction, childId, timeZone, now } = scope;
  const storedCheck = await transaction
    .selectFrom('interactionChecks')
    .select(['checkedMedications', 'flagIds', 'checkedAt'])
    .where('childId', '=', childId)
    .executeTakeFirst();
  if (
    storedCheck &&
    getLocalDate(storedCheck.checkedAt, timeZone) === getLocalDate(now, timeZone) &&
    isDeepStrictEqual(storedCheck.checkedMedications, checkedMedications) &&
    isDeepStrictEqual(storedCheck.flagIds, flagIds)
  ) {
    return false;
  }

  const commonFields = buildCommonFields(scope);
  const { checkedAt, updatedAt, updatedBy } = commonFields;
  const key = { childId, collectionName: 'interactionChecks' } as const;
  const fields = {
    checkedMedications: sql<CheckedMedication[]>`${JSON.stringify(checkedMedications)}`,
    flagIds,
    version: await reserveVersions(transaction, key, 1),
  };
  await transaction
    .insertInto('interactionChecks')
    .values({ ...commonFields, ...fields, id: childId })
    .onConflict((conflict) =>
      conflict
        .columns(['childId', 'id'])
        .doUpdateSet({ ...fields, checkedAt, updatedAt, updatedBy }),
    )
    .execute();
  return true;
}
