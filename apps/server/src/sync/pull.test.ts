import { COLLECTION_NAMES } from '@care/domain/sync/collections';
import { buildNote } from '@care/domain/test/build-note';
import { expect, test } from 'vitest';

import { populateAccount } from '../../test/populate-account.ts';
import { createTestContext } from '../../test/test-context.ts';

test('a cursor continues after the previous page', async () => {
  const { owner, child } = await createTestContext();
  await owner.seedRecords(
    'notes',
    child.id,
    ['a', 'b', 'c'].map((text) => buildNote({ text })),
  );

  const { body: firstPage } = await owner.pullRecords('notes', child.id, { cursor: 0, limit: 2 });
  const { body: secondPage } = await owner.pullRecords('notes', child.id, {
    cursor: firstPage.cursor,
    limit: 2,
  });

  expect(firstPage).toMatchObject({ records: [{ text: 'a' }, { text: 'b' }], hasMore: true });
  expect(secondPage).toMatchObject({ records: [{ text: 'c' }], hasMore: false });
});

test('a full last page reports no further page', async () => {
  const { owner, child } = await createTestContext();
  await owner.seedRecords('notes', child.id, [buildNote(), buildNote()]);

  const { body } = await owner.pullRecords('notes', child.id, { limit: 2 });

  expect(body).toMatchObject({ cursor: 2, hasMore: false });
});

test('an empty page keeps the cursor', async () => {
  const { owner, child } = await createTestContext();

  const { body } = await owner.pullRecords('notes', child.id, { cursor: 7 });

  expect(body).toEqual({ records: [], cursor: 7, hasMore: false });
});

test('a pulled record equals the row that a query returns, in every collection', async () => {
  const context = await createTestContext({ owner: { plan: 'core', hasAiConsent: true } });
  const { owner, child, database } = context;
  await populateAccount(context, owner, child.id);
  await owner.seedRecords('notes', child.id, [
    buildNote({ text: '"Ça va" \\ \n 😊', occurredAt: '1900-01-05T15:00:00.120Z' }),
  ]);

  for (const collectionName of COLLECTION_NAMES) {
    const rows = await database.selectFrom(collectionName).selectAll().orderBy('version').execute();
    const { body } = await owner.pullRecords(collectionName, child.id);

    expect(rows, collectionName).not.toHaveLength(0);
    expect(body.records, collectionName).toEqual(rows);
  }
});

test('a deletion arrives as a tombstone', async () => {
  const { owner, child } = await createTestContext();
  const note = buildNote();
  const deletedAt = '2026-01-01T00:00:00.000Z';
  await owner.seedRecords('notes', child.id, [note]);
  await owner.seedRecords('notes', child.id, [{ ...note, deletedAt, updatedAt: deletedAt }]);

  const { body } = await owner.pullRecords('notes', child.id, { cursor: 1 });

  expect(body.records).toMatchObject([{ id: note.id, deletedAt }]);
});

test('a reader skips no row while 16 writers push', async () => {
  const { owner, child } = await createTestContext();
  let isWriting = true;
  const writers = Array.from({ length: 16 }, async () => {
    for (let index = 0; index < 10; index++)
      await owner.seedRecords('notes', child.id, [buildNote()]);
  });
  const writing = Promise.all(writers).finally(() => (isWriting = false));

  const pulledIds = new Set();
  let cursor = 0;
  for (let isLastPull = false; !isLastPull;) {
    isLastPull = !isWriting;
    const { body } = await owner.pullRecords('notes', child.id, { cursor });
    for (const { id } of body.records) pulledIds.add(id);
    cursor = body.cursor;
  }
  await writing;

  expect(pulledIds.size).toBe(160);
});

test.each([{ limit: 2001 }, { limit: '1 2' }, { cursor: -1 }])(
  'refuses the query %j',
  async (query) => {
    const { owner, child } = await createTestContext();

    expect((await owner.pullRecords('notes', child.id, query)).body.errorCode).toBe(
      'INVALID_REQUEST',
    );
  },
);
