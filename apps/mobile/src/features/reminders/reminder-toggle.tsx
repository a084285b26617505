import { endpoints } from '@care/domain/api/endpoints';
import type { Child } from '@care/domain/children/child';
import { getSharedByLabel } from '@care/domain/memberships/labels';
import { useState, type ReactElement } from 'react';

import { useAccountState } from '../../session/account-context.ts';
import { useSession } from '../../session/session-context.ts';
import { ToggleRow } from '../../ui/toggle-row.tsx';
import { useAction } from '../../ui/use-action.ts';

/** Shows the requested value until the server has answered and the device has synced. */
export function ReminderToggle({ child }: { child: Child }): ReactElement {
  const { api, syncEngine } = useSession();
  const { children } = useAccountState();
  const [requestedValue, setRequestedValue] = useState(child.areRemindersEnabled);
  const saveAction = useAction(async (isEnabled: boolean) => {
    setRequestedValue(isEnabled);
    await api.sendRequest(endpoints.setReminderSetting, {
      params: { childId: child.id },
      body: { isEnabled },
    });
    await syncEngine.requestSync();
  });

  return (
    <ToggleRow
      label={`Reminders for ${child.name}`}
      description={getSharedByLabel(child, children) ?? undefined}
      value={saveAction.isRunning ? requestedValue : child.areRemindersEnabled}
      onChange={saveAction.run}
    />
  );
}
