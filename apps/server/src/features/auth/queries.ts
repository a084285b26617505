import type { Eligibility } from '@care/domain/auth/eligibility';

import type { Database } from '../../database/database.ts';

/** Returns the user's id. An existing user keeps the stored `birthDate` and `region`. */
export async function findOrCreateUser(
  database: Database,
  { email, birthDate, region }: Eligibility & { email: string },
  now: Date,
): Promise<string> {
  const { id } = await database
    .insertInto('users')
    .values({ email, birthDate, region, createdAt: now.toISOString() })
    // "do nothing" would return no row for an existing user.
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
