import type { NameSuggestions } from '@care/domain/interactions/endpoints';
import getEditDistance from 'leven';

import { capitalizeText } from './capitalize-text.ts';
import { normalizeName, type NameIndex } from './name-index.ts';
import { resolveName } from './resolve-name.ts';

const MAXIMUM_COMPLETION_COUNT = 6;
const MINIMUM_PARTIAL_WORD_LENGTH = 3;
const LETTERS_PER_EDIT = 3;
const MAXIMUM_EDIT_COUNT = 3;
const MINIMUM_CORRECTED_REMARK_LENGTH = 6;
const WORD_PATTERN = /\p{Letter}+/gu;

function listNamesWithPrefix(index: NameIndex, text: string): string[] {
  const prefix = normalizeName(text);
  if (prefix === '') return [];
  return [...index.displayNames]
    .filter(([name]) => name.startsWith(prefix) && name !== prefix)
    .slice(0, MAXIMUM_COMPLETION_COUNT)
    .map(([, displayName]) => capitalizeText(displayName));
}

/** Completes the longest possible end of `text`: "APO-fluox" gives "APO-Fluoxetine". */
function listCompletions(index: NameIndex, text: string): string[] {
  for (const { index: startIndex } of text.matchAll(WORD_PATTERN)) {
    const names = listNamesWithPrefix(index, text.slice(startIndex));
    if (names.length > 0) return names.map((name) => text.slice(0, startIndex) + name);
  }
  return [];
}

/** Beside a known name, a word is more likely a remark: "from Valerie" must not become "Valerian". */
function getMaximumEditCount(word: string, hasKnownName: boolean): number {
  if (hasKnownName) return word.length >= MINIMUM_CORRECTED_REMARK_LENGTH ? 1 : 0;
  return Math.min(MAXIMUM_EDIT_COUNT, Math.floor(word.length / LETTERS_PER_EDIT));
}

/** Of equally near phrases, returns the first in the table. */
function findNearestPhrase(index: NameIndex, word: string, hasKnownName: boolean): string | null {
  let nearestPhrase: string | null = null;
  let maximumDistance = getMaximumEditCount(word, hasKnownName);

  for (const phrase of index.phrases) {
    if (Math.abs(phrase.length - word.length) > maximumDistance) continue;
    const distance = getEditDistance(word, phrase);
    if (distance > maximumDistance) continue;
    nearestPhrase = phrase;
    maximumDistance = distance - 1;
  }
  return nearestPhrase;
}

/** Returns null unless replacing its unknown words makes the whole of `text` recognized. */
function findCorrection(index: NameIndex, text: string): string | null {
  const { unknownWords, ingredients, possibleIngredients } = resolveName(index, text);
  const hasKnownName = ingredients.length + possibleIngredients.length > 0;
  const correctedText = text.replace(WORD_PATTERN, (typedWord) => {
    const word = normalizeName(typedWord);
    const phrase = unknownWords.includes(word)
      ? findNearestPhrase(index, word, hasKnownName)
      : null;
    if (phrase === null) return typedWord;
    const displayName = index.displayNames.get(phrase);
    return displayName ? capitalizeText(displayName) : phrase;
  });
  return resolveName(index, correctedText).isRecognized ? correctedText : null;
}

export function suggestNames(index: NameIndex, text: string): NameSuggestions {
  const wholeCompletions = listNamesWithPrefix(index, text);
  const { unknownWords } = resolveName(index, text);
  const lastUnknownWord = unknownWords.at(-1);
  if (wholeCompletions.length > 0 || lastUnknownWord === undefined) {
    return { completions: wholeCompletions, correction: null };
  }

  const isLastWordPartial =
    lastUnknownWord.length >= MINIMUM_PARTIAL_WORD_LENGTH &&
    normalizeName(text).endsWith(lastUnknownWord);
  const completions = isLastWordPartial ? listCompletions(index, text) : [];
  return {
    completions,
    correction: completions.length > 0 ? null : findCorrection(index, text),
  };
}
