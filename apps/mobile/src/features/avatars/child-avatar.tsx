import { endpoints } from '@care/domain/api/endpoints';
import type { Child } from '@care/domain/children/child';
import type { ReactElement } from 'react';
import { Avatar } from 'react-native-paper';

import { avatarSizes } from '../../ui/theme.ts';
import { getImageDataUri } from '../documents/base64.ts';
import { useCachedImage } from '../documents/use-cached-image.ts';

/** The child's photo or, until there is one, their initial. */
export function ChildAvatar({
  child: { id: childId, name, avatarKey },
  size = 'small',
}: {
  child: Child;
  size?: keyof typeof avatarSizes;
}): ReactElement {
  const avatarBase64 = useCachedImage(
    avatarKey
      ? {
          childId,
          storageKey: avatarKey,
          createUrl: (api) => api.sendRequest(endpoints.createAvatarUrl, { params: { childId } }),
        }
      : null,
  );

  if (avatarBase64) {
    const source = { uri: getImageDataUri(avatarBase64) };
    return <Avatar.Image aria-hidden size={avatarSizes[size]} source={source} />;
  }

  const [initial = ''] = name;
  return (
    <Avatar.Text
      aria-hidden
      size={avatarSizes[size]}
      label={initial.toUpperCase()}
      maxFontSizeMultiplier={1}
    />
  );
}
