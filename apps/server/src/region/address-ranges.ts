import { open } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { isHostingOperator } from './hosting-operators.ts';

/** Addresses as numbers. Both ends are included. */
export interface AddressRange {
  start: bigint;
  end: bigint;
}

/** Each list is sorted and free of overlaps. */
export interface RegionRanges {
  canadianRanges: AddressRange[];
  hostingRanges: AddressRange[];
}

/** Binary search in sorted `ranges` for one that overlaps `target`. */
export function hasOverlap(ranges: AddressRange[], target: AddressRange): boolean {
  let lowIndex = 0;
  let highIndex = ranges.length - 1;
  while (lowIndex <= highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    const { start, end } = ranges[middleIndex] as AddressRange;
    if (target.end < start) highIndex = middleIndex - 1;
    else if (target.start > end) lowIndex = middleIndex + 1;
    else return true;
  }
  return false;
}

function mergeRanges(ranges: AddressRange[]): AddressRange[] {
  const mergedRanges: AddressRange[] = [];
  for (const range of ranges.toSorted((left, right) => Number(left.start - right.start))) {
    const lastRange = mergedRanges.at(-1);
    if (!lastRange || range.start > lastRange.end + 1n) mergedRanges.push(range);
    else if (range.end > lastRange.end) lastRange.end = range.end;
  }
  return mergedRanges;
}

/** Reads the `start,end,label` lines of a data set's IPv4 and IPv6 files whose label matches. */
async function readRanges(
  dataSetName: 'dbip-country' | 'asn',
  dataDirectory: string | undefined,
  matchesLabel: (label: string) => boolean,
): Promise<AddressRange[]> {
  const directory =
    dataDirectory ??
    dirname(fileURLToPath(import.meta.resolve(`@ip-location-db/${dataSetName}/package.json`)));
  const ranges: AddressRange[] = [];
  for (const addressFamily of ['ipv4', 'ipv6']) {
    const file = await open(join(directory, `${dataSetName}-${addressFamily}-num.csv`));
    for await (const line of file.readLines()) {
      const [, start = '', end = '', label] = /^(\d+),(\d+),(.*)$/.exec(line.trim()) ?? [];
      if (label && matchesLabel(label)) ranges.push({ start: BigInt(start), end: BigInt(end) });
    }
  }
  if (ranges.length === 0) {
    throw new Error(
      `The ${dataSetName} files in ${directory} have no matching "start,end,label" line`,
    );
  }
  return mergeRanges(ranges);
}

/** Reads the bundled files, or newer ones with the same names in `dataDirectory`. */
export async function loadRegionRanges(dataDirectory?: string): Promise<RegionRanges> {
  const canadianRanges = await readRanges(
    'dbip-country',
    dataDirectory,
    (country) => country === 'CA',
  );
  const hostingRanges = await readRanges('asn', dataDirectory, isHostingOperator);
  return { canadianRanges, hostingRanges };
}
