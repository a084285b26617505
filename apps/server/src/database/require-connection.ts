import { createPool } from './pool.ts';
import { StartUpError } from '../configuration/start-up-error.ts';

/** Throws a StartUpError unless PostgreSQL accepts a connection to `databaseUrl`. */
export async function requireConnection(databaseUrl: string): Promise<void> {
  const pool = createPool(databaseUrl);
  try {
    await pool.query('select 1');
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartUpError(
      `Cannot connect to PostgreSQL (${message || code}). Check that it is running, and that ` +
        'the role and database of DATABASE_URL exist, as the README shows.',
    );
  } finally {
    await pool.end();
  }
}
