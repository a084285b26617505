/** Returns whether a push of `record` replaces `storedRecord`. A retry does not. */
export function isNewerRecord(
  record: { updatedAt: string },
  storedRecord: { updatedAt: string },
): boolean {
  return Date.parse(record.updatedAt) > Date.parse(storedRecord.updatedAt);
}
