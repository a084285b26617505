import { describe, expect, test } from 'vitest';

import { getMedicationCheckResult, getNameCheckResult } from './check-result.ts';

const interaction = { severity: 'serious', summary: 'Raises serotonin.' };

describe('getMedicationCheckResult', () => {
  const vyvanse = { id: 'm1', name: 'Vyvanse', isRecognized: true };
  const prozac = { id: 'm2', name: 'Prozac', isRecognized: true };
  const syrup = { id: 'm3', name: 'Mystery syrup', isRecognized: false };
  const records = {
    medications: [vyvanse, prozac, syrup],
    check: { checkedMedications: [vyvanse, prozac, syrup], flagIds: ['f1'] },
    flags: [{ id: 'f1', medicationId: 'm1', otherMedicationId: 'm2', ...interaction }],
  };

  test.each([
    ['m1', 'Prozac'],
    ['m2', 'Vyvanse'],
  ])('a flag on %s names %s', (medicationId, otherName) => {
    expect(getMedicationCheckResult(records, medicationId)).toMatchObject({
      status: 'checked',
      interactions: [{ ...interaction, otherName }],
    });
  });

  test('an unrecognized name is not reported as checked', () => {
    expect(getMedicationCheckResult(records, syrup.id).status).toBe('unrecognized');
  });

  test('the other medications list an unrecognized name', () => {
    const result = getMedicationCheckResult(records, vyvanse.id);

    expect(result.otherUnrecognizedNames).toEqual(['Mystery syrup']);
  });

  test('a medication is pending before the first check', () => {
    const result = getMedicationCheckResult({ ...records, check: null, flags: [] }, vyvanse.id);

    expect(result.status).toBe('pending');
  });

  test("a medication is pending until the check's flags are pulled", () => {
    expect(getMedicationCheckResult({ ...records, flags: [] }, vyvanse.id).status).toBe('pending');
  });

  test.each(['m1', 'm2'])('after m2 is renamed, %s is pending without the flag', (medicationId) => {
    const medications = [vyvanse, { ...prozac, name: 'Tylenol' }];

    expect(getMedicationCheckResult({ ...records, medications }, medicationId)).toMatchObject({
      status: 'pending',
      interactions: [],
    });
  });

  test('a new medication makes the others pending, and their flags stay', () => {
    const medications = [vyvanse, prozac, { id: 'm4', name: 'Advil' }];

    expect(getMedicationCheckResult({ ...records, medications }, vyvanse.id)).toMatchObject({
      status: 'pending',
      interactions: [{ otherName: 'Prozac' }],
    });
  });

  test('a stop removes the flag without a new check', () => {
    const result = getMedicationCheckResult({ ...records, medications: [vyvanse] }, vyvanse.id);

    expect(result).toMatchObject({ status: 'checked', interactions: [] });
  });

  test('a stopped medication has no result', () => {
    expect(getMedicationCheckResult({ ...records, medications: [vyvanse] }, prozac.id)).toBeNull();
  });
});

describe('getNameCheckResult', () => {
  test('omits a pair of two other names', () => {
    const pairs = [{ a: 'Vyvanse', b: 'Prozac', ...interaction }];

    expect(getNameCheckResult({ pairs, unrecognizedNames: [] }, 'Advil').interactions).toEqual([]);
  });

  test('reports an unrecognized name apart from the other unrecognized names', () => {
    const response = { pairs: [], unrecognizedNames: ['Syrup', 'Drops'] };

    expect(getNameCheckResult(response, 'Syrup')).toMatchObject({
      status: 'unrecognized',
      otherUnrecognizedNames: ['Drops'],
    });
  });
});
