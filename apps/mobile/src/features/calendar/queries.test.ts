import { buildEvent } from '@care/domain/test/build-event';

import { listEvents, listOverdueTasks } from './queries.ts';
import { createTestContext } from '../../../test/test-context.ts';
import { createDevice } from '../../../test/test-device.ts';

const range = {
  startAt: new Date('2027-02-01T05:00:00Z'),
  endAt: new Date('2027-03-01T05:00:00Z'),
};

async function createDatabase(eventFields) {
  const { server, owner, child } = await createTestContext();
  await owner.seedRecords('events', child.id, eventFields.map(buildEvent));
  const { session } = await createDevice(server, owner);
  return { database: session.database, childId: child.id };
}

test('listEvents includes the start of the range and excludes its end', async () => {
  const { database, childId } = await createDatabase([
    { title: 'At the start', startAt: '2027-02-01T05:00:00Z' },
    { title: 'At the end', startAt: '2027-03-01T05:00:00Z' },
  ]);

  expect(await listEvents(database, childId, range)).toMatchObject([{ title: 'At the start' }]);
});

test('listEvents includes an earlier event only if it continues into the range', async () => {
  const { database, childId } = await createDatabase([
    { title: 'Sleep study', startAt: '2027-02-01T01:00:00Z', endAt: '2027-02-01T12:00:00Z' },
    { title: 'Sitter', startAt: '2027-02-01T01:00:00Z', endAt: '2027-02-01T05:00:00Z' },
  ]);

  expect(await listEvents(database, childId, range)).toMatchObject([{ title: 'Sleep study' }]);
});

test('listOverdueTasks lists only past tasks that are not done', async () => {
  const startAt = '2027-01-20T15:00:00Z';
  const { database, childId } = await createDatabase([
    { title: 'Overdue', type: 'task', startAt },
    { title: 'Done', type: 'task', startAt, done: true },
    { title: 'Past appointment', startAt },
    { title: 'Future', type: 'task', startAt: '2027-02-10T15:00:00Z' },
  ]);

  expect(await listOverdueTasks(database, childId, range.startAt)).toMatchObject([
    { title: 'Overdue' },
  ]);
});
