import { crc32, deflateSync } from 'node:zlib';

/** `color` is "rrggbb". A circle is [x, y, radius], and a rectangle is [x, y, width, height]. */
export type Shape =
  | { color: string; circle: [number, number, number] }
  | { color: string; rectangle: [number, number, number, number] };

export interface Drawing {
  width: number;
  height: number;
  backgroundColor: string;
  /** From back to front. */
  shapes: Shape[];
}

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
/** 8-bit RGB, with the default compression and filter method, not interlaced. */
const PIXEL_FORMAT = Buffer.from([8, 2, 0, 0, 0]);

function containsPoint(shape: Shape, pointX: number, pointY: number): boolean {
  if ('circle' in shape) {
    const [x, y, radius] = shape.circle;
    return (pointX - x) ** 2 + (pointY - y) ** 2 < radius ** 2;
  }
  const [x, y, width, height] = shape.rectangle;
  return pointX >= x && pointX < x + width && pointY >= y && pointY < y + height;
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, ...parts: Buffer[]): Buffer {
  const body = Buffer.concat([Buffer.from(type), ...parts]);
  return Buffer.concat([encodeUint32(body.length - type.length), body, encodeUint32(crc32(body))]);
}

/** `scale` is the whole number of pixels for each unit of `drawing`. */
export function drawPng(drawing: Drawing, scale: number): Buffer {
  const width = drawing.width * scale;
  const height = drawing.height * scale;
  // Each row starts with its filter type, which stays 0.
  const rowBytes = 1 + 3 * width;
  const pixels = Buffer.alloc(rowBytes * height);

  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const shape = drawing.shapes.findLast((item) => containsPoint(item, x / scale, y / scale));
      pixels.write(shape?.color ?? drawing.backgroundColor, y * rowBytes + 1 + 3 * x, 'hex');
    }
  }

  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', encodeUint32(width), encodeUint32(height), PIXEL_FORMAT),
    encodeChunk('IDAT', deflateSync(pixels)),
    encodeChunk('IEND'),
  ]);
}
