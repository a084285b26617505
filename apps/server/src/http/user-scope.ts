import type { Area } from '@care/domain/memberships/rights';

import { assertAccess, type AccessRequirement } from './require-access.ts';
import type { Database } from '../database/database.ts';
import type { ChildAccess } from '../database/tables/children.ts';
import {
  runUserTransaction,
  runUserTransactionWithAccess,
  type Identity,
  type RunTransaction,
  type Transaction,
} from '../database/transaction.ts';

export interface UserScope extends Identity {
  runTransaction: RunTransaction;
  /** Equals `runTransaction` with `requireAccess` first, and saves a round trip to PostgreSQL. */
  runChildTransaction: <Key extends Area, Result>(
    requirement: AccessRequirement<Key>,
    callback: (transaction: Transaction, access: ChildAccess) => Promise<Result>,
  ) => Promise<Result>;
}

export function createUserScope(database: Database, { userId, deviceId }: Identity): UserScope {
  return {
    userId,
    deviceId,
    runTransaction: (callback) => runUserTransaction(database, { userId, deviceId }, callback),
    runChildTransaction: (requirement, callback) =>
      runUserTransactionWithAccess(
        database,
        { userId, deviceId, childId: requirement.childId },
        (transaction, access) => {
          assertAccess(access, requirement);
          return callback(transaction, access);
        },
      ),
  };
}

/** For a handler that acts outside `runTransaction`, which otherwise makes this check. */
export async function requireSignedInDevice(runTransaction: RunTransaction): Promise<void> {
  await runTransaction(() => Promise.resolve());
}
