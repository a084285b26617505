import type { Child } from '@care/domain/children/child';
import type { ReactElement } from 'react';

import { AffectedMembers } from './affected-members.tsx';
import { ListCard } from '../../ui/card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useAppTheme } from '../../ui/theme.ts';

export function ChildDeletionCard({ child }: { child: Child }): ReactElement {
  const { colors } = useAppTheme();

  return (
    <ListCard>
      <ListRow
        icon="delete-outline"
        iconColor={colors.error}
        title={`${child.name}’s record is erased`}
        description="Every note, medication, dose, event and file, whoever added it. Dose reminders stop for everyone."
      />
      <AffectedMembers child={child} />
    </ListCard>
  );
}
