import { expect, test } from 'vitest';

import { isEligible } from './eligibility.ts';

const resident = { birthDate: '2009-02-01', region: 'CA-ON' };

test('a resident is eligible from the start of their 18th birthday in Ontario', () => {
  expect(isEligible(resident, new Date('2027-02-01T05:00:00Z'))).toBe(true);
});

test('a resident is not eligible while their 18th birthday has begun only in UTC', () => {
  expect(isEligible(resident, new Date('2027-02-01T04:59:00Z'))).toBe(false);
});

test('an adult outside Ontario is not eligible', () => {
  expect(isEligible({ birthDate: '1980-01-01', region: 'CA-QC' }, new Date('2027-02-01'))).toBe(
    false,
  );
});
