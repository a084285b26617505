import type { ReactElement } from 'react';

import { InvitationCard } from './invitation-card.tsx';
import { useAccountState } from '../../session/account-context.ts';
import { useSyncStatus } from '../../session/session-context.ts';
import { List } from '../../ui/list.tsx';
import { EmptyState, LoadingState } from '../../ui/states.tsx';

/** A notification can open the list before a sync has brought its invitation. */
function NoInvitationsState(): ReactElement {
  const { account } = useAccountState();
  const isSyncing = useSyncStatus('isSyncing');
  const isOnline = useSyncStatus('isOnline');

  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="Invitations need a connection"
        message="They'll appear here once you're back online."
      />
    );
  }
  if (isSyncing) return <LoadingState />;
  return (
    <EmptyState
      icon="email-outline"
      title="No invitations"
      message={`An invitation sent to ${account.email} will appear here.`}
    />
  );
}

interface Props {
  footer?: ReactElement;
  onAccepted?: (childId: string) => void;
}

export function InvitationList({ footer, onAccepted }: Props): ReactElement {
  const { invitations } = useAccountState();

  return (
    <List
      data={invitations}
      keyExtractor={({ membershipId }) => membershipId}
      renderItem={({ item }) => (
        // The key keeps a recycled cell from carrying an open confirmation to another invitation.
        <InvitationCard
          key={item.membershipId}
          invitation={item}
          onAccepted={() => onAccepted?.(item.childId)}
        />
      )}
      ListFooterComponent={footer}
      ListEmptyComponent={<NoInvitationsState />}
    />
  );
}
