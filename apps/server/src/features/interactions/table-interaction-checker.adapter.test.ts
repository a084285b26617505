import { describe, expect, test } from 'vitest';

import { loadInteractionChecker } from './table-interaction-checker.ts';

const checker = await loadInteractionChecker();

function checkNames(...names) {
  return checker.checkMedications(names.map((name) => ({ name })));
}

describe('flags', () => {
  test.each([
    ['Vyvanse', 'Prozac', 'serious', 'serotonin'],
    ['Intuniv XR', 'clarithromycin', 'serious', 'level of guanfacine'],
    ['clonidine', 'guanfacine', 'serious', 'low blood pressure'],
    ['Biphentin', 'Concerta', 'serious', 'Both contain methylphenidate'],
    ['Vyvanse', 'Dexedrine', 'serious', 'both act as amphetamine'],
    ['Zoloft', "St. John's wort", 'serious', 'serotonin'],
    ['Concerta', 'linezolid', 'serious', 'high blood pressure'],
    ['Celexa', 'Zofran', 'serious', 'heart rhythm'],
    ['morphine', 'Ativan', 'serious', 'slow breathing'],
    ['clonidine', 'propranolol', 'serious', 'slow the pulse'],
    ['Wellbutrin', 'tramadol', 'serious', 'seizures'],
    ['DDAVP', 'Trileptal', 'serious', 'salt level'],
    ['Strattera', 'Paxil', 'serious', 'removal of atomoxetine'],
    ['guanfacine', 'fluconazole', 'serious', 'level of guanfacine'],
    ['Abilify', 'Tegretol', 'serious', 'may stop working'],
    ['Alesse', 'Tegretol', 'serious', 'birth control'],
    ['Epival', 'Lamictal', 'serious', 'rash'],
    ['melatonin', 'Luvox', 'serious', 'level of melatonin'],
    ['Frisium', 'CBD oil', 'serious', 'active form of clobazam'],
    ['lithium', 'Advil', 'serious', 'raise lithium'],
    ['MMR', 'methotrexate', 'serious', 'live vaccine'],
    ['Ritalin', 'pms-Methylphenidate', 'serious', 'Both contain methylphenidate'],
    ['Ritalin booster', 'methylphenidate IR', 'serious', 'Both contain short-acting'],
    ['Concerta', 'Focalin', 'serious', 'the same medication'],
    ['Risperdal', 'Invega', 'serious', 'the same medication'],
    ['Benadryl', 'Gravol', 'serious', 'the amounts add up'],
    ['Epival', 'CBD oil', 'serious', 'liver damage'],
    ['Lamictal', 'Alesse', 'serious', 'halve the level of lamotrigine'],
    ['Varivax', 'Pepto-Bismol', 'serious', "Reye's syndrome"],
    ['phenobarbital', 'Diastat', 'serious', 'not a reason to hold it back'],
    ['Frisium', 'buccal midazolam', 'caution', 'not a reason to hold it back'],
    ['Concerta', 'Ritalin 10 mg booster', 'caution', 'top-up'],
    ['Vyvanse', 'Dexedrine 5 mg booster', 'caution', 'top-up'],
    ['Risperdal', 'Prozac', 'caution', 'level of risperidone'],
    ['Concerta', 'Advil Cold & Sinus', 'caution', 'pulse and blood pressure'],
    ['clonidine', 'Benadryl', 'caution', 'drowsiness'],
    ['Ditropan', 'Gravol', 'caution', 'dry mouth'],
    ['Zoloft', 'Advil', 'caution', 'bleeding'],
    ['doxycycline', 'FeraMAX', 'caution', 'absorbed'],
    ['amoxicillin', 'Clavulin', 'caution', 'Both contain amoxicillin'],
    ['Ddrops', 'vitamin D', 'info', 'Both contain vitamin D'],
  ])('%s with %s is %s, and mentions "%s"', (firstName, secondName, severity, expectedText) => {
    const expectedPairs = [{ severity, summary: expect.stringContaining(expectedText) }];

    expect(checkNames(firstName, secondName).pairs).toMatchObject(expectedPairs);
    expect(checkNames(secondName, firstName).pairs).toMatchObject(expectedPairs);
  });

  test.each([
    ['methylphenidate', 'acetaminophen'],
    ['amoxicillin', 'guanfacine'],
    ['Concerta', 'Intuniv XR'],
    ['Vyvanse', 'melatonin'],
    ['Vyvanse', 'multivitamin'],
    ["Children's Tylenol", "Children's Advil"],
    ['Ventolin', 'Flovent'],
    ['risperidone', 'RestoraLAX'],
    ['sertraline', 'Reactine'],
    ['Epival', 'Keppra'],
    ['Intuniv XR', 'ketoconazole 2% shampoo'],
    ['Intuniv XR', 'Cipro ear drops'],
  ])('%s with %s is recognized and not flagged', (firstName, secondName) => {
    expect(checkNames(firstName, secondName)).toEqual({ pairs: [], unrecognizedMedications: [] });
  });

  test('the ingredients of one product are not checked against each other', () => {
    expect(checkNames('Tylenol Cold').pairs).toEqual([]);
  });

  test('pairs are listed from most to least severe', () => {
    const { pairs } = checkNames('Advil', 'Prozac', 'Vyvanse');

    expect(pairs.map(({ severity }) => severity)).toEqual(['serious', 'caution']);
  });

  test('a flag for a possible ingredient says to check the label', () => {
    const [pair] = checkNames('Tylenol Cold', 'Prozac').pairs;

    expect(pair.summary).toContain('Not every product with this name has dextromethorphan');
  });

  test('a partly recognized name is both checked and reported as unrecognized', () => {
    expect(checkNames('Advil + something', 'lithium')).toMatchObject({
      pairs: [{ severity: 'serious' }],
      unrecognizedMedications: [{ name: 'Advil + something' }],
    });
  });

  test('a misspelled name is not checked as its correction', () => {
    expect(checkNames('Vyvance', 'Prozac')).toEqual({
      pairs: [],
      unrecognizedMedications: [{ name: 'Vyvance' }],
    });
  });
});

describe('suggestions', () => {
  test.each([
    ['con', 'Concerta'],
    ['APO-flu', 'APO-Fluoxetine'],
    ['tylenol c', 'Tylenol Cold'],
  ])('"%s" is first completed to "%s"', (text, expectedCompletion) => {
    expect(checker.suggestNames(text).completions[0]).toBe(expectedCompletion);
  });

  test.each([
    ['vivance', 'Vyvanse'],
    ['resperidone 0.5 mg', 'Risperidone 0.5 mg'],
    ['Teva-Clonadine', 'Teva-Clonidine'],
    ['melatonin + magnesum 5 mg', 'melatonin + Magnesium 5 mg'],
  ])('"%s" has the correction "%s"', (text, expectedCorrection) => {
    expect(checker.suggestNames(text).correction).toBe(expectedCorrection);
  });

  test('a remark beside a known name is not corrected to another medication', () => {
    expect(checker.suggestNames('Concerta from Valerie, 18 mg').correction).toBeNull();
  });

  test.each(['Concerta 36 mg', 'qqqqqq', '!!!'])('"%s" has no suggestion', (text) => {
    expect(checker.suggestNames(text)).toEqual({ completions: [], correction: null });
  });
});
