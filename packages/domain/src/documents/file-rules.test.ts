import { expect, test } from 'vitest';

import { checkFileSize, detectMimeType } from './file-rules.ts';
import { buildFileContent } from '../../test/build-file.ts';
import { MEGABYTE } from '../bytes/units.ts';

test.each([
  ['pdf', 'application/pdf'],
  ['jpeg', 'image/jpeg'],
  ['png', 'image/png'],
  ['heic', 'image/heic'],
  ['mp4', null],
  ['program', null],
])('the type of %s content is %s', (format, mimeType) => {
  expect(detectMimeType(buildFileContent(format))).toBe(mimeType);
});

test('content shorter than a signature has no type', () => {
  expect(detectMimeType(Uint8Array.of(0xff, 0xd8))).toBeNull();
});

test.each([
  [0, 'EMPTY_FILE'],
  [1, null],
  [25 * MEGABYTE, null],
  [25 * MEGABYTE + 1, 'FILE_TOO_LARGE'],
])('checkFileSize(%i) is %s', (sizeBytes, errorCode) => {
  expect(checkFileSize(sizeBytes)).toBe(errorCode);
});
