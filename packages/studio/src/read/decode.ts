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
  if (isGarbled(text)) {
    throw new ReadError('invalid', `Its bytes are not ${encoding} text, and it declares no other character encoding.`);
  }
  return text;
}

/** One character cut in half by a publisher is no reason to refuse a feed whose other accents all decode. */
function isGarbled(text: string): boolean {
  if (!text.includes('\ufffd')) return false;
  const beyondAscii = text.replace(/\p{ASCII}+/gu, '');
  return beyondAscii.replaceAll('\ufffd', '').length < beyondAscii.length * 0.75;
}
