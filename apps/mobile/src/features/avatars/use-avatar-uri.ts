import type { Child } from '@care/domain/children/child';

import { getAvatarImage } from './avatar-image.ts';
import { getImageDataUri } from '../documents/base64.ts';
import { useCachedImage } from '../documents/use-cached-image.ts';

/** Returns the child's photo as a data URI, or null until one is on this device. */
export function useAvatarUri(child: Child): string | null {
  const avatarBase64 = useCachedImage(getAvatarImage(child));
  return avatarBase64 && getImageDataUri(avatarBase64);
}
