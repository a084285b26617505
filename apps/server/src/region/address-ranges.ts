/** Addresses as numbers. Both ends are included. */
export interface AddressRange {
  start: bigint;
  end: bigint;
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

export function mergeRanges(ranges: AddressRange[]): AddressRange[] {
  const mergedRanges: AddressRange[] = [];
  for (const range of ranges.toSorted((first, second) => Number(first.start - second.start))) {
    const lastRange = mergedRanges.at(-1);
    if (!lastRange || range.start > lastRange.end + 1n) mergedRanges.push(range);
    else if (range.end > lastRange.end) lastRange.end = range.end;
  }
  return mergedRanges;
}
