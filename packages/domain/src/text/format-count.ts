/** Returns "1 note" or "2 notes". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-CA')} ${count === 1 ? singular : plural}`;
}
