import type { CalendarEvent } from '@care/domain/calendar/event';

import {
  deleteUnusedCopyRows,
  disableAllCopies,
  listStaleCopies,
  NO_COPY,
  updateCopyRow,
  type StaleCopy,
} from './event-copies.ts';
import type { EventCopyDetails } from '../../services/calendar-service.ts';
import type { Session, SessionListener } from '../../session/session.ts';

/** Omits the notes and the child's name: a device calendar can be shared with non-members. */
function getCopyDetails(event: CalendarEvent, timeZone: string): EventCopyDetails {
  return {
    title: event.done ? `Done: ${event.title}` : event.title,
    location: event.location,
    startAt: event.startAt,
    endAt: event.endAt ?? event.startAt,
    timeZone,
  };
}

async function reconcileCopy({ database, services }: Session, copy: StaleCopy): Promise<void> {
  if (!copy.source) {
    await services.calendar.deleteEvent(copy);
    await updateCopyRow(database, copy, NO_COPY);
    return;
  }
  const { event, timeZone, fieldsJson } = copy.source;

  // Stored before the write, so that the next run finds the copy if the app is killed during it.
  const candidateStarts = [...new Set([...copy.candidateStarts, event.startAt])];
  await updateCopyRow(database, copy, {
    candidateStarts: JSON.stringify(candidateStarts),
    copiedFields: null,
  });

  const deviceEventId = await services.calendar.saveEvent(
    { ...copy, candidateStarts },
    getCopyDetails(event, timeZone),
  );
  if (deviceEventId === null) return;
  await updateCopyRow(database, copy, {
    deviceEventId,
    candidateStarts: JSON.stringify([event.startAt]),
    copiedFields: fieldsJson,
  });
}

async function reconcileCopies(session: Session): Promise<void> {
  const { database, services } = session;
  const staleCopies = await listStaleCopies(database);
  if (staleCopies.length === 0 || !(await services.calendar.hasPermission())) return;

  // A copy that fails stays stale for the next run, and must not block the others.
  const errors: unknown[] = [];
  for (const copy of staleCopies) {
    await reconcileCopy(session, copy).catch((error: unknown) => errors.push(error));
  }
  await deleteUnusedCopyRows(database);
  if (errors.length > 0) services.errorReporter.reportError(errors[0]);
}

/** Keeps the copies in the device's calendars in line with the events in the database. */
export const calendarListener: SessionListener = {
  reconcile: reconcileCopies,
  async cleanUp(session) {
    await disableAllCopies(session.database);
    await reconcileCopies(session);
  },
};
