import { describe, expect, test } from 'vitest';

import { createPolicyContext } from '../../test/policy-context.ts';

const ACTIVE_ROLES = ['owner', 'edit', 'view', 'none'];

/** Returns a row without `returning id`, which would also need the right to select. */
function buildAuditInsert(columns, values) {
  return `with inserted as (insert into audit_events (child_id, ${columns}) values ($1, ${values})) select`;
}

describe.each([
  {
    tableName: 'children',
    cases: [
      ['select from children where id = $1', ACTIVE_ROLES],
      ['select from accessible_children where id = $1', ACTIVE_ROLES],
      ["update children set name = 'Theo' where id = $1 returning id", ['owner']],
      ['update children set owner_id = get_user_id() where id = $1 returning id', []],
      ['update children set archived = false where id = $1 returning id', []],
      ['delete from children where id = $1 returning id', []],
    ],
  },
  {
    tableName: 'child_profiles',
    cases: [
      ['select from child_profiles where child_id = $1', ['owner', 'edit', 'view']],
      ["update child_profiles set school = 'Elm' where child_id = $1 returning school", ['owner']],
      ['delete from child_profiles where child_id = $1 returning child_id', []],
    ],
  },
  {
    tableName: 'memberships',
    cases: [
      ['select from memberships where child_id = $1 and user_id <> get_user_id()', ['owner']],
      ["select from memberships where child_id = $1 and status = 'pending'", ['owner']],
      ['select from received_invitations where child_id = $1', ['pending']],
      [
        `with inserted as (
           insert into memberships (child_id, invite_email, rights, invited_at)
           values ($1, gen_random_uuid(), '{}', now())
         ) select`,
        ['owner'],
      ],
      [
        `update memberships set rights = rights || '{"vault": "edit"}'
         where child_id = $1 returning id`,
        ['owner'],
      ],
      ['update memberships set expires_at = null where child_id = $1 returning id', ['owner']],
      ["update memberships set status = 'active' where child_id = $1 returning id", []],
      ['update memberships set user_id = get_user_id() where child_id = $1 returning id', []],
      ['update memberships set invite_email = id where child_id = $1 returning id', []],
      ['update memberships set child_id = $1 returning id', []],
      ['delete from memberships where child_id = $1 returning id', []],
    ],
  },
  {
    tableName: 'audit_events',
    cases: [
      ['select from audit_events where child_id = $1', ['owner']],
      [buildAuditInsert('action', "'aiRequested'"), ACTIVE_ROLES],
      [buildAuditInsert('action', "'rightsChanged'"), ['owner']],
      [buildAuditInsert('action, actor_id', "'aiRequested', null"), []],
      [buildAuditInsert('action, created_at', "'aiRequested', '2020-01-01'"), []],
      ["update audit_events set action = 'memberLeft' where child_id = $1 returning id", []],
      ['delete from audit_events where child_id = $1 returning id', []],
    ],
  },
])('$tableName', ({ cases }) => {
  test.each(cases)('%s is permitted for %j', async (statement, expectedRoles) => {
    const { child, executeSql, listPermittedRoles } = await createPolicyContext();
    await executeSql(buildAuditInsert('action', "'recordExported'"), [child.id]);

    expect(await listPermittedRoles(statement)).toEqual(expectedRoles);
  });
});

test('a user cannot create a child for another owner', async () => {
  const { owner, listPermittedRoles } = await createPolicyContext();
  const statement = `
    with inserted as (
      insert into children (id, owner_id, name, time_zone, created_at)
      values (gen_random_uuid(), $1, 'Theo', 'America/Toronto', now())
    ) select`;

  expect(await listPermittedRoles(statement, [owner.userId])).toEqual(['owner']);
});

test('accept_invitation ignores every user but the invited one', async () => {
  const { roles, executeSql, executeSqlAs } = await createPolicyContext();
  const { pending: invitee, ...otherRoles } = roles;

  for (const user of Object.values(otherRoles)) {
    await executeSqlAs(user, 'select accept_invitation($1)', [invitee.membershipId]);
  }

  expect(
    await executeSql('select status from memberships where id = $1', [invitee.membershipId]),
  ).toEqual([{ status: 'pending' }]);
});

test('revoke_membership answers only the owner and the member', async () => {
  const { roles, listPermittedRoles } = await createPolicyContext();
  const statement = 'select where revoke_membership($1) is not null';

  expect(await listPermittedRoles(statement, [roles.view.membershipId])).toEqual(['owner', 'view']);
});

test('find_invitee_id answers only the owner', async () => {
  const { roles, listPermittedRoles } = await createPolicyContext();
  const statement = 'select where find_invitee_id($1) is not null';

  expect(await listPermittedRoles(statement, [roles.pending.membershipId])).toEqual(['owner']);
});
