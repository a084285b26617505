import type { DownloadUrlResponse } from '@care/domain/api/signed-url';
import { SECOND_MS } from '@care/domain/time/durations';
import { skipToken, useQuery } from '@tanstack/react-query';

import { encodeBase64 } from './base64.ts';
import type { ApiClient } from '../../api/api-client.ts';
import { downloadFile } from '../../api/file-transfers.ts';
import { useSession } from '../../session/session-context.ts';
import type { Session } from '../../session/session.ts';

const RETRY_INTERVAL_MS = 20 * SECOND_MS;

interface RemoteImage {
  childId: string;
  storageKey: string;
  createUrl: (api: ApiClient) => Promise<DownloadUrlResponse>;
}

async function loadImage(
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
  const uri = await downloadFile(services, downloadUrl, 'image');
  const imageBase64 = encodeBase64(await files.readFile(uri).finally(() => files.deleteFile(uri)));
  await database.replaceInto('cachedImages').values({ storageKey, childId, imageBase64 }).execute();
  return imageBase64;
}

/** Returns a small image in base64, or null until it is available. It is downloaded once. */
export function useCachedImage(image: RemoteImage | null): string | null {
  const session = useSession();
  const imageQuery = useQuery({
    queryKey: ['cachedImage', image?.storageKey],
    queryFn: image ? () => loadImage(session, image) : skipToken,
    staleTime: Infinity,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
  });
  return imageQuery.data ?? null;
}
