import {
  createChatExchange,
  type ChatExchange,
  type Citation,
  type DoseProposal,
  type MessageContext,
} from './chat-message.ts';
import type { ChatOutput } from './chat-output.ts';
import { createDoseProposal, type DoseMismatch } from './dose-proposal.ts';
import { createNoteProposal } from './note-proposal.ts';
import type { Child } from '../children/child.ts';
import { EMERGENCY_NUMBERS, type EmergencyService } from '../emergency/emergency-numbers.ts';
import { getDoseKey } from '../medications/dose-log.ts';
import type { MedicationRecords } from '../medications/medication-records.ts';
import { canAccess } from '../memberships/rights.ts';

// The model's reply assumes that each of its proposals is shown, so a dropped one is explained.
const NOTES_READ_ONLY_TEXT = "You can't add notes to this record, so there is no note to save.";
const DOSES_READ_ONLY_TEXT = "You can't record doses for this child, so there is no dose to save.";
const OTHER_AMOUNT_TEXT =
  "An amount that you mentioned isn't the scheduled one, so that dose has no card and isn't recorded. Record it on Home now, so that nobody gives it again, and put the amount in its comment.";
const mismatchTexts: Record<DoseMismatch, string> = {
  notScheduled:
    "A dose that you mentioned doesn't match the schedule in Meds, so it has no card and isn't recorded. Please check it there, and tell anyone else who gives doses.",
  lowerAmount: OTHER_AMOUNT_TEXT,
  higherAmount: OTHER_AMOUNT_TEXT,
};
const EXCESS_DOSE_TEXT = `This sounds like more medication than is scheduled. If so, call the ${EMERGENCY_NUMBERS.poisonCentre.name}. Don't wait for symptoms.`;

interface AnswerSources {
  child: Pick<Child, 'timeZone' | 'rights' | 'archived'>;
  medicationRecords: MedicationRecords;
  /** The records that the model was given, by id. */
  citations: Map<string, Citation>;
}

/** Drops only exact repetitions. One dose given at two times is a duplicate dose, and keeps both. */
function deduplicateDoseProposals(proposals: DoseProposal[]): DoseProposal[] {
  const getKey = (proposal: DoseProposal): string =>
    [getDoseKey(proposal), proposal.status, proposal.occurredAt].join('/');
  return [...new Map(proposals.map((proposal) => [getKey(proposal), proposal])).values()];
}

function hasDuplicateDose(proposals: DoseProposal[]): boolean {
  const doseKeys = proposals
    .filter(({ status, scheduledDate }) => status === 'taken' && scheduledDate !== null)
    .map(getDoseKey);
  return new Set(doseKeys).size < doseKeys.length;
}

function listEmergencyServices(output: ChatOutput, hasExcessDose: boolean): EmergencyService[] {
  if (output.isEmergency) return ['emergency', 'poisonCentre', 'crisisHelpline'];
  return hasExcessDose ? ['emergency', 'poisonCentre'] : [];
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
  const doseResults = doses.map((dose) =>
    createDoseProposal(dose, { records: medicationRecords, timeZone }, message),
  );
  const mismatches = doseResults.filter((result) => typeof result === 'string');
  const doseProposals = deduplicateDoseProposals(
    doseResults.filter((result) => typeof result === 'object'),
  );
  const hasExcessDose = mismatches.includes('higherAmount') || hasDuplicateDose(doseProposals);

  const paragraphs = [output.reply.trim()];
  if (hasExcessDose) paragraphs.unshift(EXCESS_DOSE_TEXT);
  if (notes.length < output.notes.length) paragraphs.push(NOTES_READ_ONLY_TEXT);
  if (doses.length < output.doses.length) paragraphs.push(DOSES_READ_ONLY_TEXT);
  paragraphs.push(...new Set(mismatches.map((mismatch) => mismatchTexts[mismatch])));

  return createChatExchange(message, {
    content: paragraphs.join('\n\n'),
    isAiGenerated: true,
    emergencyServices: listEmergencyServices(output, hasExcessDose),
    noteProposals: notes.map((note) => createNoteProposal(note, timeZone, message)),
    doseProposals,
    citations: [...new Set(output.citedIds)].flatMap((id) => citations.get(id) ?? []),
  });
}
