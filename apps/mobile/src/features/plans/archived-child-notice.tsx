import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useSelectedChild } from '../../session/account-context.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';

export function ArchivedChildNotice(): ReactElement | null {
  const { name, archived, isOwner } = useSelectedChild();
  if (!archived) return null;

  return (
    <Notice
      tone="caution"
      icon="lock-outline"
      title={`${name}'s record is read-only`}
      message={`${isOwner ? 'Your' : "The owner's"} plan covers fewer children now. Nothing was deleted and reminders continue, but doses can't be recorded here, so check with each other before giving one.`}
    >
      {isOwner && <Button label="See your options" onPress={() => router.navigate('/plans')} />}
    </Notice>
  );
}
