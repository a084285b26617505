import { randomBytes } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm, stat, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { KILOBYTE } from '@care/domain/bytes/units';
import { generateX25519Identity } from 'age-encryption';
import { expect, onTestFinished, test } from 'vitest';

import { FileStore } from './file-store.ts';

const STORAGE_KEY = 'child/c1/d1';
const CHUNK_BYTES = 64 * KILOBYTE;
const TAG_BYTES = 16;

async function createFileStore() {
  const directory = await mkdtemp(join(tmpdir(), 'care-file-store-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const fileStore = new FileStore({ directory, encryptionKey: await generateX25519Identity() });

  return {
    fileStore,
    directory,
    path: join(directory, STORAGE_KEY),
    readContent: async () => buffer(await fileStore.readFile(STORAGE_KEY)),
  };
}

test.each([1, CHUNK_BYTES, 3 * CHUNK_BYTES + 1])('reads back %i bytes', async (sizeBytes) => {
  const { fileStore, readContent } = await createFileStore();
  const content = randomBytes(sizeBytes);

  await fileStore.writeFile(STORAGE_KEY, [content]);

  expect(content.equals(await readContent())).toBe(true);
});

test('a stored file holds no plaintext', async () => {
  const { fileStore, path } = await createFileStore();

  await fileStore.writeFile(STORAGE_KEY, [Buffer.from('Maya has ADHD. '.repeat(10_000))]);

  expect((await readFile(path)).includes('Maya has')).toBe(false);
});

test("only the server's user can read a stored file", async () => {
  const { fileStore, path } = await createFileStore();

  await fileStore.writeFile(STORAGE_KEY, [randomBytes(10)]);

  expect((await stat(path)).mode & 0o777).toBe(0o600);
});

test.each([
  ['within a chunk', 1],
  ['at a chunk boundary', CHUNK_BYTES + TAG_BYTES],
  ['within its header', 2 * (CHUNK_BYTES + TAG_BYTES) + 50],
])('a file truncated %s is an error', async (_name, removedBytes) => {
  const { fileStore, path, readContent } = await createFileStore();
  await fileStore.writeFile(STORAGE_KEY, [randomBytes(2 * CHUNK_BYTES)]);

  await truncate(path, (await stat(path)).size - removedBytes);

  await expect(readContent()).rejects.toThrow();
});

test('an altered file is an error', async () => {
  const { fileStore, path, readContent } = await createFileStore();
  await fileStore.writeFile(STORAGE_KEY, [randomBytes(1000)]);
  const ciphertext = await readFile(path);

  ciphertext[500] ^= 1;
  await writeFile(path, ciphertext);

  await expect(readContent()).rejects.toThrow();
});

test('another encryptionKey cannot read a file', async () => {
  const { fileStore, directory } = await createFileStore();
  await fileStore.writeFile(STORAGE_KEY, [randomBytes(10)]);

  const otherStore = new FileStore({ directory, encryptionKey: await generateX25519Identity() });

  await expect(otherStore.readFile(STORAGE_KEY)).rejects.toThrow('no identity matched');
});

test('content that fails midway leaves no file', async () => {
  const { fileStore, directory } = await createFileStore();
  function* generateFailingContent() {
    yield randomBytes(3 * CHUNK_BYTES);
    throw new Error('Connection reset');
  }

  await expect(fileStore.writeFile(STORAGE_KEY, generateFailingContent())).rejects.toThrow('reset');

  expect(await readdir(join(directory, 'child/c1'))).toEqual([]);
});

test("deleteChildDirectory keeps other children's files", async () => {
  const { fileStore, directory } = await createFileStore();
  await fileStore.writeFile('child/c1/d1', [randomBytes(10)]);
  await fileStore.writeFile('child/c2/d1', [randomBytes(10)]);

  await fileStore.deleteChildDirectory('c1');

  expect(await readdir(join(directory, 'child'))).toEqual(['c2']);
});

test.each(['', '..', 'c1/..'])('deleteChildDirectory refuses childId="%s"', async (childId) => {
  const { fileStore } = await createFileStore();

  await expect(fileStore.deleteChildDirectory(childId)).rejects.toThrow('Invalid storageKey');
});
