import { parseDate } from '../date.ts';
import { decodeDocument, type Provenance } from '../decode.ts';
import { ReadError } from '../error.ts';
import type { Fetcher } from '../fetch/fetcher.ts';
import { toBlocks } from '../text/blocks.ts';
import { cleanText } from '../text/clean.ts';
import { plainTitle } from '../text/title.ts';

export interface Article {
  title: string;
  text: string;
  siteName: string | null;
  author: string | null;
  publishedAt: Date | null;
}

export async function readArticle(bytes: Uint8Array, { url, contentType }: Provenance = {}): Promise<Article> {
  const [{ parseHTML }, { Defuddle }] = await Promise.all([import('linkedom'), import('defuddle/node')]);
  const { document } = parseHTML(decodeDocument(bytes, 'html', contentType));
  const page = await Defuddle(document, url, { useAsync: false });
  const title = plainTitle(page.title);
  const text = cleanText(toBlocks(page.content), title);
  if (text.length < 200) throw new ReadError('invalid', 'The page has no article to read.');
  return {
    title,
    text,
    siteName: page.site || null,
    author: page.author || null,
    publishedAt: parseDate(page.published),
  };
}

export async function fetchArticle(
  fetcher: Fetcher,
  url: string,
  { signal }: { signal?: AbortSignal } = {},
): Promise<Article> {
  const reply = await fetcher.get(url, { headers: { accept: 'text/html, application/xhtml+xml, */*;q=0.5' }, signal });
  return readArticle(reply.bytes, { url: reply.url, contentType: reply.headers['content-type'] });
}
