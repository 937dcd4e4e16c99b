import { MAX_OPML_BYTES } from '@daybrief/contract';
import { generateOpml } from 'feedsmith';
import { Parser } from 'htmlparser2';
import { decodeDocument, withoutLeadingSpace } from '../decode.ts';
import { ReadError } from '../error.ts';
import { checkSize } from '../limits.ts';
import { plainTitle } from '../text/title.ts';

export interface ListedFeed {
  /** Empty when the list gives none. */
  title: string;
  /** As the list wrote it. Empty for an entry that names no address. */
  address: string;
}

const MAX_ELEMENTS = 20_000;
const ROOT = /<opml[\s>]/i;

export const isOpml = (bytes: Uint8Array): boolean =>
  // Without its zero bytes, UTF-16 reads like the others.
  ROOT.test(Buffer.from(bytes.subarray(0, 2000)).toString('latin1').replaceAll('\0', ''));

/**
 * The feeds of a subscription list in its order, out of their folders, each once. Readers export bare ampersands
 * and unclosed tags, which an XML parser would refuse, and HTML's rules would make "©" of `?a=1&copy=2`.
 */
export function readOpml(bytes: Uint8Array): ListedFeed[] {
  checkSize(bytes.length, MAX_OPML_BYTES);
  const document = decodeDocument(withoutLeadingSpace(bytes), 'xml');
  if (document.trim() === '') throw new ReadError('invalid', 'It is empty.');
  if (!ROOT.test(document)) throw new ReadError('invalid', 'It is not a list of feeds (OPML).');
  if (!/<\/opml\s*>/i.test(document)) throw new ReadError('invalid', 'The list is cut off. Export it again.');

  const listed = new Map<string, ListedFeed>();
  let elements = 0;
  const onopentag = (tag: string, attributes: Record<string, string>) => {
    if (++elements > MAX_ELEMENTS) throw new ReadError('invalid', 'The list has more than 20,000 entries.');
    const feed = tag === 'outline' && asFeed(attributes);
    if (feed && !listed.has(feed.address || feed.title)) listed.set(feed.address || feed.title, feed);
  };
  new Parser({ onopentag }, { xmlMode: true, lowerCaseTags: true, lowerCaseAttributeNames: true }).end(document);

  if (listed.size === 0) throw new ReadError('invalid', 'The list holds no feeds.');
  return [...listed.values()];
}

/** Undefined for a folder or a note. */
function asFeed({ xmlurl, url, htmlurl, type = '', text, title }: Record<string, string>): ListedFeed | undefined {
  const address = [xmlurl, url, htmlurl].map((written) => written?.trim()).find(Boolean) ?? '';
  if (address || /^(?:rss|atom)$/i.test(type)) return { title: plainTitle(text) || plainTitle(title), address };
}

export function writeOpml(feeds: ListedFeed[]): string {
  const outlines = feeds.map(({ title, address }) => ({ type: 'rss', text: title, title, xmlUrl: address }));
  return generateOpml({ head: { title: 'Daybrief sources' }, body: { outlines } });
}
