import { buildAsNeededLog, buildDoseLog } from '@care/domain/test/build-medication';
import { screen } from '@testing-library/react-native';

import {
  pickDateOrTime,
  pressButton,
  typeText,
  waitForTextRemoval,
} from '../../../test/interactions.ts';
import { createMedicationContext } from '../../../test/medication-context.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createDevice } from '../../../test/test-device.ts';

const MONDAY_MORNING = '2027-02-01T08:05:00-05:00';

test('a dose recorded with no signal says that others cannot see it yet', async () => {
  const { device } = await createMedicationContext({ now: MONDAY_MORNING });
  device.setOnline(false);
  await renderApp(device);

  await pressButton('Taken: Biphentin, 8:00 a.m.');

  expect(await screen.findByText(/^Given by Dana at/)).toBeVisible();
  expect(screen.getByText("Others can't see this yet")).toBeVisible();
});

test("a corrected time and a comment show on another user's device", async () => {
  const { device, server, createMember } = await createMedicationContext({ now: MONDAY_MORNING });
  await renderApp(device);
  await pressButton(/^Taken: Biphentin/);

  await pressButton(/^Change or undo Biphentin/);
  await pickDateOrTime('Time given', '07:55');
  await typeText('Comment', 'In yogurt');
  await pressButton('Save');
  await screen.findByText('Given by Dana at 7:55 a.m.');
  await device.runSync();
  await renderApp(await createDevice(server, await createMember({ meds: 'view' })));

  expect(await screen.findByText('Given by Dana at 7:55 a.m.')).toBeVisible();
  expect(screen.getByText('In yogurt')).toBeVisible();
});

test("a corrected amount shows on another user's device", async () => {
  const { device, server, createMember } = await createMedicationContext({ now: MONDAY_MORNING });
  await renderApp(device);
  await pressButton(/^Taken: Biphentin/);

  await pressButton(/^Change or undo Biphentin/);
  await typeText('Amount given (mg)', '5');
  await pressButton('Save');
  await screen.findByText('Biphentin · 5 mg');
  await device.runSync();
  await renderApp(await createDevice(server, await createMember({ meds: 'view' })));

  expect(await screen.findByText('Biphentin · 5 mg')).toBeVisible();
});

test('correcting the time keeps a comment that synced while the editor was open', async () => {
  const { device, owner, child } = await createMedicationContext({
    now: MONDAY_MORNING,
    buildLogs: (medication) => [buildDoseLog(medication)],
  });
  const [doseLog] = await device.listRecords('doseLogs', child.id);
  await renderApp(device);
  await pressButton(/^Change or undo Biphentin/);
  await pickDateOrTime('Time given', '07:55');

  await owner.seedRecords('doseLogs', child.id, [
    { ...doseLog, comment: 'Spat some out', updatedAt: doseLog.recordedAt },
  ]);
  await device.runSync();
  await pressButton('Save');

  expect(await screen.findByText('Given by Dana at 7:55 a.m.')).toBeVisible();
  expect(screen.getByText('Spat some out')).toBeVisible();
});

test('a missed dose is recorded with the time at which it was given', async () => {
  const { device } = await createMedicationContext({ now: '2027-02-01T18:00:00-05:00' });
  await renderApp(device);
  await screen.findByText('Nobody recorded this dose');

  await pressButton(/^Taken: Biphentin/);
  await pickDateOrTime('Time given', '07:50');
  await pressButton('Taken at 7:50 a.m.');

  expect(await screen.findByText('Given by Dana at 7:50 a.m.')).toBeVisible();
});

test("a late recording continues when another user's log of the dose arrives", async () => {
  const { device, child, medication, createMember } = await createMedicationContext({
    now: '2027-02-01T18:00:00-05:00',
  });
  const member = await createMember({ meds: 'log' });
  await renderApp(device);
  await pressButton(/^Taken: Biphentin/);

  await member.seedRecords('doseLogs', child.id, [buildDoseLog(medication)]);
  await device.runSync();
  await pressButton('Taken at 8:00 a.m.');
  await pressButton('Record anyway');

  expect(await screen.findByText('Possible double dose of Biphentin')).toBeVisible();
});

test('the noon dose shows, before any tap, that the morning dose was given at 11:30', async () => {
  const { device } = await createMedicationContext({
    now: '2027-02-01T12:00:00-05:00',
    schedule: { times: ['08:00', '12:00'] },
    buildLogs: (medication) => [
      buildDoseLog(medication, { administeredAt: '2027-02-01T16:30:00.000Z' }),
    ],
  });

  await renderApp(device);

  expect(
    await screen.findByText('Another dose of 10 mg was given close to this one'),
  ).toBeVisible();
});

