// Each erasure is logged, so that the operator can repeat it after restoring a backup.
import { sql } from 'kysely';

import type { ServerJob } from '../../context.ts';
import { enqueueJob } from '../../jobs/job.ts';

export const eraseChildJob: ServerJob<{ childId: string }> = {
  name: 'eraseChild',
  // The row is the only reference to the files, so its deletion commits after theirs.
  run: ({ database, fileStore, logger }, { childId }) =>
    database.transaction().execute(async (transaction) => {
      const child = await transaction
        .deleteFrom('children')
        .where('id', '=', childId)
        .where('deletedAt', 'is not', null)
        .returning('id')
        .executeTakeFirst();
      if (!child) return;

      await fileStore.deleteChildDirectory(childId);
      logger.info({ childId }, 'Erased a child');
    }),
};

export const eraseAccountJob: ServerJob<{ userId: string }> = {
  name: 'eraseAccount',
  async run(context, { userId }) {
    const { database, logger } = context;
    const user = await database
      .selectFrom('users')
      .select('deletedAt')
      .where('id', '=', userId)
      .executeTakeFirst();
    if (!user?.deletedAt) return;

    // The update covers a child whose creation overlapped the deletion request.
    const children = await database
      .updateTable('children')
      .set({ deletedAt: user.deletedAt })
      .where('ownerId', '=', userId)
      .returning('id as childId')
      .execute();
    for (const child of children) await eraseChildJob.run(context, child);

    await database.transaction().execute(async (transaction) => {
      // Clearing the user's authorship scans every collection: an index would slow each write.
      await sql`set local statement_timeout = '1h'`.execute(transaction);
      await transaction.deleteFrom('users').where('id', '=', userId).execute();
    });
    logger.info({ userId }, 'Erased an account');
  },
};

/** Covers an erasure that used up its retries, and a child that the operator deleted in SQL. */
export const enqueueErasuresJob: ServerJob = {
  name: 'enqueueErasures',
  cronSchedule: '7 7 * * *',
  async run({ database }) {
    const users = await database
      .selectFrom('users')
      .select('id as userId')
      .where('deletedAt', 'is not', null)
      .execute();
    for (const user of users) await enqueueJob(database, eraseAccountJob, user);

    const children = await database
      .selectFrom('children')
      .select('id as childId')
      .where('deletedAt', 'is not', null)
      .execute();
    for (const child of children) await enqueueJob(database, eraseChildJob, child);
  },
};
