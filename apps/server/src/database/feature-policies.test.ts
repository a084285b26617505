import { expect, test } from 'vitest';

import { createPolicyContext } from '../../test/policy-context.ts';
import { populateAccount } from '../../test/populate-account.ts';

const EDITORS = ['owner', 'edit'];
const VIEWERS = [...EDITORS, 'view'];

/** Returns a row without `returning`, which would also need the right to select. */
function buildInsert(target, values) {
  return `with inserted as (insert into ${target} values (${values}) on conflict do nothing) select`;
}

function buildChatMessageInsert(userId) {
  return buildInsert(
    `chat_messages (child_id, user_id, id, role, content, emergency_services, note_proposals,
      dose_proposals, citations, created_at)`,
    `:childId, ${userId}, gen_random_uuid(), 'user', '', '[]', '[]', '[]', '[]', now()`,
  );
}

function buildBriefInsert(userId) {
  return buildInsert(
    'briefs',
    `:childId, ${userId}, gen_random_uuid(), gen_random_uuid(), '', now(), 30, now(), '{}', 1, now()`,
  );
}

/** The owner has a row in each table. `:childId`, `:ownerId` and `:deviceId` are the owner's. */
const casesBySubject = {
  'chat messages': [
    ['select from chat_messages where user_id = :ownerId', ['owner']],
    [buildChatMessageInsert('get_user_id()'), EDITORS],
    [buildChatMessageInsert(':ownerId'), ['owner']],
    ['select from chat_messages where user_id <> get_user_id()', []],
    ["update chat_messages set content = '' returning id", []],
    ['delete from chat_messages where user_id <> get_user_id() returning id', []],
  ],
  briefs: [
    [buildBriefInsert('get_user_id()'), EDITORS],
    [buildBriefInsert(':ownerId'), ['owner']],
    ['select from briefs where user_id <> get_user_id()', []],
    ["update briefs set content = '{}' where user_id = :ownerId returning id", ['owner']],
    ['update briefs set user_id = :ownerId returning id', []],
    ['delete from briefs where user_id <> get_user_id() returning id', []],
  ],
  'AI usage and reports': [
    ['select from ai_usage where user_id = :ownerId', EDITORS],
    ['update ai_usage set requests = 0 returning month', []],
    ['delete from ai_usage returning month', []],
    ["select where reserve_ai_request(:childId, '2027-02', 'id', now(), 30)", EDITORS],
    ['select from ai_reports', []],
    [
      buildInsert(
        'ai_reports (child_id, output_kind, reason, content, created_at)',
        ":childId, 'chat', 'other', '', now()",
      ),
      EDITORS,
    ],
  ],
  uploads: [
    ['select from pending_uploads', EDITORS],
    ['update pending_uploads set has_started = true returning id', EDITORS],
    ['select from lock_owner_storage(:childId)', EDITORS],
    ['select where get_used_storage_bytes(:ownerId) > 0', VIEWERS],
  ],
  reminders: [
    [buildInsert('reminder_settings', ':childId, get_user_id(), true'), VIEWERS],
    [buildInsert('reminder_settings', ':childId, :ownerId, false'), ['owner']],
    ['select from reminder_settings where user_id <> get_user_id()', []],
    [
      'update reminder_settings set is_enabled = true where user_id = :ownerId returning user_id',
      ['owner'],
    ],
    ['select where are_reminders_enabled(:childId)', VIEWERS],
    ["update devices set local_reminder_ids = '{}' where id = :deviceId returning id", ['owner']],
    ["select set_push_token(:deviceId, 'token', 'ios')", ['owner']],
    ['select push_token from devices', []],
    ['select from reminder_recipients', []],
    ['select from reminder_refreshes', []],
    ['select from duplicate_dose_alerts', []],
  ],
  subscriptions: [
    ['select from subscriptions', ['owner']],
    [
      buildInsert(
        'subscriptions (store, subscription_id, user_id, verified_at)',
        "'appStore', '1', get_user_id(), now()",
      ),
      [],
    ],
    ["update subscriptions set expires_at = '2199-01-01' returning store", []],
    ["update users set granted_plan = 'pro' returning id", []],
    ['update users set plan_expires_at = null returning id', []],
  ],
  passkeys: [
    ['select from passkeys', ['owner']],
    [
      buildInsert('passkeys', "gen_random_uuid(), :ownerId, gen_random_uuid(), '', 0, null, now()"),
      ['owner'],
    ],
    ['update passkeys set signature_count = 0 returning id', []],
    ['delete from passkeys where user_id <> get_user_id() returning id', []],
    ['select from passkey_challenges', []],
  ],
  'sync state': [
    ['select from visible_collection_versions where child_id = :childId', VIEWERS],
    ['update sync_state set sync_epoch = gen_random_uuid() returning sync_epoch', []],
  ],
  'the access functions': [
    ['select from get_child_access(:childId)', [...VIEWERS, 'none']],
    ['select where :childId in (select get_accessible_child_ids())', [...VIEWERS, 'none']],
    ["select where :childId in (select get_permitted_child_ids('vault', 'edit'))", EDITORS],
    ['select where :childId in (select get_owned_child_ids())', ['owner']],
  ],
  deletion: [
    ['update users set deleted_at = now() returning id', []],
    ['update children set deleted_at = now() returning id', []],
    ['select mark_child_deleted(:childId) where get_user_id() <> :ownerId', []],
  ],
};

async function createPopulatedContext() {
  const context = await createPolicyContext({
    now: '2027-02-01T14:00:00Z',
    owner: { plan: 'core', hasAiConsent: true },
  });
  await populateAccount(context, context.owner, context.child.id);
  return context;
}

test.each(Object.entries(casesBySubject))(
  'each statement on %s is permitted for exactly its roles',
  async (_subject, cases) => {
    const { owner, child, listPermittedRoles } = await createPopulatedContext();
    const ids = { childId: child.id, ownerId: owner.userId, deviceId: owner.deviceId };

    for (const [template, expectedRoles] of cases) {
      const statement = template.replace(/:(\w+Id)/g, (_match, name) => `'${ids[name]}'::uuid`);

      expect.soft(await listPermittedRoles(statement, []), template).toEqual(expectedRoles);
    }
  },
);

test("a member's mark_account_deleted leaves the owner's child", async () => {
  const { owner, child, roles, executeSqlAs } = await createPolicyContext();

  await executeSqlAs(roles.edit, 'select mark_account_deleted()');

  expect(await executeSqlAs(owner, 'select id from children')).toEqual([{ id: child.id }]);
});
