import { buffer } from 'node:stream/consumers';

import { requireSuccess } from '@care/dev-server/api-user';
import { endpoints } from '@care/domain/api/endpoints';
import yauzl from 'yauzl';

export async function requestExport(user) {
  return requireSuccess(await user.sendRequest(endpoints.createExportUrl));
}

export async function downloadArchive(user) {
  const response = await fetch(user.serverUrl + (await requestExport(user)).downloadUrl);
  return Buffer.from(await response.arrayBuffer());
}

/** Returns the content of each file, by path. */
export async function exportFiles(user) {
  const zipFile = await yauzl.fromBufferPromise(await downloadArchive(user));
  const files = {};
  for await (const entry of zipFile.eachEntry()) {
    files[entry.fileName] = await buffer(await zipFile.openReadStreamPromise(entry));
  }
  return files;
}
