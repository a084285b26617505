import { endpoints } from '@care/domain/api/endpoints';
import { formatChildLimit } from '@care/domain/plans/labels';
import { planLimits } from '@care/domain/plans/plan';
import { useState, type ReactElement } from 'react';

import { useAccountState } from '../../session/account-context.ts';
import { flushOutbox } from '../../session/flush-outbox.ts';
import { useSession } from '../../session/session-context.ts';
import { Button } from '../../ui/button.tsx';
import { Column } from '../../ui/layout.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { ToggleRow } from '../../ui/toggle-row.tsx';
import { useSubmitAction } from '../../ui/use-submit-action.tsx';

export function ActiveChildrenSheet({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const session = useSession();
  const { account, children } = useAccountState();
  const ownedChildren = children.filter(({ isOwner }) => isOwner);
  const { childCount } = planLimits[account.plan];
  const [childIds, setChildIds] = useState(
    ownedChildren.filter(({ archived }) => !archived).map(({ id }) => id),
  );

  /** A selection over the limit replaces the oldest one. */
  function setSelected(childId: string, isSelected: boolean): void {
    setChildIds(
      isSelected
        ? [...childIds, childId].slice(-childCount)
        : childIds.filter((id) => id !== childId),
    );
  }

  const saveAction = useSubmitAction(async () => {
    await flushOutbox(session);
    await session.api.sendRequest(endpoints.setActiveChildren, { body: { childIds } });
    await session.syncEngine.requestSync();
    onDismiss();
  });

  return (
    <Sheet title="Who stays active?" onDismiss={onDismiss}>
      <Text>Choose {formatChildLimit(account.plan)}. You can change this at any time.</Text>
      <Column gap="none">
        {ownedChildren.map(({ id, name }) => (
          <ToggleRow
            key={id}
            role="checkbox"
            label={name}
            description={childIds.includes(id) ? 'Active' : 'Read-only'}
            value={childIds.includes(id)}
            onChange={(isSelected) => setSelected(id, isSelected)}
          />
        ))}
      </Column>
      {saveAction.errorNotice}
      <Button
        variant="filled"
        label="Save"
        isDisabled={childIds.length < childCount}
        isLoading={saveAction.isRunning}
        onPress={saveAction.run}
      />
    </Sheet>
  );
}
