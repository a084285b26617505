import type { Severity } from '@care/domain/interactions/interaction-flag';

/** In a rule, matches every ingredient. */
export const ANY_INGREDIENT = 'any';
/** As a rule's `second`, matches only the ingredient that matched `first`. */
export const SAME_INGREDIENT = 'itself';

export interface Ingredient {
  name: string;
  /** Everything that a rule can match: `name`, the listed properties and all that they include. */
  properties: Set<string>;
  synonyms: string[];
  brands: string[];
}

export interface Composition {
  ingredients: Ingredient[];
  /** In only some of the products that share a name. */
  possibleIngredients: Ingredient[];
}

interface Product extends Composition {
  names: string[];
}

/** A name with one of `brands` and one of `labelWords` can also hold `possibleIngredients`. */
export interface ProductVariant {
  brands: string[];
  labelWords: string[];
  possibleIngredients: Ingredient[];
}

interface IgnoredWords {
  kind: string;
  words: string[];
}

/** Matches an ingredient with any property of `first` and another with any property of `second`. */
export interface Rule {
  effect: string;
  first: string[];
  second: string[];
  /** An ingredient with any of these properties never matches. */
  except: string[];
  severity: Severity;
  /** Holds the placeholders {first} and {second}. */
  summary: string;
  source: string;
}

export interface InteractionTable {
  ingredients: Ingredient[];
  products: Product[];
  variants: ProductVariant[];
  ignoredWords: IgnoredWords[];
  /** Of the matching rules of one effect, the most severe applies, and then the first. */
  rules: Rule[];
}
