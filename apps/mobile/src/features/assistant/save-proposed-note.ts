import type { NoteProposal } from '@care/domain/assistant/chat-message';

import type { Session } from '../../session/session.ts';
import { findStoredRecord } from '../../sync/stored-records.ts';

/**
 * Writes `note` as an edit of `proposal`. Another device of the user can have saved the proposal
 * and changed it, and sync then merges that change.
 */
export async function saveProposedNote(
  { database, writeRecords }: Session,
  childId: string,
  proposal: NoteProposal,
  note: NoteProposal = proposal,
): Promise<void> {
  const storedNote = await findStoredRecord(database, { childId, collection: 'notes' }, note.id);
  const baseRecord = storedNote?.deletedAt
    ? storedNote
    : { ...proposal, updatedAt: new Date(0).toISOString(), deletedAt: null };
  await writeRecords(childId, { notes: [{ ...note, baseRecord }] });
}
