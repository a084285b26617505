import type { Child } from '@care/domain/children/child';
import { getMemberName } from '@care/domain/memberships/labels';
import type { Membership } from '@care/domain/memberships/membership';
import type { ReactElement } from 'react';

import { ListRow } from '../../ui/list-row.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { useMemberships } from '../memberships/use-memberships.ts';

function describeMember(child: Child, membership: Membership): string {
  const name = getMemberName(child, membership);
  return membership.status === 'pending' ? `${name} (invited)` : name;
}

export function AffectedMembers({ child }: { child: Child }): ReactElement {
  return (
    <QueryContent query={useMemberships(child.id)}>
      {(memberships) => (
        <ListRow
          icon="account-group-outline"
          title={
            memberships.length > 0
              ? `${child.name}’s circle loses access`
              : `Nobody else is in ${child.name}’s circle`
          }
          description={memberships
            .map((membership) => describeMember(child, membership))
            .join(', ')}
        />
      )}
    </QueryContent>
  );
}
