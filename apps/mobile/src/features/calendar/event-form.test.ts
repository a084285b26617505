import { getMovedEnd } from './event-form.ts';

const TIME_ZONE = 'America/Toronto';
const START = { startDate: '2027-03-09', startTime: '16:00' };

function moveStart(end, startChanges) {
  return getMovedEnd({ ...START, ...end }, { ...START, ...startChanges }, TIME_ZONE);
}

test('an end that moves past midnight gets an endDate', () => {
  const end = moveStart({ endDate: null, endTime: '17:00' }, { startTime: '23:30' });

  expect(end).toEqual({ endDate: '2027-03-10', endTime: '00:30' });
});

test('a new startDate moves the endDate of an overnight event', () => {
  const end = moveStart({ endDate: '2027-03-10', endTime: '07:00' }, { startDate: '2027-03-02' });

  expect(end).toEqual({ endDate: '2027-03-03', endTime: '07:00' });
});

test('an event without an end gets none', () => {
  const end = { endDate: null, endTime: null };

  expect(moveStart(end, { startTime: '10:00' })).toEqual(end);
});
