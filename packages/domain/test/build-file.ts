const fileHeaders = {
  pdf: '%PDF-1.7\n',
  jpeg: '\xff\xd8\xff\xe0\x00\x10JFIF\x00',
  png: '\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR',
  heic: '\x00\x00\x00\x18ftypheic',
  mp4: '\x00\x00\x00\x18ftypmp42',
  program: 'MZ\x90\x00',
};

/** Returns `sizeBytes` bytes that start as a file of `format` does. */
export function buildFileContent(format, sizeBytes = 1000) {
  const content = new Uint8Array(sizeBytes);
  content.set(Array.from(fileHeaders[format], (character) => character.charCodeAt(0)));
  return content;
}
