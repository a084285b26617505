import { sql, type Transaction as KyselyTransaction } from 'kysely';

import type { Database, Tables } from './database.ts';
import { ApiError } from '../http/api-error.ts';

export type Transaction = KyselyTransaction<Tables>;

export type RunTransaction = <Result>(
  callback: (transaction: Transaction) => Promise<Result>,
) => Promise<Result>;

export interface Identity {
  userId: string;
  deviceId: string;
}

/** Runs `callback` under row-level security. Throws UNAUTHENTICATED if the device signed out. */
export function runUserTransaction<Result>(
  database: Database,
  { userId, deviceId }: Identity,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    const { rows } = await sql`
      select set_config('role', 'care_request', true), set_config('app.user_id', user_id::text, true)
      from devices where id = ${deviceId} and user_id = ${userId}
    `.execute(transaction);
    if (rows.length === 0) {
      throw new ApiError('UNAUTHENTICATED', `deviceId=${deviceId} is signed out`);
    }
    return callback(transaction);
  });
}

/** Sets the result of get_user_id() for a job or a command. Row-level security stays bypassed. */
export async function setTransactionUser(transaction: Transaction, userId: string): Promise<void> {
  await sql`select set_config('app.user_id', ${userId}, true)`.execute(transaction);
}
