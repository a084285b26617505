import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Image as ImageCompressor } from 'react-native-compressor';

import { createMediaService } from './media-service.ts';

jest.mock('expo-sharing', () => ({}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('react-native-compressor', () => ({ Image: { compress: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
}));

// In these tests, an image file holds its properties as JSON.
const PHOTO = { format: 'heic', width: 4032, quality: 1, gpsPosition: '43.65,-79.38' };
const PICKERS = [
  ['camera', launchCameraAsync],
  ['library', launchImageLibraryAsync],
  ['files', getDocumentAsync],
];

function writeImage(image) {
  const file = new File(Paths.cache, crypto.randomUUID());
  file.writeSync(JSON.stringify(image));
  return file.uri;
}

function listCachedUris() {
  return Paths.cache.list().map(({ uri }) => uri);
}

beforeEach(() => {
  for (const entry of Paths.cache.list()) entry.delete();

  // The manipulator writes no metadata.
  ImageManipulator.manipulate.mockImplementation((uri, { maxWidth }) => ({
    release() {},
    renderAsync: async () => ({
      release() {},
      async saveAsync({ format, compress }) {
        const { width } = await new File(uri).json();
        return { uri: writeImage({ format, width: Math.min(width, maxWidth), quality: compress }) };
      },
    }),
  }));
  // The compressor copies all metadata, and its default width is 1,280.
  ImageCompressor.compress.mockImplementation(async (uri, { output, quality, maxWidth = 1280 }) => {
    const image = await new File(uri).json();
    return writeImage({
      ...image,
      format: output,
      width: Math.min(image.width, maxWidth),
      quality,
    });
  });
});

test.each(PICKERS)('the %s picker returns the size of the file itself', async (source, picker) => {
  const uri = writeImage({});
  picker.mockResolvedValue({ canceled: false, assets: [{ uri }] });

  expect(await createMediaService().pickFile(source)).toMatchObject({ uri, sizeBytes: 2 });
});

test.each(PICKERS)('a cancelled %s picker returns null', async (source, picker) => {
  picker.mockResolvedValue({ canceled: true, assets: null });

  expect(await createMediaService().pickFile(source)).toBeNull();
});

test('a refused camera permission returns false', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });

  expect(await createMediaService().requestCameraPermission()).toBe(false);
});

test('a compressed photo has no GPS position', async () => {
  const uri = await createMediaService().compressImage(writeImage(PHOTO), 'jpeg');

  expect(await new File(uri).json()).not.toHaveProperty('gpsPosition');
});

test('a compressed photo is a JPEG of 2,560 pixels', async () => {
  const uri = await createMediaService().compressImage(writeImage(PHOTO), 'jpeg');

  expect(await new File(uri).json()).toMatchObject({ format: 'jpg', width: 2560, quality: 0.8 });
});

test('compression leaves no intermediate file', async () => {
  const originalUri = writeImage(PHOTO);

  const uri = await createMediaService().compressImage(originalUri, 'jpeg');

  expect(listCachedUris()).toEqual([originalUri, uri]);
});

test('an image that the compressor returns unchanged still has no GPS position', async () => {
  ImageCompressor.compress.mockImplementation(async (uri) => uri);

  const uri = await createMediaService().compressImage(writeImage(PHOTO), 'png');

  expect(await new File(uri).json()).toEqual({ format: 'png', width: 2560, quality: 1 });
});

test('a thumbnail is a small JPEG without metadata', async () => {
  const thumbnailBase64 = await createMediaService().createThumbnail(writeImage(PHOTO));

  expect(JSON.parse(atob(thumbnailBase64))).toEqual({ format: 'jpeg', width: 480, quality: 0.6 });
});

test('creating a thumbnail leaves no file', async () => {
  const originalUri = writeImage(PHOTO);

  await createMediaService().createThumbnail(originalUri);

  expect(listCachedUris()).toEqual([originalUri]);
});
