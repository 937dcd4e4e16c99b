import type { Source } from '@daybrief/contract';
import { asc, eq } from 'drizzle-orm';
import type { Database, Transaction } from '../database/database.ts';
import { onlyRow } from '../database/rows.ts';
import { feeds, sources } from './tables.ts';

export type FeedSource = Source & { feedUrl: string; landsAt: string | null };

export interface NewSource {
  feedUrl: string;
  title: string;
  catalogId: string | null;
  isPrivate: boolean;
  /** Known only of a feed that has been fetched. */
  landsAt?: string;
  isEnglish?: boolean;
}

export async function sourcesOf(db: Database, userId: string): Promise<FeedSource[]> {
  const rows = await db
    .select({
      id: sources.id,
      catalogId: sources.catalogId,
      title: sources.title,
      enabled: sources.enabled,
      isEnglish: sources.isEnglish,
      feedUrl: feeds.url,
      landsAt: feeds.landsAt,
      lastFetchedAt: feeds.lastFetchedAt,
      errorState: feeds.errorState,
      errorMessage: feeds.errorMessage,
    })
    .from(sources)
    .innerJoin(feeds, eq(feeds.id, sources.feedId))
    .where(eq(sources.userId, userId))
    .orderBy(asc(sources.createdAt), asc(sources.title), asc(sources.id));
  return rows.map((row) => ({
    ...row,
    kind: row.catalogId === null ? 'rss' : 'catalog',
    lastFetchedAt: row.lastFetchedAt?.toISOString() ?? null,
  }));
}

export async function insertSources(tx: Transaction, userId: string, wanted: NewSource[], now: Date) {
  const ids: string[] = [];
  // In one order for everyone, so that two listeners who add overlapping packs cannot deadlock.
  for (const { feedUrl: url, isPrivate, landsAt, ...source } of wanted.toSorted((a, b) =>
    a.feedUrl < b.feedUrl ? -1 : 1,
  )) {
    // The update's lock keeps the feed from being dropped with its last other listener.
    const feed = await tx
      .insert(feeds)
      .values({ url, isPrivate, landsAt })
      .onConflictDoUpdate({ target: feeds.url, set: { url, landsAt } })
      .returning({ id: feeds.id });
    const added = await tx
      .insert(sources)
      .values({ ...source, userId, feedId: onlyRow(feed).id, createdAt: now })
      .returning({ id: sources.id });
    ids.push(onlyRow(added).id);
  }
  return (await sourcesOf(tx, userId)).filter((source) => ids.includes(source.id));
}
