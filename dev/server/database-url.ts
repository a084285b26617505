import { createPool } from '@care/server/database/pool';

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? 'postgres://care:care@localhost:5432/care';
}

/** Exits with instructions if PostgreSQL does not accept a connection to `databaseUrl`. */
export async function requireDatabase(databaseUrl: string): Promise<void> {
  const pool = createPool(databaseUrl);
  try {
    await pool.query('select 1');
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.error(
      `Cannot connect to PostgreSQL (${message || code}). Start it and create the role and ` +
        'database as the README shows, or set DATABASE_URL.',
    );
    process.exit(1);
  } finally {
    await pool.end();
  }
}
