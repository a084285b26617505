import { displayNameField } from '@care/domain/account/account';
import { endpoints } from '@care/domain/api/endpoints';
import type { Invitation } from '@care/domain/memberships/invitation';
import { getSenderLabel } from '@care/domain/memberships/labels';
import type { ReactElement } from 'react';
import { object } from 'yup';

import { AccessSummary } from './access-summary.tsx';
import { RevokeButton } from './revoke-button.tsx';
import { getErrorMessage } from '../../api/error-messages.ts';
import { hasErrorCode } from '../../api/request-error.ts';
import { useAccountState } from '../../session/account-context.ts';
import { useSession } from '../../session/session-context.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useSchemaForm } from '../../ui/form/use-schema-form.ts';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useSubmitAction } from '../../ui/use-submit-action.tsx';

const displayNameSchema = object({ displayName: displayNameField });

interface Props {
  invitation: Invitation;
  onAccepted: () => void;
}

function describeAcceptError(error: unknown): string {
  return hasErrorCode(error, 'FORBIDDEN')
    ? 'This invitation has ended. Ask for a new one.'
    : getErrorMessage(error);
}

export function InvitationCard({ invitation, onAccepted }: Props): ReactElement {
  const { membershipId, childName } = invitation;
  const { api, syncEngine } = useSession();
  const needsDisplayName = useAccountState().account.displayName === null;
  const form = useSchemaForm(displayNameSchema, { displayName: '' });

  const acceptAction = useSubmitAction(async () => {
    if (needsDisplayName) {
      if (!(await form.trigger())) return;
      await api.sendRequest(endpoints.setDisplayName, { body: form.getValues() });
    }
    await api.sendRequest(endpoints.acceptInvitation, { params: { membershipId } });
    onAccepted();
    await syncEngine.requestSync();
  }, describeAcceptError);

  return (
    <Card>
      <Column gap="medium">
        <Column gap="none">
          <Text variant="heading" role="heading">{`Join ${childName}'s care circle`}</Text>
          <Text variant="secondary">From {getSenderLabel(invitation)}</Text>
        </Column>
        {needsDisplayName && (
          <TextField
            control={form.control}
            name="displayName"
            label="Your name"
            hint="Shown to the circle beside what you write"
            autoCapitalize="words"
          />
        )}
        {acceptAction.errorNotice}
        <Row isWrapping>
          <Button
            isFlexible
            variant="filled"
            label="Accept"
            accessibilityLabel={`Accept invitation for ${childName}`}
            isLoading={acceptAction.isRunning}
            onPress={acceptAction.run}
          />
          <RevokeButton
            membershipId={membershipId}
            variant="text"
            label="Decline"
            accessibilityLabel={`Decline invitation for ${childName}`}
            confirmation={{
              title: 'Decline this invitation?',
              message: `To join ${childName}'s circle later, you'll need a new one.`,
              confirmLabel: 'Yes, decline',
            }}
          />
        </Row>
        <AccessSummary accessGrant={invitation} timeZone={invitation.timeZone} />
      </Column>
    </Card>
  );
}
