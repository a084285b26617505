import type { NotificationContent } from '@care/domain/notifications/notification-content';

import type { Transaction } from '../../database/transaction.ts';
import { notifyUsers } from '../../notifications/notify-users.ts';
import { listMemberships } from '../memberships/queries.ts';

/** Names no child, because the queued notification can outlast the erasure. */
const DELETION_NOTIFICATION: NotificationContent = {
  title: 'Access removed',
  body: 'A record that was shared with you was deleted. Its dose reminders will stop.',
  channel: 'updates',
  target: { route: '/', childId: null },
};

/** Without this, a member whose app stays closed would stop getting reminders without knowing. */
export async function notifyMembersOfDeletion(
  transaction: Transaction,
  childIds: string[],
): Promise<void> {
  const memberIds: string[] = [];
  for (const childId of childIds) {
    const memberships = await listMemberships(transaction, childId);
    memberIds.push(...memberships.flatMap(({ userId }) => userId ?? []));
  }
  await notifyUsers(transaction, memberIds, DELETION_NOTIFICATION);
}
