import { endpoints } from '@care/domain/api/endpoints';
import { useState, type ComponentProps, type ReactElement } from 'react';

import { refetchMemberships } from './use-memberships.ts';
import { useSession } from '../../session/session-context.ts';
import { Button, type ButtonProps } from '../../ui/button.tsx';
import { ConfirmSheet } from '../../ui/confirm-sheet.tsx';

interface Props extends Pick<ButtonProps, 'label' | 'variant' | 'accessibilityLabel'> {
  membershipId: string;
  confirmation: Pick<
    ComponentProps<typeof ConfirmSheet>,
    'title' | 'message' | 'confirmLabel' | 'cancelLabel'
  >;
  /** A rejection cancels the revocation. */
  onBeforeRevoke?: () => Promise<void>;
  onRevoked?: () => void;
}

/** Removes, cancels, leaves or declines a membership, after a confirmation. */
export function RevokeButton({
  membershipId,
  confirmation,
  onBeforeRevoke,
  onRevoked,
  ...buttonProps
}: Props): ReactElement {
  const session = useSession();
  const [isConfirming, setIsConfirming] = useState(false);

  async function revokeMembership(): Promise<void> {
    await onBeforeRevoke?.();
    await session.api.sendRequest(endpoints.revokeMembership, { params: { membershipId } });
    setIsConfirming(false);
    onRevoked?.();
    void refetchMemberships(session);
    void session.syncEngine.requestSync();
  }

  return (
    <>
      <Button variant="destructive" {...buttonProps} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          {...confirmation}
          isDestructive
          onConfirm={revokeMembership}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
