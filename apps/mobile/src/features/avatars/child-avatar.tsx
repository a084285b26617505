import type { Child } from '@care/domain/children/child';
import type { ReactElement } from 'react';
import { Avatar } from 'react-native-paper';

import { useAvatarUri } from './use-avatar-uri.ts';
import { avatarSizes } from '../../ui/theme.ts';

/** The child's photo or, until there is one, their initial. */
export function ChildAvatar({
  child,
  size = 'small',
}: {
  child: Child;
  size?: keyof typeof avatarSizes;
}): ReactElement {
  const uri = useAvatarUri(child);
  if (uri) return <Avatar.Image aria-hidden size={avatarSizes[size]} source={{ uri }} />;

  const [initial = ''] = child.name;
  return (
    <Avatar.Text
      aria-hidden
      size={avatarSizes[size]}
      label={initial.toUpperCase()}
      maxFontSizeMultiplier={1}
    />
  );
}
