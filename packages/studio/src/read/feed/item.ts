import { hash } from 'node:crypto';
import { parseDate } from '../date.ts';
import { webAddress } from '../fetch/address.ts';
import { toBlocks } from '../text/blocks.ts';
import { cleanText } from '../text/clean.ts';
import { isTeaser } from '../text/teaser.ts';
import { plainTitle, titleFromText } from '../text/title.ts';
import type { Entry } from './formats.ts';
import { isSection, outletName, siteOf } from './outlet.ts';

export interface FeedItem {
  /** The same on every fetch, and distinct within the feed. */
  key: string;
  title: string;
  /** An http(s) address. */
  url: string | null;
  publishedAt: Date | null;
  text: string;
  author: string | null;
  categories: string[];
  /** Whom to credit, where the feed's title does not say: an aggregator's source, or the publisher of "Top stories". */
  outlet: string | null;
}

const MAX_CATEGORIES = 20;
/** How Reddit and Hacker News name the article that a post is about. */
const LINK_POST = /\[link\]|Article URL:/;
const REDDIT_ITSELF = /(?:^|\.)(?:redd\.it|reddit\.com|imgur\.com)$/;

export function toItems(entries: Entry[], base: string | null, publisher: string | null): FeedItem[] {
  const entriesById = Map.groupBy(entries, (entry) => entry.id);
  const timesSeen = new Map<string, number>();

  return entries.map((entry) => {
    const item = toItem(entry, webAddress(entry.base, base) ?? base);
    const hasOwnId = entry.id !== undefined && entriesById.get(entry.id)?.length === 1;
    const identity = JSON.stringify(hasOwnId ? [entry.id] : [entry.id, item.url, item.title]);
    const repeat = timesSeen.get(identity) ?? 0;
    timesSeen.set(identity, repeat + 1);
    return {
      key: hash('sha256', `${identity}${repeat}`, 'base64url').slice(0, 22),
      ...item,
      ...creditOf(entry, item.url, publisher),
    };
  });
}

function toItem(entry: Entry, base: string | null): Omit<FeedItem, 'key' | 'outlet'> {
  const title = plainTitle(entry.title);
  const text = fullestText(entry.bodies, title);
  return {
    title: title || titleFromText(text || (toBlocks(entry.bodies.find(Boolean) ?? '')[0]?.text ?? '')),
    url: entry.links.map((link) => (/^[#?]/.test(link ?? '') ? null : webAddress(link, base))).find(Boolean) ?? null,
    publishedAt: entry.dates.map(parseDate).find(Boolean) ?? null,
    text,
    author: plainTitle(entry.author).replace(/^by /i, '') || null,
    categories: [...new Set(entry.categories.slice(0, MAX_CATEGORIES).map(plainTitle))].filter(Boolean),
  };
}

/** A link post leads to its article, and not to its comments. */
function creditOf(entry: Entry, url: string | null, publisher: string | null): Pick<FeedItem, 'url' | 'outlet'> {
  const article = linkedArticle(entry.bodies);
  if (article && article !== url) return { url: article, outlet: siteOf(article) ?? publisher };

  const source = plainTitle(entry.source);
  const outlet = source && !webAddress(source) && outletName(source, url);
  return { url, outlet: outlet && !isSection(outlet) ? outlet : publisher };
}

/** An item's title without the source's name that an aggregator has put after it. */
export function headlineOf({ title, outlet }: Pick<FeedItem, 'title' | 'outlet'>): string {
  const dashes = outlet ? [...title.matchAll(/ [-–—|] /g)] : [];
  const dash = dashes.findLast(({ index }) => outletName(title.slice(index + 3)) === outlet);
  return title.slice(0, dash?.index);
}

function linkedArticle(bodies: Entry['bodies']): string | null {
  const body = bodies.find((written) => written && LINK_POST.test(written));
  const links = body ? toBlocks(body).flatMap(({ text, links }) => (LINK_POST.test(text) ? links : [])) : [];
  const link = links.find(({ text }) => text === '[link]' || /^https?:/.test(text));
  const address = webAddress(link?.href);
  return address && !REDDIT_ITSELF.test(new URL(address).hostname) ? address : null;
}

/** The content is not always fuller than the summary: some feeds put only a picture there. */
function fullestText(bodies: Entry['bodies'], title: string): string {
  let fullest = '';
  for (const body of new Set(bodies)) {
    if (!body || body.length <= fullest.length) continue;
    const text = cleanText(toBlocks(body), title);
    if (text.length > fullest.length) fullest = text;
    if (!isTeaser(fullest)) break;
  }
  return fullest;
}
