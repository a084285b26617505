import { loadCorrectedClock } from './corrected-clock.ts';
import { NodeDatabaseStorage } from '../../test/node-database-storage.ts';
import { openDatabase } from '../database/database.ts';

const parseTime = (time) => new Date(`2027-02-01T${time}Z`);

test.each([
  ['advances a slow clock', '11:00', '11:00', '12:00'],
  ['sets back a fast clock', '13:00', '13:00', '12:00'],
  ['keeps a correct clock if the app was suspended during the request', '12:00', '15:00', '15:00'],
])('a server time of 12:00 %s', async (_description, requestTime, responseTime, expectedTime) => {
  const { database } = await openDatabase(await new NodeDatabaseStorage().openDatabase('user'));
  const clock = await loadCorrectedClock(database, { getTime: () => parseTime(responseTime) });

  await clock.recordServerTime(database, parseTime('12:00').toISOString(), parseTime(requestTime));

  expect(clock.getTime()).toEqual(parseTime(expectedTime));
});
