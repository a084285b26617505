import type { ReactElement } from 'react';

import { setAiConsent } from './ai-consent.ts';
import { useSession } from '../../session/session-context.ts';
import { Button } from '../../ui/button.tsx';
import { ListCard } from '../../ui/card.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { useSubmitAction } from '../../ui/use-submit-action.tsx';

interface Props {
  /** Called once the consent is saved. */
  onAllow?: () => void;
  /** Called for "Not now". Nothing has been sent. */
  onDismiss: () => void;
}

export function AiConsentSheet({ onAllow, onDismiss }: Props): ReactElement {
  const session = useSession();
  const allowAction = useSubmitAction(async () => {
    await setAiConsent(session, true);
    onAllow?.();
  });

  return (
    <Sheet title="Allow AI features?" onDismiss={onDismiss}>
      <Text>
        The assistant, summaries and appointment briefs are written by Claude, from the AI company
        Anthropic, which processes data outside Canada.
      </Text>
      <ListCard>
        <ListRow
          icon="arrow-top-right"
          title="Sent each time you ask"
          description="Your recent messages, and this child's age, diagnoses, “Good to know” text, notes, measurements, medications, doses and upcoming events. A brief adds its appointment's notes."
        />
        <ListRow
          icon="lock-outline"
          title="Left out"
          description="E-mail addresses, vault files, the emergency card, and the name and school in the profile. A name typed in a note, title or message is sent with it."
        />
      </ListCard>
      <Text variant="secondary">
        For a record that you own, this also lets circle members use AI if you gave them the
        assistant. You can turn it off in Settings.
      </Text>
      {allowAction.errorNotice}
      <Column>
        <Button
          variant="filled"
          label="Allow"
          isLoading={allowAction.isRunning}
          onPress={allowAction.run}
        />
        <Button variant="text" label="Not now" onPress={onDismiss} />
      </Column>
    </Sheet>
  );
}
