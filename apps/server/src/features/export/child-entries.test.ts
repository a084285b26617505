import { uploadAvatar, uploadDocument } from '@care/dev-server/uploads';
import { buildFileContent } from '@care/domain/test/build-file';
import { buildDoseLog, buildMedication } from '@care/domain/test/build-medication';
import { buildNote } from '@care/domain/test/build-note';
import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';

import { EXPORT_PAGE_SIZE } from './read-pages.ts';
import { exportFiles } from '../../../test/exports.ts';
import { populateCollections, populatePrivateRows } from '../../../test/populate-account.ts';
import { createTestContext } from '../../../test/test-context.ts';

const DELETED_AT = '2020-01-01T00:00:00.000Z';

async function exportNotes(notes) {
  const { owner, child } = await createTestContext();
  await owner.seedRecords('notes', child.id, notes);
  const files = await exportFiles(owner);
  const csv = files['1 Maya/notes.csv'];
  return { csv, csvRows: parseCsv(csv), jsonRows: JSON.parse(files['1 Maya/json/notes.json']) };
}

function parseCsv(content) {
  return parse(content, { bom: true, columns: true });
}

describe('content', () => {
  test('the JSON holds every field of every record', async () => {
    const { owner, child } = await createTestContext();
    const recordsByCollection = await populateCollections(owner, child.id);

    const files = await exportFiles(owner);

    for (const [collectionName, [record]] of Object.entries(recordsByCollection)) {
      const rows = JSON.parse(files[`1 Maya/json/${collectionName}.json`]);
      expect(rows).toContainEqual(expect.objectContaining(record));
    }
  });

  test('holds the account without its token hashes', async () => {
    const { owner } = await createTestContext();

    const accountText = String((await exportFiles(owner))['account.json']);

    expect(JSON.parse(accountText)).toMatchObject({ email: owner.email, birthDate: '1988-04-12' });
    expect(accountText).not.toMatch(/token/i);
  });

  test('holds two documents with one title, and the avatar, decrypted', async () => {
    const { owner, child } = await createTestContext();
    const content = Buffer.from(buildFileContent('png'));
    await uploadDocument(owner, child.id, { title: 'IEP', content });
    await uploadDocument(owner, child.id, { title: 'IEP', content });
    await uploadAvatar(owner, child.id, content);

    expect(await exportFiles(owner)).toMatchObject({
      '1 Maya/vault/1 IEP.png': content,
      '1 Maya/vault/2 IEP.png': content,
      '1 Maya/photo.png': content,
    });
  });

  test('lists each note once when notes with one time span two pages', async () => {
    const texts = Array.from(
      { length: EXPORT_PAGE_SIZE + 1 },
      (_, index) => `Note ${index}`,
    ).sort();

    const { csvRows, jsonRows } = await exportNotes(texts.map((text) => buildNote({ text })));

    expect(csvRows.map((row) => row.Note).sort()).toEqual(texts);
    expect(jsonRows.map((row) => row.text).sort()).toEqual(texts);
  });

  test('holds a notice in place of a document whose file is missing', async () => {
    const { owner, child, fileStore } = await createTestContext();
    await uploadDocument(owner, child.id, { title: 'IEP', content: buildFileContent('pdf') });
    await uploadAvatar(owner, child.id, buildFileContent('png'));
    await fileStore.deleteChildDirectory(child.id);

    const paths = Object.keys(await exportFiles(owner));

    expect(paths).toContain('1 Maya/vault/1 IEP.pdf is missing.txt');
  });

  test('omits a deleted note', async () => {
    const { csvRows, jsonRows } = await exportNotes([buildNote({ deletedAt: DELETED_AT })]);

    expect([...csvRows, ...jsonRows]).toEqual([]);
  });

  test('names a deleted medication that has a dose log', async () => {
    const { owner, child } = await createTestContext();
    const medication = buildMedication({ name: 'Intuniv', deletedAt: DELETED_AT });
    await owner.seedRecords('medications', child.id, [medication]);
    await owner.seedRecords('doseLogs', child.id, [buildDoseLog(medication)]);

    expect(parseCsv((await exportFiles(owner))['1 Maya/doses.csv'])).toMatchObject([
      { Medication: 'Intuniv', Status: 'Taken', Dose: '10', Unit: 'mg', 'Recorded by': 'Dana' },
    ]);
  });

  test('holds the briefs of a user whose plan has ended', async () => {
    const { owner, child, executeSql } = await createTestContext({
      owner: { plan: 'core', hasAiConsent: true },
    });
    await populatePrivateRows(owner, child.id);
    await executeSql("update users set plan = 'free'");

    const briefs = JSON.parse((await exportFiles(owner))['1 Maya/json/briefs.json']);

    expect(briefs).toMatchObject([{ eventTitle: 'Speech therapy' }]);
  });

  test('holds an archived child', async () => {
    const { owner, child, executeSql } = await createTestContext();
    await owner.seedRecords('notes', child.id, [buildNote()]);
    await executeSql('update children set archived = true');

    expect(parseCsv((await exportFiles(owner))['1 Maya/notes.csv'])).toHaveLength(1);
  });
});

describe('CSV', () => {
  test('has a byte order mark and CRLF line endings', async () => {
    const { csv } = await exportNotes([]);

    expect(String(csv)).toMatch(/^\ufeffWhen,Category,.*\r\n$/);
  });

  test("lists notes oldest first, at the child's local time", async () => {
    const { csvRows } = await exportNotes([
      buildNote({ occurredAt: '2027-02-02T02:30:00.000Z' }),
      buildNote({ occurredAt: '2026-07-01T12:00:00.000Z' }),
    ]);

    expect(csvRows.map((row) => row.When)).toEqual(['2026-07-01 08:00', '2027-02-01 21:30']);
  });

  test.each(['<b>hi</b>', 'Said "non, merci" to crème 🙂', 'Two\nlines'])(
    'keeps %j',
    async (text) => {
      const { csvRows } = await exportNotes([buildNote({ text })]);

      expect(csvRows).toMatchObject([{ Note: text }]);
    },
  );

  test('marks a formula as text', async () => {
    const { csvRows } = await exportNotes([buildNote({ text: '=1+1' })]);

    expect(csvRows).toMatchObject([{ Note: "'=1+1" }]);
  });
});
