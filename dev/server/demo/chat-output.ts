import type { NoteCategory } from '@care/domain/notes/care-note';
import { addDays } from '@care/domain/time/dates';
import { formatDate } from '@care/domain/time/format';
import type { LocalDateTime } from '@care/domain/time/time-zones';
import type { AiRequest } from '@care/server/features/assistant/ai-client';

const DEMO_NOTICE = '(Demo reply, chosen by keyword and not by AI.)';
const QUESTION_PATTERN = /\?|^(how|what|when|why|which|did|does|is|has)\b/i;
const CATEGORY_KEYWORDS: [NoteCategory, RegExp][] = [
  ['sleep', /\b(slept|sleep|nap|woke|awake|up at)/i],
  ['behaviour', /\b(meltdown|tantrum|hit|refused|scream)/i],
  ['mood', /\b(mood|grumpy|happy|sad|cheerful|anxious|calm)/i],
  ['food', /\b(ate|breakfast|lunch|supper|dinner|snack)/i],
];

type DemoNote = Record<'id' | 'date' | 'text', string>;

interface DemoExcerpt {
  currentTime: [LocalDateTime];
  medications?: Record<'id' | 'name', string>[];
  matchingNotes?: DemoNote[];
  periodNotes?: DemoNote[];
}

function listDemoNotes(message: string): object[] {
  const clausesByCategory = Map.groupBy(
    message.split(/[,.;]\s+/).filter((clause) => clause.trim()),
    (clause) => CATEGORY_KEYWORDS.find(([, keywords]) => keywords.test(clause))?.[0] ?? 'moment',
  );
  return [...clausesByCategory].map(([category, clauses]) => ({
    category,
    text: clauses.join(', ').replace(/^[a-z]/, (letter) => letter.toUpperCase()),
  }));
}

/** Reads "at 8" or "at 7:30" as the latest such time on a 12-hour clock. */
function findStatedTime(message: string, now: LocalDateTime): LocalDateTime | null {
  const [, hour, minute = '00'] = /\bat (\d\d?)(?::([0-5]\d))?/i.exec(message) ?? [];
  if (!hour) return null;

  const formatHour = (offset: number): string =>
    `${String((Number(hour) % 12) + offset).padStart(2, '0')}:${minute}`;
  const time = [formatHour(12), formatHour(0)].find((candidate) => candidate <= now.time);
  return time ? { date: now.date, time } : { date: addDays(now.date, -1), time: formatHour(12) };
}

/** Picks a chat output by keyword: a cited note for a question, a dose, or notes. */
export function createDemoChatOutput({ data, messages }: AiRequest): object {
  const message = messages.at(-1)?.content ?? '';
  const {
    currentTime: [currentTime],
    medications = [],
    matchingNotes = [],
    periodNotes = [],
  } = JSON.parse(data) as DemoExcerpt;
  const createOutput = (reply: string, fields = {}): object => ({
    reply: `${reply} ${DEMO_NOTICE}`,
    notes: [],
    doses: [],
    citedIds: [],
    ...fields,
  });

  if (QUESTION_PATTERN.test(message)) {
    const note = periodNotes[0] ?? matchingNotes[0];
    if (!note) return createOutput("I couldn't find that in the record.");
    const quotation = note.text.slice(0, 500).toWellFormed();
    return createOutput(`A note from ${formatDate(note.date)} says: “${quotation}”`, {
      citedIds: [note.id],
    });
  }

  const doses = medications
    .filter(
      ({ name }) =>
        /\b(gave|took|skipped)\b/i.test(message) &&
        message.toLowerCase().includes(name.toLowerCase()),
    )
    .map(({ id }) => ({
      medicationId: id,
      status: /skipped/i.test(message) ? 'skipped' : 'taken',
      occurredAt: findStatedTime(message, currentTime),
    }));
  if (doses.length > 0) return createOutput('Check this dose, then save it.', { doses });

  return createOutput('Here is what I heard. Save the cards that look right.', {
    notes: listDemoNotes(message),
  });
}
