import type { ReactElement } from 'react';

import { Notice } from '../../ui/notice.tsx';

export function ArchivedMembershipsNotice(): ReactElement {
  return (
    <Notice
      icon="lock-outline"
      message="This record is read-only on your plan. You can reduce or remove access, but not add to it."
    />
  );
}
