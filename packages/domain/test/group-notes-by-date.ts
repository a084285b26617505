import { groupBy } from '../src/arrays/group-by.ts';
import { BEHAVIOUR_NOTE_FIELDS } from '../src/insights/note-day.ts';
import { NOTE_CATEGORIES } from '../src/notes/care-note.ts';

function buildNoteDay(date, notes) {
  const listCategory = (category) => notes.filter((note) => note.category === category);
  return {
    date,
    categoryCounts: Object.fromEntries(
      NOTE_CATEGORIES.map((category) => [category, listCategory(category).length]),
    ),
    sleepNotes: listCategory('sleep').map((note) => ({
      sleepHours: note.sleepHours,
      isNap: note.isNap === true,
    })),
    moodScores: notes.flatMap((note) => note.moodScore ?? []),
    behaviourNotes: listCategory('behaviour').map((note) =>
      Object.fromEntries(BEHAVIOUR_NOTE_FIELDS.map((field) => [field, note[field]])),
    ),
  };
}

/** Returns what `listNoteDays` must return for `notes`, on the device and on the server. */
export function groupNotesByDate(notes) {
  const sortedNotes = notes
    .filter((note) => !note.deletedAt)
    .sort((first, second) => first.occurredAt.localeCompare(second.occurredAt));
  const notesByDate = groupBy(sortedNotes, (note) => note.occurredDate);
  return [...notesByDate].map(([date, dateNotes]) => buildNoteDay(date, dateNotes));
}
