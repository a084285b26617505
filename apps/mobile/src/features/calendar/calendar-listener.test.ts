import { endpoints } from '@care/domain/api/endpoints';
import { buildEvent } from '@care/domain/test/build-event';

import { setSyncCalendarId } from './event-copies.ts';
import { createTestContext } from '../../../test/test-context.ts';
import { createDevice } from '../../../test/test-device.ts';

const MOVED_START_AT = '2027-03-09T15:00:00.000Z';

/** Creates one event, and a device of a member with calendar:view. */
async function createCalendarContext(eventFields) {
  const { server, owner, child, createMember } = await createTestContext();
  let event = buildEvent(eventFields);
  await owner.seedRecords('events', child.id, [event]);
  const device = await createDevice(server, await createMember({ calendar: 'view' }));

  return {
    server,
    owner,
    child,
    device,
    calendar: device.services.calendar,
    async chooseCalendar(calendarId, { session } = device) {
      await setSyncCalendarId(session.database, child.id, [event], calendarId);
      await session.reconcileDevice();
    },
    async editEventAsOwner(changes) {
      const updatedAt = new Date(Date.parse(event.updatedAt) + 1).toISOString();
      event = { ...event, ...changes, updatedAt };
      await owner.seedRecords('events', child.id, [event]);
      await device.runSync();
    },
  };
}

/** Until the returned function is called, `saveEvent` writes the copy but its result is lost. */
function interruptSaves({ services: { calendar, errorReporter } }) {
  const saveEvent = calendar.saveEvent.bind(calendar);
  const spy = jest.spyOn(calendar, 'saveEvent').mockImplementation(async (...args) => {
    await saveEvent(...args);
    throw new Error('Interrupted after the write');
  });
  return () => {
    spy.mockRestore();
    errorReporter.reportedErrors.length = 0;
  };
}

test('two devices each sync an event twice, and after it moves each has one copy at the new time', async () => {
  const { server, owner, device, chooseCalendar, editEventAsOwner } = await createCalendarContext();
  const ownerDevice = await createDevice(server, owner);
  for (const syncingDevice of [device, ownerDevice, device, ownerDevice]) {
    await chooseCalendar('personal', syncingDevice);
  }

  await editEventAsOwner({ startAt: MOVED_START_AT });
  await ownerDevice.runSync();

  expect(device.services.calendar.copies).toMatchObject([{ startAt: MOVED_START_AT }]);
  expect(ownerDevice.services.calendar.copies).toMatchObject([{ startAt: MOVED_START_AT }]);
});

test('after the user deletes the copy in their calendar app, an edit leaves one copy', async () => {
  const { calendar, chooseCalendar, editEventAsOwner } = await createCalendarContext();
  await chooseCalendar('personal');
  calendar.copies = [];

  await editEventAsOwner({ startAt: MOVED_START_AT });

  expect(calendar.copies).toMatchObject([{ startAt: MOVED_START_AT }]);
});

test("the copy moves when another member's new time is merged into an offline edit", async () => {
  const { server, owner, child, chooseCalendar, editEventAsOwner } = await createCalendarContext();
  const device = await createDevice(server, owner);
  await chooseCalendar('personal', device);
  device.setOnline(false);
  const [event] = await device.listRecords('events', child.id);
  await device.session.writeRecords(child.id, { events: [{ ...event, title: 'OT' }] });
  await device.runSync();
  await editEventAsOwner({ startAt: MOVED_START_AT });

  device.setOnline(true);
  await device.runSync();

  expect(device.services.calendar.copies).toMatchObject([{ title: 'OT', startAt: MOVED_START_AT }]);
});

test("a copy holds none of the event's notes", async () => {
  const { calendar, chooseCalendar } = await createCalendarContext({ notes: 'Ask about tics' });

  await chooseCalendar('personal');

  expect(calendar.copies).toHaveLength(1);
  expect(JSON.stringify(calendar.copies)).not.toContain('tics');
});

test('a sync without changes does not write to the device calendar', async () => {
  const { device, calendar, chooseCalendar } = await createCalendarContext();
  await chooseCalendar('personal');
  const saveEvent = jest.spyOn(calendar, 'saveEvent');

  await device.runSync();

  expect(saveEvent).not.toHaveBeenCalled();
});

test('choosing another calendar moves the copy', async () => {
  const { calendar, chooseCalendar } = await createCalendarContext();
  await chooseCalendar('personal');

  await chooseCalendar('family');

  expect(calendar.copies).toMatchObject([{ calendarId: 'family' }]);
});

test('an edit made while the permission is off is copied once it is on', async () => {
  const { device, calendar, chooseCalendar, editEventAsOwner } = await createCalendarContext();
  await chooseCalendar('personal');
  calendar.isPermissionGranted = false;
  await editEventAsOwner({ title: 'OT' });
  expect(calendar.copies).toMatchObject([{ title: 'Speech therapy' }]);

  calendar.isPermissionGranted = true;
  await device.runSync();

  expect(calendar.copies).toMatchObject([{ title: 'OT' }]);
});

test('an interrupted write leaves no duplicate, even if the event then moves', async () => {
  const { device, calendar, chooseCalendar, editEventAsOwner } = await createCalendarContext();
  const stopInterrupting = interruptSaves(device);
  await chooseCalendar('personal');
  await editEventAsOwner({ startAt: MOVED_START_AT });
  await device.session.stop();
  stopInterrupting();

  await device.launchApp();
  await device.runSync();

  expect(calendar.copies).toMatchObject([{ startAt: MOVED_START_AT }]);
});

test.each([
  ['sync is turned off', ({ chooseCalendar }) => chooseCalendar(null)],
  [
    'another member deletes the event',
    ({ editEventAsOwner }) => editEventAsOwner({ deletedAt: '2020-01-02T00:00:00.000Z' }),
  ],
  ['the user signs out', ({ device }) => device.sessionManager.signOut()],
  [
    'the membership is revoked',
    async ({ server, device }) => {
      await server.evaluate('executeSql', "update memberships set status = 'revoked'");
      await device.runSync();
    },
  ],
  [
    'the member loses calendar:view',
    async ({ server, device }) => {
      await server.evaluate(
        'executeSql',
        `update memberships set rights = rights || '{"calendar": "none"}'`,
      );
      await device.runSync();
    },
  ],
])('the copy is deleted when %s', async (_, applyChange) => {
  const context = await createCalendarContext();
  await context.chooseCalendar('personal');
  expect(context.calendar.copies).toHaveLength(1);

  await applyChange(context);

  expect(context.calendar.copies).toEqual([]);
});

test('the copy is deleted when another device ends the session', async () => {
  const { server, owner, chooseCalendar } = await createCalendarContext();
  const ownerDevice = await createDevice(server, owner);
  const { deviceId, services } = ownerDevice;
  await chooseCalendar('personal', ownerDevice);
  expect(services.calendar.copies).toHaveLength(1);
  ownerDevice.setOnline(false);

  await owner.sendRequest(endpoints.signOutDevice, { params: { deviceId } });
  ownerDevice.setOnline(true);

  await ownerDevice.waitForSessionEnd();
  expect(services.calendar.copies).toEqual([]);
});

test('restoring a deleted event restores its copy', async () => {
  const { calendar, chooseCalendar, editEventAsOwner } = await createCalendarContext();
  await chooseCalendar('personal');
  await editEventAsOwner({ deletedAt: '2020-01-02T00:00:00.000Z' });

  await editEventAsOwner({ deletedAt: null });

  expect(calendar.copies).toHaveLength(1);
});
