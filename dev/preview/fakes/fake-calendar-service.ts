import type {
  CalendarService,
  DeviceCalendar,
  EventCopyDetails,
  EventCopyReference,
} from '@care/mobile/src/services/calendar-service.ts';

interface FakeEventCopy extends EventCopyDetails {
  id: string;
  eventId: string;
  calendarId: string;
}

export class FakeCalendarService implements CalendarService {
  isPermissionGranted = true;
  calendars: DeviceCalendar[] = [
    { id: 'personal', title: 'Personal', accountName: 'iCloud' },
    { id: 'family', title: 'Family', accountName: 'Google' },
  ];
  copies: FakeEventCopy[] = [];

  hasPermission(): Promise<boolean> {
    return Promise.resolve(this.isPermissionGranted);
  }

  requestPermission(): Promise<boolean> {
    return this.hasPermission();
  }

  listWritableCalendars(): Promise<DeviceCalendar[]> {
    return Promise.resolve(this.calendars);
  }

  saveEvent(reference: EventCopyReference, details: EventCopyDetails): Promise<string | null> {
    const { eventId, calendarId } = reference;
    if (!this.calendars.some(({ id }) => id === calendarId)) return Promise.resolve(null);

    const id = this.#findCopy(reference)?.id ?? crypto.randomUUID();
    const otherCopies = this.copies.filter((copy) => copy.id !== id);
    this.copies = [...otherCopies, { ...details, id, eventId, calendarId }];
    return Promise.resolve(id);
  }

  deleteEvent(reference: EventCopyReference): Promise<void> {
    const deletedCopy = this.#findCopy(reference);
    this.copies = this.copies.filter((copy) => copy !== deletedCopy);
    return Promise.resolve();
  }

  #findCopy(reference: EventCopyReference): FakeEventCopy | undefined {
    return this.copies.find(
      ({ id, eventId, calendarId, startAt }) =>
        eventId === reference.eventId &&
        calendarId === reference.calendarId &&
        (id === reference.deviceEventId || reference.candidateStarts.includes(startAt)),
    );
  }
}
