export interface DeviceCalendar {
  id: string;
  title: string;
  /** The account that holds the calendar, such as "iCloud" or a Google address. */
  accountName: string;
}

/** Locates the copy of the event `eventId`, which need not exist. */
export interface EventCopyReference {
  eventId: string;
  calendarId: string;
  /** Null before the first `saveEvent`, and if the app was killed before it stored the result. */
  deviceEventId: string | null;
  /** Each start, in ISO 8601, that the copy can have. */
  candidateStarts: string[];
}

export interface EventCopyDetails {
  title: string;
  location: string | null;
  startAt: string;
  endAt: string;
  timeZone: string;
}

/** The Apple, Google and other calendars on the device. */
export interface CalendarService {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt if the system still allows one. Returns whether access is granted. */
  requestPermission(): Promise<boolean>;
  listWritableCalendars(): Promise<DeviceCalendar[]>;
  /**
   * Updates the copy, or creates it if there is none, so a repeated call adds no duplicate.
   * Returns its `deviceEventId`, or null if the calendar is no longer on the device or writable.
   */
  saveEvent(reference: EventCopyReference, details: EventCopyDetails): Promise<string | null>;
  /** Does nothing if there is no copy. */
  deleteEvent(reference: EventCopyReference): Promise<void>;
}
