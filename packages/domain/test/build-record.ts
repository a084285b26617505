import { randomUUID } from 'node:crypto';

/** Adds the sync fields to `fields`. `updatedAt` is in the past for any clock that a test sets. */
export function buildRecord(fields) {
  return { id: randomUUID(), updatedAt: '2020-01-01T00:00:00.000Z', deletedAt: null, ...fields };
}
