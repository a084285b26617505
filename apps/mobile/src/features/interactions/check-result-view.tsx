import type { CheckResult, NamedInteraction } from '@care/domain/interactions/check-result';
import type { ReactElement, ReactNode } from 'react';

import { severityStyles } from './severity-styles.ts';
import { Badge } from '../../ui/badge.tsx';
import { Card } from '../../ui/card.tsx';
import { Column } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';

function InteractionCard({
  name,
  interaction: { severity, summary, otherName },
}: {
  name: string;
  interaction: NamedInteraction;
}): ReactElement {
  return (
    <Card>
      <Badge {...severityStyles[severity]} />
      <Text variant="title">{`${name} with ${otherName}`}</Text>
      {summary.split('\n').map((line) => (
        <Text key={line}>{line}</Text>
      ))}
    </Card>
  );
}

interface Props {
  result: CheckResult;
  /** Shown first while `result.status` is `pending`. */
  pendingNotice?: ReactNode;
}

export function CheckResultView({ result, pendingNotice }: Props): ReactElement {
  const { name, status, interactions, otherUnrecognizedNames } = result;
  const hasInteractions = interactions.length > 0;
  // Two medications with one name have the same interaction.
  const interactionsByOtherName = new Map(interactions.map((item) => [item.otherName, item]));

  return (
    <Column>
      {status === 'pending' && pendingNotice}
      {status === 'unrecognized' && (
        <Notice
          tone="caution"
          icon="help-circle-outline"
          title={
            hasInteractions
              ? "We recognize only part of this name, so the rest wasn't checked"
              : "We don't recognize this name, so it wasn't checked"
          }
          message="Check the spelling, try the active ingredients on the label, or ask a pharmacist."
        />
      )}
      {status === 'checked' && !hasInteractions && (
        <Notice
          icon="text-search"
          title="Nothing found in our list"
          message="Our list doesn't hold every interaction. A pharmacist can do a full check."
        />
      )}
      {hasInteractions && (
        <Notice
          icon="stethoscope"
          title="Confirm with a pharmacist or doctor"
          message="Ask before you start, stop or change a medication. Some are prescribed together on purpose."
        />
      )}
      {[...interactionsByOtherName].map(([otherName, interaction]) => (
        <InteractionCard key={otherName} name={name} interaction={interaction} />
      ))}
      {status === 'checked' && otherUnrecognizedNames.length > 0 && (
        <Notice
          tone="caution"
          icon="help-circle-outline"
          message={`Not checked against ${otherUnrecognizedNames.join(', ')}, which we don't recognize.`}
        />
      )}
    </Column>
  );
}
