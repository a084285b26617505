import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  ImageManipulator,
  SaveFormat,
  type ImageLoadOptions,
  type SaveOptions,
} from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Image as ImageCompressor } from 'react-native-compressor';

import type { FileSource, MediaService, PickedFile } from '../services/media-service.ts';

/** About 230 dpi for a Letter page. */
const IMAGE_BOUNDS = { maxWidth: 2560, maxHeight: 2560 };
const IMAGE_QUALITY = 0.8;
const THUMBNAIL_BOUNDS = { maxWidth: 480, maxHeight: 480 };
const THUMBNAIL_QUALITY = 0.6;

async function pickAsset(source: FileSource): Promise<{ uri: string; name?: string } | undefined> {
  if (source === 'files') {
    // The system filters by file name, so every file is offered and its content decides.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    return assets?.[0];
  }

  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launchPicker({
    mediaTypes: 'images',
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return assets?.[0];
}

async function pickFile(source: FileSource): Promise<PickedFile | null> {
  const asset = await pickAsset(source);
  if (!asset) return null;
  return { uri: asset.uri, fileName: asset.name ?? null, sizeBytes: new File(asset.uri).size };
}

/** Writes only the pixels of `uri` to a new file. */
async function encodeImage(
  uri: string,
  bounds: ImageLoadOptions,
  saveOptions: SaveOptions,
): Promise<File> {
  const context = ImageManipulator.manipulate(uri, bounds);
  const image = await context.renderAsync();
  try {
    return new File((await image.saveAsync(saveOptions)).uri);
  } finally {
    image.release();
    context.release();
  }
}

async function compressImage(uri: string, format: 'jpeg' | 'png'): Promise<string> {
  // The compressor never sees the original: it would copy the GPS position, and its iOS code
  // can crash on an image that it cannot decode.
  const imageFile = await encodeImage(uri, IMAGE_BOUNDS, {
    format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: 1,
  });

  const compressedFile = new File(
    await ImageCompressor.compress(imageFile.uri, {
      ...IMAGE_BOUNDS,
      // On Android, "manual" enlarges a small image.
      compressionMethod: 'auto',
      quality: IMAGE_QUALITY,
      output: format === 'png' ? 'png' : 'jpg',
    }),
  );
  // The compressor returns its input if that is smaller. Otherwise it writes to a directory that
  // deleteTemporaryFiles does not cover.
  if (compressedFile.name !== imageFile.name) {
    await compressedFile.move(imageFile, { overwrite: true });
  }
  return imageFile.uri;
}

async function createThumbnail(uri: string): Promise<string> {
  const thumbnailFile = await encodeImage(uri, THUMBNAIL_BOUNDS, {
    format: SaveFormat.JPEG,
    compress: THUMBNAIL_QUALITY,
  });
  return thumbnailFile.base64().finally(() => thumbnailFile.delete());
}

export function createMediaService(): MediaService {
  return {
    requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
    pickFile,
    compressImage,
    createThumbnail,
  };
}
