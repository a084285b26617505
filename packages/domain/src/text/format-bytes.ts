import { GIGABYTE, MEGABYTE } from '../plans/plan.ts';

const KILOBYTE = 1024;

/** For example "12 KB", "2.5 MB" or "10 GB". */
export function formatBytes(sizeBytes: number): string {
  if (sizeBytes >= GIGABYTE) return `${Number((sizeBytes / GIGABYTE).toFixed(1))} GB`;
  if (sizeBytes >= MEGABYTE) return `${Number((sizeBytes / MEGABYTE).toFixed(1))} MB`;
  return `${Math.ceil(sizeBytes / KILOBYTE)} KB`;
}
