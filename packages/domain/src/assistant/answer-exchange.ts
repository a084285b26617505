import {
  createChatExchange,
  type ChatExchange,
  type Citation,
  type DoseProposal,
  type MessageContext,
  type Reply,
} from './chat-message.ts';
import type { ChatOutput, ExtractedDose } from './chat-output.ts';
import { createDoseProposal, type DoseMismatch } from './dose-proposal.ts';
import { createEmergencyReply, type ChatChild } from './emergency-exchange.ts';
import { createNoteProposal } from './note-proposal.ts';
import { EMERGENCY_NUMBERS, type EmergencyService } from '../emergency/emergency-numbers.ts';
import { createEmergency } from '../emergency/emergency.ts';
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
  child: ChatChild;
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

/** Keeps the notes that the user may save, and the citations of records that the model was given. */
function createModelReply(
  output: ChatOutput,
  { child, citations }: AnswerSources,
  message: MessageContext,
): Reply {
  const notes = canAccess(child, 'notes', 'edit') ? output.notes : [];
  const paragraphs = [output.reply.trim()];
  if (notes.length < output.notes.length) paragraphs.push(NOTES_READ_ONLY_TEXT);

  return {
    content: paragraphs.join('\n\n'),
    noteProposals: notes.map((note) => createNoteProposal(note, child.timeZone, message)),
    citations: [...new Set(output.citedIds)].flatMap((id) => citations.get(id) ?? []),
  };
}

function addExcessDoseWarning(reply: Reply): Reply {
  const services: EmergencyService[] = reply.emergencyServices ?? ['emergency'];
  if (services.includes('poisonCentre')) return reply;
  return {
    ...reply,
    content: `${EXCESS_DOSE_TEXT}\n\n${reply.content}`,
    emergencyServices: [...services, 'poisonCentre'],
  };
}

/** Adds the doses that match a schedule and that the user may record, and explains the others. */
function addDoseProposals(
  reply: Reply,
  extractedDoses: ExtractedDose[],
  { child, medicationRecords }: AnswerSources,
  message: MessageContext,
): Reply {
  const doses = canAccess(child, 'meds', 'log') ? extractedDoses : [];
  const results = doses.map((dose) =>
    createDoseProposal(dose, { records: medicationRecords, timeZone: child.timeZone }, message),
  );
  const mismatches = results.filter((result) => typeof result === 'string');
  const doseProposals = deduplicateDoseProposals(
    results.filter((result) => typeof result === 'object'),
  );

  const paragraphs = [reply.content];
  if (doses.length < extractedDoses.length) paragraphs.push(DOSES_READ_ONLY_TEXT);
  paragraphs.push(...new Set(mismatches.map((mismatch) => mismatchTexts[mismatch])));
  const extendedReply = { ...reply, content: paragraphs.join('\n\n'), doseProposals };

  const hasExcessDose = mismatches.includes('higherAmount') || hasDuplicateDose(doseProposals);
  return hasExcessDose ? addExcessDoseWarning(extendedReply) : extendedReply;
}

/** If the model reports an emergency, the fixed reply replaces its text, notes and citations. */
export function createAnswerExchange(
  output: ChatOutput,
  sources: AnswerSources,
  message: MessageContext,
): ChatExchange {
  const emergency = createEmergency(output.emergencyKinds ?? []);
  const reply = emergency
    ? createEmergencyReply(emergency, sources.child, message)
    : createModelReply(output, sources, message);

  return createChatExchange(message, {
    ...addDoseProposals(reply, output.doses, sources, message),
    isAiGenerated: true,
  });
}
