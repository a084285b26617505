import type { Database } from '../database/database.ts';
import { runUserTransaction, type Identity, type RunTransaction } from '../database/transaction.ts';

export interface UserScope extends Identity {
  runTransaction: RunTransaction;
}

export function createUserScope(database: Database, { userId, deviceId }: Identity): UserScope {
  return {
    userId,
    deviceId,
    runTransaction: (callback) => runUserTransaction(database, { userId, deviceId }, callback),
  };
}

/** For a handler that acts outside `runTransaction`, which otherwise makes this check. */
export async function requireSignedInDevice(runTransaction: RunTransaction): Promise<void> {
  await runTransaction(() => Promise.resolve());
}
