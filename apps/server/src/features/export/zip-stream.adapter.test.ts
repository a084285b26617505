import { once } from 'node:events';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { MEGABYTE } from '@care/domain/bytes/units';
import { expect, test } from 'vitest';

import { createZipStream } from './zip-stream.ts';

const MODIFIED_AT = new Date('2027-02-01T14:00:00Z');

function createEndlessArchive() {
  const progress = { producedBytes: 0 };
  const content = new Readable({
    read(sizeBytes) {
      progress.producedBytes += sizeBytes;
      this.push(Buffer.alloc(sizeBytes));
    },
  });
  const entries = [{ path: 'a.pdf', isCompressed: true, openContent: () => content }];
  return { content, progress, zipStream: createZipStream(entries, MODIFIED_AT) };
}

/** Reads `byteCount` bytes, and then destroys `stream`. */
async function readAndDisconnect(stream, byteCount) {
  let receivedBytes = 0;
  for await (const chunk of stream) {
    receivedBytes += chunk.length;
    if (receivedBytes >= byteCount) return;
    await new Promise(setImmediate);
  }
}

test('reads content only as fast as the archive is consumed', async () => {
  const { zipStream, progress } = createEndlessArchive();

  await readAndDisconnect(zipStream, 20 * MEGABYTE);

  expect(progress.producedBytes).toBeLessThan(23 * MEGABYTE);
});

test('closes the content when the reader disconnects', async () => {
  const { zipStream, content } = createEndlessArchive();
  const closing = Promise.allSettled([once(content, 'close')]);

  await readAndDisconnect(zipStream, MEGABYTE);

  await closing;
  expect(content.destroyed).toBe(true);
});

test('fails when an entry cannot be read', async () => {
  const entries = [{ path: 'a.pdf', openContent: () => Promise.reject(new Error('ENOENT')) }];

  await expect(buffer(createZipStream(entries, MODIFIED_AT))).rejects.toThrow('ENOENT');
});
