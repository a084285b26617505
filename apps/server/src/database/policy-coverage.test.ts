// These tests read PostgreSQL's catalogue, so they cover each new table, view and function.
import { globSync, readFileSync } from 'node:fs';

import { areaLevels, hasRight, OWNER_RIGHTS } from '@care/domain/memberships/rights';
import { expect, test } from 'vitest';

import { createTestContext } from '../../test/test-context.ts';

async function listNames(statement) {
  const { executeSql } = await createTestContext();
  return (await executeSql(statement)).map(({ name }) => name);
}

test('every table has row-level security', async () => {
  const tableNames = await listNames(`
    select tablename as name from pg_tables
    where schemaname = 'public' and not rowsecurity
  `);

  expect(tableNames).toEqual([]);
});

test('no policy permits every row', async () => {
  const tableNames = await listNames(`
    select tablename as name from pg_policies where 'true' in (qual, with_check)
  `);

  expect(tableNames).toEqual([]);
});

test('every view that the request role reads is a security barrier for the current user', async () => {
  const viewNames = await listNames(`
    select relname as name from pg_class
    where relnamespace = 'public'::regnamespace and relkind in ('v', 'm')
      and has_any_column_privilege('care_request', oid, 'select')
      and (
        'security_barrier=true' = any (reloptions) and pg_get_viewdef(oid) like '%get_user_id()%'
      ) is not true
  `);

  expect(viewNames).toEqual([]);
});

test('every security definer function has a fixed search_path', async () => {
  const functionNames = await listNames(`
    select proname as name from pg_proc
    where pronamespace = 'public'::regnamespace and prosecdef
      and ('search_path=public, pg_temp' = any (proconfig)) is not true
  `);

  expect(functionNames).toEqual([]);
});

test('the request role cannot truncate a table, which no policy restricts', async () => {
  const tableNames = await listNames(`
    select relname as name from pg_class
    where relkind = 'r' and has_table_privilege('care_request', oid, 'truncate')
  `);

  expect(tableNames).toEqual([]);
});

test('every relation and security definer function of the request role is in a policy test', async () => {
  const names = await listNames(`
    select relname as name from pg_class
    where relnamespace = 'public'::regnamespace and relkind in ('r', 'v', 'm')
      and has_any_column_privilege('care_request', oid, 'select, insert, update')
      and relname not in (select tablename from pg_policies where policyname = 'permitted_select')
    union
    select proname from pg_proc
    where pronamespace = 'public'::regnamespace and prosecdef and prorettype <> 'trigger'::regtype
      and has_function_privilege('care_request', oid, 'execute')
    order by name
  `);
  const testSource = globSync(`${import.meta.dirname}/*-policies.test.ts`)
    .map((path) => readFileSync(path, 'utf8'))
    .join('');

  // These return nothing and change no record. The handler that calls one has checked access.
  expect(names.filter((name) => !testSource.includes(name))).toEqual([
    'enqueue_job',
    'enqueue_push_notifications',
    'lock_own_membership',
  ]);
});

test('has_right orders the levels of each area as the domain does', async () => {
  const { executeSql } = await createTestContext();
  const cases = Object.entries(areaLevels).flatMap(([area, levels]) =>
    levels.flatMap((grantedLevel) =>
      levels.map((level) => [{ [area]: grantedLevel }, area, level]),
    ),
  );

  for (const parameters of cases) {
    const [{ result }] = await executeSql('select has_right($1, $2, $3) as result', parameters);
    expect(result, JSON.stringify(parameters)).toBe(hasRight(...parameters));
  }
});

test("child_access gives an owner the domain's OWNER_RIGHTS", async () => {
  const { executeSql } = await createTestContext();

  expect(await executeSql('select rights from child_access')).toEqual([{ rights: OWNER_RIGHTS }]);
});
