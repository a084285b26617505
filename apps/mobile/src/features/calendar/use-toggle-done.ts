import type { CalendarEvent } from '@care/domain/calendar/event';

import { findRecord } from '../../database/records.ts';
import { useSession } from '../../session/session-context.ts';
import { showToast } from '../../ui/toast.tsx';
import { useAction } from '../../ui/use-action.ts';

/** Marking a task done removes it from some lists, so that offers Undo. */
export function useToggleDone({ id, childId, done }: CalendarEvent): () => void {
  const { database, writeRecords } = useSession();

  async function setDone(isDone: boolean): Promise<void> {
    // Read again: the task can have been edited or deleted before Undo is pressed.
    const task = await findRecord(database, 'events', childId, id);
    if (task) await writeRecords(childId, { events: [{ ...task, done: isDone }] });
  }

  const undoAction = useAction(() => setDone(false));
  const toggleAction = useAction(async () => {
    await setDone(!done);
    if (!done) showToast('Task done', { label: 'Undo', onPress: undoAction.run });
  });
  return toggleAction.run;
}
