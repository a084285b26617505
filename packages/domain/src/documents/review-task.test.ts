import { expect, test } from 'vitest';

import { MAXIMUM_TITLE_LENGTH } from './document.ts';
import { buildReviewTask } from './review-task.ts';
import { eventFields } from '../calendar/event.ts';

test("a review task starts at 09:00 in the child's zone", () => {
  const task = buildReviewTask({ title: 'IEP', reviewDate: '2027-06-01' }, 'America/Toronto');

  expect(task).toMatchObject({ type: 'task', startAt: '2027-06-01T13:00:00.000Z' });
});

test('the longest document title gives a valid event title', () => {
  const title = 'a'.repeat(MAXIMUM_TITLE_LENGTH);

  const task = buildReviewTask({ title, reviewDate: '2027-06-01' }, 'America/Toronto');

  expect(eventFields.title.isValidSync(task.title)).toBe(true);
});
