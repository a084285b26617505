import { expect, test } from 'vitest';

import { resolvePlan, selectEntitlement } from './entitlement.ts';

const now = new Date('2027-02-01T00:00:00.000Z');
const proMonthly = { productId: 'pro_monthly', expiresAt: '2027-03-01T00:00:00.000Z' };
const coreMonthly = { productId: 'core_monthly', expiresAt: '2027-03-01T00:00:00.000Z' };
const coreYearly = { productId: 'core_yearly', expiresAt: '2028-01-01T00:00:00.000Z' };

test('the higher plan wins over the later expiry', () => {
  expect(selectEntitlement([coreYearly, proMonthly], now)).toBe(proMonthly);
});

test('of two equal plans, the later expiry wins', () => {
  expect(selectEntitlement([coreMonthly, coreYearly], now)).toBe(coreYearly);
});

test('an entitlement ends at expiresAt', () => {
  expect(selectEntitlement([proMonthly], new Date(proMonthly.expiresAt))).toBeNull();
});

test('a subscription never lowers a granted plan', () => {
  expect(resolvePlan('pro', coreYearly)).toEqual({ plan: 'pro', planExpiresAt: null });
});
