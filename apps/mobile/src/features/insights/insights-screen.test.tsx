import { buildMoodNote, buildSleepNote } from '@care/domain/test/build-dated-notes';
import { buildDoseLog, buildMedication, buildSchedule } from '@care/domain/test/build-medication';
import { listDates } from '@care/domain/time/dates';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../test/interactions.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createTestContext } from '../../../test/test-context.ts';
import { createDevice } from '../../../test/test-device.ts';

const now = '2027-02-20T23:00:00Z';

/** From 1 to 20 February, every fourth night is short and is followed by a low mood. */
const notesWithPattern = listDates({ startDate: '2027-02-01', endDate: '2027-02-20' }).flatMap(
  (date, index) => {
    const isShortNight = index % 4 === 3;
    return [
      buildSleepNote(date, isShortNight ? 6 : 10),
      buildMoodNote(date, isShortNight ? 2 : 4, { time: '12:00', text: `Mood on ${date}` }),
    ];
  },
);

/** Returns the device of the owner or, given `rights`, of a member. One of two doses is taken. */
async function createSeededDevice({ notes = notesWithPattern, plan = 'free', rights } = {}) {
  const { server, owner, child, createMember } = await createTestContext({ now, owner: { plan } });
  const medication = buildMedication({ startDate: '2027-02-19' });
  await owner.seedRecords('notes', child.id, notes);
  await owner.seedRecords('medications', child.id, [medication]);
  await owner.seedRecords('medicationSchedules', child.id, [buildSchedule(medication)]);
  await owner.seedRecords('doseLogs', child.id, [
    buildDoseLog(medication, { scheduledDate: '2027-02-19' }),
  ]);
  return createDevice(server, rights ? await createMember(rights) : owner);
}

test('offline, the screen and the shared PDF show the same figures', async () => {
  const nap = buildSleepNote('2027-01-31', 1, { isNap: true });
  const deletedNight = buildSleepNote('2027-01-30', 1, { deletedAt: '2027-02-01T00:00:00Z' });
  const device = await createSeededDevice({ notes: [...notesWithPattern, nap, deletedNight] });
  device.setOnline(false);
  await renderApp(device, '/insights');

  await pressButton('Share as PDF');

  await waitFor(() => expect(device.services.printing.sharedPdfs).toHaveLength(1));
  const [{ html }] = device.services.printing.sharedPdfs;
  for (const figure of [
    '9 hours',
    'Average of 20 nights, not counting 1 nap',
    '3.5 out of 5',
    '50% · 1 of 2 doses taken, 1 missed',
  ]) {
    expect(await screen.findByText(figure)).toBeVisible();
    expect(html).toContain(figure);
  }
});

test('with 4 notes in the range, it says "Not enough data yet" and still shows the doses', async () => {
  await renderApp(await createSeededDevice({ notes: notesWithPattern.slice(0, 4) }), '/insights');

  expect(await screen.findByText('Not enough data yet')).toBeVisible();
  expect(screen.queryByLabelText('Sleep chart')).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Doses taken chart')).toBeVisible();
});

test('on the free plan, a year can be neither seen nor shared', async () => {
  await renderApp(await createSeededDevice(), '/insights');

  await pressControl('radio', '1 year');

  expect(await screen.findByRole('button', { name: 'See plans' })).toBeVisible();
  expect(screen.queryByLabelText('Sleep chart')).not.toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share as PDF' })).not.toBeOnTheScreen();
});

test('on the core plan, "All" starts at the first record', async () => {
  const notes = [buildSleepNote('2019-06-01', 9)];
  await renderApp(await createSeededDevice({ notes, plan: 'core' }), '/insights');

  await pressControl('radio', 'All');

  expect(await screen.findByText('Jun 1, 2019 to Feb 20, 2027, by month')).toBeVisible();
});

test('a member without meds:view sees no dose figures', async () => {
  const device = await createSeededDevice({ rights: { insights: 'view', notes: 'view' } });
  await renderApp(device, '/insights');

  expect(await screen.findByLabelText('Sleep chart')).toBeVisible();
  expect(screen.queryByText(/dose|Biphentin/i)).not.toBeOnTheScreen();
});

test('a member without insights:view cannot open the screen by a link', async () => {
  await renderApp(await createSeededDevice({ rights: { notes: 'view' } }), '/insights');

  expect(await screen.findByText(/You don't have access/)).toBeVisible();
});

describe('the sleep chart of 14 to 20 February', () => {
  async function openChart() {
    await renderApp(await createSeededDevice(), '/insights');
    await pressControl('radio', '7 days');
    await screen.findByText('Feb 14 to Feb 20, 2027, by day');
    return screen.getByLabelText('Sleep chart');
  }

  test('a tap at the right edge shows the last value', async () => {
    const [, plot] = (await openChart()).children;
    await fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 300 } } });

    await fireEvent(plot, 'responderRelease', { nativeEvent: { locationX: 295 } });

    expect(await screen.findByText('Feb 20, 2027: 6 hours')).toBeVisible();
  });

  test("a screen reader's first step shows the first value", async () => {
    const chart = await openChart();

    await fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(await screen.findByText('Feb 14, 2027: 10 hours')).toBeVisible();
  });
});

test('a pattern opens its notes', async () => {
  await renderApp(await createSeededDevice(), '/insights');

  await pressButton(/Mood was lower after shorter nights/);

  expect(await screen.findByText('The 20 notes behind it')).toBeVisible();
  expect(await screen.findByText('Mood on 2027-02-20')).toBeVisible();
});

test("Home's chart of the week opens Insights", async () => {
  await renderApp(await createSeededDevice());

  await pressButton(/^Open insights\..*Saturday: slept 6 hours, mood 2 out of 5$/);

  expect(await screen.findByLabelText('Sleep chart')).toBeVisible();
});
