import { randomBytes, randomUUID } from 'node:crypto';
import { stat, truncate } from 'node:fs/promises';
import { join } from 'node:path';

import { endpoints } from '@care/domain/api/endpoints';
import { buildFileContent } from '@care/domain/test/build-file';
import { expect, test } from 'vitest';

import { createDocumentContext, PDF_CONTENT } from '../../../test/document-context.ts';

const THUMBNAIL = buildFileContent('jpeg', 100);
const thumbnailBase64 = Buffer.from(THUMBNAIL).toString('base64');

async function fetchTruncatedDocument(sizeBytes) {
  const { addDocument, createDownloadUrl, fileDirectory } = await createDocumentContext();
  const params = await addDocument({ content: buildFileContent('pdf', sizeBytes) });
  const path = join(fileDirectory, 'child', params.childId, params.documentId);
  await truncate(path, (await stat(path)).size - 1);
  return fetch(await createDownloadUrl(params));
}

test('a member with vault:view downloads a document byte for byte', async () => {
  const { addDocument, createDownloadUrl, createMember } = await createDocumentContext();
  const content = Buffer.concat([PDF_CONTENT, randomBytes(300_000)]);
  const params = await addDocument({ content });
  const user = await createMember({ vault: 'view' });

  const response = await fetch(await createDownloadUrl(params, { user }));

  expect(response.headers.get('content-type')).toBe('application/pdf');
  expect(content.equals(await response.bytes())).toBe(true);
});

test('a truncated file of one chunk is an error response', async () => {
  const response = await fetchTruncatedDocument(1000);

  expect(await response.json()).toMatchObject({ errorCode: 'INTERNAL_ERROR' });
});

test('a truncated file of many chunks aborts the download', async () => {
  const download = fetchTruncatedDocument(1_000_000).then((response) => response.bytes());

  await expect(download).rejects.toThrow(TypeError);
});

test.each(['createDocumentUrl', 'createThumbnailUrl'])(
  '%s refuses a member without vault:view',
  async (endpointName) => {
    const { addDocument, createMember } = await createDocumentContext();
    const params = await addDocument({ thumbnailBase64 });
    const member = await createMember({ notes: 'edit' });

    expect((await member.sendRequest(endpoints[endpointName], { params })).statusCode).toBe(403);
  },
);

test("another family's document is indistinguishable from an unknown id", async () => {
  const { addDocument, createUser } = await createDocumentContext();
  const { documentId } = await addDocument();
  const otherOwner = await createUser();
  const { id: childId } = await otherOwner.createChild({ name: 'Noor' });

  for (const params of [
    { childId, documentId },
    { childId, documentId: randomUUID() },
  ]) {
    const response = await otherOwner.sendRequest(endpoints.createDocumentUrl, { params });
    expect(response.statusCode).toBe(403);
  }
});

test('a URL stops working when its user is revoked', async () => {
  const context = await createDocumentContext();
  const user = await context.createMember({ vault: 'view' });
  const downloadUrl = await context.createDownloadUrl(await context.addDocument(), { user });

  await context.revokeMember(user);

  expect((await fetch(downloadUrl)).status).toBe(403);
});

test('a download records who opened the document', async () => {
  const context = await createDocumentContext();
  const params = await context.addDocument();
  const user = await context.createMember({ vault: 'view' });

  await fetch(await context.createDownloadUrl(params, { user }));

  expect(await context.executeSql('select * from audit_events')).toMatchObject([
    { action: 'documentOpened', actor_id: user.userId, subject_id: params.documentId },
  ]);
});

test('a thumbnail downloads without an audit event', async () => {
  const { addDocument, createDownloadUrl, executeSql } = await createDocumentContext();
  const params = await addDocument({ thumbnailBase64 });

  const response = await fetch(
    await createDownloadUrl(params, { endpoint: endpoints.createThumbnailUrl }),
  );

  expect(await response.bytes()).toEqual(THUMBNAIL);
  expect(await executeSql('select * from audit_events')).toEqual([]);
});
