import { endpoints } from '@care/domain/api/endpoints';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ChildDeletionCard } from './child-deletion-card.tsx';
import { DeletionScreen } from './deletion-screen.tsx';
import { ignoreErrorCodes } from '../../api/request-error.ts';
import { useAccountState } from '../../session/account-context.ts';
import { useSession } from '../../session/session-context.ts';
import { NoAccessScreen } from '../../ui/no-access-screen.tsx';
import { showToast } from '../../ui/toast.tsx';

export function DeleteChildScreen(): ReactElement {
  const { childId } = useLocalSearchParams<{ childId: string }>();
  const { api, syncEngine } = useSession();
  const { children } = useAccountState();
  // In state, because the deletion removes the child from `children` before this screen closes.
  const [child] = useState(children.find(({ id, isOwner }) => id === childId && isOwner));
  if (!child) return <NoAccessScreen />;

  async function deleteChild(): Promise<void> {
    // An owner gets FORBIDDEN only for a child that is already deleted.
    await api
      .sendRequest(endpoints.deleteChild, { params: { childId } })
      .catch(ignoreErrorCodes('FORBIDDEN'));
    await syncEngine.requestSync();
    router.dismissTo('/');
    showToast('The record was deleted');
  }

  return (
    <DeletionScreen title={`Delete ${child.name}’s record`} onDelete={deleteChild}>
      <ChildDeletionCard child={child} />
    </DeletionScreen>
  );
}
