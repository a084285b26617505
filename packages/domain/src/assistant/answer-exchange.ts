import {
  createChatExchange,
  type ChatExchange,
  type Citation,
  type DoseProposal,
  type MessageContext,
} from './chat-message.ts';
import type { ChatOutput } from './chat-output.ts';
import { createDoseProposal } from './dose-proposal.ts';
import { createNoteProposal } from './note-proposal.ts';
import type { Child } from '../children/child.ts';
import { getDoseKey } from '../medications/dose-log.ts';
import type { MedicationRecords } from '../medications/medication-records.ts';
import { canAccess } from '../memberships/rights.ts';

// The model's reply assumes that each of its proposals is shown, so a dropped one is explained.
const NOTES_READ_ONLY_TEXT = "You can't add notes to this record, so there is no note to save.";
const DOSES_READ_ONLY_TEXT = "You can't record doses for this child, so there is no dose to save.";
const UNMATCHED_DOSE_TEXT =
  "A dose that you mentioned doesn't match the schedule or amount in Meds, so it has no card and isn't recorded. Please check it there. If too much may have been given, call the Ontario Poison Centre from Get help.";

interface AnswerSources {
  child: Pick<Child, 'timeZone' | 'rights' | 'archived'>;
  medicationRecords: MedicationRecords;
  /** The records that the model was given, by id. */
  citations: Map<string, Citation>;
}

/** Keeps one proposal for each dose, since saving two would record a duplicate dose. */
function deduplicateDoseProposals(proposals: DoseProposal[]): DoseProposal[] {
  const getKey = (proposal: DoseProposal): string =>
    proposal.scheduledDate ? getDoseKey(proposal) : proposal.medicationId + proposal.occurredAt;
  return [...new Map(proposals.map((proposal) => [getKey(proposal), proposal])).values()];
}

/** Keeps the proposals that the user may save, and the citations of records that the model was given. */
export function createAnswerExchange(
  output: ChatOutput,
  { child, medicationRecords, citations }: AnswerSources,
  message: MessageContext,
): ChatExchange {
  const { timeZone } = child;
  const notes = canAccess(child, 'notes', 'edit') ? output.notes : [];
  const doses = canAccess(child, 'meds', 'log') ? output.doses : [];
  const doseProposals = doses.flatMap(
    (dose) => createDoseProposal(dose, { records: medicationRecords, timeZone }, message) ?? [],
  );

  const paragraphs = [output.reply.trim()];
  if (notes.length < output.notes.length) paragraphs.push(NOTES_READ_ONLY_TEXT);
  if (doses.length < output.doses.length) paragraphs.push(DOSES_READ_ONLY_TEXT);
  if (doseProposals.length < doses.length) paragraphs.push(UNMATCHED_DOSE_TEXT);

  return createChatExchange(message, {
    content: paragraphs.join('\n\n'),
    isAiGenerated: true,
    emergencyServices: output.isEmergency ? ['emergency', 'poisonCentre', 'crisisHelpline'] : [],
    noteProposals: notes.map((note) => createNoteProposal(note, timeZone, message)),
    doseProposals: deduplicateDoseProposals(doseProposals),
    citations: [...new Set(output.citedIds)].flatMap((id) => citations.get(id) ?? []),
  });
}
