import type { BriefContent } from '@care/domain/briefs/brief';
import { describeMood, describeSleep, formatFigure } from '@care/domain/insights/labels';
import type { NoteStatistics } from '@care/domain/insights/note-statistics';
import type { NoteCategory } from '@care/domain/notes/care-note';
import { formatCount } from '@care/domain/text/format-count';
import { formatMonthAndDay } from '@care/domain/time/format';
import type { AiRequest } from '@care/server/features/assistant/ai-client';

const DEMO_NOTICE = '(Demo text, copied from the record and not written by AI.)';

interface DemoNote {
  date: string;
  text: string;
  category: NoteCategory;
  isMilestone?: true;
}

interface DemoExcerpt {
  appointment?: { notes?: string }[];
  periodNotes?: DemoNote[];
  periodStatistics: [NoteStatistics];
  medicationChanges?: Record<'date' | 'description', string>[];
}

function formatPoint(text: string): string {
  return `• ${text.slice(0, 200).toWellFormed()}`;
}

function quoteEntries(entries: Pick<DemoNote, 'date' | 'text'>[]): string {
  return entries
    .slice(0, 2)
    .map(({ date, text }) => formatPoint(`${formatMonthAndDay(date)}: ${text}`))
    .join('\n');
}

export function createDemoBriefOutput({ data }: AiRequest): BriefContent {
  const { appointment, periodNotes = [], medicationChanges = [] } = JSON.parse(data) as DemoExcerpt;
  const questions = [appointment?.[0]?.notes, 'What should we watch for before the next visit?'];
  const changeEntries = medicationChanges.map(({ date, description }) => ({
    date,
    text: description,
  }));

  return {
    questions: questions.flatMap((text) => (text ? formatPoint(text) : [])).join('\n'),
    concerns: quoteEntries(periodNotes.filter(({ category }) => category === 'behaviour')),
    changes: quoteEntries(
      periodNotes.filter(({ category, isMilestone }) => isMilestone ?? category === 'moment'),
    ),
    medications: `${quoteEntries(changeEntries)}\n${DEMO_NOTICE}`.trim(),
  };
}

export function createDemoNarrativeOutput({ data }: AiRequest): { text: string } {
  const [statistics] = (JSON.parse(data) as DemoExcerpt).periodStatistics;
  // The excerpt omits null fields.
  const { meanSleepHours = null, meanMoodScore = null }: Partial<NoteStatistics> = statistics;
  const sentences = [
    `This period has ${formatCount(statistics.noteCount, 'note')}.`,
    `Sleep: ${formatFigure(describeSleep({ ...statistics, meanSleepHours }))}.`,
    `Mood: ${formatFigure(describeMood({ ...statistics, meanMoodScore }))}.`,
  ];
  return { text: `${sentences.join('\n')}\n\n${DEMO_NOTICE}` };
}
