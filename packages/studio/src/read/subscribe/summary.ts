import { isEnglish } from '../../english/index.ts';
import type { Feed } from '../feed/feed.ts';
import type { FoundFeed } from './find.ts';

const MAX_TITLE_LENGTH = 200;
const ITEMS_JUDGED = 20;

/** What a listener needs to know of a feed before following it. */
export interface FeedSummary {
  feedUrl: string;
  landsAt: string;
  title: string;
  itemCount: number;
  isEnglish: boolean;
}

export function summarize({ url, landsAt, feed }: FoundFeed): FeedSummary {
  const title = feed.title.slice(0, MAX_TITLE_LENGTH).toWellFormed();
  return { feedUrl: url, landsAt, title, itemCount: feed.items.length, isEnglish: englishShare(feed) >= 0.5 };
}

/** From 0 to 1, judged by its first items. */
export function englishShare({ items }: Feed): number {
  const openings = items.slice(0, ITEMS_JUDGED).map(({ title, text }) => `${title}\n${text.slice(0, 300)}`);
  return openings.length > 0 ? openings.filter(isEnglish).length / openings.length : 1;
}
