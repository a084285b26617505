import { erasedContent } from '@care/domain/deletion/erased-content';

import { describeUnsavedWrite } from './describe-unsaved-write.ts';

test.each([
  ["another device's overwritten deletion", 'OVERWRITTEN'],
  ["the user's deletion that is refused after a restore", 'ACCESS_REMOVED'],
])('%s shows none of its erased content', (_, reason) => {
  const deletedAt = '2027-02-01T13:00:00.000Z';
  const write = {
    collection: 'doseLogs',
    record: { ...erasedContent.doseLogs, deletedAt },
    reason,
  };

  const lines = describeUnsavedWrite(write, 'America/Toronto', new Date(deletedAt));

  expect(lines.join()).not.toMatch(/skipped|\(deleted\)|1969/);
});
