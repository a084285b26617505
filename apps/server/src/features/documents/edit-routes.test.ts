import { endpoints } from '@care/domain/api/endpoints';
import { expect, test } from 'vitest';

import { createDocumentContext } from '../../../test/document-context.ts';

const NEW_DETAILS = { title: 'OAP letter', kind: 'form', docDate: '2026-11-02' };

test('a device pulls edited details after its cursor', async () => {
  const { owner, child, addDocument } = await createDocumentContext();
  const params = await addDocument();
  const { cursor } = (await owner.pullRecords('documents', child.id)).body;

  await owner.sendRequest(endpoints.updateDocument, { params, body: NEW_DETAILS });

  const { body } = await owner.pullRecords('documents', child.id, { cursor });
  expect(body.records).toMatchObject([NEW_DETAILS]);
});

test('an edit cannot change sizeBytes', async () => {
  const { owner, addDocument, listDocuments } = await createDocumentContext();
  const params = await addDocument();

  await owner.sendRequest(endpoints.updateDocument, {
    params,
    body: { ...NEW_DETAILS, sizeBytes: 1 },
  });

  expect(await listDocuments()).toMatchObject([{ sizeBytes: 1000 }]);
});

test.each([
  ['updateDocument', NEW_DETAILS],
  ['deleteDocument', undefined],
])('%s refuses a member with vault:view', async (endpointName, body) => {
  const { addDocument, createMember } = await createDocumentContext();
  const params = await addDocument();
  const member = await createMember({ vault: 'view' });

  const response = await member.sendRequest(endpoints[endpointName], { params, body });

  expect(response.statusCode).toBe(403);
});

test('a deleted document loses its title', async () => {
  const { owner, addDocument, listDocuments } = await createDocumentContext();
  const params = await addDocument();

  await owner.sendRequest(endpoints.deleteDocument, { params });

  expect(await listDocuments()).toMatchObject([{ title: '', deletedAt: expect.any(String) }]);
});

test('deleting a document deletes its file and thumbnail', async () => {
  const { owner, addDocument, runQueuedJobs, listStorageKeys } = await createDocumentContext();
  const params = await addDocument({ thumbnailBase64: btoa('\xff\xd8\xff') });

  await owner.sendRequest(endpoints.deleteDocument, { params });
  await runQueuedJobs();

  expect(await listStorageKeys()).toEqual([]);
});

test('a URL stops working when its document is deleted', async () => {
  const { owner, addDocument, createDownloadUrl } = await createDocumentContext();
  const params = await addDocument();
  const downloadUrl = await createDownloadUrl(params);

  await owner.sendRequest(endpoints.deleteDocument, { params });

  expect((await fetch(downloadUrl)).status).toBe(403);
});

test('a deleted document cannot be edited', async () => {
  const { owner, addDocument } = await createDocumentContext();
  const params = await addDocument();
  await owner.sendRequest(endpoints.deleteDocument, { params });

  const response = await owner.sendRequest(endpoints.updateDocument, { params, body: NEW_DETAILS });

  expect(response.statusCode).toBe(403);
});
