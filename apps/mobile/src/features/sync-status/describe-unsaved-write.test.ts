import { erasedContent } from '@care/domain/deletion/erased-content';

import { describeUnsavedWrite } from './describe-unsaved-write.ts';

test("another device's overwritten deletion shows none of its erased content", () => {
  const deletedAt = '2027-02-01T13:00:00.000Z';
  const write = {
    collection: 'doseLogs',
    record: { ...erasedContent.doseLogs, deletedAt },
    reason: 'OVERWRITTEN',
  };

  const lines = describeUnsavedWrite(write, 'America/Toronto', new Date(deletedAt));

  expect(lines.join()).not.toMatch(/skipped|\(deleted\)|1969/);
});
