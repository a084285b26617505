import type { Clock } from '@care/domain/time/clock';
import { addMilliseconds, MINUTE_MS } from '@care/domain/time/durations';

/**
 * Repeats `runStep` while it returns true, for at most one minute. The job's next run continues a
 * backlog, so that slow runs do not accumulate and occupy every worker.
 */
export async function repeatUntilNextRun(
  clock: Clock,
  runStep: () => Promise<boolean>,
): Promise<void> {
  const deadline = addMilliseconds(clock.getTime(), MINUTE_MS);
  let hasMoreWork = true;
  while (hasMoreWork && clock.getTime() < deadline) hasMoreWork = await runStep();
}
