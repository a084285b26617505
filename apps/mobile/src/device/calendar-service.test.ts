import * as Calendar from 'expo-calendar';

import { createCalendarService } from './calendar-service.ts';

jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  ExpoCalendarEvent: { get: jest.fn() },
  getCalendars: jest.fn(),
  getCalendarPermissions: jest.fn(),
  requestCalendarPermissions: jest.fn(),
}));

const service = createCalendarService();
const details = {
  title: 'Speech therapy',
  location: 'Riverside',
  startAt: '2027-02-02T21:00:00.000Z',
  endAt: '2027-02-02T21:45:00.000Z',
  timeZone: 'America/Toronto',
};
const reference = {
  eventId: '0b1f6c1e-7a52-4d0c-9a53-3f6f0f8f2c11',
  calendarId: 'personal',
  deviceEventId: null,
  candidateStarts: [details.startAt],
};

/** Mocks one writable calendar as expo-calendar documents it, and returns its events by id. */
function mockCalendar() {
  const events = new Map();
  let createdCount = 0;
  const calendar = {
    id: 'personal',
    allowsModifications: true,
    async createEvent(properties) {
      createdCount += 1;
      const event = {
        ...properties,
        id: String(createdCount),
        update: async (changes) => void Object.assign(event, changes),
        delete: async () => void events.delete(event.id),
      };
      events.set(event.id, event);
      return event;
    },
    listEvents: async (startDate, endDate) =>
      [...events.values()].filter(
        (event) => event.endDate >= startDate && event.startDate <= endDate,
      ),
  };

  Calendar.getCalendars.mockResolvedValue([calendar]);
  Calendar.ExpoCalendarEvent.get.mockImplementation(async (id) => {
    if (!events.has(id)) throw new Error(`Event with id ${id} could not be found`);
    return events.get(id);
  });
  return events;
}

beforeEach(() => jest.resetAllMocks());

test('requests full access, not write-only access', async () => {
  Calendar.requestCalendarPermissions.mockResolvedValue({ granted: true });

  expect(await service.requestPermission()).toBe(true);
  expect(Calendar.requestCalendarPermissions).toHaveBeenCalledWith();
});

test('checking the permission shows no prompt', async () => {
  Calendar.getCalendarPermissions.mockResolvedValue({ granted: false });

  expect(await service.hasPermission()).toBe(false);
  expect(Calendar.requestCalendarPermissions).not.toHaveBeenCalled();
});

test('lists the writable, visible event calendars, with the primary one first', async () => {
  const calendar = { title: 'Family', allowsModifications: true, source: { name: 'Google' } };
  Calendar.getCalendars.mockResolvedValue([
    { ...calendar, id: 'secondary' },
    { ...calendar, id: 'readOnly', allowsModifications: false },
    { ...calendar, id: 'hidden', isVisible: false },
    { ...calendar, id: 'primary', isPrimary: true },
  ]);

  expect(await service.listWritableCalendars()).toEqual([
    { id: 'primary', title: 'Family', accountName: 'Google' },
    { id: 'secondary', title: 'Family', accountName: 'Google' },
  ]);
  expect(Calendar.getCalendars).toHaveBeenCalledWith('event');
});

test("creates a copy in the child's time zone", async () => {
  const events = mockCalendar();

  const deviceEventId = await service.saveEvent(reference, details);

  expect(events.get(deviceEventId)).toMatchObject({
    title: 'Speech therapy',
    location: 'Riverside',
    startDate: new Date(details.startAt),
    endDate: new Date(details.endAt),
    timeZone: 'America/Toronto',
  });
});

test('updates a copy whose deviceEventId was never stored', async () => {
  const events = mockCalendar();
  await service.saveEvent(reference, details);

  await service.saveEvent(reference, { ...details, title: 'OT' });

  expect([...events.values()]).toMatchObject([{ title: 'OT' }]);
});

test('updates a copy that the user moved to another month', async () => {
  const events = mockCalendar();
  const deviceEventId = await service.saveEvent(reference, details);
  const movedDate = new Date('2027-06-01T20:00:00Z');
  await events.get(deviceEventId).update({ startDate: movedDate, endDate: movedDate });

  await service.saveEvent({ ...reference, deviceEventId }, details);

  expect([...events.values()]).toMatchObject([{ startDate: new Date(details.startAt) }]);
});

test('creates one new copy after the user deleted the first', async () => {
  const events = mockCalendar();
  const deviceEventId = await service.saveEvent(reference, details);
  events.clear();

  await service.saveEvent({ ...reference, deviceEventId }, details);

  expect(events.size).toBe(1);
});

test('returns null when the calendar is no longer on the device', async () => {
  Calendar.getCalendars.mockResolvedValue([]);

  expect(await service.saveEvent(reference, details)).toBeNull();
});

test('deletes a copy whose deviceEventId has changed', async () => {
  const events = mockCalendar();
  await service.saveEvent(reference, details);

  await service.deleteEvent({ ...reference, deviceEventId: 'outdated' });

  expect(events.size).toBe(0);
});

test("does not delete the user's own event that has the stored deviceEventId", async () => {
  const events = mockCalendar();
  const deviceEventId = await service.saveEvent(reference, details);
  await events.get(deviceEventId).update({ title: 'Team meeting', notes: null });

  await service.deleteEvent({ ...reference, deviceEventId });

  expect(events.size).toBe(1);
});
