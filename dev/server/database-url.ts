import { exitOnStartUpError } from '@care/server/configuration/start-up-error';
import { requireConnection } from '@care/server/database/require-connection';

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? 'postgres://care:care@localhost:5432/care';
}

/** Exits with instructions if PostgreSQL does not accept a connection to `databaseUrl`. */
export function requireDatabase(databaseUrl: string): Promise<void> {
  return requireConnection(databaseUrl).catch(exitOnStartUpError);
}
