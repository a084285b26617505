import { briefContentSchema, type BriefContent } from '@care/domain/briefs/brief';
import { narrativeOutputSchema } from '@care/domain/briefs/narrative';

import { createObjectSchema } from '../assistant/json-schema.ts';
import { PROMPT_RULES } from '../assistant/prompt-rules.ts';
import type { AiPrompt } from '../assistant/run-ai-task.ts';

const briefSystemPrompt = `${PROMPT_RULES}

Draft the text of a one-page brief. The family will edit it and hand it to the professional at the visit in appointment, who has about 15 minutes. Write as the family ("we"), and choose what matters to that kind of professional. The period is the one in periodStatistics.

The page already prints the medications and their dated changes, adherence, sleep and mood charts, behaviour counts and measurements. Do not repeat those figures: add what only the notes can tell.

Each section has at most 3 points, most important first. Put each point on its own line, starting with "• ". Give dates as "Feb 3". Use at most 900 characters in all. Leave a section as an empty string if the excerpt holds nothing for it, and never write that nothing happened. Leave out other people's names and private family matters.

concerns: the difficulties that the notes report most often or most seriously. Always include any note about safety, self-harm, seizures or a lost skill.
changes: what is new, better or worse in the period, including milestones.
medications: what the family observed around doses and medication changes, and why doses were skipped, if the notes say.
questions: first every question that the family wrote in the appointment's notes, even beyond 3 points, then open questions that follow from the concerns. A question never proposes a diagnosis, a medication or a dose.`;

const narrativeSystemPrompt = `${PROMPT_RULES}

Summarize the period in periodStatistics. The text appears below the charts of that period.

text: two or three short paragraphs, at most 150 words in all. Say how sleep, mood, behaviour and doses went, as far as the excerpt covers them, and what the notes add to the figures. Name a pattern only if patterns lists it. Include something that went well, if the notes hold one. Say so when a figure rests on few days. Give no advice.`;

export const briefPrompt: AiPrompt<BriefContent> = {
  systemPrompt: briefSystemPrompt,
  // The model writes in this order, so the questions can follow from the other sections.
  outputSchema: createObjectSchema({
    concerns: { type: 'string' },
    changes: { type: 'string' },
    medications: { type: 'string' },
    questions: { type: 'string' },
  }),
  validationSchema: briefContentSchema,
};

export const narrativePrompt: AiPrompt<{ text: string }> = {
  systemPrompt: narrativeSystemPrompt,
  outputSchema: createObjectSchema({ text: { type: 'string' } }),
  validationSchema: narrativeOutputSchema,
};
