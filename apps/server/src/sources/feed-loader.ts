import type { Item } from '@daybrief/studio';
import { FetchBudget, headlineOf, outletName } from '@daybrief/studio/read';
import { and, desc, eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { feedScope } from '../accounts/scopes.ts';
import { before, MINUTE, WEEK } from '../clock.ts';
import type { Context } from '../context.ts';
import type { Database } from '../database/database.ts';
import { FeedRefresher, type FeedRow } from './refresh.ts';
import { dateOf } from './refresh-items.ts';
import { feedItems, feeds, sources } from './tables.ts';

export type FollowedFeed = { source: typeof sources.$inferSelect; feed: typeof feeds.$inferSelect };
type StoredItem = typeof feedItems.$inferSelect;

const CACHED_CHARACTERS = 64_000_000;
const CACHED_MS = 60 * MINUTE;
/** How long a run waits for its feeds. After that it tells what they held before. */
const BUDGET_MS = 3 * MINUTE;
const ON_DEAD_HOST = {
  errorState: 'unreachable',
  errorMessage: 'The site did not answer.',
  errorIsPassing: true,
} satisfies Partial<FeedRow>;

/** One process's view of the feeds: it fetches and loads each once for all the listeners it serves. */
export class FeedLoader {
  readonly #context: Context;
  readonly #refresher: FeedRefresher;
  readonly #items = new LRUCache<string, StoredItem[], string>({
    maxSize: CACHED_CHARACTERS,
    sizeCalculation: (items) => items.reduce((size, item) => size + item.text.length + item.title.length, 1),
    ttl: CACHED_MS,
    ttlAutopurge: true,
    // A load that is pushed out by others still has runs waiting for it.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: feedId }) =>
      this.#context.db
        .select()
        .from(feedItems)
        .where(eq(feedItems.feedId, feedId))
        .orderBy(desc(feedItems.revision), feedItems.position),
  });

  constructor(context: Context) {
    this.#context = context;
    this.#refresher = new FeedRefresher(context);
  }

  /** The listener's feeds that are switched on, each checked after `freshAfter` unless its site asked us to wait. */
  async refresh(userId: string, freshAfter: Date): Promise<FollowedFeed[]> {
    const followed = await followedBy(this.#context.db, userId);
    const due = followed.filter(({ feed }) => this.#refresher.isDue(feed, freshAfter));
    if (due.length === 0) return followed;
    const budget = new FetchBudget({ totalMs: BUDGET_MS });
    const unasked = new Set<string>();
    await Promise.all(
      due.map(async ({ feed }) => {
        const outcome = await budget.spend(
          feed.url,
          () => this.#refresher.refresh(feed),
          (wasRead) => !wasRead,
        );
        if (outcome === 'dead host') unasked.add(feed.id);
      }),
    );
    return (await followedBy(this.#context.db, userId)).map(({ source, feed }) => ({
      source,
      feed: unasked.has(feed.id) ? { ...feed, ...ON_DEAD_HOST } : feed,
    }));
  }

  /** The past week's items, up to the revision in `feed`. Later ones are left for the next episode. */
  async itemsOf({ source, feed }: FollowedFeed): Promise<Item[]> {
    const stored = await this.#items.forceFetch(`${feed.id}:${feed.revision}`, { context: feed.id });
    const weekAgo = before(this.#context.clock.now(), WEEK);
    const listing = source.catalogId ? this.#context.catalog.find(source.catalogId) : undefined;
    const origin = {
      sourceTitle: outletName(source.title, stored[0]?.url),
      topic: listing?.topic,
      scope: feedScope(feed),
    };
    return stored
      .filter((item) => item.revision <= feed.revision && dateOf(item) > weekAgo)
      .map((item) => ({
        ...origin,
        id: `${feed.id}:${item.key}`,
        kind: 'feed',
        title: headlineOf(item),
        url: item.url,
        publishedAt: dateOf(item),
        text: item.text,
        sourceTitle: item.outlet ?? origin.sourceTitle,
        author: item.author,
        categories: item.categories,
        offeredBefore: item.revision <= source.offeredRevision,
      }));
  }
}

/** In the feeds' order, not the listener's, so that the same sources give the same stories and share their clips. */
export function followedBy(db: Database, userId: string): Promise<FollowedFeed[]> {
  return db
    .select({ source: sources, feed: feeds })
    .from(sources)
    .innerJoin(feeds, eq(feeds.id, sources.feedId))
    .where(and(eq(sources.userId, userId), eq(sources.enabled, true)))
    .orderBy(feeds.url);
}
