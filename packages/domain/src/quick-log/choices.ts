import { groupBy } from '../arrays/group-by.ts';
import type { CareNote } from '../notes/care-note.ts';

const MAXIMUM_CHOICE_COUNT = 10;
const USUAL_SLEEP_CHOICE_COUNT = 3;
/** Longer text is a sentence about one occasion, not a choice to offer again. */
const MAXIMUM_CHOICE_LENGTH = 30;

const BEHAVIOURS = [
  'Meltdown',
  'Shutdown',
  'Hit, kicked or bit',
  'Self-injury',
  'Ran off',
  'Refusal',
  'Very anxious',
  'Very restless',
];
const ANTECEDENTS = [
  'Transition',
  'Noise',
  'Told no',
  'Asked to do something',
  'Change of plans',
  'Screen time ending',
  'Tired',
  'Hungry',
  'Crowds',
];
const CAREGIVER_RESPONSES = [
  'Quiet space',
  'Time and space',
  'Deep pressure',
  'Headphones',
  'Offered a choice',
  'Visual timer',
  'Snack or drink',
];
const MEAL_OUTCOMES = [
  'Ate well',
  'Ate some',
  'Ate very little',
  'Refused to eat',
  'Only familiar foods',
  'Tried a new food',
];
const NIGHT_HOURS = [4, 5, 6, 7, 7.5, 8, 8.5, 9, 9.5, 10, 10.5, 11, 12];

export const NAP_HOURS = [0.5, 1, 1.5, 2, 3];
export const DURATION_MINUTES = [2, 5, 10, 20, 30, 60];

/** Lists each value once, most frequent first, in its first spelling. Case is ignored. */
function rankByFrequency<Value extends string | number>(values: Value[]): Value[] {
  return [...groupBy(values, (value) => String(value).toLowerCase()).values()]
    .sort((first, second) => second.length - first.length)
    .map(([value]) => value);
}

/** Orders `choices` by the number of `notes` whose text contains each. */
function rankByMentions(choices: string[], notes: Pick<CareNote, 'text'>[]): string[] {
  const mentions = notes.flatMap(({ text }) =>
    choices.filter((choice) => text.toLowerCase().includes(choice.toLowerCase())),
  );
  return rankByFrequency([...choices, ...mentions]);
}

/** Lists the values that the family has used, including typed ones, then the unused defaults. */
function rankUsedValues(usedValues: (string | null)[], defaultChoices: string[]): string[] {
  const values = usedValues
    .map((value) => value?.trim() ?? '')
    .filter(({ length }) => length > 0 && length <= MAXIMUM_CHOICE_LENGTH);
  const usedKeys = new Set(values.map((value) => value.toLowerCase()));
  const unusedChoices = defaultChoices.filter((choice) => !usedKeys.has(choice.toLowerCase()));
  return [...rankByFrequency(values), ...unusedChoices].slice(0, MAXIMUM_CHOICE_COUNT);
}

export function listMealOutcomes(foodNotes: Pick<CareNote, 'text'>[]): string[] {
  return rankByMentions(MEAL_OUTCOMES, foodNotes);
}

export function getBehaviourChoices(
  behaviourNotes: Pick<CareNote, 'text' | 'antecedent' | 'caregiverResponse'>[],
): { behaviours: string[]; antecedents: string[]; caregiverResponses: string[] } {
  const usedAntecedents = behaviourNotes.map((note) => note.antecedent);
  const usedResponses = behaviourNotes.map((note) => note.caregiverResponse);
  return {
    behaviours: rankByMentions(BEHAVIOURS, behaviourNotes),
    antecedents: rankUsedValues(usedAntecedents, ANTECEDENTS),
    caregiverResponses: rankUsedValues(usedResponses, CAREGIVER_RESPONSES),
  };
}

/** `usualHours` are the most frequent nights, to the half hour. Both lists are ascending. */
export function getSleepChoices(sleepNotes: Pick<CareNote, 'sleepHours' | 'isNap'>[]): {
  usualHours: number[];
  otherHours: number[];
} {
  const nightHours = sleepNotes.flatMap(({ sleepHours, isNap }) =>
    sleepHours === null || isNap ? [] : Math.round(sleepHours * 2) / 2,
  );
  const usualHours = rankByFrequency(nightHours)
    .slice(0, USUAL_SLEEP_CHOICE_COUNT)
    .sort((first, second) => first - second);
  return { usualHours, otherHours: NIGHT_HOURS.filter((hours) => !usualHours.includes(hours)) };
}
