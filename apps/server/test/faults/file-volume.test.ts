import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { HOUR_MS } from '@care/domain/time/durations';
import { expect, test } from 'vitest';

import { expectRecovery } from './expect-recovery.ts';
import { createFaultContext } from './fault-context.ts';
import { EMPTY_STORAGE, startPartialUpload } from '../document-context.ts';

/** A file at the directory's path fails every write below it, even for the root user. */
async function blockDirectory({ fileDirectory }, directoryName) {
  const blockedPath = join(fileDirectory, directoryName);
  await writeFile(blockedPath, '');
  return { unblockDirectory: () => rm(blockedPath) };
}

/** Returns the status codes. */
function uploadToEachServer({ cluster, createUploadUrl }) {
  return Promise.all(
    cluster.urls.map(async (url) =>
      startPartialUpload(url + (await createUploadUrl())).sendRemainder(),
    ),
  );
}

test('while the volume refuses writes, only uploads fail', async () => {
  const context = await createFaultContext();
  await blockDirectory(context, 'temporary');

  expect(await uploadToEachServer(context)).toEqual([503, 503]);
  await expectRecovery(context);
});

test('uploads resume once the volume accepts writes', async () => {
  const context = await createFaultContext();
  const { unblockDirectory } = await blockDirectory(context, 'temporary');
  await uploadToEachServer(context);

  await unblockDirectory();

  expect(await uploadToEachServer(context)).toEqual([204, 204]);
  expect(await context.getStorageState()).toMatchObject({ documentCount: 2 });
});

test.each(['temporary', 'child'])(
  'a refused write to the %s directory leaves nothing after the clean-up job',
  async (directoryName) => {
    const context = await createFaultContext();
    const { unblockDirectory } = await blockDirectory(context, directoryName);
    await uploadToEachServer(context);
    await unblockDirectory();

    await context.cluster.advanceTime(2 * HOUR_MS);
    await context.cluster.enqueueJob('deleteAbandonedUploads');

    await expect.poll(context.getStorageState).toEqual(EMPTY_STORAGE);
    await expectRecovery(context);
  },
);
