import { MINUTE_MS, SECOND_MS } from '@care/domain/time/durations';
import { getLocalDate } from '@care/domain/time/time-zones';
import { useMemo, useSyncExternalStore } from 'react';

import { useSession } from './session-context.ts';

function subscribeToSeconds(listener: () => void): () => void {
  const timer = setInterval(listener, SECOND_MS);
  return () => clearInterval(timer);
}

/** The start of the current minute. For the exact time of a write, call `clock.getTime()`. */
export function useNow(): Date {
  const { clock } = useSession();
  const epochMinutes = useSyncExternalStore(subscribeToSeconds, () =>
    Math.floor(clock.getTime().getTime() / MINUTE_MS),
  );
  return useMemo(() => new Date(epochMinutes * MINUTE_MS), [epochMinutes]);
}

export function useToday(timeZone: string): string {
  const now = useNow();
  return useMemo(() => getLocalDate(now, timeZone), [now, timeZone]);
}
