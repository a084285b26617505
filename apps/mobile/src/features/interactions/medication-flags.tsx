import { getMedicationCheckResult } from '@care/domain/interactions/check-result';
import type { ReactElement } from 'react';

import { CheckResultView } from './check-result-view.tsx';
import { useInteractionRecords } from './queries.ts';
import { Notice } from '../../ui/notice.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Section } from '../../ui/section.tsx';

/** Renders nothing for a medication that has stopped or ended. */
export function MedicationFlags({ medicationId }: { medicationId: string }): ReactElement {
  const recordsQuery = useInteractionRecords();

  return (
    <QueryContent query={recordsQuery}>
      {(records) => {
        const result = getMedicationCheckResult(records, medicationId);
        return (
          result && (
            <Section title="Interactions">
              <CheckResultView
                result={result}
                pendingNotice={
                  <Notice
                    tone="caution"
                    icon="clock-outline"
                    title="Not checked yet"
                    message="The medication list has changed. The check needs a connection, and will run by itself."
                  />
                }
              />
            </Section>
          )
        );
      }}
    </QueryContent>
  );
}
