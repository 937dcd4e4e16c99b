import sniffEncoding from 'html-encoding-sniffer';
import { ReadError } from './error.ts';
import { checkSize, MAX_DOCUMENT_BYTES } from './limits.ts';

/** Where a feed or page came from, when it was fetched. */
export interface Provenance {
  url?: string;
  contentType?: string;
}

export function decodeDocument(bytes: Uint8Array, syntax: 'xml' | 'html', contentType = ''): string {
  checkSize(bytes.length, MAX_DOCUMENT_BYTES);
  const encoding = sniffEncoding(bytes, {
    transportLayerEncodingLabel: /charset\s*=\s*["']?([\w.:-]+)/i.exec(contentType)?.[1],
    defaultEncoding: 'UTF-8',
    // Browsers also honour a <meta charset> that comes after long scripts.
    ...(syntax === 'xml' ? { xml: true } : { maxPrescanBytes: 65_536 }),
  });
  const text = encoding === 'replacement' ? '\ufffd' : new TextDecoder(encoding).decode(bytes);
  checkDecoded(text, encoding);
  return text;
}

/** How much text may hold one more stray byte than the first, and still be called damaged and not garbled. */
const LENGTH_A_STRAY_BYTE = 20_000;

/** Refuses garbled text. A stray byte passes, however often its word is repeated, and so do a few among good accents. */
export function checkDecoded(text: string, encoding: string): void {
  if (!text.includes('\ufffd')) return;
  const spots = new Set(text.match(/[a-z]{0,2}\ufffd[a-z]{0,2}/gi));
  const beyondAscii = text.replace(/\p{ASCII}+/gu, '');
  const isFew =
    spots.size <= 1 + text.length / LENGTH_A_STRAY_BYTE &&
    !/\ufffd{4}/.test(text) &&
    beyondAscii.length < text.length / 10;
  if (isFew || beyondAscii.replaceAll('\ufffd', '').length >= beyondAscii.length * 0.75) return;
  throw new ReadError('invalid', `Its bytes are not ${encoding} text, and it declares no other character encoding.`);
}

/** A blank first line would hide a feed's XML declaration, or a message's headers. */
export function withoutLeadingSpace(bytes: Uint8Array): Uint8Array {
  const start = bytes.findIndex((byte) => ![0x09, 0x0a, 0x0d, 0x20].includes(byte));
  return bytes.subarray(Math.max(start, 0));
}
