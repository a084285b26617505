import { OWNER_RIGHTS } from '@care/domain/memberships/rights';

const VIEW_RIGHTS = {
  notes: 'view',
  meds: 'view',
  calendar: 'view',
  vault: 'view',
  insights: 'view',
  profile: 'view',
};

/** Returns one user for each relation to `child`. The non-member owns another child. */
export async function createAccessRoles({ owner, createUser, createMember }) {
  const nonMember = await createUser();
  await nonMember.createChild({ name: 'Noor' });

  return {
    owner,
    edit: await createMember(OWNER_RIGHTS),
    view: await createMember(VIEW_RIGHTS),
    none: await createMember({}),
    pending: await createMember(OWNER_RIGHTS, { status: 'pending' }),
    revoked: await createMember(OWNER_RIGHTS, { status: 'revoked' }),
    expired: await createMember(OWNER_RIGHTS, { expiresAt: '2020-01-01T00:00:00Z' }),
    nonMember,
  };
}
