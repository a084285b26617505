import { buildNote } from '@care/domain/test/build-note';

import { convertFormValuesToNote, convertNoteToFormValues } from './note-form.ts';

const TIME_ZONE = 'America/Toronto';

test('editing the text of a note in the repeated hour keeps its instant', () => {
  const values = convertNoteToFormValues(
    buildNote({ occurredAt: '2027-11-07T06:30:00.000Z' }),
    TIME_ZONE,
  );

  expect(convertFormValuesToNote({ ...values, text: 'edit' }, TIME_ZONE).occurredAt).toBe(
    '2027-11-07T06:30:00.000Z',
  );
});

test('changing the category drops the mood score', () => {
  const values = convertNoteToFormValues(buildNote({ category: 'mood', moodScore: 2 }), TIME_ZONE);

  expect(convertFormValuesToNote({ ...values, category: 'food' }, TIME_ZONE).moodScore).toBeNull();
});
