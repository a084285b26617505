import type { Child } from '@care/domain/children/child';
import { getSharedByLabel } from '@care/domain/memberships/labels';
import { planLimits } from '@care/domain/plans/plan';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { selectChild, useAccountState } from '../../session/account-context.ts';
import { useSession } from '../../session/session-context.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { ListCard } from '../../ui/card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { useAction } from '../../ui/use-action.ts';
import { ChildAvatar } from '../avatars/child-avatar.tsx';

function describeChild(child: Child, children: Child[]): string {
  return [getSharedByLabel(child, children), child.archived && 'Read-only']
    .filter(Boolean)
    .join(' · ');
}

export function ChildSwitcher({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const session = useSession();
  const { account, children, selectedChildId } = useAccountState();
  const ownedChildren = children.filter(({ isOwner }) => isOwner);
  const sharedChildren = children
    .filter(({ isOwner }) => !isOwner)
    .sort((first, second) => first.name.localeCompare(second.name));

  const switchAction = useAction(async (childId: string) => {
    onDismiss();
    await selectChild(session, childId);
  });

  function addChild(): void {
    onDismiss();
    router.navigate(
      ownedChildren.length < planLimits[account.plan].childCount
        ? '/new-child-editor'
        : '/plans?limit=children',
    );
  }

  return (
    <Sheet title="Children" onDismiss={onDismiss}>
      <ListCard>
        {[...ownedChildren, ...sharedChildren].map((child) => (
          <ListRow
            key={child.id}
            title={child.name}
            description={describeChild(child, children)}
            leading={<ChildAvatar child={child} />}
            onPress={() => switchAction.run(child.id)}
          >
            {child.id === selectedChildId && <Badge tone="positive" label="Showing now" />}
          </ListRow>
        ))}
      </ListCard>
      <Button icon="plus" label="Add child" onPress={addChild} />
    </Sheet>
  );
}
