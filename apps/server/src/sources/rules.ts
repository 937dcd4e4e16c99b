import { type CatalogSource, PLAN_LIMITS, type Plan } from '@daybrief/contract';
import { Refusal } from '../http/refusal.ts';
import type { FeedSource } from './queries.ts';

export const isUnlocked = (entry: CatalogSource, plan: Plan) =>
  entry.tier === 'starter' || PLAN_LIMITS[plan].fullCatalog;

export function requireUnlocked(entry: CatalogSource, plan: Plan): void {
  if (!isUnlocked(entry, plan)) throw new Refusal(403, 'limit_catalog', `${entry.title} needs the paid plan.`);
}

export function requireRoomForPasted(followed: FeedSource[], plan: Plan): void {
  const most = PLAN_LIMITS[plan].maxPastedFeeds;
  if (followed.filter((source) => source.kind === 'rss').length < most) return;
  throw plan === 'free'
    ? new Refusal(403, 'limit_feeds', `More than ${most} pasted feeds needs the paid plan.`)
    : new Refusal(409, 'too_many_feeds', `You have ${most} pasted feeds. Delete one to add another.`);
}

export function follows(followed: FeedSource[], feedUrl: string): boolean {
  return followed.some((source) => withoutVariation(source.feedUrl) === withoutVariation(feedUrl));
}

export function requireNew(followed: FeedSource[], feedUrl: string): void {
  if (follows(followed, feedUrl)) throw new Refusal(409, 'duplicate_source', 'That feed is already in your sources.');
}

/** Sites serve one feed over http and https, with and without "www." and a closing slash. */
function withoutVariation(feedUrl: string): string {
  return feedUrl.replace(/^https?:\/\/(www\.)?/, '').replace(/\/(?=$|\?)/, '');
}
