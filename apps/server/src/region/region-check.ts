import type { RegionBlockReason } from '@care/domain/api/errors';
import ipaddr from 'ipaddr.js';

import { hasOverlap } from './address-ranges.ts';
import type { RegionRanges } from './load-region-ranges.ts';

export type CheckRegion = (address: string) => 'allowed' | RegionBlockReason;

/** CIDR prefixes that take precedence over the ranges. An allowed prefix wins over a blocked one. */
export interface RegionOverrides {
  allowedPrefixes: string[];
  blockedPrefixes: string[];
}

/** Converts an IPv4-mapped IPv6 address to IPv4. Returns null for invalid text. */
function parseAddress(addressText: string): ipaddr.IPv4 | ipaddr.IPv6 | null {
  try {
    return ipaddr.process(addressText);
  } catch {
    return null;
  }
}

export function createRegionCheck(
  { canadianRanges, hostingRanges }: RegionRanges,
  { allowedPrefixes, blockedPrefixes }: RegionOverrides,
): CheckRegion {
  const overrides = {
    allowed: allowedPrefixes.map((prefix) => ipaddr.parseCIDR(prefix)),
    vpn: blockedPrefixes.map((prefix) => ipaddr.parseCIDR(prefix)),
  };

  return (addressText) => {
    const address = parseAddress(addressText);
    if (!address) return 'country';

    const override = ipaddr.subnetMatch(address, overrides, 'none');
    if (override === 'allowed' || override === 'vpn') return override;

    const addressNumber = BigInt(`0x${Buffer.from(address.toByteArray()).toString('hex')}`);
    const target = { start: addressNumber, end: addressNumber };
    if (hasOverlap(hostingRanges, target)) return 'vpn';
    return hasOverlap(canadianRanges, target) ? 'allowed' : 'country';
  };
}
