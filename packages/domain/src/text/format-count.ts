// On Hermes, each call of toLocaleString creates a native formatter.
const numberFormat = new Intl.NumberFormat('en-CA');

/** Formats 1200 as "1,200". */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Returns "1 note" or "2 notes". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
