import { decodeDocument, type Provenance } from '../decode.ts';
import { ReadError } from '../error.ts';
import type { Fetcher } from '../fetch/fetcher.ts';
import { MAX_MARKUP_LENGTH } from '../limits.ts';
import { cleanText } from '../text/clean.ts';
import { htmlToBlocks } from '../text/html.ts';
import { titleFromText } from '../text/title.ts';
import { type Metadata, readMetadata } from './metadata.ts';
import { pruneBody } from './prune.ts';
import { checkForWall } from './walls.ts';

export interface Article extends Omit<Metadata, 'isPaid'> {
  text: string;
}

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
  const reply = await fetcher.get(url, { headers: { accept: 'text/html, application/xhtml+xml, */*;q=0.5' }, signal });
  return readArticle(reply.bytes, { url: reply.url, contentType: reply.headers['content-type'] });
}

async function findContent(body: string): Promise<string> {
  const [{ parseHTML }, { Readability }] = await Promise.all([import('linkedom'), import('@mozilla/readability')]);
  const { document } = parseHTML(`<html><head></head><body>${body}</body></html>`);
  return new Readability(document, { disableJSONLD: true }).parse()?.content ?? '';
}

/** All that a visitor without scripts would see, furniture included. */
function shownText(html: string): string {
  const blocks = htmlToBlocks(html.slice(0, MAX_MARKUP_LENGTH).replace(/<\/?noscript>/gi, ''));
  return blocks.map((block) => block.text).join('\n');
}