describe('until the first sync in an hour has ended', () => {
  /** Returns a function that lets the sync continue. */
  async function openDuringSync(schedule) {
    const { device, server } = await createMedicationContext({
      now: '2027-02-01T07:05:00-05:00',
      schedule,
    });
    await server.evaluate('clock.setTime', MONDAY_MORNING);
    device.services.deviceClock.setTime(MONDAY_MORNING);
    const requestDelay = Promise.withResolvers();
    device.services.network.interceptRequest = (_, sendRequest) =>
      requestDelay.promise.then(sendRequest);

    void device.session.syncEngine.requestSync();
    await renderApp(device);
    return requestDelay.resolve;
  }

  test('a dose does not read "Due"', async () => {
    const resumeSync = await openDuringSync();
    expect(await screen.findByText('Checking if it was given…')).toBeVisible();

    resumeSync();

    expect(await screen.findByText('Due')).toBeVisible();
  });

  test('an as-needed medication says that its last use is being checked', async () => {
    const resumeSync = await openDuringSync({ frequency: 'asNeeded' });
    expect(await screen.findByText('Checking if it was given…')).toBeVisible();

    resumeSync();

    await waitForTextRemoval('Checking if it was given…');
  });
});

test('Undo says that the dose is no longer recorded', async () => {
  const { device } = await createMedicationContext({ now: MONDAY_MORNING });
  await renderApp(device);
  await pressButton(/^Taken: Biphentin/);

  await pressButton('Undo');

  expect(await screen.findByText('Dose record removed')).toBeOnTheScreen();
});

test("a device in Vancouver shows the dose in the child's time zone, labelled", async () => {
  const { device } = await createMedicationContext({
    now: MONDAY_MORNING,
    schedule: { times: ['19:00'] },
  });
  device.services.getDeviceTimeZone = () => 'America/Vancouver';

  await renderApp(device);

  expect(await screen.findByText('7:00 p.m. Toronto time')).toBeVisible();
});

test('a member with meds:view sees the dose and no buttons', async () => {
  const { server, createMember } = await createMedicationContext({ now: MONDAY_MORNING });

  await renderApp(await createDevice(server, await createMember({ meds: 'view' })));

  expect(await screen.findByText('Biphentin · 10 mg')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^(Taken|Skipped)/ })).not.toBeOnTheScreen();
});

test('"No school today" removes a school-day dose', async () => {
  const { device } = await createMedicationContext({
    now: MONDAY_MORNING,
    schedule: { frequency: 'schoolDays' },
  });
  await renderApp(device);

  await pressButton('No school today');

  expect(await screen.findByText('Next: Biphentin · Tomorrow, 8:00 a.m.')).toBeVisible();
});

describe('a dose that another user recorded while this device was offline', () => {
  async function recordDuplicateDose() {
    const context = await createMedicationContext({ now: MONDAY_MORNING });
    const { server, owner, child, medication, createMember } = context;
    const memberDevice = await createDevice(server, await createMember({ meds: 'log' }));
    memberDevice.setOnline(false);
    await renderApp(memberDevice);
    await pressButton(/^Taken: Biphentin/);
    await screen.findByText(/^Given by Sam/);
    await owner.seedRecords('doseLogs', child.id, [buildDoseLog(medication)]);
    memberDevice.setOnline(true);
    await screen.findByText('Possible double dose of Biphentin');
    return { ...context, memberDevice };
  }

  test("shows both users both logs and the poison centre's number", async () => {
    const { device } = await recordDuplicateDose();

    await device.runSync();
    await renderApp(device);

    expect(await screen.findByRole('button', { name: 'Call 1-844-764-7669' })).toBeVisible();
    expect(screen.getAllByText(/^Given by (Dana|Sam)/)).toHaveLength(2);
  });

  test('can be marked as the same dose by a member with meds:log', async () => {
    const { memberDevice, owner, child } = await recordDuplicateDose();

    await pressButton('It was the same dose');
    await pressButton('Yes, only once');
    await waitForTextRemoval(/^Possible double dose/);
    await memberDevice.runSync();

    const [ownerLog, memberLog] = (await owner.pullRecords('doseLogs', child.id)).body.records;
    expect(memberLog).toMatchObject({ sameDoseAsLogId: ownerLog.id, deletedAt: null });
  });
});

describe('an as-needed medication', () => {
  test('shows a reached limit before any tap, and records another dose after confirmation', async () => {
    const { device } = await createMedicationContext({
      now: '2027-02-02T06:00:00-05:00',
      schedule: { frequency: 'asNeeded', maximumDosesPer24Hours: 2 },
      buildLogs: (medication) =>
        ['2027-02-01T19:00:00Z', '2027-02-02T03:00:00Z'].map((instant) =>
          buildAsNeededLog(medication, instant),
        ),
    });
    await renderApp(device);
    expect(await screen.findByText('2 doses given in 24 hours')).toBeVisible();

    await pressButton('Record a dose of Biphentin');
    await pressButton('Record anyway');

    expect(await screen.findByText('3 doses given in 24 hours')).toBeVisible();
  });

  test('shows who gave the last dose and when the interval ends, and never says "safe"', async () => {
    const { device } = await createMedicationContext({
      now: '2027-02-01T22:00:00-05:00',
      schedule: { frequency: 'asNeeded', minimumIntervalMinutes: 360 },
      buildLogs: (medication) => [buildAsNeededLog(medication, '2027-02-02T01:00:00Z')],
    });

    await renderApp(device);

    expect(await screen.findByText(/ends: Tomorrow, 2:00 a\.m\./)).toBeVisible();
    expect(screen.getByText('Given by Dana at 8:00 p.m.')).toBeVisible();
    expect(screen.queryByText(/safe/i)).not.toBeOnTheScreen();
  });
});
