import { buildBehaviourNote, buildMoodNote, buildSleepNote } from './build-dated-notes.ts';
import { buildNote } from './build-note.ts';

/** Notes of 1 and 3 February 2027, with each category, each optional value and a deleted note. */
export function buildMixedNotes() {
  return [
    buildMoodNote('2027-02-03', 5),
    buildMoodNote('2027-02-03', null),
    buildMoodNote('2027-02-02', 1, { deletedAt: '2027-01-01T00:00:00.000Z' }),
    buildSleepNote('2027-02-01', 0, { time: '06:00' }),
    buildSleepNote('2027-02-01', null, { time: '07:00', isNap: false }),
    buildSleepNote('2027-02-01', 1.25, { time: '14:00', isNap: true }),
    buildBehaviourNote('2027-02-01', { antecedent: '["Loud" café]', durationMinutes: 5 }),
    buildBehaviourNote('2027-02-03', { antecedent: '12' }),
    buildNote({ category: 'food', occurredAt: '2027-02-03T17:00:00.000Z' }),
    buildNote({ category: 'moment', occurredAt: '2027-02-03T18:00:00.000Z' }),
  ];
}
