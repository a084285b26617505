import { expect, test } from 'vitest';

import { listAdministrations } from './dose-log.ts';
import { buildDoseLog, buildMedication } from '../../test/build-medication.ts';

const medication = buildMedication();

test('two logs that each name the other as the same dose count as one administration', () => {
  const doseLogs = [
    buildDoseLog(medication, { id: 'a', sameDoseAsLogId: 'b' }),
    buildDoseLog(medication, { id: 'b', sameDoseAsLogId: 'a' }),
  ];

  expect(listAdministrations(doseLogs)).toHaveLength(1);
});

test('a log marked as the same dose counts once the other log is undone', () => {
  expect(
    listAdministrations([buildDoseLog(medication, { sameDoseAsLogId: 'undone' })]),
  ).toHaveLength(1);
});
