import { createFakeServices } from '@care/dev-preview/fakes/fake-services.ts';
import { MEGABYTE } from '@care/domain/bytes/units';
import { buildFileContent } from '@care/domain/test/build-file';

import { prepareFile } from './prepare-file.ts';

async function pickFile(fileName, content) {
  const services = createFakeServices({});
  services.media.fileToPick = { fileName, content };
  return { services, pickedFile: await services.media.pickFile('files') };
}

test.each([
  ['SCAN.PDF', 'pdf', []],
  ['photo.png', 'jpeg', ['jpeg']],
  ['photo.pdf', 'jpeg', ['jpeg']],
  ['IMG_1.HEIC', 'heic', ['jpeg']],
  ['écran.png', 'png', ['png']],
])('%s with %s content is compressed to %j', async (fileName, format, expectedFormats) => {
  const { services, pickedFile } = await pickFile(fileName, buildFileContent(format));

  await prepareFile(services, pickedFile);

  expect(services.media.compressedFormats).toEqual(expectedFormats);
});

test('only the compressed copy of a photo remains', async () => {
  const { services, pickedFile } = await pickFile('photo.jpg', buildFileContent('jpeg'));

  const { uri } = await prepareFile(services, pickedFile);

  expect(uri).not.toBe(pickedFile.uri);
  expect([...services.files.filesByUri.keys()]).toEqual([uri]);
});

test.each([
  ['an empty file', 'EMPTY_FILE', new Uint8Array()],
  ['a renamed program', 'UNSUPPORTED_FILE_TYPE', buildFileContent('program')],
  ['a 26 MB photo', 'FILE_TOO_LARGE', buildFileContent('jpeg', 26 * MEGABYTE)],
])('%s is refused with %s and deleted', async (_name, errorCode, content) => {
  const { services, pickedFile } = await pickFile('report.pdf', content);

  await expect(prepareFile(services, pickedFile)).rejects.toMatchObject({ errorCode });

  expect(services.files.filesByUri.size).toBe(0);
});
