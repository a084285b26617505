import { expect, test } from 'vitest';

import { erasedContent, eraseTombstoneContent } from './erased-content.ts';
import { buildDoseLog, buildMedication } from '../../test/build-medication.ts';
import { buildRecord } from '../../test/build-record.ts';
import { WRITABLE_COLLECTION_NAMES, writableCollections } from '../sync/collections.ts';
import { validateInput } from '../validation/validate-input.ts';

test.each(WRITABLE_COLLECTION_NAMES)('an erased tombstone of %s is a valid record', (name) => {
  const tombstone = buildRecord({
    ...erasedContent[name],
    medicationId: buildRecord().id,
    effectiveDate: '2027-02-01',
    deletedAt: '2027-02-01T13:00:00.000Z',
  });

  const result = validateInput(writableCollections[name].schema, tombstone);

  expect(result).toEqual({ isValid: true, value: expect.anything() });
});

test('an undone dose log loses its content when it is pushed', () => {
  const doseLog = buildDoseLog(buildMedication(), {
    comment: 'Spat some out',
    deletedAt: '2027-02-01T13:00:00.000Z',
  });

  expect(eraseTombstoneContent('doseLogs', doseLog)).toMatchObject(erasedContent.doseLogs);
});
