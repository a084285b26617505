// Run after a restore. Each device then sends its user's rows again, and pulls from the start.
import { sql } from 'kysely';

import { configurationSchema, parseEnvironment } from '../configuration/configuration.ts';
import { exitOnStartUpError } from '../configuration/start-up-error.ts';
import { createDatabase } from '../database/database.ts';
import { createPool } from '../database/pool.ts';
import { requireConnection } from '../database/require-connection.ts';

async function resetSyncEpoch(): Promise<void> {
  const schema = configurationSchema.pick(['DATABASE_URL']);
  const { DATABASE_URL } = await parseEnvironment(schema, process.env);
  await requireConnection(DATABASE_URL);

  await using database = createDatabase(createPool(DATABASE_URL));
  const syncEpoch = crypto.randomUUID();
  await sql`update sync_state set sync_epoch = ${syncEpoch}`.execute(database);
  console.log(`Set syncEpoch=${syncEpoch}`);
}

await resetSyncEpoch().catch(exitOnStartUpError);
