import { randomUUID } from 'node:crypto';

import { buildEvent } from '@care/domain/test/build-event';
import { screen, waitFor } from '@testing-library/react-native';

import {
  pickDateOrTime,
  pressButton,
  pressControl,
  typeText,
  waitForTextRemoval,
} from '../../../test/interactions.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createTestContext } from '../../../test/test-context.ts';
import { createDevice } from '../../../test/test-device.ts';
import { loadDraft } from '../../session/drafts.ts';

/** Monday, 8 March, at 10:10 in Toronto. Daylight saving starts on the 14th. */
const NOW = '2027-03-08T15:10:00Z';
const SYNC_LABEL = "Sync to my phone's calendar";

const seriesId = randomUUID();
const series = [
  '2027-03-02T21:00:00.000Z',
  '2027-03-09T21:00:00.000Z',
  '2027-03-16T20:00:00.000Z',
].map((startAt) => buildEvent({ seriesId, startAt }));

/** Opens `url` as the owner or, with `rights`, as a member. */
async function openScreen(url, { events = [], rights, owner: ownerOptions } = {}) {
  const { server, owner, child, createMember } = await createTestContext({
    now: NOW,
    owner: ownerOptions,
  });
  await owner.seedRecords('events', child.id, events);
  const device = await createDevice(server, rights ? await createMember(rights) : owner);
  await renderApp(device, url);

  const waitForEvents = (expectedEvents) =>
    waitFor(async () => {
      const records = await device.listRecords('events', child.id);
      records.sort((first, second) => first.startAt.localeCompare(second.startAt));
      expect(records).toMatchObject(expectedEvents);
    });
  return { device, child, waitForEvents };
}

test('an event added offline appears on the selected date as pending', async () => {
  const { device } = await openScreen('/calendar');
  device.setOnline(false);

  await pressControl('radio', 'Wednesday, March 10, 0 events');
  await pressButton('Add event');
  await typeText('Title', 'Dentist');
  await pressButton('Save');

  expect(await screen.findByRole('radio', { name: 'Wednesday, March 10, 1 event' })).toBeVisible();
  expect(await screen.findByText('Waiting to sync')).toBeVisible();
});

test('the next month lists its events', async () => {
  await openScreen('/calendar', { events: [buildEvent({ startAt: '2027-04-20T20:00:00Z' })] });

  await pressButton('Next month');
  await pressControl('radio', 'Tuesday, April 20, 1 event');

  expect(await screen.findByText('Speech therapy')).toBeVisible();
});

test('every repeat of a synced weekly event is copied to the chosen calendar', async () => {
  const { device } = await openScreen('/event-editor?date=2027-03-09');

  await typeText('Title', 'Speech therapy');
  await pressControl('radio', 'Weekly');
  await pickDateOrTime('Repeat until', '2027-03-16');
  await pressControl('switch', SYNC_LABEL);
  await pressButton(/Family/);
  await pressButton('Save');

  await waitFor(() =>
    expect(device.services.calendar.copies).toMatchObject([
      { calendarId: 'family', startAt: '2027-03-09T14:00:00.000Z' },
      { calendarId: 'family', startAt: '2027-03-16T13:00:00.000Z' },
    ]),
  );
});

