import { hash } from 'node:crypto';
import { parseDate } from '../date.ts';
import { webAddress } from '../fetch/address.ts';
import { toBlocks } from '../text/blocks.ts';
import { cleanText } from '../text/clean.ts';
import { isTeaser } from '../text/teaser.ts';
import { plainTitle, titleFromText } from '../text/title.ts';
import type { Entry } from './formats.ts';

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
}

const MAX_CATEGORIES = 20;

export function toItems(entries: Entry[], base: string | null): FeedItem[] {
  const entriesById = Map.groupBy(entries, (entry) => entry.id);
  const timesSeen = new Map<string, number>();

  return entries.map((entry) => {
    const item = toItem(entry, webAddress(entry.base, base) ?? base);
    const hasOwnId = entry.id !== undefined && entriesById.get(entry.id)?.length === 1;
    const identity = JSON.stringify(hasOwnId ? [entry.id] : [entry.id, item.url, item.title]);
    const repeat = timesSeen.get(identity) ?? 0;
    timesSeen.set(identity, repeat + 1);
    return { key: hash('sha256', `${identity}${repeat}`, 'base64url').slice(0, 22), ...item };
  });
}

function toItem(entry: Entry, base: string | null): Omit<FeedItem, 'key'> {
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
