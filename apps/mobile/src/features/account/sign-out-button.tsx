import { useState, type ReactElement } from 'react';

import { useUnsyncedData } from './use-unsynced-data.ts';
import { useSession, useSessionManager } from '../../session/session-context.ts';
import { Button } from '../../ui/button.tsx';
import { ConfirmSheet } from '../../ui/confirm-sheet.tsx';
import { QueryContent } from '../../ui/query-content.tsx';

function SignOutSheet({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const sessionManager = useSessionManager();
  const handlers = { onDismiss, onConfirm: () => sessionManager.signOut() };

  return (
    <QueryContent query={useUnsyncedData()}>
      {(descriptions) =>
        descriptions.length > 0 ? (
          <ConfirmSheet
            {...handlers}
            title="Some things are only on this phone"
            message={`Signing out deletes them for good: ${descriptions.join(', ')}.`}
            confirmLabel="Delete them and sign out"
            cancelLabel="Stay signed in"
            isDestructive
          />
        ) : (
          <ConfirmSheet
            {...handlers}
            title="Sign out?"
            message="Everything you saved stays in your account. This phone stops giving dose reminders, and its copy of the record is removed."
            confirmLabel="Sign out of this phone"
          />
        )
      }
    </QueryContent>
  );
}

export function SignOutButton(): ReactElement {
  const { syncEngine } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);

  function openSheet(): void {
    // If this sync empties the outbox, the sheet drops its warning.
    void syncEngine.requestSync();
    setIsConfirming(true);
  }

  return (
    <>
      <Button icon="logout" label="Sign out" onPress={openSheet} />
      {isConfirming && <SignOutSheet onDismiss={() => setIsConfirming(false)} />}
    </>
  );
}
