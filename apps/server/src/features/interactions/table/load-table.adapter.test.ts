import { expect, test } from 'vitest';

import { loadInteractionTable } from './load-table.ts';
import { buildNameIndex } from './name-index.ts';
import { readCsv } from './read-csv.ts';

const table = await loadInteractionTable();
const propertyRows = await readCsv('properties.csv', ['property', 'includes', 'description']);

test('the table has at least 250 ingredients', () => {
  expect(table.ingredients.length).toBeGreaterThanOrEqual(250);
});

test('every rule has a source', () => {
  expect(table.rules.filter(({ source }) => source === '')).toEqual([]);
});

test('every summary is one or two sentences', () => {
  const sentencesPattern = /^[^.]+\.( [^.]+\.)?$/;

  expect(table.rules.filter(({ summary }) => !sentencesPattern.test(summary))).toEqual([]);
});

test('no summary mentions a dose', () => {
  expect(table.rules.filter(({ summary }) => /\bdos(e|ing|age)|\bmg\b/.test(summary))).toEqual([]);
});

test('the only placeholders are {first} and {second}', () => {
  const placeholders = table.rules.flatMap(({ summary }) => summary.match(/\{.*?\}/g) ?? []);

  expect(new Set(placeholders)).toEqual(new Set(['{first}', '{second}']));
});

test('every property includes another or is used by a rule', () => {
  const usedProperties = new Set(
    table.rules.flatMap(({ first, second, except }) => [...first, ...second, ...except]),
  );

  const unusedRows = propertyRows.filter(
    ({ property, includes }) => includes === '' && !usedProperties.has(property),
  );

  expect(unusedRows).toEqual([]);
});

test('no ingredient has the name of a property', () => {
  const propertyNames = new Set(propertyRows.map(({ property }) => property));

  expect(table.ingredients.filter(({ name }) => propertyNames.has(name))).toEqual([]);
});

test('every brand of a product variant is one word of a known name', () => {
  const { variants, compositionsByName } = buildNameIndex(table);
  const nameWords = new Set([...compositionsByName.keys()].flatMap((name) => name.split(' ')));

  const brands = variants.flatMap((variant) => variant.brands);

  expect(brands.filter((brand) => !nameWords.has(brand))).toEqual([]);
});

test('a name that is in the table twice is an error', () => {
  const products = [{ names: ['CONCERTA'], ingredients: [], possibleIngredients: [] }];

  expect(() => buildNameIndex({ ...table, products })).toThrow('"concerta" is in the table twice');
});

test('a file with an unexpected header is an error', async () => {
  await expect(readCsv('rules.csv', ['effect'])).rejects.toThrow('must have the header "effect"');
});
