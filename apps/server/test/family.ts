import { ApiUser } from '@care/dev-server/api-user';

/** Creates Dana, who owns the child Maya, and returns functions that add users. */
export async function createFamily(server, ownerOptions = {}) {
  const createUser = async (options = {}) =>
    new ApiUser(server.url, await server.createAccount(options));
  const owner = await createUser({ displayName: 'Dana', ...ownerOptions });
  const child = await owner.createChild({ name: 'Maya' });

  /** Areas that `rights` omits are `none`. */
  async function createMember(
    rights,
    { status, expiresAt, childId = child.id, ...accountOptions } = {},
  ) {
    const member = await createUser({ displayName: 'Sam', ...accountOptions });
    const membershipId = await server.addMembership({
      childId,
      userId: member.userId,
      inviteEmail: member.email,
      rights,
      status,
      expiresAt,
    });
    return Object.assign(member, { membershipId });
  }

  return { owner, child, createUser, createMember };
}
