import { randomUUID } from 'node:crypto';

import { endpoints } from '@care/domain/api/endpoints';
import { MEGABYTE } from '@care/domain/bytes/units';
import { MAXIMUM_FILE_BYTES } from '@care/domain/documents/file-rules';
import { buildFileContent } from '@care/domain/test/build-file';
import { expect, test } from 'vitest';

import {
  createDocumentContext,
  EMPTY_STORAGE,
  PDF_CONTENT,
  startPartialUpload,
} from '../../../test/document-context.ts';

test('an upload creates a document under child/{childId}/{documentId}', async () => {
  const { owner, addDocument, listDocuments, listStorageKeys } = await createDocumentContext();
  const details = { title: 'Évaluation de Zoë', kind: 'form', docDate: '2026-09-14' };

  const { childId, documentId } = await addDocument(details);

  const storageKey = `child/${childId}/${documentId}`;
  expect(await listDocuments()).toMatchObject([
    { ...details, id: documentId, storageKey, sizeBytes: 1000, uploadedBy: owner.userId },
  ]);
  expect(await listStorageKeys()).toEqual([storageKey]);
});

test.each([
  ['pdf', 'application/json', 'application/pdf'],
  ['jpeg', 'image/png', 'image/jpeg'],
  ['png', 'text/plain', 'image/png'],
  ['heic', 'application/octet-stream', 'image/heic'],
])('%s content sent as %s is stored as %s', async (format, contentType, mimeType) => {
  const { createUploadUrl, sendContent, listDocuments } = await createDocumentContext();

  await sendContent(await createUploadUrl(), buildFileContent(format), {
    'content-type': contentType,
  });

  expect(await listDocuments()).toMatchObject([{ mimeType }]);
});

test.each([
  ['a program', buildFileContent('program'), 'UNSUPPORTED_FILE_TYPE'],
  ['an empty body', new Uint8Array(), 'EMPTY_FILE'],
  ['a body below sizeBytes', buildFileContent('pdf', 999), 'INVALID_REQUEST'],
  ['a body above sizeBytes', buildFileContent('pdf', 1001), 'FILE_TOO_LARGE'],
])('refuses %s and stores nothing', async (_name, content, errorCode) => {
  const { createUploadUrl, sendContent, getStorageState } = await createDocumentContext();

  const response = await sendContent(await createUploadUrl({ sizeBytes: 1000 }), content);

  expect(response.errorCode).toBe(errorCode);
  expect(await getStorageState()).toEqual(EMPTY_STORAGE);
});

test.each([
  [{ sizeBytes: 0 }, 'EMPTY_FILE'],
  [{ sizeBytes: MAXIMUM_FILE_BYTES + 1 }, 'FILE_TOO_LARGE'],
  [{ thumbnailBase64: btoa('%PDF-1.7') }, 'UNSUPPORTED_FILE_TYPE'],
  [{ title: ' ' }, 'INVALID_REQUEST'],
  [{ documentId: '../avatar' }, 'INVALID_REQUEST'],
])('refuses an upload URL for %o with %s', async (fields, errorCode) => {
  const { requestUpload } = await createDocumentContext();

  expect((await requestUpload(fields)).body.errorCode).toBe(errorCode);
});

test('accepts a file of exactly 25 MB', async () => {
  const { addDocument, listDocuments } = await createDocumentContext();

  await addDocument({ content: buildFileContent('pdf', 25 * MEGABYTE) });

  expect(await listDocuments()).toMatchObject([{ sizeBytes: 25 * MEGABYTE }]);
});

test('refuses a 30 MB body that was declared as 25 MB', async () => {
  const { createUploadUrl, sendContent } = await createDocumentContext();
  const uploadUrl = await createUploadUrl({ sizeBytes: 25 * MEGABYTE });

  const response = await sendContent(uploadUrl, buildFileContent('pdf', 30 * MEGABYTE));

  expect(response).toMatchObject({ statusCode: 413, errorCode: 'FILE_TOO_LARGE' });
});

test('refuses an upload URL to a member with vault:view', async () => {
  const { createMember, requestUpload } = await createDocumentContext();

  const response = await requestUpload({ user: await createMember({ vault: 'view' }) });

  expect(response.body.errorCode).toBe('FORBIDDEN');
});

test('refuses an upload URL for an archived child', async () => {
  const { executeSql, requestUpload } = await createDocumentContext();
  await executeSql('update children set archived = true');

  expect((await requestUpload()).body.errorCode).toBe('CHILD_ARCHIVED');
});

test('a member who is revoked during the transfer stores nothing', async () => {
  const context = await createDocumentContext();
  const member = await context.createMember({ vault: 'edit' });
  const upload = startPartialUpload(
    context.url + (await context.createUploadUrl({ user: member })),
  );
  await context.waitForTemporaryFile();

  await context.revokeMember(member);

  expect(await upload.sendRemainder()).toBe(403);
  expect(await context.getStorageState()).toEqual(EMPTY_STORAGE);
});

test('an upload URL cannot replace the file that it stored', async () => {
  const { createUploadUrl, sendContent } = await createDocumentContext();
  const uploadUrl = await createUploadUrl();
  await sendContent(uploadUrl);

  expect((await sendContent(uploadUrl, buildFileContent('png'))).errorCode).toBe('NOT_FOUND');
});

test('a retry after a lost response gets no upload URL', async () => {
  const { addDocument, createUploadUrl } = await createDocumentContext();
  const { documentId } = await addDocument();

  expect(await createUploadUrl({ documentId })).toBeNull();
});

test('a retry does not restore a deleted document', async () => {
  const { owner, addDocument, createUploadUrl } = await createDocumentContext();
  const params = await addDocument();
  await owner.sendRequest(endpoints.deleteDocument, { params });

  expect(await createUploadUrl({ documentId: params.documentId })).toBeNull();
});

test("a stalled attempt that ends after its retry leaves the retry's file intact", async () => {
  const context = await createDocumentContext();
  const documentId = randomUUID();
  const stalledUrl = context.url + (await context.createUploadUrl({ documentId }));
  const stalledUpload = startPartialUpload(stalledUrl, buildFileContent('png'));
  await context.waitForTemporaryFile();
  await context.sendContent(await context.createUploadUrl({ documentId }), PDF_CONTENT);

  expect(await stalledUpload.sendRemainder()).toBe(404);

  const response = await fetch(
    await context.createDownloadUrl({ childId: context.child.id, documentId }),
  );
  expect(await response.bytes()).toEqual(PDF_CONTENT);
});
