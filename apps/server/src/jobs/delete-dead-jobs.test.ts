import { DAY_MS } from '@care/domain/time/durations';
import { expect, test } from 'vitest';

import { createTestContext } from '../../test/test-context.ts';

test.each([
  [13, ['deadJob', 'pendingJob']],
  [15, ['pendingJob']],
])('%i days after the last attempt of deadJob, the queue holds %j', async (dayCount, expected) => {
  const { executeSql, runJob, clock } = await createTestContext();
  await executeSql(`select graphile_worker.add_job('pendingJob')`);
  await executeSql(
    `select graphile_worker.permanently_fail_jobs(array[id]) from graphile_worker.add_job('deadJob')`,
  );
  clock.advanceTime(dayCount * DAY_MS);

  await runJob('deleteDeadJobs');

  const jobs = await executeSql('select task_identifier from graphile_worker.jobs order by 1');
  expect(jobs.map((job) => job.task_identifier)).toEqual(expected);
});
