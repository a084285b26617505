import type { Composition } from './interaction-table.ts';
import { splitWords, type NameIndex } from './name-index.ts';

export interface ResolvedName extends Composition {
  /** Words that could denote a further ingredient. */
  unknownWords: string[];
  /** True only with at least one ingredient and no unknown word. */
  isRecognized: boolean;
}

function isNumber(word: string): boolean {
  return /^[\d.,]+$/.test(word);
}

/** Drops each number with its unit, so that "Tylenol 3 mL" is not read as "Tylenol 3". */
function dropAmounts(index: NameIndex, words: string[]): string[] {
  const isAmount = (number = '', unit = ''): boolean =>
    isNumber(number) && index.kindsByIgnoredWord.get(unit) === 'unit';

  return words.filter(
    (word, wordIndex) =>
      !isAmount(word, words[wordIndex + 1]) && !isAmount(words[wordIndex - 1], word),
  );
}

/** Groups `words` into the longest known phrases, from the left. An unknown word stands alone. */
function splitPhrases(index: NameIndex, words: string[]): string[] {
  if (words.length === 0) return [];

  let wordCount = Math.min(words.length, index.maximumPhraseWordCount);
  while (wordCount > 1 && !index.phrases.has(words.slice(0, wordCount).join(' '))) wordCount -= 1;
  return [words.slice(0, wordCount).join(' '), ...splitPhrases(index, words.slice(wordCount))];
}

/** Finds every ingredient that `text` names or can denote. It matches exact spellings only. */
export function resolveName(index: NameIndex, text: string): ResolvedName {
  const { compositionsByName, kindsByIgnoredWord } = index;
  const words = dropAmounts(index, splitWords(text));
  const phrases = splitPhrases(index, words);

  const compositions = phrases.flatMap((phrase) => compositionsByName.get(phrase) ?? []);
  const variants = index.variants.filter(
    ({ brands, labelWords }) =>
      brands.some((brand) => words.includes(brand)) &&
      labelWords.some((labelWord) => phrases.includes(labelWord)),
  );
  const ingredients = new Set(compositions.flatMap((composition) => composition.ingredients));
  const possibleIngredients = new Set(
    [...compositions, ...variants]
      .flatMap((source) => source.possibleIngredients)
      .filter((ingredient) => !ingredients.has(ingredient)),
  );

  const isForm = (phrase = ''): boolean => kindsByIgnoredWord.get(phrase) === 'form';
  const isNameOrLabelWord = (phrase: string): boolean =>
    compositionsByName.has(phrase) ||
    variants.some(({ labelWords }) => labelWords.includes(phrase));

  function isKnown(phrase: string, laterPhrases: string[]): boolean {
    if (isNameOrLabelWord(phrase) || isNumber(phrase)) return true;
    // "Atacand Plus" and "Advil and the white pill" each hold something that they do not name.
    if (phrase === 'plus') return isNameOrLabelWord(laterPhrases[0] ?? '');
    if (phrase === 'and' || phrase === 'with') {
      const nextItem = laterPhrases.find((later) => isNameOrLabelWord(later) || isForm(later));
      return laterPhrases.length > 0 && !isForm(nextItem);
    }
    return kindsByIgnoredWord.has(phrase);
  }
  const unknownWords = phrases.filter(
    (phrase, phraseIndex) => !isKnown(phrase, phrases.slice(phraseIndex + 1)),
  );

  return {
    ingredients: [...ingredients],
    possibleIngredients: [...possibleIngredients],
    unknownWords,
    isRecognized: compositions.length > 0 && unknownWords.length === 0,
  };
}
