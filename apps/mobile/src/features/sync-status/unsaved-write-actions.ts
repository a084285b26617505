import type { Child } from '@care/domain/children/child';
import { canAccess } from '@care/domain/memberships/rights';
import { writableCollections } from '@care/domain/sync/collections';

import type { UnsavedWrite } from './use-unsaved-writes.ts';
import type { UnsavedReason } from '../../database/tables/sync.ts';
import type { Session } from '../../session/session.ts';
import { requeueUnsavedWrite } from '../../sync/write-records.ts';

const ACCESS_REASONS: UnsavedReason[] = ['ACCESS_REMOVED', 'FORBIDDEN', 'CHILD_ARCHIVED'];
const CONFLICT_REASONS: UnsavedReason[] = ['SUPERSEDED', 'OVERWRITTEN'];

/** Whether `write` was refused for lack of a right that the user now has. */
export function canRetryWrite(child: Child, { collection, reason }: UnsavedWrite): boolean {
  const { area, writeLevel } = writableCollections[collection];
  return ACCESS_REASONS.includes(reason) && canAccess(child, area, writeLevel);
}

/** Whether `write` is the losing version of a note that two devices edited. */
export function canSaveAsNewNote(
  child: Child,
  write: UnsavedWrite,
): write is UnsavedWrite & { collection: 'notes' } {
  return (
    write.collection === 'notes' &&
    write.record.deletedAt === null &&
    CONFLICT_REASONS.includes(write.reason) &&
    canAccess(child, 'notes', 'edit')
  );
}

export async function retryWrite(session: Session, write: UnsavedWrite): Promise<void> {
  await requeueUnsavedWrite(session, write);
  void session.syncEngine.requestSync();
}

export async function discardWrite(
  { database, invalidateTables }: Session,
  { id }: UnsavedWrite,
): Promise<void> {
  await database.deleteFrom('unsavedWrites').where('id', '=', id).execute();
  await invalidateTables(['unsavedWrites']);
}

export async function saveAsNewNote(
  session: Session,
  write: UnsavedWrite & { collection: 'notes' },
): Promise<void> {
  const note = { ...write.record, id: session.services.generateId() };
  await session.writeRecords(write.childId, { notes: [note] });
  await discardWrite(session, write);
}
