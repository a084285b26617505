import { CompiledQuery, sql, type Transaction as KyselyTransaction } from 'kysely';

import type { Database, Tables } from './database.ts';
import type { ChildAccess } from './tables/children.ts';
import { ApiError } from '../http/api-error.ts';

export type Transaction = KyselyTransaction<Tables>;

export type RunTransaction = <Result>(
  callback: (transaction: Transaction) => Promise<Result>,
) => Promise<Result>;

export interface Identity {
  userId: string;
  deviceId: string;
}

/** Its parameters are deviceId and userId. It returns no row if the device has signed out. */
const SET_ROLE_STATEMENT = `
  select set_config('role', 'care_request', true), set_config('app.user_id', user_id::text, true)
  from devices where id = $1 and user_id = $2
`;

/** Its third parameter is childId. The columns are null if the user has no access. */
const SET_ROLE_AND_GET_ACCESS_STATEMENT = `
  select access.*
  from (${SET_ROLE_STATEMENT}) as device left join get_child_access($3) as access on true
`;

function createSignedOutError(deviceId: string): ApiError {
  return new ApiError('UNAUTHENTICATED', `deviceId=${deviceId} is signed out`);
}

/** Runs `callback` under row-level security. Throws UNAUTHENTICATED if the device signed out. */
export function runUserTransaction<Result>(
  database: Database,
  { userId, deviceId }: Identity,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    const { rows } = await transaction.executeQuery(
      CompiledQuery.raw(SET_ROLE_STATEMENT, [deviceId, userId]),
    );
    if (rows.length === 0) throw createSignedOutError(deviceId);
    return callback(transaction);
  });
}

/** Like `runUserTransaction`, and reads the user's access to `childId` in the same round trip. */
export function runUserTransactionWithAccess<Result>(
  database: Database,
  { userId, deviceId, childId }: Identity & { childId: string },
  callback: (transaction: Transaction, access: ChildAccess | undefined) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    const { rows } = await transaction.executeQuery<ChildAccess | { childId: null }>(
      CompiledQuery.raw(SET_ROLE_AND_GET_ACCESS_STATEMENT, [deviceId, userId, childId]),
    );
    const [row] = rows;
    if (!row) throw createSignedOutError(deviceId);
    return callback(transaction, row.childId === null ? undefined : row);
  });
}

/** Sets the result of get_user_id() for a job or a command. Row-level security stays bypassed. */
export async function setTransactionUser(transaction: Transaction, userId: string): Promise<void> {
  await sql`select set_config('app.user_id', ${userId}, true)`.execute(transaction);
}
