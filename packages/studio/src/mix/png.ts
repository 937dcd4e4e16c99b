import { promisify } from 'node:util';
import { crc32, deflate } from 'node:zlib';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const EIGHT_BIT_RGB = Buffer.from([8, 2, 0, 0, 0]);
const NO_FILTER = Buffer.from([0]);

/** A square picture of flat colours, which compresses well without PNG's row filters. */
export async function encodePng(pixels: Buffer, size: number): Promise<Uint8Array> {
  const rows = Array.from({ length: size }, (_, y) => [NO_FILTER, pixels.subarray(y * size * 3, (y + 1) * size * 3)]);
  return Buffer.concat([
    SIGNATURE,
    chunk('IHDR', Buffer.concat([uint32(size), uint32(size), EIGHT_BIT_RGB])),
    chunk('IDAT', await promisify(deflate)(Buffer.concat(rows.flat()))),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}

function chunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([uint32(data.length), body, uint32(crc32(body))]);
}

function uint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}
