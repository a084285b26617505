import { endpoints } from '@care/domain/api/endpoints';
import type { Child } from '@care/domain/children/child';

import type { RemoteImage } from '../documents/cached-images.ts';

/** Returns null for a child without an avatar. */
export function getAvatarImage({ id: childId, avatarKey }: Child): RemoteImage | null {
  if (!avatarKey) return null;
  return {
    childId,
    storageKey: avatarKey,
    createUrl: (api) => api.sendRequest(endpoints.createAvatarUrl, { params: { childId } }),
  };
}
