import { Parser } from 'htmlparser2';
import { webAddress } from '../fetch/address.ts';
import { MAX_DEPTH } from '../limits.ts';

const FEED_TYPE = /^\s*application\/(?:(?:rss|atom|rdf)\+xml|feed\+json)|^\s*text\/xml/i;
const FEED_PATH = /(?:\/(?:feed|rss|atom)\/?|\.(?:rss|atom|xml))$/i;

/** What a page declares to be its feeds, and the links in its body that look like one. Both in page order. */
export function feedLinksIn(html: string, pageUrl: string | undefined): { declared: string[]; linked: string[] } {
  const declared: string[] = [];
  const anchors: string[] = [];
  let baseHref: string | undefined;
  let depth = 0;

  const parser = new Parser({
    onopentag(tag, { href, rel = '', type = '' }) {
      if (++depth > MAX_DEPTH) return parser.pause();
      if (!href) return;
      if (tag === 'base') baseHref ??= href;
      else if (tag === 'link' && /\b(?:alternate|feed)\b/i.test(rel) && FEED_TYPE.test(type)) declared.push(href);
      else if (tag === 'a') anchors.push(href);
    },
    onclosetag: () => void depth--,
  });
  parser.end(html);

  const base = webAddress(baseHref, pageUrl) ?? pageUrl;
  const resolved = (links: string[]) => [...new Set(links.flatMap((link) => webAddress(link, base) ?? []))];
  return { declared: resolved(declared), linked: resolved(anchors).filter(looksLikeFeed) };
}

function looksLikeFeed(address: string): boolean {
  const { hostname, pathname } = new URL(address);
  return FEED_PATH.test(pathname) || /^(?:feeds?|rss)\./.test(hostname);
}
