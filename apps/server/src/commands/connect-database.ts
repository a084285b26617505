import { configurationSchema, parseEnvironment } from '../configuration/configuration.ts';
import { createDatabase, type Database } from '../database/database.ts';
import { createPool } from '../database/pool.ts';
import { requireConnection } from '../database/require-connection.ts';

/** Needs only DATABASE_URL, so a command also runs without the server's other settings. */
export async function connectDatabase(): Promise<Database> {
  const schema = configurationSchema.pick(['DATABASE_URL']);
  const { DATABASE_URL } = await parseEnvironment(schema, process.env);
  await requireConnection(DATABASE_URL);
  return createDatabase(createPool(DATABASE_URL));
}
