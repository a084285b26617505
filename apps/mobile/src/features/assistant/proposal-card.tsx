import type { ReactElement, ReactNode } from 'react';

import type { ProposalState } from './use-proposal-state.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { LeadingIcon, type IconName } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useAction } from '../../ui/use-action.ts';

interface Props {
  icon: IconName;
  iconColor?: string;
  title: string;
  description: string;
  /** Completes each button's accessible name, as in "Save sleep note". */
  subject: string;
  state: ProposalState;
  onSave: () => Promise<unknown>;
  onEdit?: () => void;
  /** Replaces the buttons once the proposal is saved. */
  savedContent: ReactNode;
  children?: ReactNode;
}

function ProposalActions({ subject, state, onSave, onEdit, savedContent }: Props): ReactNode {
  const saveAction = useAction(onSave);
  const isDisabled = state.status === 'loading' || saveAction.isRunning;

  if (state.status === 'saved') return savedContent;
  if (state.status === 'discarded') {
    return (
      <Row>
        <Text variant="secondary" isFlexible>
          Discarded
        </Text>
        <Button
          variant="text"
          label="Restore"
          accessibilityLabel={`Restore ${subject}`}
          onPress={() => state.setIsDiscarded(false)}
        />
      </Row>
    );
  }
  return (
    <Row isWrapping>
      <Button
        label="Save"
        accessibilityLabel={`Save ${subject}`}
        isFlexible
        isDisabled={isDisabled}
        onPress={saveAction.run}
      />
      {onEdit && (
        <Button
          variant="text"
          label="Edit"
          accessibilityLabel={`Edit ${subject}`}
          isDisabled={isDisabled}
          onPress={onEdit}
        />
      )}
      <Button
        variant="text"
        label="Discard"
        accessibilityLabel={`Discard ${subject}`}
        isDisabled={isDisabled}
        onPress={() => state.setIsDiscarded(true)}
      />
    </Row>
  );
}

export function ProposalCard({ children, ...props }: Props): ReactElement {
  return (
    <Card>
      <Row gap="medium">
        <LeadingIcon name={props.icon} color={props.iconColor} />
        <Column gap="none" isFlexible>
          <Text variant="title">{props.title}</Text>
          <Text variant="secondary">{props.description}</Text>
        </Column>
      </Row>
      {children}
      <ProposalActions {...props} />
    </Card>
  );
}
