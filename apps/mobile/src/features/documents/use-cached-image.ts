import { SECOND_MS } from '@care/domain/time/durations';
import { skipToken, useQuery } from '@tanstack/react-query';

import { loadImage, type RemoteImage } from './cached-images.ts';
import { useSession } from '../../session/session-context.ts';

const RETRY_INTERVAL_MS = 20 * SECOND_MS;

/** Returns a small image in base64, or null until it is available. */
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
