import { endpoints } from '@care/domain/api/endpoints';
import type { Child } from '@care/domain/children/child';

import { getImageDataUri } from '../documents/base64.ts';
import { useCachedImage } from '../documents/use-cached-image.ts';

/** Returns the child's photo as a data URI, or null until one is on this device. */
export function useAvatarUri({ id: childId, avatarKey }: Child): string | null {
  const avatarBase64 = useCachedImage(
    avatarKey
      ? {
          childId,
          storageKey: avatarKey,
          createUrl: (api) => api.sendRequest(endpoints.createAvatarUrl, { params: { childId } }),
        }
      : null,
  );
  return avatarBase64 && getImageDataUri(avatarBase64);
}
