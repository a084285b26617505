export type FileSource = 'camera' | 'library' | 'files';

/** A temporary copy, which the caller deletes through FileService. */
export interface PickedFile {
  uri: string;
  /** Null for a photo, whose generated name says nothing. */
  fileName: string | null;
  sizeBytes: number;
}

export interface MediaService {
  /** Shows the system prompt if needed, and returns whether the permission is granted. */
  requestCameraPermission(): Promise<boolean>;
  /** Returns null if the user cancels. */
  pickFile(source: FileSource): Promise<PickedFile | null>;
  /**
   * Returns the URI of a new temporary file: the image at a size that keeps a page's text legible,
   * without metadata such as its GPS position.
   */
  compressImage(uri: string, format: 'jpeg' | 'png'): Promise<string>;
  /** Returns a small JPEG without metadata, in base64. */
  createThumbnail(uri: string): Promise<string>;
}
