import { endpoints } from '@care/domain/api/endpoints';
import type { Passkey } from '@care/domain/passkeys/passkey';
import { formatInstant } from '@care/domain/time/format';
import { useState, type ReactElement } from 'react';

import { ignoreErrorCodes } from '../../api/request-error.ts';
import { useSession } from '../../session/session-context.ts';
import { useNow } from '../../session/use-now.ts';
import { IconButton } from '../../ui/button.tsx';
import { ConfirmSheet } from '../../ui/confirm-sheet.tsx';
import { ListRow } from '../../ui/list-row.tsx';

interface Props {
  passkey: Passkey;
  onRemoved: () => Promise<unknown>;
}

export function PasskeyRow({ passkey, onRemoved }: Props): ReactElement {
  const { api, services } = useSession();
  const now = useNow();
  const [isConfirming, setIsConfirming] = useState(false);
  const formatDeviceTime = (instant: string): string =>
    formatInstant(instant, services.getDeviceTimeZone(), now);

  const title = passkey.deviceName ? `Passkey from ${passkey.deviceName}` : 'Passkey';
  const lastUseText = passkey.lastUsedAt
    ? `Last used: ${formatDeviceTime(passkey.lastUsedAt)}`
    : 'Not used yet';

  async function removePasskey(): Promise<void> {
    // FORBIDDEN means that the passkey is already removed.
    await api
      .sendRequest(endpoints.deletePasskey, { params: { passkeyId: passkey.id } })
      .catch(ignoreErrorCodes('FORBIDDEN'));
    setIsConfirming(false);
    await onRemoved();
  }

  return (
    <>
      <ListRow
        icon="key-outline"
        title={title}
        description={`Added: ${formatDeviceTime(passkey.createdAt)}\n${lastUseText}`}
        trailing={
          <IconButton
            icon="trash-can-outline"
            label={`Remove: ${title}`}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title="Remove this passkey?"
          message="It will stop working on every device. You can still sign in with an e-mail code."
          confirmLabel="Remove passkey"
          isDestructive
          onConfirm={removePasskey}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
