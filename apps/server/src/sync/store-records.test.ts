import { getPushEndpoint } from '@care/domain/sync/endpoints';
import { buildDoseLog, buildMedication, buildSchedule } from '@care/domain/test/build-medication';
import { buildNote } from '@care/domain/test/build-note';
import { expect, test } from 'vitest';

import { createTestContext } from '../../test/test-context.ts';

/** The stored note has version 2, and was edited on 2 January. */
async function createEditedNote() {
  const { owner, child } = await createTestContext();
  const note = buildNote({ text: 'stored', updatedAt: '2026-01-01T00:00:00.000Z' });
  await owner.seedRecords('notes', child.id, [note]);
  await owner.seedRecords('notes', child.id, [{ ...note, updatedAt: '2026-01-02T00:00:00.000Z' }]);

  async function pushEdit({ expectedVersion, updatedAt = '2026-01-03T00:00:00.000Z' }) {
    const { body } = await owner.sendRequest(getPushEndpoint('notes'), {
      params: { childId: child.id },
      body: {
        records: [{ ...note, text: 'edit', updatedAt }],
        expectedVersions: [{ id: note.id, version: expectedVersion }],
      },
    });
    return body.results[0];
  }
  return { pushEdit };
}

test('applies a later edit of the expected version', async () => {
  const { pushEdit } = await createEditedNote();

  const result = await pushEdit({ expectedVersion: 2 });

  expect(result).toMatchObject({ status: 'applied', record: { text: 'edit' } });
});

test('a later edit of another version is a conflict, which keeps the stored row', async () => {
  const { pushEdit } = await createEditedNote();

  const result = await pushEdit({ expectedVersion: 1 });

  expect(result).toMatchObject({ status: 'conflict', record: { text: 'stored', version: 2 } });
});

test.each([
  ['doseLogs', buildDoseLog],
  ['medicationSchedules', buildSchedule],
])('answers a push of %s in which every record conflicts', async (collectionName, buildRecord) => {
  const { owner, child, seedRecords } = await createTestContext();
  const medication = buildMedication();
  const record = buildRecord(medication, { updatedAt: '2026-01-01T00:00:00.000Z' });
  await seedRecords('medications', [medication]);
  await seedRecords(collectionName, [record]);

  const response = await owner.sendRequest(getPushEndpoint(collectionName), {
    params: { childId: child.id },
    body: {
      records: [{ ...record, updatedAt: '2026-01-02T00:00:00.000Z' }],
      expectedVersions: [{ id: record.id, version: 0 }],
    },
  });

  expect(response).toMatchObject({ statusCode: 200, body: { results: [{ status: 'conflict' }] } });
});

test('a retry of an applied edit is not a conflict', async () => {
  const { pushEdit } = await createEditedNote();
  await pushEdit({ expectedVersion: 2 });

  const result = await pushEdit({ expectedVersion: 2 });

  expect(result).toMatchObject({ status: 'superseded', record: { text: 'edit' } });
});

test('applies only one of several simultaneous edits of a version', async () => {
  const { pushEdit } = await createEditedNote();

  const results = await Promise.all(
    [3, 4, 5, 6].map((day) =>
      pushEdit({ expectedVersion: 2, updatedAt: `2026-01-0${day}T00:00:00.000Z` }),
    ),
  );

  expect(results.filter(({ status }) => status === 'applied')).toHaveLength(1);
});
