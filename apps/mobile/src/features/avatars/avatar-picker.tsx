import type { ReactElement } from 'react';
import { Avatar } from 'react-native-paper';

import { AvatarButtons } from './avatar-buttons.tsx';
import { IconBadge } from '../../ui/icon.tsx';
import { Column } from '../../ui/layout.tsx';
import { avatarSizes } from '../../ui/theme.ts';
import { getImageDataUri } from '../documents/base64.ts';

interface Props {
  avatarBase64: string | null;
  onChange: (avatarBase64: string | null) => void;
}

/** Picks an avatar for a child that does not exist yet. `uploadAvatar` sends it afterwards. */
export function AvatarPicker({ avatarBase64, onChange }: Props): ReactElement {
  return (
    <Column gap="none" align="center">
      {avatarBase64 ? (
        <Avatar.Image
          aria-hidden
          size={avatarSizes.large}
          source={{ uri: getImageDataUri(avatarBase64) }}
        />
      ) : (
        <IconBadge name="camera-plus-outline" size="large" />
      )}
      <AvatarButtons hasAvatar={avatarBase64 !== null} onChange={onChange} />
    </Column>
  );
}
