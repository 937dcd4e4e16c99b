import { Parser } from 'htmlparser2';
import { parseDate } from '../date.ts';
import { isSection } from '../feed/outlet.ts';
import { MAX_DEPTH } from '../limits.ts';
import { plainTitle } from '../text/title.ts';

export interface Metadata {
  title: string;
  siteName: string | null;
  author: string | null;
  publishedAt: Date | null;
  /** The publisher tells search engines that the article is for subscribers. */
  isPaid: boolean;
}

const TITLE_SEPARATOR = / [-–—|·»] /;
const PUBLISHER = /"publisher" ?: ?\{[^{}]{0,300}?"name" ?: ?"([^"\\]{2,80})"/;
/** Tags that change what a headline says, and so are left in it for `plainTitle`. */
const TELLING_TAG = /^(?:sup|s|strike|del)$/;

export function readMetadata(html: string): Metadata {
  const found = collect(html);
  const first = (...keys: string[]) => keys.map((key) => plainTitle(found.get(key))).find(Boolean);
  const namedSite = first('og:site_name', 'application-name') ?? plainTitle(PUBLISHER.exec(html)?.[1]);
  const siteName = namedSite && !isSection(namedSite) ? namedSite : null;
  const author = first('author', 'parsely-author', 'byl', 'dc.creator', 'article:author');
  const published = first('article:published_time', 'datepublished', 'date', 'dc.date', 'pubdate');

  return {
    title: withoutSiteName(first('og:title', 'twitter:title', '<title>', '<h1>') ?? '', siteName, first('<h1>')),
    siteName,
    author: author && !/^https?:/.test(author) ? author.replace(/^by /i, '') : null,
    publishedAt: parseDate(published ?? /"datePublished" ?: ?"([^"]{8,40})"/.exec(html)?.[1]),
    isPaid: /"isAccessibleForFree" ?: ?"?false/i.test(html) || first('article:content_tier') === 'locked',
  };
}

/** The first value of each <meta> name, and the text of the first <title> and <h1>. */
function collect(html: string): Map<string, string> {
  const found = new Map<string, string>();
  let capturing: string | null = null;
  let depth = 0;

  const capture = (text: string) => {
    if (capturing) found.set(capturing, (found.get(capturing) ?? '') + text);
  };

  const parser = new Parser({
    onopentag(tag, { property, name, itemprop, content }) {
      depth += 1;
      if (depth > MAX_DEPTH) return parser.pause();
      const key = (property ?? name ?? itemprop)?.toLowerCase();
      if (tag === 'meta' && key && content && !found.has(key)) found.set(key, content);
      if ((tag === 'title' || tag === 'h1') && !found.has(`<${tag}>`)) capturing ??= `<${tag}>`;
      if (TELLING_TAG.test(tag)) capture(`<${tag}>`);
    },
    ontext: capture,
    onclosetag(tag) {
      if (TELLING_TAG.test(tag)) capture(`</${tag}>`);
      depth -= 1;
      if (capturing !== `<${tag}>`) return;
      capturing = null;
      // The headline comes after the head, so the rest of the page has nothing to add.
      if (tag === 'h1') parser.pause();
    },
  });
  parser.end(html);
  return found;
}

function withoutSiteName(title: string, siteName: string | null, headline: string | undefined): string {
  const parts = title.split(TITLE_SEPARATOR);
  if (parts.length === 1 || title === headline) return title;
  if (headline && title.includes(headline) && headline.length > title.length / 2) return headline;

  const last = parts.at(-1) ?? '';
  const isSite =
    siteName?.toLowerCase().includes(last.toLowerCase()) || title.endsWith(` | ${last}`) || last === headline;
  return isSite && parts[0] !== siteName ? title.slice(0, -last.length - 3) : title.replace(`${siteName} | `, '');
}
