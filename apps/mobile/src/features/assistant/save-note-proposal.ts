import type { NoteProposal } from '@care/domain/assistant/chat-message';

import type { Session } from '../../session/session.ts';
import { loadProposalBase } from '../../sync/proposal-base.ts';

/** Writes `note` as an edit of `proposal`. */
export async function saveNoteProposal(
  { database, writeRecords }: Session,
  childId: string,
  proposal: NoteProposal,
  note: NoteProposal = proposal,
): Promise<void> {
  const baseRecord = await loadProposalBase(database, { childId, collection: 'notes' }, proposal);
  await writeRecords(childId, { notes: [{ ...note, baseRecord }] });
}
