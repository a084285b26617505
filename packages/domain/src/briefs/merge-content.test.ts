import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { mergeText } from './merge-content.ts';

const base = 'Sleep?\nLunch?';

test.each([
  ['an unchanged text takes the edit exactly', base, 'Lunch?\n\nSleep?', 'Lunch?\n\nSleep?'],
  ['an edit without changes keeps the stored text', 'School?', base, 'School?'],
  ['lines added on both sides are kept', `${base}\nA`, `${base}\nB`, `${base}\nA\nB`],
  ['a line rewritten on both sides is kept twice', 'Sleep?\nA', 'Sleep?\nB', 'Sleep?\nA\nB'],
  ['a removed line stays removed', `${base}\nA`, 'Lunch?', 'Lunch?\nA'],
  ['a repeated edit adds nothing', `${base}\nA\nB`, `${base}\nB`, `${base}\nA\nB`],
])('%s', (_, storedText, edited, expected) => {
  expect(mergeText(storedText, { base, edited })).toBe(expected);
});

test('no line that either side added is lost', () => {
  const lines = fc.array(fc.constantFrom(...'abcdefgh'), { minLength: 1 });

  fc.assert(
    fc.property(lines, lines, lines, (baseLines, storedLines, editedLines) => {
      const edit = { base: baseLines.join('\n'), edited: editedLines.join('\n') };
      const newLines = [...storedLines, ...editedLines].filter((line) => !baseLines.includes(line));

      expect(mergeText(storedLines.join('\n'), edit).split('\n')).toEqual(
        expect.arrayContaining(newLines),
      );
    }),
    { seed: 1 },
  );
});
