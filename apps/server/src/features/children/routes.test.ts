import { endpoints } from '@care/domain/api/endpoints';
import { OWNER_RIGHTS } from '@care/domain/memberships/rights';
import { buildNote } from '@care/domain/test/build-note';
import { expect, test } from 'vitest';

import { createTestContext } from '../../../test/test-context.ts';

const profile = { name: 'Theo', timeZone: 'America/Toronto', diagnoses: ['ADHD'] };

test('lists an owned child with every right and its collection versions', async () => {
  const { owner, child } = await createTestContext();
  await owner.seedRecords('notes', child.id, [buildNote(), buildNote()]);

  const { children } = await owner.getManifest();

  expect(children).toMatchObject([
    { id: child.id, rights: OWNER_RIGHTS, collectionVersions: { notes: 2 } },
  ]);
});

test('lists no child for a non-member', async () => {
  const { createUser } = await createTestContext();
  const nonMember = await createUser();

  expect((await nonMember.getManifest()).children).toEqual([]);
});

test.each([
  ['free', 1],
  ['core', 2],
  ['pro', 4],
])('concurrent requests on the %s plan create %i children', async (plan, childCount) => {
  const { createUser } = await createTestContext();
  const user = await createUser({ plan });

  const responses = await Promise.all(
    Array.from({ length: 8 }, () => user.sendRequest(endpoints.createChild, { body: profile })),
  );

  expect(responses.filter(({ body }) => body.errorCode === 'PLAN_LIMIT_REACHED')).toHaveLength(
    8 - childCount,
  );
  expect((await user.getManifest()).children).toHaveLength(childCount);
});

test('a retry with the same id returns the same child', async () => {
  const { owner, child } = await createTestContext();

  const response = await owner.sendRequest(endpoints.createChild, {
    body: { ...profile, id: child.id },
  });

  expect(response).toMatchObject({ statusCode: 200, body: { id: child.id } });
});

test("creating a child with another family's id is forbidden", async () => {
  const { createUser, child } = await createTestContext();
  const nonMember = await createUser();

  const response = await nonMember.sendRequest(endpoints.createChild, {
    body: { ...profile, id: child.id },
  });

  expect(response.body.errorCode).toBe('FORBIDDEN');
});

test('a member without profile:view receives no profile fields', async () => {
  const { owner, child, createMember } = await createTestContext();
  await owner.sendRequest(endpoints.updateChild, {
    params: { childId: child.id },
    body: { ...profile, school: 'Maple Grove', birthDate: '2019-01-01' },
  });
  const member = await createMember({ notes: 'edit' });

  const { children } = await member.getManifest();

  expect(children).toMatchObject([{ name: 'Theo', diagnoses: [], school: null, birthDate: null }]);
});

test.each(['Mars/Olympus', '-05:00'])('refuses the time zone %s', async (timeZone) => {
  const { owner, child } = await createTestContext();

  const response = await owner.sendRequest(endpoints.updateChild, {
    params: { childId: child.id },
    body: { ...profile, timeZone },
  });

  expect(response.body.errorCode).toBe('INVALID_REQUEST');
});