test('an end before the start is refused until the start is corrected', async () => {
  const { waitForEvents } = await openScreen('/event-editor?date=2027-03-09');
  await typeText('Title', 'Dentist');
  await pickDateOrTime('End time', '08:30');

  await pressButton('Save');
  expect(await screen.findByText("The end can't be before the start")).toBeVisible();
  await waitForEvents([]);

  await pickDateOrTime('Start time', '08:00');
  await waitForTextRemoval(/can't be before/);
});

test('a new start time keeps the duration', async () => {
  const event = buildEvent({ startAt: '2027-03-09T21:00:00Z', endAt: '2027-03-09T21:45:00Z' });
  const { waitForEvents } = await openScreen(`/event?eventId=${event.id}`, { events: [event] });

  await pressButton('Edit event');
  await pickDateOrTime('Start time', '10:00');
  await pressButton('Save');

  await waitForEvents([{ startAt: '2027-03-09T15:00:00.000Z', endAt: '2027-03-09T15:45:00.000Z' }]);
});

test('a repeat without an end date is refused', async () => {
  await openScreen('/event-editor');
  await typeText('Title', 'Speech therapy');
  await pressControl('radio', 'Every 2 weeks');

  await pressButton('Save');

  expect(await screen.findByText('Choose when the repeats end')).toBeVisible();
});

test('an unsaved event can be saved after the app restarts', async () => {
  const { device, child, waitForEvents } = await openScreen('/event-editor');
  await typeText('Title', 'Dentist');
  await waitFor(async () => {
    const draftKey = { childId: child.id, key: 'events:new' };
    expect(await loadDraft(device.session.database, draftKey)).not.toBeNull();
  });

  await device.launchApp();
  await renderApp(device, '/event-editor');
  await screen.findByDisplayValue('Dentist');
  await pressButton('Save');

  await waitForEvents([{ title: 'Dentist' }]);
});

test.each([
  ['Only this one', series[2].startAt],
  ['This and the following', '2027-03-16T21:00:00.000Z'],
])('a new time for a repeating event applies to "%s"', async (scopeLabel, expectedLastStartAt) => {
  const { waitForEvents } = await openScreen(`/event?eventId=${series[1].id}`, { events: series });

  await pressButton('Edit event');
  await pickDateOrTime('Start time', '17:00');
  await pressButton('Save');
  await pressButton(scopeLabel);

  await waitForEvents([
    { startAt: series[0].startAt },
    { startAt: '2027-03-09T22:00:00.000Z' },
    { startAt: expectedLastStartAt },
  ]);
});

test.each([
  ['Only this one', [series[0], series[2]]],
  ['This and the following', [series[0]]],
])('deleting a repeating event applies to "%s"', async (scopeLabel, expectedEvents) => {
  const { waitForEvents } = await openScreen(`/event?eventId=${series[1].id}`, { events: series });

  await pressButton('Delete event');
  await pressButton(scopeLabel);

  await waitForEvents(expectedEvents);
});

test('Undo restores a deleted event', async () => {
  const event = buildEvent();
  const { waitForEvents } = await openScreen(`/event?eventId=${event.id}`, { events: [event] });
  await pressButton('Delete event');
  await waitForEvents([]);

  await pressButton('Undo');

  await waitForEvents([{ id: event.id }]);
});

test('a task left from an earlier day is marked done from the agenda', async () => {
  const task = buildEvent({ type: 'task', title: 'Renew SSAH', startAt: '2027-03-01T14:00:00Z' });
  const { waitForEvents } = await openScreen('/', { events: [task] });

  await pressButton(/1 earlier task still to do/);
  await pressButton('Mark as done: Renew SSAH');

  await waitForEvents([{ done: true }]);
});

test('of the events from earlier today, Home shows only the tasks', async () => {
  const startAt = '2027-03-08T14:00:00Z';
  const events = [
    buildEvent({ type: 'task', title: 'Renew SSAH', startAt }),
    buildEvent({ type: 'appointment', title: 'Dentist', startAt }),
  ];

  await openScreen('/', { events });

  expect(await screen.findByText('Renew SSAH')).toBeVisible();
  expect(screen.queryByText('Dentist')).not.toBeOnTheScreen();
});

test('Home shows the next three events', async () => {
  const events = ['05', '09', '10', '11', '12'].map((day) =>
    buildEvent({ title: `Visit ${day}`, startAt: `2027-03-${day}T15:00:00Z` }),
  );
  await openScreen('/', { events });

  const titles = (await screen.findAllByText(/^Visit/)).map(({ props }) => props.children);

  expect(titles).toEqual(['Visit 09', 'Visit 10', 'Visit 11']);
});

test('a member with calendar:view sees who wrote an event, and no way to change it', async () => {
  const task = buildEvent({ type: 'task' });
  await openScreen(`/event?eventId=${task.id}`, { events: [task], rights: { calendar: 'view' } });

  expect(await screen.findByText('Added by Dana')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Edit|Delete|Mark as/ })).not.toBeOnTheScreen();
});

test('a member with calendar:view copies an event and its following repeats', async () => {
  const { device } = await openScreen(`/event?eventId=${series[1].id}`, {
    events: series,
    rights: { calendar: 'view' },
  });

  await pressControl('switch', SYNC_LABEL);
  await pressButton(/Personal/);

  await waitFor(() => expect(device.services.calendar.copies).toHaveLength(2));
});

test('a device without a writable calendar explains why sync stays off', async () => {
  const { device } = await openScreen('/event-editor');
  device.services.calendar.calendars = [];

  await pressControl('switch', SYNC_LABEL);

  expect(await screen.findByText(/This phone has no calendar to add to/)).toBeVisible();
});

test.each([
  [true, 1],
  [false, 0],
])(
  'with hasAiConsent=%s, an appointment has %i link to its brief',
  async (hasAiConsent, linkCount) => {
    const event = buildEvent();
    await openScreen(`/event?eventId=${event.id}`, { events: [event], owner: { hasAiConsent } });

    await screen.findByText('Added by Dana');

    expect(screen.queryAllByRole('button', { name: /Appointment brief/ })).toHaveLength(linkCount);
  },
);
