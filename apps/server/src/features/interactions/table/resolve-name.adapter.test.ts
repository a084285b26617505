import { expect, test } from 'vitest';

import { loadInteractionTable } from './load-table.ts';
import { buildNameIndex } from './name-index.ts';
import { resolveName } from './resolve-name.ts';

const nameIndex = buildNameIndex(await loadInteractionTable());

function resolveIngredientNames(text) {
  const { ingredients, possibleIngredients, isRecognized } = resolveName(nameIndex, text);
  return {
    names: ingredients.map(({ name }) => name),
    possibleNames: possibleIngredients.map(({ name }) => name),
    isRecognized,
  };
}

test.each([
  ['BIPHENTIN', ['methylphenidate']],
  ['APO-Fluoxetine 10mg', ['fluoxetine']],
  ['pms-methylphenidate HCl ER 36 mg', ['methylphenidate']],
  ['Foquest™ 25', ['methylphenidate']],
  ['Mélatonine 2,5 mg', ['melatonin']],
  ['Children’s Motrin 100 mg/5 mL', ['ibuprofen']],
  ['Vyvanse (lisdexamfetamine)', ['lisdexamfetamine']],
  ['esomeprazole magnesium', ['esomeprazole']],
  ['Tylenol 3 mL', ['acetaminophen']],
  ['Tylenol 3 times a day', ['acetaminophen']],
  ['B12 gummies', ['vitamin B12']],
  ['Tylenol at night', ['acetaminophen']],
  ['hydrocortisone 1% cream', ['hydrocortisone cream']],
  ['Concerta 27mg at dad’s house, Mon-Fri', ['methylphenidate']],
  ['Ventolin w/ spacer', ['salbutamol']],
  ['Septra DS', ['sulfamethoxazole', 'trimethoprim']],
  ['melatonin + magnesium', ['melatonin', 'magnesium']],
])('"%s" is exactly %j', (text, names) => {
  expect(resolveIngredientNames(text)).toEqual({ names, possibleNames: [], isRecognized: true });
});

test.each([
  ['Tylenol Cold', 'dextromethorphan'],
  ['Tylenol Extra Strength Cold & Flu', 'dextromethorphan'],
  ['Nighttime Advil', 'diphenhydramine'],
  ['Advil Cold & Sinus Plus', 'chlorpheniramine'],
  ['Tylenol PM', 'diphenhydramine'],
  ['Tylenol sleep aid', 'diphenhydramine'],
  ['Tylenol 3', 'codeine'],
  ['Tylenol three', 'codeine'],
  ['blue puffer', 'salbutamol'],
  ['loratadine-D', 'pseudoephedrine'],
  ['Benylin', 'dextromethorphan'],
  ['Benylin DM-D', 'pseudoephedrine'],
])('"%s" can contain %s', (text, expectedName) => {
  expect(resolveIngredientNames(text).possibleNames).toContain(expectedName);
});

test.each([
  'Advil + something',
  'Advil +',
  'Advil and inhaler',
  'Advil and the white pill',
  'Advil + antibiotic',
  'Concerta and sleep aid',
  'Tylenol + cough syrup',
  'Atacand Plus',
  'Concerta 感冒药',
  'cough syrup',
  '10 mg tablet',
  '???',
])('"%s" is not recognized', (text) => {
  expect(resolveIngredientNames(text).isRecognized).toBe(false);
});

test('every name in the table resolves to its own ingredients', () => {
  const misreadNames = [...nameIndex.compositionsByName].filter(([name, { ingredients }]) => {
    const resolvedName = resolveName(nameIndex, name);
    return (
      !resolvedName.isRecognized ||
      ingredients.some((ingredient) => !resolvedName.ingredients.includes(ingredient))
    );
  });

  expect(misreadNames).toEqual([]);
});
