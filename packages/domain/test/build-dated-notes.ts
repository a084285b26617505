import { buildNote } from './build-note.ts';
import { getInstant, ONTARIO_TIME_ZONE } from '../src/time/time-zones.ts';

/** `date` and `time` are local to Toronto. */
function buildDatedNote(date, { time, ...overrides }) {
  const occurredAt = getInstant({ date, time }, ONTARIO_TIME_ZONE).toISOString();
  return buildNote({ occurredAt, occurredDate: date, ...overrides });
}

export function buildSleepNote(date, sleepHours, overrides = {}) {
  return buildDatedNote(date, { category: 'sleep', time: '07:00', sleepHours, ...overrides });
}

export function buildMoodNote(date, moodScore, overrides = {}) {
  return buildDatedNote(date, { category: 'mood', time: '19:00', moodScore, ...overrides });
}

export function buildBehaviourNote(date, overrides = {}) {
  return buildDatedNote(date, { category: 'behaviour', time: '16:00', ...overrides });
}
