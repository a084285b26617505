// Run after a restore. Each device then sends its user's rows again, and pulls from the start.
import { sql } from 'kysely';

import { connectDatabase } from './connect-database.ts';
import { exitOnStartUpError } from '../configuration/start-up-error.ts';

async function resetSyncEpoch(): Promise<void> {
  await using database = await connectDatabase();
  const syncEpoch = crypto.randomUUID();
  await sql`update sync_state set sync_epoch = ${syncEpoch}`.execute(database);
  console.log(`Set syncEpoch=${syncEpoch}`);
}

await resetSyncEpoch().catch(exitOnStartUpError);
