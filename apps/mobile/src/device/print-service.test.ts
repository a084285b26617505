import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createFileService } from './file-service.ts';
import { createPrintService } from './print-service.ts';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const page = { html: '<p>Report</p>', title: 'Care report for Maya, Mar 1, 2027' };

/** Writes to jest-expo's in-memory file system, in the directory that expo-print uses. */
async function writePdf({ html }) {
  const file = new File(Paths.cache, 'Print', `${crypto.randomUUID()}.pdf`);
  file.create({ intermediates: true });
  await file.write(html);
  return { uri: file.uri, numberOfPages: 1 };
}

function listSharedFiles() {
  return shareAsync.mock.calls.map(([uri]) => new File(uri));
}

beforeEach(() => {
  jest.useFakeTimers();
  createFileService().deleteTemporaryFiles();
  printAsync.mockReset();
  shareAsync.mockReset();
  printToFileAsync.mockImplementation(writePdf);
});

afterEach(() => jest.useRealTimers());

test('shares the rendered file as a PDF', async () => {
  await createPrintService().sharePdf(page);

  expect(await listSharedFiles()[0].text()).toBe(page.html);
  expect(shareAsync.mock.calls[0][1]).toEqual({
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test.each([
  ['keeps accents and commas', 'Report for Zoë, Mar 1', 'Report for Zoë, Mar 1.pdf'],
  ['drops path and URL characters', '../Maya/Theo: 100%?', 'Maya Theo 100.pdf'],
  ['is never empty', '***', 'Document.pdf'],
  ['is cut to 60 characters', 'a'.repeat(300), `${'a'.repeat(60)}.pdf`],
])('the file name %s', async (_rule, title, expected) => {
  await createPrintService().sharePdf({ ...page, title });

  expect(listSharedFiles()[0].name).toBe(expected);
});

test('two PDFs with one title are separate files', async () => {
  const printService = createPrintService();

  await printService.sharePdf({ ...page, html: 'first' });
  await printService.sharePdf({ ...page, html: 'second' });

  expect(listSharedFiles().map((file) => file.textSync())).toEqual(['first', 'second']);
});

test('deletes the file after the receiving app has had time to read it', async () => {
  await createPrintService().sharePdf(page);

  jest.runAllTimers();

  expect(new Directory(Paths.cache, 'Print').list()).toEqual([]);
});

test('deletes the file when sharing fails', async () => {
  shareAsync.mockRejectedValue(new Error('Sharing failed'));
  await expect(createPrintService().sharePdf(page)).rejects.toThrow('Sharing failed');

  jest.runAllTimers();

  expect(listSharedFiles()[0].exists).toBe(false);
});

test('the next launch deletes a file that was left', async () => {
  await createPrintService().sharePdf(page);

  createFileService();

  expect(listSharedFiles()[0].exists).toBe(false);
});

test('closing the print dialog is not an error', async () => {
  printAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));

  await expect(createPrintService().printHtml(page.html)).resolves.toBeUndefined();
});

test('a failed print job is an error', async () => {
  const error = Object.assign(new Error(), { code: 'ERR_PRINTING_JOB_FAILED' });
  printAsync.mockRejectedValue(error);

  await expect(createPrintService().printHtml(page.html)).rejects.toBe(error);
});
