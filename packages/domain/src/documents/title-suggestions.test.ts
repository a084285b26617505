import { expect, test } from 'vitest';

import { listTitleSuggestions } from './title-suggestions.ts';

test('an empty title gets every suggestion', () => {
  expect(listTitleSuggestions('')).toHaveLength(5);
});

test('typed text narrows the suggestions, in any case', () => {
  expect(listTitleSuggestions('TAX')).toEqual([{ title: 'Disability Tax Credit', kind: 'form' }]);
});

test('a chosen suggestion is not offered again', () => {
  expect(listTitleSuggestions('IPRC decision')).toEqual([]);
});
