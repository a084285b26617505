import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request as sendHttpRequest } from 'node:http';
import { join, relative } from 'node:path';

import { requireSuccess } from '@care/dev-server/api-user';
import { uploadDocument } from '@care/dev-server/uploads';
import { endpoints } from '@care/domain/api/endpoints';
import { buildFileContent } from '@care/domain/test/build-file';
import { expect } from 'vitest';

import { createTestContext } from './test-context.ts';
import { getUsedStorageBytes } from '../src/features/documents/storage-quota.ts';

export const PDF_CONTENT = buildFileContent('pdf');
export const EMPTY_STORAGE = { documentCount: 0, pendingCount: 0, usedBytes: 0, storageKeys: [] };

/** Sends the first half of `content`. `statusCode` resolves to null if the connection closes. */
export function startPartialUpload(url, content = PDF_CONTENT) {
  const middleIndex = Math.floor(content.length / 2);
  const request = sendHttpRequest(url, {
    method: 'PUT',
    headers: { 'content-length': content.length },
  });
  const statusCode = new Promise((resolve) => {
    request.on('response', (response) => resolve(response.resume().statusCode));
    request.on('error', () => resolve(null));
  });
  request.write(content.subarray(0, middleIndex));

  return {
    disconnect: () => request.destroy(),
    /** Like a device, it returns the status only once the whole body is sent. */
    async sendRemainder() {
      await once(request.end(content.subarray(middleIndex)), 'finish');
      return statusCode;
    },
  };
}

/** A test context with functions that act on the documents of its `child`. */
export async function createDocumentContext(options) {
  const context = await createTestContext(options);
  const { url, owner, child, fileDirectory, executeSql } = context;

  const requestUpload = ({ user = owner, childId = child.id, ...fields } = {}) =>
    user.sendRequest(endpoints.createDocumentUpload, {
      params: { childId },
      body: {
        documentId: randomUUID(),
        title: 'IEP',
        kind: 'report',
        sizeBytes: PDF_CONTENT.length,
        ...fields,
      },
    });

  async function listStorageKeys() {
    const entries = await readdir(fileDirectory, { recursive: true, withFileTypes: true });
    return entries
      .filter((entry) => entry.isFile())
      .map(({ parentPath, name }) => relative(fileDirectory, join(parentPath, name)));
  }

  return {
    ...context,
    requestUpload,
    listStorageKeys,
    createUploadUrl: async (fields) => requireSuccess(await requestUpload(fields)).uploadUrl,

    async sendContent(uploadUrl, content = PDF_CONTENT, headers = {}) {
      const response = await fetch(url + uploadUrl, { method: 'PUT', body: content, headers });
      return { statusCode: response.status, ...(!response.ok && (await response.json())) };
    },

    /** Returns the `params` of the new document's endpoints. */
    async addDocument(fields) {
      const documentId = await uploadDocument(owner, child.id, { content: PDF_CONTENT, ...fields });
      return { childId: child.id, documentId };
    },

    /** Returns an absolute URL. */
    async createDownloadUrl(params, { user = owner, endpoint = endpoints.createDocumentUrl } = {}) {
      return url + requireSuccess(await user.sendRequest(endpoint, { params })).downloadUrl;
    },

    listDocuments: () => context.pullRecords('documents'),

    revokeMember: ({ membershipId }) =>
      executeSql("update memberships set status = 'revoked' where id = $1", [membershipId]),

    waitForTemporaryFile: () =>
      expect.poll(listStorageKeys).toContainEqual(expect.stringMatching(/^temporary\//)),

    getStorageState: async () => ({
      documentCount: (await executeSql('select from documents')).length,
      pendingCount: (await executeSql('select from pending_uploads')).length,
      usedBytes: await getUsedStorageBytes(context.database, owner.userId),
      storageKeys: await listStorageKeys(),
    }),
  };
}
