import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { InvitationList } from './invitation-list.tsx';
import { selectChild, useAccountState } from '../../session/account-context.ts';
import { useSession } from '../../session/session-context.ts';
import { closeScreen } from '../../ui/close-screen.ts';
import { Screen } from '../../ui/screen.tsx';
import { useAction } from '../../ui/use-action.ts';

export function InvitationsScreen(): ReactElement {
  const session = useSession();
  const { children } = useAccountState();
  const [acceptedChildId, setAcceptedChildId] = useState<string | null>(null);
  const syncedChildId = children.find(({ id }) => id === acceptedChildId)?.id;

  const openChildAction = useAction(async (childId: string) => {
    await selectChild(session, childId);
    closeScreen();
  });
  // Selecting the child before a sync has stored it could switch Home later, during a tap on a dose.
  const openChild = useEffectEvent(openChildAction.run);
  useEffect(() => {
    if (syncedChildId) openChild(syncedChildId);
  }, [syncedChildId]);

  return (
    <Screen title="Invitations">
      <InvitationList onAccepted={setAcceptedChildId} />
    </Screen>
  );
}
