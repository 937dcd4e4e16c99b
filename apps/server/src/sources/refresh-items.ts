import { hash } from 'node:crypto';
import type { FeedItem } from '@daybrief/studio/read';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { before, WEEK } from '../clock.ts';
import { chunksOf } from '../database/batches.ts';
import type { Transaction } from '../database/database.ts';
import { feedItems } from './tables.ts';

/** Many times what the longest show tells of one item. */
const MAX_TEXT_LENGTH = 100_000;
/** Bounds what one runaway feed can cost. Feeds list their newest items first. */
const MAX_ITEMS = 2000;

/** An item with no date, or with one in the future, is as old as its first sight. */
export function dateOf({ publishedAt, firstSeenAt }: { publishedAt: Date | null; firstSeenAt: Date }): Date {
  return publishedAt && publishedAt < firstSeenAt ? publishedAt : firstSeenAt;
}

/** Stores what is new or edited in a feed's document and deletes what has expired. Returns the feed's revision. */
export async function storeItems(
  tx: Transaction,
  feed: { id: string; revision: number },
  listed: FeedItem[],
  now: Date,
): Promise<number> {
  const weekAgo = before(now, WEEK);
  const revision = feed.revision + 1;
  const { key, digest, publishedAt, firstSeenAt } = feedItems;
  const stored = await tx
    .select({ key, digest, publishedAt, firstSeenAt })
    .from(feedItems)
    .where(eq(feedItems.feedId, feed.id));
  const digests = new Map(stored.map((item) => [item.key, item.digest]));

  const recent = listed.filter((item) => !item.publishedAt || item.publishedAt > weekAgo).slice(0, MAX_ITEMS);
  const changed = recent
    .map((item, position) => ({ ...contentOf(item), feedId: feed.id, firstSeenAt: now, revision, position }))
    .filter((item) => digests.get(item.key) !== item.digest);
  for (const chunk of chunksOf(changed)) {
    await tx
      .insert(feedItems)
      .values(chunk)
      .onConflictDoUpdate({ target: [feedItems.feedId, feedItems.key], set: EDITED_CONTENT });
  }

  // An undated item stays for as long as the feed lists it, or it would come back as new each week.
  const recentKeys = new Set(recent.map((item) => item.key));
  const expired = stored.filter((item) => dateOf(item) <= weekAgo && !recentKeys.has(item.key));
  for (const keys of chunksOf(expired.map((item) => item.key))) {
    await tx.delete(feedItems).where(and(eq(feedItems.feedId, feed.id), inArray(feedItems.key, keys)));
  }
  return changed.length > 0 ? revision : feed.revision;
}

const EDITED_CONTENT = {
  title: sql`excluded.title`,
  url: sql`excluded.url`,
  text: sql`excluded.text`,
  author: sql`excluded.author`,
  categories: sql`excluded.categories`,
  outlet: sql`excluded.outlet`,
  publishedAt: sql`excluded.published_at`,
  digest: sql`excluded.digest`,
};

function contentOf(item: FeedItem) {
  // A date far in the future says nothing, and may be past what the database can hold.
  const publishedAt = item.publishedAt && item.publishedAt.getUTCFullYear() <= 9999 ? item.publishedAt : null;
  const content = { ...item, publishedAt, text: item.text.slice(0, MAX_TEXT_LENGTH) };
  return { ...content, digest: hash('sha256', JSON.stringify(content), 'base64url').slice(0, 22) };
}
