import { buildDoseLog, buildSchoolBreak } from '@care/domain/test/build-medication';

import { loadRecordsAroundDate } from './queries.ts';
import { createMedicationContext } from '../../../test/medication-context.ts';

const now = '2027-02-20T17:00:00Z';
const today = '2027-02-20';

test('of the logs over a week old, loadRecordsAroundDate returns only the last taken one', async () => {
  const { device, child } = await createMedicationContext({
    now,
    buildLogs: (medication) => [
      buildDoseLog(medication, { scheduledDate: '2027-01-10' }),
      buildDoseLog(medication, { scheduledDate: '2027-01-11' }),
      buildDoseLog(medication, { scheduledDate: '2027-01-12', status: 'skipped' }),
    ],
  });

  const { doseLogs } = await loadRecordsAroundDate(device.session.database, child, today);

  expect(doseLogs).toMatchObject([{ scheduledDate: '2027-01-11' }]);
});

test('loadRecordsAroundDate returns an earlier school break only if it reaches the last week', async () => {
  const { device, child } = await createMedicationContext({ now });
  await device.session.writeRecords(child.id, {
    schoolBreaks: [
      buildSchoolBreak('2027-01-01', '2027-02-12'),
      buildSchoolBreak('2027-01-01', '2027-02-13'),
    ],
  });

  const { schoolBreaks } = await loadRecordsAroundDate(device.session.database, child, today);

  expect(schoolBreaks).toMatchObject([{ endDate: '2027-02-13' }]);
});
