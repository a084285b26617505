import { ONTARIO_TIME_ZONE } from '@care/domain/time/time-zones';
import { useState, type ReactElement } from 'react';

import { describeUnsavedWrite, unsavedReasonMessages } from './describe-unsaved-write.ts';
import {
  canRetryWrite,
  canSaveAsNewNote,
  discardWrite,
  retryWrite,
  saveAsNewNote,
} from './unsaved-write-actions.ts';
import { useUnsavedWrites, type UnsavedWrite } from './use-unsaved-writes.ts';
import { useAccountState } from '../../session/account-context.ts';
import { useSession } from '../../session/session-context.ts';
import { useNow } from '../../session/use-now.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { ConfirmSheet } from '../../ui/confirm-sheet.tsx';
import { List } from '../../ui/list.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { useAction } from '../../ui/use-action.ts';

function UnsavedWriteCard({
  write,
  onDiscard,
}: {
  write: UnsavedWrite;
  onDiscard: () => void;
}): ReactElement {
  const session = useSession();
  const retryAction = useAction(() => retryWrite(session, write));
  const saveAction = useAction(saveAsNewNote);
  const child = useAccountState().children.find(({ id }) => id === write.childId);
  const [title, ...details] = describeUnsavedWrite(
    write,
    child?.timeZone ?? ONTARIO_TIME_ZONE,
    useNow(),
  );

  return (
    <Card>
      <Text variant="title">
        {[write.record.deletedAt && 'Deletion', title, child?.name].filter(Boolean).join(' · ')}
      </Text>
      <Text selectable>{details.filter(Boolean).join('\n')}</Text>
      <Badge tone="caution" label={unsavedReasonMessages[write.reason]} />
      {child && canRetryWrite(child, write) && (
        <Button label="Try again" onPress={retryAction.run} />
      )}
      {child && canSaveAsNewNote(child, write) && (
        <Button label="Save as a new note" onPress={() => saveAction.run(session, write)} />
      )}
      <Button variant="text" label="Discard" onPress={onDiscard} />
    </Card>
  );
}

export function UnsavedWritesScreen(): ReactElement {
  const session = useSession();
  const writesQuery = useUnsavedWrites();
  const [writeToDiscard, setWriteToDiscard] = useState<UnsavedWrite | null>(null);

  return (
    <Screen title="Not saved">
      <QueryContent query={writesQuery}>
        {(writes) => (
          <List
            data={writes}
            keyExtractor={({ id }) => String(id)}
            renderItem={({ item }) => (
              <UnsavedWriteCard write={item} onDiscard={() => setWriteToDiscard(item)} />
            )}
            ListHeaderComponent={
              writes.length > 0 ? (
                <Text>
                  These changes aren’t in the shared record. They stay on this phone until you
                  discard them.
                </Text>
              ) : null
            }
            ListEmptyComponent={<EmptyState icon="check" title="Nothing left to review" />}
          />
        )}
      </QueryContent>
      {writeToDiscard && (
        <ConfirmSheet
          title="Discard this change?"
          message="This is its only copy."
          confirmLabel="Discard change"
          isDestructive
          onConfirm={async () => {
            await discardWrite(session, writeToDiscard);
            setWriteToDiscard(null);
          }}
          onDismiss={() => setWriteToDiscard(null)}
        />
      )}
    </Screen>
  );
}
