import type { EpisodeRequest } from '@daybrief/studio';
import { and, eq, gt } from 'drizzle-orm';
import { listenerScope } from '../accounts/scopes.ts';
import { before, DAY, HOUR } from '../clock.ts';
import { episodes, scripts } from '../episodes/tables.ts';
import type { FollowedFeed } from '../sources/feed-loader.ts';
import { preferencesOf } from '../steering/choices.ts';
import type { EpisodeSettings } from './episode-settings.ts';
import { waitingItems } from './waiting-items.ts';
import type { Worker } from './worker.ts';

const NEWS_AGE_MS = 48 * HOUR;

/** A weekly show still remembers its last episode. */
const MEMORY_MS = 8 * DAY;

export async function requestFor(
  { db, clock, feedLoader }: Worker,
  { userId, ...settings }: EpisodeSettings,
  followed: FollowedFeed[],
  airsAt: Date,
): Promise<EpisodeRequest> {
  const published = await Promise.all(followed.map((feed) => feedLoader.itemsOf(feed)));
  const recent = await db
    .select({ told: scripts.told })
    .from(episodes)
    .innerJoin(scripts, eq(scripts.episodeId, episodes.id))
    .where(and(eq(episodes.userId, userId), gt(episodes.scheduledFor, before(clock.now(), MEMORY_MS))));
  const outlets = new Map(followed.map(({ source }, index) => [source.id, published[index]?.[0]?.sourceTitle]));
  return {
    ...settings,
    preferences: await preferencesOf(db, userId, outlets),
    items: [...published.flat(), ...(await waitingItems(db, userId))],
    since: before(airsAt, NEWS_AGE_MS),
    airsAt,
    told: recent.flatMap((script) => script.told),
    scope: listenerScope(userId),
  };
}
