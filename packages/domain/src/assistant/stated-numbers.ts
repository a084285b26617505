// Finds the numbers that a message states, so that a proposal never holds one that a model inferred.

const NUMBER_WORDS = new Map([
  ...'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'
    .split(' ')
    .map((word, index) => [word, index] as const),
  ...'twenty thirty forty fifty sixty seventy eighty ninety'
    .split(' ')
    .map((word, index) => [word, 20 + 10 * index] as const),
]);

const HOURS_PATTERN =
  /(\d+(?:\.\d+)?) ?(?:hours?|heures?|hrs?|h)(?![a-z])(?:(\d\d)\b|(?: and)? ?(\d+) ?m(?:in[a-z]*)?\b)?/g;
const MINUTES_PATTERN = /(\d+) ?(?:minutes?|mins?|m)\b/g;
const MOOD_SCORE_PATTERN =
  /\b([1-5]) ?(?:\/|out of|of|sur) ?5\b|\b(?:mood|humeur)(?: (?:score|today|was|is|of|about|a))*:? ([1-5])\b(?![:.]\d| ?(?:[ap]\.?m|hours?|times)\b)/g;

/** Rewrites "eight and a half hours" as "8.5 hours", and "half an hour" as "0.5 hour". */
function convertNumbersToDigits(text: string): string {
  return text
    .toLowerCase()
    .replace(/[\s-]+/g, ' ')
    .replace(/[a-z]+/g, (word) => String(NUMBER_WORDS.get(word) ?? word))
    .replace(/\b([2-9])0 ([1-9])(?= min)/g, '$1$2')
    .replace(/(\d),(\d)/g, '$1.$2')
    .replace(/(?<!and a )\bhalf (?:an )?hour/g, '0.5 hour')
    .replace(/\ban hour/g, '1 hour')
    .replace(/(\d)( hours?)?(?: and a half| 1\/2| ?½)/g, '$1.5$2');
}

function listStatedMinutes(text: string): number[] {
  const digitText = convertNumbersToDigits(text);
  return [
    ...[...digitText.matchAll(HOURS_PATTERN)].map(
      ([, hours, attachedMinutes, minutes]) =>
        Number(hours) * 60 + Number(attachedMinutes ?? minutes ?? 0),
    ),
    ...[...digitText.matchAll(MINUTES_PATTERN)].map(([, minutes]) => Number(minutes)),
  ];
}

/** Allows for rounding: 7 hours 20 minutes may arrive as 7.33 hours. */
export function isDurationStated(text: string, durationMinutes: number): boolean {
  return listStatedMinutes(text).some((minutes) => Math.abs(minutes - durationMinutes) < 1);
}

export function isMoodScoreStated(text: string, moodScore: number): boolean {
  return [...convertNumbersToDigits(text).matchAll(MOOD_SCORE_PATTERN)].some(
    ([, ratioScore, labelledScore]) => Number(ratioScore ?? labelledScore) === moodScore,
  );
}
