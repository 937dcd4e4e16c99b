import { decodeDocument, type Provenance } from '../decode.ts';
import { ReadError } from '../error.ts';
import type { Fetcher } from '../fetch/fetcher.ts';
import { cleanText } from '../text/clean.ts';
import { htmlToBlocks } from '../text/html.ts';
import { titleFromText } from '../text/title.ts';
import { findContent } from './content.ts';
import { type Metadata, readMetadata } from './metadata.ts';
import { pruneBody } from './prune.ts';
import { refreshTarget } from './redirect.ts';
import { checkForWall } from './walls.ts';

export interface Article extends Omit<Metadata, 'isPaid'> {
  text: string;
}

const ACCEPT = 'text/html, application/xhtml+xml, */*;q=0.5';
const MAX_REFRESHES = 3;
const REFRESH_WITHIN_BYTES = 65_536;
const NOT_A_PAGE = /^(?:image|audio|video|font)\/|^application\/(?!xhtml|xml|octet-stream)/i;

export async function readArticle(bytes: Uint8Array, { contentType = '' }: Provenance = {}): Promise<Article> {
  const isPdf = Buffer.from(bytes.subarray(0, 5)).toString() === '%PDF-';
  const html = isPdf || NOT_A_PAGE.test(contentType) ? '' : decodeDocument(bytes, 'html', contentType);
  if (!/<(?:html|body|p|div|article)[\s>]/i.test(html) || /<(?:rss|feed|rdf:RDF)[\s>]/.test(html.slice(0, 1000))) {
    throw new ReadError('invalid', isPdf ? 'It is a PDF, not a web page.' : 'It is not a web page.');
  }

  const metadata = readMetadata(html);
  const text = cleanText(htmlToBlocks(await findContent(pruneBody(html))), metadata.title);
  checkForWall(text, metadata, () => shownText(html));

  const { title, siteName, author, publishedAt } = metadata;
  return { title: title || titleFromText(text), text, siteName, author, publishedAt };
}

export async function fetchArticle(
  fetcher: Fetcher,
  url: string,
  { signal }: { signal?: AbortSignal } = {},
): Promise<Article> {
  for (let address = url, hops = 0; ; hops++) {
    const reply = await fetcher.get(address, { headers: { accept: ACCEPT }, signal });
    try {
      return await readArticle(reply.bytes, { url: reply.url, contentType: reply.headers['content-type'] });
    } catch (error) {
      const head = new TextDecoder().decode(reply.bytes.subarray(0, REFRESH_WITHIN_BYTES));
      const next = refreshTarget(head, reply.headers.refresh?.toString(), reply.url);
      if (!next || hops === MAX_REFRESHES) throw error;
      address = next;
    }
  }
}

/** All that a visitor without scripts would see, furniture included. */
function shownText(html: string): string {
  const blocks = htmlToBlocks(html.replace(/<\/?noscript>/gi, ''));
  return blocks.map((block) => block.text).join('\n');
}
