import { SHARED_RECORDS_NOTICE, SUBSCRIPTION_WARNING } from '@care/domain/legal/deletion-policy';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ChildDeletionCard } from './child-deletion-card.tsx';
import { DeletionScreen } from './deletion-screen.tsx';
import { useAccountState } from '../../session/account-context.ts';
import { flushOutbox } from '../../session/flush-outbox.ts';
import { useSession, useSessionManager } from '../../session/session-context.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { showToast } from '../../ui/toast.tsx';

export function DeleteAccountScreen(): ReactElement {
  const sessionManager = useSessionManager();
  const session = useSession();
  const { account, children } = useAccountState();
  const ownedChildren = children.filter(({ isOwner }) => isOwner);

  async function deleteAccount(): Promise<void> {
    // A pending write to another family's record must outlast the account.
    await flushOutbox(session);
    await sessionManager.deleteAccount();
    showToast('Your account was deleted');
  }

  return (
    <DeletionScreen title="Delete account" onDelete={deleteAccount}>
      <Text>
        This deletes {account.email} and signs out all your devices. {SHARED_RECORDS_NOTICE}
      </Text>
      {ownedChildren.map((child) => (
        <ChildDeletionCard key={child.id} child={child} />
      ))}
      <Notice tone="caution" icon="credit-card-outline" message={SUBSCRIPTION_WARNING}>
        {account.plan !== 'free' && (
          <Button label="Manage subscription" onPress={() => router.navigate('/plans')} />
        )}
      </Notice>
    </DeletionScreen>
  );
}
