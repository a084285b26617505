import { buildDoseLog, buildSchedule } from '@care/domain/test/build-medication';
import { act, screen, waitFor } from '@testing-library/react-native';

import { pickDateOrTime, pressButton, pressControl, typeText } from '../../../test/interactions.ts';
import { createMedicationContext } from '../../../test/medication-context.ts';
import { renderApp } from '../../../test/render-app.tsx';

const now = '2027-02-01T08:15:00-05:00';

async function openMedication(options) {
  const context = await createMedicationContext({ now, ...options });
  await renderApp(context.device, `/medication?medicationId=${context.medication.id}`);
  return context;
}

test('a medication added offline is listed with its schedule', async () => {
  const { device } = await createMedicationContext({ now });
  device.setOnline(false);
  await renderApp(device, '/medications');

  await pressButton('Add medication');
  await typeText('Name', 'Abilify');
  await typeText('Dose', '2,5');
  await pressControl('radio', 'Selected days');
  await pressControl('checkbox', 'Friday');
  await pickDateOrTime('Time 1', '19:30');
  await pressButton('Save');
  await pressButton('Done');

  expect(await screen.findByText('2.5 mg · Fri at 7:30 p.m.')).toBeVisible();
});

test.each([
  ['', 'Enter a number'],
  ['0', 'Enter an amount above 0'],
  ['-1', 'Enter an amount above 0'],
  ['1,000', 'Enter 1 or 1000, without the comma'],
  ['1 2', 'Enter one number, such as 10 or 2.5'],
])('the dose "%s" is rejected with "%s"', async (text, expectedMessage) => {
  const { device } = await createMedicationContext({ now });
  await renderApp(device, '/medication-editor');

  await typeText('Dose', text);
  await pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test("changing the time after today's dose was taken adds no second dose today", async () => {
  await openMedication({ buildLogs: (medication) => [buildDoseLog(medication)] });

  await pressButton('Edit medication');
  await pickDateOrTime('Time 1', '09:00');
  await pressButton(/^Save/);

  expect(await screen.findByText('Changes: Tomorrow')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Taken/ })).not.toBeOnTheScreen();
});

test('a dose change entered ahead can be removed before it starts', async () => {
  await openMedication();
  await pressButton('Edit medication');
  await typeText('Dose', '15');
  await pickDateOrTime('This change starts on', '2027-02-08');
  await pressButton(/^Save/);
  await screen.findByText('Biphentin changed from 10 mg to 15 mg');

  await pressButton('Remove the change planned for Feb 8');
  await pressButton('Remove');

  await waitFor(() => expect(screen.queryAllByText(/15 mg/)).toHaveLength(0));
});

test('Save says that a change lasts only until a planned one', async () => {
  await openMedication({ buildLogs: (medication) => [buildDoseLog(medication)] });
  await pressButton('Edit medication');
  await pickDateOrTime('Time 1', '09:00');
  await pressButton(/^Save/);

  await pressButton('Edit medication');
  await typeText('Dose', '5');

  expect(await screen.findByText(/^Save.*until the change planned for Feb 2$/)).toBeVisible();
});

describe('a new time over a dose change that the form does not show', () => {
  async function saveTimeOverDoseChange(effectiveDate) {
    const { owner, child, device, medication } = await openMedication({
      buildLogs: (medication) => [buildDoseLog(medication)],
    });
    await pressButton('Edit medication');
    await pickDateOrTime('Time 1', '09:00');
    await owner.seedRecords('medicationSchedules', child.id, [
      buildSchedule(medication, { effectiveDate, dose: 15 }),
    ]);
    await act(() => device.runSync());
    await pressButton(/^Save/);
  }

  test.each([
    ['made meanwhile', '2027-02-01'],
    ['planned for tomorrow', '2027-02-02'],
  ])('first shows both amounts if the change was %s', async (_, effectiveDate) => {
    await saveTimeOverDoseChange(effectiveDate);

    expect(
      await screen.findByText(/already entered: 15 mg.*replaces it with: 10 mg/),
    ).toBeVisible();
  });

  test('is saved after confirmation', async () => {
    await saveTimeOverDoseChange('2027-02-02');

    await pressButton('Replace it');

    expect(await screen.findByText('Biphentin changed to: Every day at 9:00 a.m.')).toBeVisible();
  });
});

