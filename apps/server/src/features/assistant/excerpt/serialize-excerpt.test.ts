import { buildNote } from '@care/domain/test/build-note';
import { describe, expect, test } from 'vitest';

import { MAXIMUM_EXCERPT_LENGTH } from './serialize-excerpt.ts';
import { createChatContext } from '../../../../test/chat-context.ts';

describe('a record of 20,000 notes', () => {
  /** Inserts ten years of notes, many of which share words with the questions below. */
  function insertRoutineNotes({ executeSql, child }) {
    return executeSql(
      `insert into notes (child_id, id, category, occurred_at, occurred_date, text, is_milestone, tags, source, updated_at, version)
      select $1, gen_random_uuid(), 'moment', occurred_at, (occurred_at at time zone 'America/Toronto')::date,
        ($2::text[])[1 + index % 5], false, '[]', 'manual', occurred_at, 0
      from generate_series(1, 19999) as index,
        lateral (select timestamptz '2027-02-01' - index * interval '263 minutes' as occurred_at) as times`,
      [
        child.id,
        [
          'Refused her shoes',
          'First one ready for the bus',
          'Hair tied back for gym',
          'Last to leave the pool',
          'Ate all her pasta',
        ],
      ],
    );
  }

  test.each([
    ['when did she first tie her shoes?', 'Tied her shoes by herself!', '2020-05-14T15:00:00.000Z'],
    [
      'has she ever been happy at the dentist?',
      'No tears at the dentist',
      '2018-02-01T15:00:00.000Z',
    ],
    ['how was last March?', 'New aide', '2026-03-09T15:00:00.000Z'],
  ])(
    '"%s" gets the one old note that it needs, within the maximum size',
    async (question, text, occurredAt) => {
      const context = await createChatContext();
      await insertRoutineNotes(context);
      await context.owner.seedRecords('notes', context.child.id, [buildNote({ text, occurredAt })]);

      await context.sendMessage(question);

      const { data } = context.aiClient.requests[0];
      expect(data).toContain(text);
      expect(data.length).toBeLessThanOrEqual(MAXIMUM_EXCERPT_LENGTH);
    },
  );

  test('counts every note in monthlyStatistics', async () => {
    const context = await createChatContext();
    await insertRoutineNotes(context);

    await context.sendMessage('How is she?');

    const { monthlyStatistics } = context.getLastExcerpt();
    expect(monthlyStatistics.reduce((total, { noteCount }) => total + noteCount, 0)).toBe(19_999);
  });

  test('names the truncated section in cutSections', async () => {
    const context = await createChatContext();
    await insertRoutineNotes(context);

    await context.sendMessage('How is she?');

    expect(context.getLastExcerpt().cutSections).toEqual(['recentNotes']);
  });
});

test('notes of the maximum length stay within the maximum size', async () => {
  const { sendMessage, aiClient, owner, child } = await createChatContext();
  const notes = Array.from({ length: 60 }, () => buildNote({ text: 'swing "\n'.repeat(625) }));
  await owner.seedRecords('notes', child.id, notes);

  await sendMessage('Did she like the swing in January?');

  expect(aiClient.requests[0].data.length).toBeLessThanOrEqual(MAXIMUM_EXCERPT_LENGTH);
});
