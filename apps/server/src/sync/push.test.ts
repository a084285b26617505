import { buildNote } from '@care/domain/test/build-note';
import { expect, test } from 'vitest';

import { createTestContext } from '../../test/test-context.ts';

const EARLIER = '2026-01-01T00:00:00.000Z';
const LATER = '2026-01-02T00:00:00.000Z';

test('returns a pushed note unchanged', async () => {
  const { owner, child } = await createTestContext();
  const note = buildNote({
    category: 'sleep',
    sleepHours: 9.25,
    tags: ['é', '{"a"}'],
    text: "'); drop table notes; -- 😀",
  });

  const { body } = await owner.pushRecords('notes', child.id, [note]);

  expect(body.results).toMatchObject([{ id: note.id, status: 'applied', record: note }]);
});

test('sets the author from the token, not from the record', async () => {
  const { owner, child, createMember } = await createTestContext();
  const member = await createMember({ notes: 'edit' });

  const { body } = await member.pushRecords('notes', child.id, [
    buildNote({ authorId: owner.userId }),
  ]);

  expect(body.results[0].record.authorId).toBe(member.userId);
});

test("another user's edit keeps the author", async () => {
  const { owner, child, createMember } = await createTestContext();
  const member = await createMember({ notes: 'edit' });
  const note = buildNote({ updatedAt: EARLIER });
  await owner.seedRecords('notes', child.id, [note]);

  const { body } = await member.pushRecords('notes', child.id, [{ ...note, updatedAt: LATER }]);

  expect(body.results[0].record).toMatchObject({
    authorId: owner.userId,
    updatedBy: member.userId,
  });
});

test.each([
  ['an earlier', EARLIER],
  ['an equal', LATER],
])('an edit with %s updatedAt is superseded by the stored row', async (_description, updatedAt) => {
  const { owner, child } = await createTestContext();
  const note = buildNote({ text: 'stored', updatedAt: LATER });
  await owner.seedRecords('notes', child.id, [note]);

  const { body } = await owner.pushRecords('notes', child.id, [
    { ...note, text: 'edit', updatedAt },
  ]);

  expect(body.results).toMatchObject([{ status: 'superseded', record: { text: 'stored' } }]);
});

test('a retry does not advance the collection version', async () => {
  const { owner, child } = await createTestContext();
  const note = buildNote();
  await owner.pushRecords('notes', child.id, [note]);

  await owner.pushRecords('notes', child.id, [note]);

  const { children } = await owner.getManifest();
  expect(children[0].collectionVersions.notes).toBe(1);
});

test('rejects an updatedAt over 5 minutes ahead', async () => {
  const { owner, child } = await createTestContext({ now: '2027-02-01T12:00:00Z' });

  const { body } = await owner.pushRecords('notes', child.id, [
    buildNote({ updatedAt: '2027-02-01T12:07:00Z' }),
  ]);

  expect(body.results).toMatchObject([{ status: 'rejected', errorCode: 'CLOCK_SKEW' }]);
});

test('an invalid record does not block the others', async () => {
  const { owner, child } = await createTestContext();

  const { body } = await owner.pushRecords('notes', child.id, [
    buildNote({ text: 'a\u0000' }),
    null,
    buildNote(),
  ]);

  expect(body.results.map(({ status }) => status)).toEqual(['rejected', 'rejected', 'applied']);
});

test('of two records with one id, the greater updatedAt is applied', async () => {
  const { owner, child } = await createTestContext();
  const note = buildNote({ text: 'later', updatedAt: LATER });

  const { body } = await owner.pushRecords('notes', child.id, [
    note,
    { ...note, text: 'earlier', updatedAt: EARLIER },
  ]);

  expect(body.results).toMatchObject([
    { status: 'applied' },
    { status: 'superseded', record: { text: 'later' } },
  ]);
});

test("pushing another family's record id leaves their record unchanged", async () => {
  const { owner, child, createUser } = await createTestContext();
  const note = buildNote({ text: 'original', updatedAt: EARLIER });
  await owner.seedRecords('notes', child.id, [note]);
  const nonMember = await createUser();
  const otherChild = await nonMember.createChild({ name: 'Other' });

  await nonMember.pushRecords('notes', otherChild.id, [
    { ...note, text: 'replaced', updatedAt: LATER },
  ]);

  expect((await owner.pullRecords('notes', child.id)).body.records).toMatchObject([
    { text: 'original' },
  ]);
});

test('refuses more than 500 records', async () => {
  const { owner, child } = await createTestContext();

  const response = await owner.pushRecords('notes', child.id, Array(501).fill({}));

  expect(response.body.errorCode).toBe('INVALID_REQUEST');
});
