import type { NotificationContent } from '@care/domain/notifications/notification-content';

import type { ServerJob } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { notifyUsers } from '../../notifications/notify-users.ts';

const ARCHIVE_NOTIFICATION: NotificationContent = {
  title: 'Your plan changed',
  body: 'Some records are now read-only. Nothing was deleted.',
  channel: 'updates',
  target: { route: '/plans', childId: null },
};

export const sendArchiveMailJob: ServerJob<{ userId: string }> = {
  name: 'sendArchiveMail',
  async run({ database, sendMail }, { userId }) {
    const owner = await database
      .selectFrom('users')
      .innerJoin('children', 'children.ownerId', 'users.id')
      .select('email')
      .where('users.id', '=', userId)
      .where('children.archived', '=', true)
      .where('children.deletedAt', 'is', null)
      .executeTakeFirst();
    if (!owner) return;

    await sendMail({
      to: owner.email,
      subject: 'Your Child Care Companion plan changed',
      text: [
        'Your plan now covers fewer children than you have added, so some records are read-only. Nobody can add notes or record doses in them.',
        'Nothing was deleted. You can still read and export everything, and dose reminders continue.',
        'To choose which children stay active, or to change your plan, open the app and go to More, then Plans.',
      ].join('\n\n'),
    });
  },
};

/** Queues a push notification and a mail. Neither names a child. */
export async function enqueueArchiveNotice(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await notifyUsers(transaction, [userId], ARCHIVE_NOTIFICATION);
  await enqueueJob(transaction, sendArchiveMailJob, { userId });
}
