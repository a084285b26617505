import { expect, test } from 'vitest';

import { getChildDirectoryName, getDocumentPath } from './file-names.ts';

test.each([
  ['Zoë-Anne Tremblay', '1 Zoë-Anne'],
  ['../../Maya', '1 Maya'],
  ['🙂', '1 Child'],
])('the directory of %j is %j', (childName, expectedName) => {
  expect(getChildDirectoryName(childName, 0)).toBe(expectedName);
});

test('a title cannot move a document out of the vault directory', () => {
  const document = { title: '../IEP 2026/27', mimeType: 'application/pdf' };

  expect(getDocumentPath(document, 2)).toBe('vault/3 IEP 2026 27.pdf');
});