describe('an amount that varies by time', () => {
  const schedule = { times: ['08:00', '12:00'], doseOverrides: [{ time: '08:00', dose: 5 }] };

  test('is entered for one time, and the other keeps the dose', async () => {
    await openMedication({ schedule: { times: schedule.times } });

    await pressButton('Edit medication');
    await pressControl('switch', 'The amount varies by time');
    await typeText('Dose at 12:00 p.m.', '2,5');
    await pressButton(/^Save/);

    expect(
      await screen.findByText('Every day at 8:00 a.m. (10 mg) and 12:00 p.m. (2.5 mg)'),
    ).toBeVisible();
  });

  test('follows its time when that moves past another', async () => {
    await openMedication({ schedule });

    await pressButton('Edit medication');
    await pickDateOrTime('Time 1', '16:00');
    await pressButton(/^Save/);

    expect(
      await screen.findByText('Every day at 12:00 p.m. (10 mg) and 4:00 p.m. (5 mg)'),
    ).toBeVisible();
  });

  test("is copied to its dose's log", async () => {
    const { device, child } = await openMedication({ schedule });

    await pressButton('Taken: Biphentin, 8:00 a.m.');
    await screen.findByText(/^Given by Dana/);

    expect(await device.listRecords('doseLogs', child.id)).toMatchObject([{ dose: 5 }]);
  });
});

test('moving the start date earlier schedules doses from the new date', async () => {
  await openMedication({ medication: { startDate: '2027-02-08' } });

  await pressButton('Edit medication');
  await pickDateOrTime('Start date', '2027-02-01');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Taken: Biphentin, 8:00 a.m.' })).toBeVisible();
});

test('a stop and a restart both stay among the changes, with their author', async () => {
  await openMedication();

  await pressButton('Stop medication');
  await pressButton('Stop');
  await pressButton('Restart medication');
  await pickDateOrTime('Doses start again on', '2027-02-15');
  await pressButton('Restart');
  await pressButton('Done');

  expect(await screen.findByText('Restarted Biphentin, 10 mg')).toBeVisible();
  expect(screen.getByText('Stopped Biphentin')).toBeVisible();
  expect(screen.getAllByText('Added by Dana')).toHaveLength(3);
});

test('a dose lowers a supply of 30 to 29, and undoing it twice restores 30', async () => {
  const { device, child } = await openMedication({
    medication: { inventoryCount: 30, inventoryCountedAt: '2027-02-01T05:00:00Z' },
  });
  await pressButton(/^Taken: Biphentin/);
  await screen.findByText('29 left');

  await pressButton(/^Change or undo Biphentin/);
  await pressButton('Undo this record');
  const [doseLog] = await device.listRecords('doseLogs', child.id);
  await device.session.writeRecords(child.id, {
    doseLogs: [{ ...doseLog, deletedAt: doseLog.recordedAt }],
  });
  await pressButton('Undo record');

  expect(await screen.findByText('30 left')).toBeVisible();
});

test('a supply that runs out within a week shows a notice, until it is refilled', async () => {
  const { device } = await createMedicationContext({
    now,
    medication: { inventoryCount: 3, inventoryCountedAt: '2027-02-01T05:00:00Z' },
  });
  await renderApp(device);
  expect(await screen.findByText('3 left. Runs out: Thu, Feb 4')).toBeVisible();

  await pressButton('Update supply of Biphentin');
  await typeText('How many are left now?', '33');
  await pressButton('Save');

  await screen.findByText("Today's doses");
  expect(screen.queryByText('Biphentin is running low')).not.toBeOnTheScreen();
});
