import { SEVERITIES } from '@care/domain/interactions/interaction-flag';

import {
  ANY_INGREDIENT,
  SAME_INGREDIENT,
  type Ingredient,
  type InteractionTable,
  type Rule,
} from './interaction-table.ts';
import { listCsvPaths, readCsv, splitCell } from './read-csv.ts';

async function loadIngredients(): Promise<Ingredient[]> {
  const propertyRows = await readCsv('properties.csv', ['property', 'includes', 'description']);
  const ingredientFiles = await Promise.all(
    (await listCsvPaths('ingredients')).map((path) =>
      readCsv(path, ['ingredient', 'properties', 'synonyms', 'brands']),
    ),
  );
  const ingredientRows = ingredientFiles.flat();

  // An ingredient can list another as a property, as a prodrug lists its active form.
  const includesByName = new Map([
    ...propertyRows.map((row) => [row.property, splitCell(row.includes)] as const),
    ...ingredientRows.map((row) => [row.ingredient, splitCell(row.properties)] as const),
  ]);
  function expandProperty(name: string): string[] {
    const includedNames = includesByName.get(name);
    if (!includedNames) throw new Error(`Property "${name}" is not in properties.csv`);
    return [name, ...includedNames.flatMap(expandProperty)];
  }

  return ingredientRows.map((row) => ({
    name: row.ingredient,
    properties: new Set([ANY_INGREDIENT, ...expandProperty(row.ingredient)]),
    synonyms: splitCell(row.synonyms),
    brands: splitCell(row.brands),
  }));
}

async function loadRules(ingredients: Ingredient[]): Promise<Rule[]> {
  const knownProperties = new Set(ingredients.flatMap(({ properties }) => [...properties]));
  function requireProperty(name: string): string {
    if (name === SAME_INGREDIENT || knownProperties.has(name)) return name;
    throw new Error(`rules.csv names "${name}", which no ingredient has`);
  }

  const rows = await readCsv('rules.csv', [
    'effect',
    'first',
    'second',
    'except',
    'severity',
    'summary',
    'source from memory',
    'excerpt read',
  ]);
  return rows.map((row) => {
    const severity = SEVERITIES.find((value) => value === row.severity);
    if (!severity) throw new Error(`rules.csv has the unknown severity "${row.severity}"`);
    return {
      effect: row.effect,
      severity,
      summary: row.summary,
      source: row['source from memory'],
      first: splitCell(row.first).map(requireProperty),
      second: splitCell(row.second).map(requireProperty),
      except: splitCell(row.except).map(requireProperty),
    };
  });
}

/** Throws for a reference to an unknown name, which would otherwise disable a rule silently. */
export async function loadInteractionTable(): Promise<InteractionTable> {
  const ingredients = await loadIngredients();
  function parseIngredients(cell: string): Ingredient[] {
    return splitCell(cell).map((name) => {
      const ingredient = ingredients.find((candidate) => candidate.name === name);
      if (!ingredient) throw new Error(`Ingredient "${name}" is not in ingredients/`);
      return ingredient;
    });
  }

  const [productRows, variantRows, ignoredWordRows] = await Promise.all([
    readCsv('products.csv', ['names', 'ingredients', 'possible ingredients']),
    readCsv('product-variants.csv', ['brands', 'label words', 'possible ingredients']),
    readCsv('ignored-words.csv', ['kind', 'words']),
  ]);

  return {
    ingredients,
    products: productRows.map((row) => ({
      names: splitCell(row.names),
      ingredients: parseIngredients(row.ingredients),
      possibleIngredients: parseIngredients(row['possible ingredients']),
    })),
    variants: variantRows.map((row) => ({
      brands: splitCell(row.brands),
      labelWords: splitCell(row['label words']),
      possibleIngredients: parseIngredients(row['possible ingredients']),
    })),
    ignoredWords: ignoredWordRows.map(({ kind, words }) => ({ kind, words: splitCell(words) })),
    rules: await loadRules(ingredients),
  };
}
