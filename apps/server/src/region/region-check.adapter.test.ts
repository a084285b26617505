// These tests only look addresses up in the bundled files. They open no connection.
import { expect, test } from 'vitest';

import { loadRegionRanges } from './load-region-ranges.ts';
import { createRegionCheck } from './region-check.ts';

const ranges = await loadRegionRanges();

function checkAddress(address, overrides) {
  return createRegionCheck(ranges, { allowedPrefixes: [], blockedPrefixes: [], ...overrides })(
    address,
  );
}

test.each([
  ['Bell', '70.50.10.1', 'allowed'],
  ['Rogers', '99.224.10.1', 'allowed'],
  ['Rogers over IPv6', '2607:fea8::1', 'allowed'],
  ['Bell as IPv4-mapped IPv6', '::ffff:70.50.10.1', 'allowed'],
  ['the University of Toronto', '128.100.1.1', 'allowed'],
  ['OVH in Quebec', '51.222.10.1', 'vpn'],
  ['OVH in Quebec over IPv6', '2607:5300:60::1', 'vpn'],
  ['Comcast in the United States', '73.10.10.1', 'country'],
  ['Deutsche Telekom over IPv6', '2003:e1::1', 'country'],
  ['text that is no address', 'unknown', 'country'],
])('%s (%s) is %s', (_description, address, expected) => {
  expect(checkAddress(address)).toBe(expected);
});

test('an allowed prefix overrides the country', () => {
  expect(checkAddress('73.10.10.1', { allowedPrefixes: ['2001:db8::/32', '73.10.0.0/16'] })).toBe(
    'allowed',
  );
});

test('a blocked prefix overrides the country', () => {
  expect(checkAddress('70.50.10.1', { blockedPrefixes: ['70.50.10.0/24'] })).toBe('vpn');
});
