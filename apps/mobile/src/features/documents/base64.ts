export function encodeBase64(content: Uint8Array): string {
  return btoa(Array.from(content, (byte) => String.fromCharCode(byte)).join(''));
}

export function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

/** Image decoders go by content, so the declared type also serves a PNG. */
export function getImageDataUri(imageBase64: string): string {
  return `data:image/jpeg;base64,${imageBase64}`;
}
