import { setTimeout as sleep } from 'node:timers/promises';
import { ReadError } from '@daybrief/studio/read';
import { and, eq, isNull, lt, or, sql } from 'drizzle-orm';
import { after, DAY } from '../clock.ts';
import type { Context } from '../context.ts';
import { storeItems } from './refresh-items.ts';
import { feeds } from './tables.ts';

export type FeedRow = typeof feeds.$inferSelect;

const LEASE = sql`interval '20 seconds'`;
const LEASE_POLL_MS = 200;
const LONGEST_RETRY_AFTER_MS = DAY;

/** Brings feeds up to date, each with one request however many runs and workers want it. */
export class FeedRefresher {
  readonly #context: Context;
  readonly #inHand = new Map<string, Promise<boolean>>();

  constructor(context: Context) {
    this.#context = context;
  }

  /** Whether it was not checked after `freshAfter`, and its site has not asked us to wait. */
  isDue({ checkedAt, notBefore }: FeedRow, freshAfter: Date): boolean {
    const isFresh = checkedAt !== null && checkedAt > freshAfter;
    return !isFresh && (notBefore === null || notBefore <= this.#context.clock.now());
  }

  /** Says whether the feed could be read. A site's fault is recorded on the feed, not thrown. */
  refresh(feed: FeedRow): Promise<boolean> {
    const refreshing = this.#inHand.get(feed.id) ?? this.#fetchOrWait(feed).finally(() => this.#inHand.delete(feed.id));
    this.#inHand.set(feed.id, refreshing);
    return refreshing;
  }

  /** Ends when the feed has been checked once more than in `seen`, here or by another worker, or is deleted. */
  async #fetchOrWait(seen: FeedRow): Promise<boolean> {
    const { db } = this.#context;
    const isUnchecked = and(eq(feeds.id, seen.id), eq(feeds.checks, seen.checks));
    while ((await db.$count(feeds, isUnchecked)) > 0) {
      const [leased] = await db
        .update(feeds)
        .set({ leasedUntil: sql`now() + ${LEASE}` })
        .where(and(isUnchecked, or(isNull(feeds.leasedUntil), lt(feeds.leasedUntil, sql`now()`))))
        .returning();
      await (leased ? this.#fetch(leased) : sleep(LEASE_POLL_MS));
    }
    return (await db.$count(feeds, and(eq(feeds.id, seen.id), eq(feeds.errorState, 'none')))) > 0;
  }

  async #fetch(feed: FeedRow): Promise<void> {
    const { db, reader, clock } = this.#context;
    const { etag, lastModified } = feed;
    const result = await reader
      .fetchFeed(feed.url, { etag, lastModified })
      .catch((error) => this.#explain(error, feed));
    const now = clock.now();
    await db.transaction(async (tx) => {
      // If the lease ran out and another worker has finished first, its result stands.
      const [current] = await tx
        .update(feeds)
        .set({ checks: feed.checks + 1, checkedAt: now, leasedUntil: null })
        .where(and(eq(feeds.id, feed.id), eq(feeds.checks, feed.checks)))
        .returning();
      if (!current) return;
      const changes: Partial<FeedRow> =
        result instanceof ReadError
          ? failure(result, now)
          : {
              landsAt: result.url,
              etag: result.etag,
              lastModified: result.lastModified,
              revision: result.feed ? await storeItems(tx, current, result.feed.items, now) : current.revision,
              lastFetchedAt: now,
              errorState: 'none',
              errorMessage: null,
              notBefore: null,
            };
      await tx.update(feeds).set(changes).where(eq(feeds.id, feed.id));
    });
  }

  /** One feed that breaks the reader must not cost its listeners the others. */
  #explain(err: unknown, feed: FeedRow): ReadError {
    if (err instanceof ReadError) return err;
    this.#context.log.error({ err, feedId: feed.id }, 'the reader failed');
    return new ReadError('invalid', 'The server could not read it.', { passing: true });
  }
}

function failure({ kind, message, passing, retryAfterSec }: ReadError, now: Date): Partial<FeedRow> {
  return {
    errorState: kind,
    errorMessage: message,
    errorIsPassing: passing,
    notBefore: retryAfterSec ? after(now, Math.min(retryAfterSec * 1000, LONGEST_RETRY_AFTER_MS)) : null,
  };
}
