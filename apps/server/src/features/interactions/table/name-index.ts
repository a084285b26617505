import type { Composition, InteractionTable, ProductVariant } from './interaction-table.ts';

/** The table's names and words, keyed by `normalizeName`. */
export interface NameIndex {
  compositionsByName: Map<string, Composition>;
  kindsByIgnoredWord: Map<string, string>;
  variants: ProductVariant[];
  /** Every name, ignored word and label word. */
  phrases: Set<string>;
  maximumPhraseWordCount: number;
  /** The names to suggest, in the table's order, which has children's medications first. */
  displayNames: Map<string, string>;
}

/** Splits `text` into lowercase words and numbers, without accents or punctuation. */
export function splitWords(text: string): string[] {
  const plainText = text
    .replace(/[™℠]/g, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{Mark}'’]/gu, '')
    .replace(/[&+]/g, ' and ')
    .replace(/\bw\//g, ' with ')
    .replaceAll('%', ' percent ')
    .replaceAll('#', ' no ');
  return plainText.match(/\p{Letter}+|\d+(?:[.,]\d+)?/gu) ?? [];
}

export function normalizeName(text: string): string {
  return splitWords(text).join(' ');
}

function indexCompositions({ ingredients, products }: InteractionTable): Map<string, Composition> {
  const singleIngredientProducts = ingredients.map((ingredient) => ({
    names: [ingredient.name, ...ingredient.synonyms, ...ingredient.brands],
    ingredients: [ingredient],
    possibleIngredients: [],
  }));

  const compositionsByName = new Map<string, Composition>();
  for (const product of [...singleIngredientProducts, ...products]) {
    for (const name of product.names.map(normalizeName)) {
      if (compositionsByName.has(name)) throw new Error(`Name "${name}" is in the table twice`);
      compositionsByName.set(name, product);
    }
  }
  return compositionsByName;
}

export function buildNameIndex(table: InteractionTable): NameIndex {
  const compositionsByName = indexCompositions(table);
  const kindsByIgnoredWord = new Map(
    table.ignoredWords.flatMap(({ kind, words }) =>
      words.map((word) => [normalizeName(word), kind] as const),
    ),
  );
  const variants = table.variants.map((variant) => ({
    ...variant,
    brands: variant.brands.map(normalizeName),
    labelWords: variant.labelWords.map(normalizeName),
  }));
  const phrases = [
    ...compositionsByName.keys(),
    ...kindsByIgnoredWord.keys(),
    ...variants.flatMap(({ labelWords }) => labelWords),
  ];
  const displayNames = [
    ...table.ingredients.flatMap(({ name, brands }) => [name, ...brands]),
    ...table.products.flatMap(({ names }) => names),
  ];

  return {
    compositionsByName,
    kindsByIgnoredWord,
    variants,
    phrases: new Set(phrases),
    maximumPhraseWordCount: Math.max(...phrases.map((phrase) => phrase.split(' ').length)),
    displayNames: new Map(displayNames.map((name) => [normalizeName(name), name])),
  };
}
