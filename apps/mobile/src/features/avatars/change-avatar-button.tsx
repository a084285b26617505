import { endpoints } from '@care/domain/api/endpoints';
import { useState, type ReactElement } from 'react';

import { AvatarButtons } from './avatar-buttons.tsx';
import { uploadAvatar } from './upload-avatar.ts';
import { useSelectedChild } from '../../session/account-context.ts';
import { useSession } from '../../session/session-context.ts';
import { ConfirmSheet } from '../../ui/confirm-sheet.tsx';

/** Replaces the selected child's avatar at once, or removes it after a confirmation. */
export function ChangeAvatarButton(): ReactElement {
  const session = useSession();
  const { id: childId, avatarKey } = useSelectedChild();
  const [isConfirming, setIsConfirming] = useState(false);

  async function changeAvatar(avatarBase64: string | null): Promise<void> {
    if (avatarBase64) await uploadAvatar(session, childId, avatarBase64);
    else setIsConfirming(true);
  }

  async function deleteAvatar(): Promise<void> {
    await session.api.sendRequest(endpoints.deleteAvatar, { params: { childId } });
    await session.syncEngine.requestSync();
    setIsConfirming(false);
  }

  return (
    <>
      <AvatarButtons hasAvatar={avatarKey !== null} onChange={changeAvatar} />
      {isConfirming && (
        <ConfirmSheet
          title="Remove this photo?"
          message="It's also removed from the emergency card."
          confirmLabel="Yes, remove it"
          isDestructive
          onConfirm={deleteAvatar}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
