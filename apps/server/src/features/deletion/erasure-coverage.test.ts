// These tests read PostgreSQL's catalogue, so they cover each new table.
import { readdir } from 'node:fs/promises';

import { endpoints } from '@care/domain/api/endpoints';
import { OWNER_RIGHTS } from '@care/domain/memberships/rights';
import { expect, test } from 'vitest';

import { inviteMember } from '../../../test/memberships.ts';
import {
  populateAccount,
  populateCollections,
  populatePrivateRows,
} from '../../../test/populate-account.ts';
import { createTestContext } from '../../../test/test-context.ts';

const NOW = '2027-02-01T14:00:00.000Z';
const ACCOUNT_OPTIONS = { plan: 'core', hasAiConsent: true };

/** The tables that hold nothing about any user. */
const GLOBAL_TABLE_NAMES = [
  'collections',
  'kysely_migration',
  'kysely_migration_lock',
  'sync_state',
];

/** Returns each row, as text, by table name, and the paths of the stored files as `files`. */
async function dumpStorage({ executeSql, fileDirectory }) {
  const tables = await executeSql(
    "select tablename from pg_tables where schemaname = 'public' and tablename <> all ($1)",
    [GLOBAL_TABLE_NAMES],
  );
  const tableNames = [...tables.map(({ tablename }) => tablename), 'graphile_worker._private_jobs'];
  const paths = await readdir(fileDirectory, { recursive: true });

  const dump = { files: paths.filter((path) => !['child', 'temporary'].includes(path)).sort() };
  for (const tableName of tableNames) {
    const rows = await executeSql(`select stored::text from ${tableName} as stored order by 1`);
    dump[tableName] = rows.map(({ stored }) => stored);
  }
  return dump;
}

/** Rate limits and sign-in codes hold only keyed hashes, and are deleted when they expire. */
async function deleteAccount({ executeSql, runQueuedJobs, runJob }, user) {
  await user.sendRequest(endpoints.deleteAccount);
  await runQueuedJobs();

  await executeSql(
    "update rate_limits set expire = 0; update sign_in_codes set expires_at = 'epoch'",
  );
  await runJob('deleteExpiredCredentials');
}

async function createPopulatedContext() {
  const context = await createTestContext({ now: NOW, owner: ACCOUNT_OPTIONS });
  const { owner, child, sendAnonymousRequest } = context;
  await sendAnonymousRequest(endpoints.requestSignInCode, { body: { email: owner.email } });
  await populateAccount(context, owner, child.id);
  return context;
}

test('populateAccount fills every table that is not in GLOBAL_TABLE_NAMES', async () => {
  const context = await createPopulatedContext();
  // The invitation's mail fills the job queue.
  await inviteMember(context.owner, context.child.id);

  const dump = await dumpStorage(context);

  expect(Object.keys(dump).filter((name) => dump[name].length === 0)).toEqual([]);
});

test('deleting the only account leaves no row and no file', async () => {
  const context = await createPopulatedContext();

  await deleteAccount(context, context.owner);

  const dump = await dumpStorage(context);
  expect(Object.entries(dump).filter(([, rows]) => rows.length > 0)).toEqual([]);
});

test("deleting an account changes none of another family's rows and files", async () => {
  const context = await createPopulatedContext();
  const expectedDump = { ...(await dumpStorage(context)), rate_limits: [], sign_in_codes: [] };
  const otherOwner = await context.createUser(ACCOUNT_OPTIONS);
  const otherChild = await otherOwner.createChild({ name: 'Leo' });
  await populateAccount(context, otherOwner, otherChild.id);

  await deleteAccount(context, otherOwner);

  expect(await dumpStorage(context)).toEqual(expectedDump);
});

test("no other family's row keeps a deleted member's id, address or name", async () => {
  const context = await createTestContext({ now: NOW, owner: ACCOUNT_OPTIONS });
  const { owner, child, createMember } = context;
  const member = await createMember(OWNER_RIGHTS, { displayName: 'Quentin', hasAiConsent: true });
  await populateCollections(member, child.id);
  await populatePrivateRows(member, child.id);
  const sibling = await owner.createChild({ name: 'Leo' });
  await inviteMember(owner, sibling.id, { inviteEmail: member.email });

  await deleteAccount(context, member);

  const markers = [member.userId, member.deviceId, member.email, 'Quentin'];
  const rows = Object.values(await dumpStorage(context)).flat();
  expect(rows.filter((row) => markers.some((marker) => row.includes(marker)))).toEqual([]);
});
