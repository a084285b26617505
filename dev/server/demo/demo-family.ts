import type { Child } from '@care/domain/children/child';
import { presetRights } from '@care/domain/memberships/presets';
import { OWNER_RIGHTS, type Rights } from '@care/domain/memberships/rights';
import type { BaseRecord } from '@care/domain/sync/record';
import { addDays } from '@care/domain/time/dates';
import { getLocalDate, ONTARIO_TIME_ZONE } from '@care/domain/time/time-zones';
import type { ServerContext } from '@care/server/context';
import { en, Faker } from '@faker-js/faker';

import { addMembership, createAccount, type AccountOptions } from '../accounts.ts';
import { ApiUser } from '../api-user.ts';

export const DEMO_OWNER_EMAIL = 'dana@example.com';

export interface DemoFamily {
  context: ServerContext;
  /** Seeded, so every run on one date creates the same records. */
  faker: Faker;
  now: Date;
  today: string;
  /** Dana, on the Core plan. */
  owner: ApiUser;
  /** Sam, with every right for both children. */
  otherParent: ApiUser;
  /** Rose, who writes notes and records doses for `child`. */
  caregiver: ApiUser;
  /** Maya, 8, with a year of records. */
  child: Child;
  /** Theo, 5, with no records. */
  sibling: Child;
}

export function createRecordFields({ faker, now }: DemoFamily): BaseRecord {
  return { id: faker.string.uuid(), updatedAt: now.toISOString(), deletedAt: null };
}

export async function createDemoFamily(
  context: ServerContext,
  serverUrl: string,
): Promise<DemoFamily> {
  const now = context.clock.getTime();
  const today = getLocalDate(now, ONTARIO_TIME_ZONE);
  const createUser = async (options: AccountOptions): Promise<ApiUser> =>
    new ApiUser(serverUrl, await createAccount(context, options));
  const addMember = (
    { id }: Child,
    { userId, email }: ApiUser,
    rights: Partial<Rights>,
  ): Promise<string> => addMembership(context, { childId: id, userId, inviteEmail: email, rights });

  const owner = await createUser({ email: DEMO_OWNER_EMAIL, displayName: 'Dana', plan: 'core' });
  const otherParent = await createUser({ email: 'sam@example.com', displayName: 'Sam' });
  const caregiver = await createUser({ email: 'rose@example.com', displayName: 'Grandma Rose' });

  const child = await owner.createChild({
    name: 'Maya',
    birthDate: addDays(today, -3050),
    diagnoses: ['Autism', 'ADHD'],
    school: 'Maple Grove Public School',
    notes: 'Loves trains and drawing maps. Needs a five-minute warning before a change.',
  });
  const sibling = await owner.createChild({ name: 'Theo', birthDate: addDays(today, -1900) });

  await addMember(child, otherParent, OWNER_RIGHTS);
  await addMember(sibling, otherParent, OWNER_RIGHTS);
  await addMember(child, caregiver, presetRights.caregiver);

  const faker = new Faker({ locale: en, seed: 2027 });
  return { context, faker, now, today, owner, otherParent, caregiver, child, sibling };
}
