import { GIGABYTE, KILOBYTE, MEGABYTE } from './units.ts';

/** For example "12 KB", "2.5 MB" or "10 GB". */
export function formatBytes(sizeBytes: number): string {
  if (sizeBytes >= GIGABYTE) return `${Number((sizeBytes / GIGABYTE).toFixed(1))} GB`;
  if (sizeBytes >= MEGABYTE) return `${Number((sizeBytes / MEGABYTE).toFixed(1))} MB`;
  return `${Math.ceil(sizeBytes / KILOBYTE)} KB`;
}
