// Run after a restore. Each device then sends its user's rows again, and pulls from the start.
import type { NotificationContent } from '@care/domain/notifications/notification-content';
import { sql } from 'kysely';

import { connectDatabase } from './connect-database.ts';
import { exitOnStartUpError } from '../configuration/start-up-error.ts';
import { notifyUsers } from '../notifications/notify-users.ts';

/** A closed app does not sync, and can hold the only record of a dose. */
const RESTORE_NOTIFICATION: NotificationContent = {
  title: 'Please open the app',
  body: 'We had a problem on our side. Until you open it, your circle may not see your recent doses and notes.',
  channel: 'updates',
  target: { route: '/', childId: null },
};

async function resetSyncEpoch(): Promise<void> {
  await using database = await connectDatabase();
  const syncEpoch = crypto.randomUUID();
  await sql`update collection_versions set backup_version = version`.execute(database);
  await sql`update sync_state set sync_epoch = ${syncEpoch}`.execute(database);
  const users = await database.selectFrom('users').select('id').execute();
  const userIds = users.map(({ id }) => id);
  await notifyUsers(database, userIds, RESTORE_NOTIFICATION);
  console.log(`Set syncEpoch=${syncEpoch}`);
}

await resetSyncEpoch().catch(exitOnStartUpError);
