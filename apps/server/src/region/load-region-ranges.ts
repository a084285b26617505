import { open } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { mergeRanges, type AddressRange } from './address-ranges.ts';
import { isHostingOperator } from './hosting-operators.ts';

const packageUrlsByDataSet = {
  'dbip-country': import.meta.resolve('@ip-location-db/dbip-country/package.json'),
  asn: import.meta.resolve('@ip-location-db/asn/package.json'),
};

/** Each list is sorted and free of overlaps. */
export interface RegionRanges {
  canadianRanges: AddressRange[];
  hostingRanges: AddressRange[];
}

/** Reads the `start,end,label` lines of a data set's IPv4 and IPv6 files whose label matches. */
async function readRanges(
  dataSetName: keyof typeof packageUrlsByDataSet,
  dataDirectory: string | undefined,
  matchesLabel: (label: string) => boolean,
): Promise<AddressRange[]> {
  const directory = dataDirectory ?? dirname(fileURLToPath(packageUrlsByDataSet[dataSetName]));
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
