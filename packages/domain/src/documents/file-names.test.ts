import { expect, test } from 'vitest';

import { getDocumentFileName, getTitleFromFileName } from './file-names.ts';

test.each([
  ['Évaluation (Zoë)', 'Évaluation (Zoë).pdf'],
  ['../IEP: 2026/27?', 'IEP 2026 27.pdf'],
  ['...', 'Document.pdf'],
])('the title "%s" gives the file name "%s"', (title, fileName) => {
  expect(getDocumentFileName({ title, mimeType: 'application/pdf' })).toBe(fileName);
});

test('a file name fits in 255 bytes', () => {
  const fileName = getDocumentFileName({ title: '報'.repeat(150), mimeType: 'image/heic' });

  expect(new TextEncoder().encode(fileName).length).toBeLessThanOrEqual(255);
});

test.each([
  ['SCAN.PDF', 'SCAN'],
  ['E\u0301valuation_finale.pdf', 'Évaluation finale'],
  ['Report 2026.09', 'Report 2026.09'],
])('the file name "%s" gives the title "%s"', (fileName, title) => {
  expect(getTitleFromFileName(fileName)).toBe(title);
});

test('a long file name is not cut within a surrogate pair', () => {
  expect(getTitleFromFileName(`a${'🚂'.repeat(100)}.pdf`)).toBe(`a${'🚂'.repeat(74)}`);
});
