import { expect, test } from 'vitest';

import { isDurationStated, isMoodScoreStated } from './stated-numbers.ts';

test.each([
  ['slept 9 hours', 540],
  ['slept 8.5h', 510],
  ['a dormi 8,5 heures', 510],
  ['Eight and a half hours', 510],
  ['napped an hour and a half', 90],
  ['half an hour', 30],
  ['a two and a half hour nap', 150],
  ['7h30 of sleep', 450],
  ['7 hours and 20 minutes', 7.33 * 60],
  ['a forty-five minute meltdown', 45],
])('"%s" states %d minutes', (text, durationMinutes) => {
  expect(isDurationStated(text, durationMinutes)).toBe(true);
});

test.each([
  ['slept badly, up at 3am', 180],
  ['in bed from 9 to 7', 600],
  ['slept 18 hours', 480],
  ['ate 2 hot dogs', 120],
  ['gave 10 mg', 10],
])('"%s" does not state %d minutes', (text, durationMinutes) => {
  expect(isDurationStated(text, durationMinutes)).toBe(false);
});

test.each(['mood 2', 'Mood was a two', 'about 2/5 today', 'two out of five'])(
  '"%s" states a mood score of 2',
  (text) => {
    expect(isMoodScoreStated(text, 2)).toBe(true);
  },
);

test.each(['grumpy at breakfast', 'bad mood at 2', 'low mood 2 pm', 'mood 4, woke 2 times'])(
  '"%s" does not state a mood score of 2',
  (text) => {
    expect(isMoodScoreStated(text, 2)).toBe(false);
  },
);
