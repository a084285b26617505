import { endpoints } from '@care/domain/api/endpoints';
import type { ReactElement } from 'react';

import { AvatarButtons } from './avatar-buttons.tsx';
import { uploadAvatar } from './upload-avatar.ts';
import { useSelectedChild } from '../../session/account-context.ts';
import { useSession } from '../../session/session-context.ts';

/** Replaces or removes the selected child's avatar at once. */
export function ChangeAvatarButton(): ReactElement {
  const session = useSession();
  const { id: childId, avatarKey } = useSelectedChild();

  async function saveAvatar(avatarBase64: string | null): Promise<void> {
    if (avatarBase64) return uploadAvatar(session, childId, avatarBase64);
    await session.api.sendRequest(endpoints.deleteAvatar, { params: { childId } });
    await session.syncEngine.requestSync();
  }

  return <AvatarButtons hasAvatar={avatarKey !== null} onChange={saveAvatar} />;
}
