import type { ReactElement } from 'react';

import { useMedicationCheckResult } from './queries.ts';
import { severityStyles } from './severity-styles.ts';
import { Badge } from '../../ui/badge.tsx';
import { Row } from '../../ui/layout.tsx';

/** The medication's most severe flag, and whether any of its check is missing. */
export function InteractionBadge({ medicationId }: { medicationId: string }): ReactElement | null {
  const result = useMedicationCheckResult(medicationId);
  if (!result) return null;

  const [mostSevere] = result.interactions;
  if (!mostSevere && result.status === 'checked') return null;

  return (
    <Row gap="tiny" isWrapping>
      {mostSevere && <Badge {...severityStyles[mostSevere.severity]} />}
      {result.status === 'pending' && (
        <Badge icon="clock-outline" label="Interactions not checked yet" />
      )}
      {result.status === 'unrecognized' && (
        <Badge icon="help-circle-outline" label="Name not recognized" />
      )}
    </Row>
  );
}
