import { refreshChildCheck } from './child-check.ts';
import type { ServerJob } from '../../context.ts';
import { setTransactionUser } from '../../database/transaction.ts';

export const checkInteractionsJob: ServerJob<{ childId: string }> = {
  name: 'checkInteractions',
  async run({ database, interactionChecker, clock, changePublisher }, { childId }) {
    const check = await database.transaction().execute(async (transaction) => {
      const child = await transaction
        .selectFrom('children')
        .select(['ownerId', 'timeZone'])
        .where('id', '=', childId)
        .where('archived', '=', false)
        .where('deletedAt', 'is', null)
        .executeTakeFirst();
      if (!child) return null;

      // Reserving versions requires a user with meds:edit, so the job writes as the owner.
      await setTransactionUser(transaction, child.ownerId);
      return refreshChildCheck(interactionChecker, {
        transaction,
        childId,
        timeZone: child.timeZone,
        userId: child.ownerId,
        now: clock.getTime(),
      });
    });

    if (check?.hasChanges) await changePublisher.publishChildChange(childId, 'interactionFlags');
  },
};
