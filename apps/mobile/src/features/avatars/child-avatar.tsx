import type { Child } from '@care/domain/children/child';
import type { ReactElement } from 'react';
import { Avatar } from 'react-native-paper';

import { avatarSizes } from '../../ui/theme.ts';

export function ChildAvatar({
  child,
  size = 'small',
}: {
  child: Child;
  size?: keyof typeof avatarSizes;
}): ReactElement {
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
