import { formatCount } from '@care/domain/text/format-count';
import { useState, type ReactElement } from 'react';

import type { EventDetails } from './event-details.ts';
import type { LocalEvent } from './queries.ts';
import type { SeriesScope } from './save-event.ts';
import { SeriesScopeSheet } from './series-scope-sheet.tsx';
import { useSession } from '../../session/session-context.ts';
import { IconButton } from '../../ui/button.tsx';
import { closeScreen } from '../../ui/close-screen.ts';
import { showToast } from '../../ui/toast.tsx';
import { useAction } from '../../ui/use-action.ts';

export function DeleteEventButton({ event, followingEvents }: EventDetails): ReactElement {
  const { clock, writeRecords } = useSession();
  const [isChoosingScope, setIsChoosingScope] = useState(false);
  const restoreAction = useAction((events: LocalEvent[]) =>
    writeRecords(event.childId, { events }),
  );

  async function deleteEvents(scope: SeriesScope): Promise<void> {
    const events = scope === 'thisEvent' ? [event] : [event, ...followingEvents];
    const deletedAt = clock.getTime().toISOString();
    await writeRecords(event.childId, {
      events: events.map((record) => ({ ...record, deletedAt })),
    });
    showToast(`${formatCount(events.length, 'event')} deleted`, {
      label: 'Undo',
      onPress: () => restoreAction.run(events),
    });
    closeScreen();
  }
  const deleteAction = useAction(() => deleteEvents('thisEvent'));

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label="Delete event"
        onPress={followingEvents.length > 0 ? () => setIsChoosingScope(true) : deleteAction.run}
      />
      {isChoosingScope && (
        <SeriesScopeSheet
          title="Delete a repeating event"
          followingCount={followingEvents.length}
          isDestructive
          onSelect={deleteEvents}
          onDismiss={() => setIsChoosingScope(false)}
        />
      )}
    </>
  );
}
