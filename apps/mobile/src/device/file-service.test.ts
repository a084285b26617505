import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createFileService } from './file-service.ts';

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const SIGNED_URL = 'https://care.example.com/file?signature=1';
const CONTENT = Uint8Array.of(1, 2, 3);

afterEach(() => jest.restoreAllMocks());

test('a download keeps its file name', async () => {
  const uri = await createFileService().downloadFile(SIGNED_URL, 'Évaluation 2026.pdf');

  expect(decodeURIComponent(uri)).toMatch(/\/Évaluation 2026\.pdf$/);
});

test('deleting one download keeps another of the same name', async () => {
  const files = createFileService();
  const firstUri = await files.downloadFile(SIGNED_URL, 'IEP.pdf');
  const secondUri = await files.downloadFile(SIGNED_URL, 'IEP.pdf');

  files.deleteFile(firstUri);

  expect([new File(firstUri).exists, new File(secondUri).exists]).toEqual([false, true]);
});

test('deleting a missing file does nothing', () => {
  const { uri } = new File(Paths.cache, 'missing.pdf');

  expect(() => createFileService().deleteFile(uri)).not.toThrow();
});

test('a download without a Content-Length reports a null totalBytes', async () => {
  const onProgress = jest.fn();
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, _file, options) => {
    options.onProgress({ bytesWritten: 10, totalBytes: -1 });
  });

  await createFileService().downloadFile(SIGNED_URL, 'export.zip', { onProgress });

  expect(onProgress).toHaveBeenCalledWith({ transferredBytes: 10, totalBytes: null });
});

test('a download that fails midway leaves no file', async () => {
  const download = jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => {
    await file.write(CONTENT);
    throw new Error('unexpected end of stream');
  });

  await expect(createFileService().downloadFile(SIGNED_URL, 'IEP.pdf')).rejects.toThrow('stream');

  const [, partialFile] = download.mock.lastCall;
  expect(partialFile.exists).toBe(false);
});

test('an upload sends the content with PUT', async () => {
  const requests = [];
  jest.spyOn(File.prototype, 'upload').mockImplementation(async function (url, { httpMethod }) {
    requests.push({ url, httpMethod, content: await this.bytes() });
    return { status: 204, body: '' };
  });

  await createFileService().uploadFile(SIGNED_URL, CONTENT);

  expect(requests).toEqual([{ url: SIGNED_URL, httpMethod: 'PUT', content: CONTENT }]);
});

test('an upload resolves with an error status', async () => {
  jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 413, body: '{}' });

  const response = await createFileService().uploadFile(SIGNED_URL, CONTENT);

  expect(response).toEqual({ statusCode: 413, body: '{}' });
});

test('a failed upload leaves no file', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockRejectedValue(new Error('timeout'));

  await expect(createFileService().uploadFile(SIGNED_URL, CONTENT)).rejects.toThrow('timeout');

  expect(upload.mock.contexts[0].exists).toBe(false);
});

test('sharing passes the type to the share sheet', async () => {
  await createFileService().shareFile('file:///IEP.pdf', 'application/pdf');

  expect(shareAsync).toHaveBeenCalledWith('file:///IEP.pdf', { mimeType: 'application/pdf' });
});

test('the next launch deletes a download and a picked photo that were left', async () => {
  const downloadedFile = new File(await createFileService().downloadFile(SIGNED_URL, 'IEP.pdf'));
  new Directory(Paths.cache, 'ImagePicker').create();
  const pickedFile = new File(Paths.cache, 'ImagePicker', 'photo.jpg');
  await pickedFile.write(CONTENT);

  createFileService();

  expect([downloadedFile.exists, pickedFile.exists]).toEqual([false, false]);
});
