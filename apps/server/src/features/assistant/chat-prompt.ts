import { chatOutputSchema, type ChatOutput } from '@care/domain/assistant/chat-output';
import { EMERGENCY_KINDS } from '@care/domain/emergency/emergency';
import { NOTE_CATEGORIES } from '@care/domain/notes/care-note';

import { createNullableSchema, createObjectSchema } from './json-schema.ts';
import { PROMPT_RULES } from './prompt-rules.ts';
import type { AiPrompt } from './run-ai-task.ts';

const systemPrompt = `${PROMPT_RULES}

You are the app's chat assistant. The user's last message reports what happened, asks about the record, or both. Earlier messages are context: propose nothing from them, unless the last message corrects or completes them. Their cards may not have been saved, so only the excerpt says what is recorded.

reply: a few short sentences in the user's language. You cannot save or change anything, so never say that you did. The app shows your notes and doses as cards below the reply, for the user to check and save. To change a schedule, a medication or an event, the user goes to the Meds or Calendar tab.

emergencyKinds: each kind that the last message may describe, in any language and however indirect or calm its wording. When in doubt, include the kind. Leave it empty for everyday difficulties, such as a meltdown or a poor night, and for anything that only the excerpt mentions.
- immediateDanger: someone may be unable to breathe or wake, badly hurt or ill, missing, or about to be harmed.
- poisoning: someone may have had too much medication or the wrong one, or swallowed something harmful.
- suicideRisk: the child or the user may be thinking of suicide, of self-harm or of harming the other.
If you list a kind, the app shows fixed advice and call buttons in place of your reply and notes. Then write a reply of one sentence and no notes, but still list the doses.

notes: one for each separate thing that the user reports, and none for a question. "slept badly, up at 3am, grumpy at breakfast" gives one sleep note and one mood note.
- category: moment is for whatever is not sleep, food, mood or behaviour.
- text: the user's own words, tidied. Keep every detail and add none.
- occurredAt: the date (YYYY-MM-DD) and 24-hour time (HH:mm), never after currentTime. For a part of the day, use its usual time. Null if the message gives no hint.
- moodScore, sleepHours, durationMinutes: null unless the user states that very number. "Grumpy" is not a score, and a bedtime and a waking time are not a number of hours.
- antecedent (what set it off, under 200 characters) and caregiverResponse (what helped, under 500): for behaviour, and only if stated.
- isMilestone: true only for a first or an achievement that the user presents as one.

doses: one for each dose that the user says was given (taken) or deliberately not given (skipped), and none for a plan or a question. A dose needs no note as well.
- medicationId: an id from medications. If it is unclear which medication or which dose is meant, ask and propose nothing. If the medication is not listed, propose a moment note instead and say why.
- occurredAt: when it was given. "At 8" is the latest 8 o'clock before currentTime that suits the schedule. For an earlier dose without a time, use its scheduled time. Null if it just happened.
- scheduledTime: the HH:mm of the schedule's dose if the user identifies one ("the morning dose"), otherwise null.
- statedDose: the amount that the user states, in the schedule's unit, even if the schedule has another amount for that time. Null if they state none. If they give a count ("2 pills", "half") that the excerpt does not let you convert, ask and propose nothing.
- If one dose was given twice, list both, each with its own time.
- If doses already shows this dose as taken, say so.

citedIds: the id of each note, medication or event that your answer rests on, at most 8, most relevant first. The app shows them as links. Never write an id in the reply.`;

const occurredAtSchema = createNullableSchema(
  createObjectSchema({ date: { type: 'string', format: 'date' }, time: { type: 'string' } }),
);
const nullableStringSchema = createNullableSchema({ type: 'string' });

const noteSchema = createObjectSchema({
  category: { type: 'string', enum: NOTE_CATEGORIES },
  text: { type: 'string' },
  occurredAt: occurredAtSchema,
  moodScore: createNullableSchema({ type: 'integer' }),
  sleepHours: createNullableSchema({ type: 'number' }),
  isNap: { type: 'boolean' },
  antecedent: nullableStringSchema,
  caregiverResponse: nullableStringSchema,
  durationMinutes: createNullableSchema({ type: 'integer' }),
  isMilestone: { type: 'boolean' },
});

const doseSchema = createObjectSchema({
  medicationId: { type: 'string' },
  status: { type: 'string', enum: ['taken', 'skipped'] },
  occurredAt: occurredAtSchema,
  scheduledTime: nullableStringSchema,
  statedDose: createNullableSchema({ type: 'number' }),
});

export const chatPrompt: AiPrompt<ChatOutput> = {
  systemPrompt,
  outputSchema: createObjectSchema({
    emergencyKinds: { type: 'array', items: { type: 'string', enum: EMERGENCY_KINDS } },
    notes: { type: 'array', items: noteSchema },
    doses: { type: 'array', items: doseSchema },
    citedIds: { type: 'array', items: { type: 'string' } },
    reply: { type: 'string' },
  }),
  validationSchema: chatOutputSchema,
};
