import { uploadDocument } from '@care/dev-server/uploads';
import { MEGABYTE } from '@care/domain/bytes/units';
import { buildFileContent } from '@care/domain/test/build-file';
import { buildNote } from '@care/domain/test/build-note';
import { expect, test, vi } from 'vitest';

import { EXPORT_PAGE_SIZE, readRecordPages } from './read-pages.ts';
import { downloadArchive, requestExport } from '../../../test/exports.ts';
import { revokeMembership, updateMembership } from '../../../test/memberships.ts';
import { createTestContext } from '../../../test/test-context.ts';
import { runUserTransaction } from '../../database/transaction.ts';

/** Runs `callback` when the export opens the first of the child's two documents. */
async function interceptFirstDocument({ owner, child, fileStore }, callback) {
  await uploadDocument(owner, child.id, { content: buildFileContent('pdf') });
  await uploadDocument(owner, child.id, { content: buildFileContent('pdf') });
  vi.spyOn(fileStore, 'readFile').mockImplementationOnce(async (storageKey) => {
    await callback();
    return fileStore.readFile(storageKey);
  });
}

test('holds no database connection while a file is sent', async () => {
  const context = await createTestContext();
  const countUsedConnections = vi.fn(() => context.pool.totalCount - context.pool.idleCount);
  await interceptFirstDocument(context, countUsedConnections);

  await downloadArchive(context.owner);

  expect(countUsedConnections).toHaveReturnedWith(0);
});

test('fails at the next document when the member is revoked', async () => {
  const context = await createTestContext();
  const member = await context.createMember({ vault: 'view' });
  await interceptFirstDocument(context, () => revokeMembership(context.owner, member.membershipId));

  await expect(downloadArchive(member)).rejects.toThrow('terminated');
});

test('logs a failure that occurs after the first byte', async () => {
  const context = await createTestContext();
  const logError = vi.spyOn(context.logger, 'error');
  await interceptFirstDocument(context, () => Promise.reject(new Error('EIO')));

  await expect(downloadArchive(context.owner)).rejects.toThrow('terminated');

  expect(logError).toHaveBeenCalledWith(expect.anything(), 'Export failed');
});

test('fails at the next page when the member loses an area', async () => {
  const { owner, database, createMember } = await createTestContext();
  const member = await createMember({ notes: 'view', meds: 'view' });
  const [child] = (await member.getManifest()).children;
  const runTransaction = (callback) => runUserTransaction(database, member, callback);

  await updateMembership(owner, member.membershipId, { rights: { meds: 'view' } });

  const pages = readRecordPages({ child, runTransaction }, 'notes', 'id');
  await expect(pages.next()).rejects.toThrow('lost a right');
});

test('does not skip a note that is backdated between two pages', async () => {
  const { owner, child, database, executeSql } = await createTestContext();
  const lastNote = buildNote({ occurredAt: '2027-02-02T12:00:00.000Z' });
  const firstPage = Array.from({ length: EXPORT_PAGE_SIZE }, () =>
    buildNote({ occurredAt: '2027-02-01T12:00:00.000Z' }),
  );
  await owner.seedRecords('notes', child.id, [...firstPage, lastNote]);
  const runTransaction = (callback) => runUserTransaction(database, owner, callback);
  const pages = readRecordPages({ child, runTransaction }, 'notes', 'occurredAt');
  await pages.next();

  await executeSql("update notes set occurred_at = '2027-01-01' where id = $1", [lastNote.id]);

  expect((await pages.next()).value).toMatchObject([{ id: lastNote.id }]);
});

test('estimatedBytes is within 5% of an archive that is mostly documents', async () => {
  const { owner, child } = await createTestContext();
  await uploadDocument(owner, child.id, { content: buildFileContent('pdf', MEGABYTE) });

  const { estimatedBytes } = await requestExport(owner);

  expect(estimatedBytes / (await downloadArchive(owner)).length).toBeCloseTo(1, 1);
});
