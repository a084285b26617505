import { findRecord, type LocalRecord } from '../../database/records.ts';
import { useSelectedChild } from '../../session/account-context.ts';
import { useSession } from '../../session/session-context.ts';
import { useLocalQuery } from '../../session/use-local-query.ts';
import { useAction } from '../../ui/use-action.ts';

export interface ProposalState<SavedRecord = unknown> {
  status: 'loading' | 'unsaved' | 'saved' | 'discarded';
  savedRecord: SavedRecord | null;
  setIsDiscarded: (isDiscarded: boolean) => void;
}

/** A proposal is saved while a record has its id, whichever device saved it. */
export function useProposalState<Name extends 'notes' | 'doseLogs'>(
  collectionName: Name,
  id: string,
): ProposalState<LocalRecord<Name>> {
  const { database, invalidateTables } = useSession();
  const { id: childId } = useSelectedChild();

  const stateQuery = useLocalQuery({
    key: ['proposalState', childId, id],
    tables: [collectionName, 'discardedProposals'],
    runQuery: async () => {
      const savedRecord = await findRecord(database, collectionName, childId, id);
      if (savedRecord) return { status: 'saved', savedRecord } as const;

      const discardedRow = await database
        .selectFrom('discardedProposals')
        .select('id')
        .where('childId', '=', childId)
        .where('id', '=', id)
        .executeTakeFirst();
      return { status: discardedRow ? 'discarded' : 'unsaved', savedRecord } as const;
    },
  });

  const discardAction = useAction(async (isDiscarded: boolean) => {
    const statement = isDiscarded
      ? database.replaceInto('discardedProposals').values({ childId, id })
      : database
          .deleteFrom('discardedProposals')
          .where('childId', '=', childId)
          .where('id', '=', id);
    await statement.execute();
    await invalidateTables(['discardedProposals']);
  });

  return {
    status: 'loading',
    savedRecord: null,
    ...stateQuery.data,
    setIsDiscarded: discardAction.run,
  };
}
