import { OWNER_RIGHTS } from '@care/domain/memberships/rights';
import { COLLECTION_NAMES, collections } from '@care/domain/sync/collections';
import { describe, expect, test } from 'vitest';

import { createPolicyContext } from '../../test/policy-context.ts';

/** Values for each table's required columns. A collection without an entry fails this file. */
const tables = {
  notes: {
    tableName: 'notes',
    columns: 'category, occurred_at, occurred_date, text, is_milestone, tags, source',
    values: "'moment', now(), current_date, 'Waved', false, '[]', 'manual'",
  },
  measurements: {
    tableName: 'measurements',
    columns: 'kind, value, unit, measured_date',
    values: "'weight', 29.5, 'kg', current_date",
  },
  medications: {
    tableName: 'medications',
    columns: 'name, start_date, reminders, created_at',
    values: "'Melatonin', current_date, false, now()",
  },
  medicationSchedules: {
    tableName: 'medication_schedules',
    columns: 'medication_id, effective_date, dose, unit, times, frequency, days_of_week',
    values: "gen_random_uuid(), current_date, 3, 'mg', '[]', 'asNeeded', '[]'",
  },
  medicationStops: {
    tableName: 'medication_stops',
    columns: 'medication_id, start_date',
    values: 'gen_random_uuid(), current_date',
  },
  schoolBreaks: {
    tableName: 'school_breaks',
    columns: 'start_date, end_date',
    values: 'current_date, current_date',
  },
  doseLogs: {
    tableName: 'dose_logs',
    authorColumn: 'recorded_by',
    columns: 'medication_id, status, dose, unit, recorded_at',
    values: "gen_random_uuid(), 'taken', 3, 'mg', now()",
  },
  events: {
    tableName: 'events',
    columns: 'type, title, start_at, done',
    values: "'task', 'Call the school', now(), false",
  },
  documents: {
    tableName: 'documents',
    authorColumn: 'uploaded_by',
    columns: 'title, kind, storage_key, mime_type, size_bytes',
    values: "'Assessment', 'report', gen_random_uuid(), 'application/pdf', 1",
  },
  interactionFlags: {
    tableName: 'interaction_flags',
    columns: 'medication_id, other_medication_id, severity, summary, checked_at',
    values: "gen_random_uuid(), gen_random_uuid(), 'info', 'Drowsiness', now()",
  },
  interactionChecks: {
    tableName: 'interaction_checks',
    columns: 'checked_medications, flag_ids, checked_at',
    values: "'[]', '{}', now()",
  },
};

/** $1 is the child's id. `author` and `editor` are SQL expressions. */
function buildInsert(collectionName, { author = 'get_user_id()', editor = 'get_user_id()' } = {}) {
  const { tableName, authorColumn = 'author_id', columns, values } = tables[collectionName];
  return `
    insert into ${tableName}
      (child_id, id, ${authorColumn}, updated_by, updated_at, version, ${columns})
    values ($1, gen_random_uuid(), ${author}, ${editor}, now(), 1, ${values})
    returning id`;
}

describe.each(COLLECTION_NAMES)('%s', (collectionName) => {
  const { tableName, authorColumn = 'author_id' } = tables[collectionName];
  const selectStatement = `select from ${tableName} where child_id = $1`;
  const insertStatement = buildInsert(collectionName);
  const buildUpdate = (assignments) =>
    `update ${tableName} set ${assignments} where child_id = $1 returning id`;
  const updateStatement = buildUpdate('updated_by = get_user_id(), deleted_at = now()');

  async function createContextWithRecord() {
    const context = await createPolicyContext();
    await context.executeSqlAs(context.owner, insertStatement, [context.child.id]);
    return context;
  }

  test('select needs the view level', async () => {
    const { listPermittedRoles } = await createContextWithRecord();

    expect(await listPermittedRoles(selectStatement)).toEqual(['owner', 'edit', 'view']);
  });

  test('the rights of all other areas do not permit select', async () => {
    const { child, createMember, isPermitted } = await createContextWithRecord();
    const member = await createMember({
      ...OWNER_RIGHTS,
      [collections[collectionName].area]: 'none',
    });

    expect(await isPermitted(member, selectStatement, [child.id])).toBe(false);
  });

  test('a write needs more than the view level', async () => {
    const { listPermittedRoles } = await createContextWithRecord();

    expect(await listPermittedRoles(insertStatement)).toEqual(['owner', 'edit']);
    expect(await listPermittedRoles(updateStatement)).toEqual(['owner', 'edit']);
  });

  test('nobody can delete a row', async () => {
    const { listPermittedRoles } = await createContextWithRecord();

    expect(
      await listPermittedRoles(`delete from ${tableName} where child_id = $1 returning id`),
    ).toEqual([]);
  });

  test('nobody can write to an archived child', async () => {
    const { executeSql, listPermittedRoles } = await createContextWithRecord();
    await executeSql('update children set archived = true');

    expect(await listPermittedRoles(insertStatement)).toEqual([]);
    expect(await listPermittedRoles(updateStatement)).toEqual([]);
  });

  test('a member cannot attribute a write to another user', async () => {
    const { child, roles, isPermitted } = await createContextWithRecord();
    const statements = [
      buildInsert(collectionName, { author: '$2' }),
      buildInsert(collectionName, { editor: '$2' }),
      buildUpdate(`updated_by = get_user_id(), ${authorColumn} = $2`),
      buildUpdate('updated_by = $2'),
    ];

    for (const statement of statements) {
      const parameters = [child.id, roles.view.userId];
      expect(await isPermitted(roles.edit, statement, parameters), statement).toBe(false);
    }
  });

  test('a member cannot move a row to their own child', async () => {
    const { child, roles, isPermitted } = await createContextWithRecord();
    const ownChild = await roles.edit.createChild({ name: 'Theo' });
    const statement = buildUpdate('updated_by = get_user_id(), child_id = $2');

    expect(await isPermitted(roles.edit, statement, [child.id, ownChild.id])).toBe(false);
  });
});

test('meds:log permits inserts into doseLogs only', async () => {
  const { child, createMember, isPermitted } = await createPolicyContext();
  const member = await createMember({ meds: 'log' });

  const writableNames = [];
  for (const name of COLLECTION_NAMES) {
    if (await isPermitted(member, buildInsert(name), [child.id])) writableNames.push(name);
  }

  expect(writableNames).toEqual(['doseLogs']);
});

test("nobody can select a deleted child's records", async () => {
  const { owner, child, executeSql, executeSqlAs, listPermittedRoles } =
    await createPolicyContext();
  await executeSqlAs(owner, buildInsert('notes'), [child.id]);

  await executeSql('update children set deleted_at = now()');

  expect(await listPermittedRoles('select from notes where child_id = $1')).toEqual([]);
});

test("advancing a collection's version needs its write level", async () => {
  const { listPermittedRoles } = await createPolicyContext();

  expect(await listPermittedRoles("select advance_collection_version($1, 'notes', 1)")).toEqual([
    'owner',
    'edit',
  ]);
});
