import type { DownloadUrlResponse } from '@care/domain/api/signed-url';
import { SECOND_MS } from '@care/domain/time/durations';

import { encodeBase64 } from './base64.ts';
import type { ApiClient } from '../../api/api-client.ts';
import { downloadFile } from '../../api/file-transfers.ts';
import type { Session } from '../../session/session.ts';

const DOWNLOAD_TIMEOUT_MS = 15 * SECOND_MS;

export interface RemoteImage {
  childId: string;
  storageKey: string;
  createUrl: (api: ApiClient) => Promise<DownloadUrlResponse>;
}

/** Returns a small image in base64 from `cachedImages`, and first downloads it if it is missing. */
export async function loadImage(
  { database, api, services }: Session,
  { childId, storageKey, createUrl }: RemoteImage,
): Promise<string> {
  const cachedImage = await database
    .selectFrom('cachedImages')
    .select('imageBase64')
    .where('storageKey', '=', storageKey)
    .executeTakeFirst();
  if (cachedImage) return cachedImage.imageBase64;

  const { files } = services;
  const { downloadUrl } = await createUrl(api);
  const signal = AbortSignal.any([AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS), api.abortSignal]);
  const uri = await downloadFile(services, downloadUrl, 'image', { signal });
  const imageBase64 = encodeBase64(await files.readFile(uri).finally(() => files.deleteFile(uri)));
  await database.replaceInto('cachedImages').values({ storageKey, childId, imageBase64 }).execute();
  return imageBase64;
}
