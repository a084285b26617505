import { stat } from 'node:fs/promises';
import { join } from 'node:path';

import { MEGABYTE } from '@care/domain/bytes/units';
import { buildFileContent } from '@care/domain/test/build-file';
import { HOUR_MS } from '@care/domain/time/durations';
import { expect, test } from 'vitest';

import {
  createDocumentContext,
  EMPTY_STORAGE,
  PDF_CONTENT,
  startPartialUpload,
} from '../../../test/document-context.ts';
import { forkServer } from '../../../test/forked-server.ts';

async function runLaterCleanupJob({ clock, runJob }) {
  clock.advanceTime(2 * HOUR_MS);
  await runJob('deleteAbandonedUploads');
}

async function getStoredBytes({ fileDirectory, listStorageKeys }) {
  const storageKeys = await listStorageKeys();
  const stats = await Promise.all(storageKeys.map((key) => stat(join(fileDirectory, key))));
  return stats.reduce((totalBytes, { size }) => totalBytes + size, 0);
}

test('a client that disconnects leaves no row, quota or file', async () => {
  const context = await createDocumentContext();
  const upload = startPartialUpload(context.url + (await context.createUploadUrl()));
  await context.waitForTemporaryFile();

  upload.disconnect();

  await expect.poll(context.getStorageState).toEqual(EMPTY_STORAGE);
});

test('the cleanup job deletes a file that was moved to its key without a commit', async () => {
  const context = await createDocumentContext();
  await context.createUploadUrl();
  const [pendingUpload] = await context.executeSql('select storage_key from pending_uploads');
  await context.fileStore.writeFile(pendingUpload.storage_key, [PDF_CONTENT]);

  await runLaterCleanupJob(context);

  expect(await context.getStorageState()).toEqual(EMPTY_STORAGE);
});

test('the cleanup job keeps a stored document', async () => {
  const context = await createDocumentContext();
  await context.addDocument();

  await runLaterCleanupJob(context);

  expect(await context.listStorageKeys()).toHaveLength(1);
});

test('the cleanup job keeps an upload in progress', async () => {
  const context = await createDocumentContext();
  const upload = startPartialUpload(context.url + (await context.createUploadUrl()));
  await context.waitForTemporaryFile();

  await context.runJob('deleteAbandonedUploads');

  expect(await upload.sendRemainder()).toBe(204);
});

test('a volume that fills up midway lets the client finish sending and read the error', async () => {
  const { url, fileStore, createUploadUrl } = await createDocumentContext();
  const content = buildFileContent('pdf', 24 * MEGABYTE);
  fileStore.writeFile = async (_storageKey, chunks) => {
    const ciphertext = ReadableStream.from(chunks).pipeThrough(new TransformStream());
    for await (const chunk of ciphertext) throw new Error(`ENOSPC at length=${chunk.length}`);
  };
  const uploadUrl = await createUploadUrl({ sizeBytes: content.length });

  expect(await startPartialUpload(url + uploadUrl, content).sendRemainder()).toBe(503);
});

test.for([
  { uploadCount: 4, megabytes: 2 },
  { uploadCount: 4, megabytes: 24 },
  { uploadCount: 32, megabytes: 2 },
])(
  '$uploadCount simultaneous uploads of $megabytes MB hold under 1 MB of memory each',
  async ({ uploadCount, megabytes }, { annotate }) => {
    const context = await createDocumentContext();
    const server = await forkServer(context);
    const content = buildFileContent('pdf', megabytes * MEGABYTE);
    const startUpload = async () => {
      const uploadUrl = await context.createUploadUrl({ sizeBytes: content.length });
      return startPartialUpload(server.url + uploadUrl, content);
    };
    // The first upload loads and compiles code, which stays in memory.
    await (await startUpload()).sendRemainder();
    const idleMemory = await server.runCommand('measureMemory');

    const uploads = await Promise.all(Array.from({ length: uploadCount }, startUpload));
    const expectedBytes = content.length * (1 + 0.45 * uploadCount);
    await expect.poll(() => getStoredBytes(context)).toBeGreaterThan(expectedBytes);
    const heldBytes = (await server.runCommand('measureMemory')).liveBytes - idleMemory.liveBytes;
    await Promise.all(uploads.map((upload) => upload.sendRemainder()));

    const { peakResidentBytes } = await server.runCommand('measureMemory');
    await annotate(`heldBytes=${heldBytes} peakResidentBytes=${peakResidentBytes}`);
    expect(heldBytes).toBeLessThan(uploadCount * MEGABYTE);
  },
);
