import { formatCount } from '@care/domain/text/format-count';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import {
  ACCESS_REMOVED_TITLE,
  describeRemovedChildren,
  useDismissAction,
  useRemovedChildren,
} from './removed-children.ts';
import { useAccountState } from '../../session/account-context.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';

function AccessRemovedNotice(): ReactElement | null {
  const removedChildren = useRemovedChildren().data ?? [];
  const dismissAction = useDismissAction(removedChildren);
  if (removedChildren.length === 0) return null;

  return (
    <Notice
      tone="caution"
      icon="lock-outline"
      title={ACCESS_REMOVED_TITLE}
      message={describeRemovedChildren(removedChildren)}
    >
      <Button label="Got it" onPress={dismissAction.run} />
    </Notice>
  );
}

export function InvitationsNotice({ onView }: { onView: () => void }): ReactElement | null {
  const { invitations } = useAccountState();
  if (invitations.length === 0) return null;

  return (
    <Notice
      icon="email-outline"
      title={`You have ${formatCount(invitations.length, 'care circle invitation')}`}
    >
      <Button label="View" accessibilityLabel="View invitations" onPress={onView} />
    </Notice>
  );
}

export function MembershipNotices(): ReactElement {
  return (
    <>
      <AccessRemovedNotice />
      <InvitationsNotice onView={() => router.navigate('/invitations')} />
    </>
  );
}
