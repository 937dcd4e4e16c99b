import { PLAN_LIMITS, type Plan } from '@daybrief/contract';
import { weekOf } from '@daybrief/contract/schedule';
import type { Cast, EpisodeRequest } from '@daybrief/studio';
import { and, eq, gt } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import { before, DAY, HOUR } from '../clock.ts';
import type { Database } from '../database/database.ts';
import { episodes, scripts } from '../episodes/tables.ts';
import { shows } from '../shows/tables.ts';
import { preferencesOf } from '../steering/choices.ts';
import { countEpisodes } from './allowance.ts';
import { castOf, isPremium, withDefaultVoices } from './cast.ts';
import type { FollowedFeed } from './newsroom.ts';
import { listenerScope } from './scopes.ts';
import { timetables } from './tables.ts';
import { waitingItems } from './waiting-items.ts';
import type { Worker } from './worker.ts';

const NEWS_AGE_MS = 48 * HOUR;
/** A weekly show still remembers its last episode. */
const MEMORY_MS = 8 * DAY;

/** What a listener's settings and plan allow for one episode. */
export interface Brief {
  userId: string;
  timeZone: string;
  minutes: number;
  cast: Cast;
}

export async function briefFor(
  db: Database,
  userId: string,
  plan: Plan,
  date: string,
  isReading = false,
): Promise<Brief | undefined> {
  const [found] = await db
    .select({ show: shows, timeZone: users.timezone, lastGuest: timetables.lastGuest })
    .from(shows)
    .innerJoin(users, eq(users.id, shows.userId))
    .leftJoin(timetables, eq(timetables.userId, shows.userId))
    .where(eq(shows.userId, userId));
  if (!found) return undefined;
  const { timeZone, lastGuest } = found;
  const { maxLengthMin, premiumPerWeek } = PLAN_LIMITS[plan];
  // The host reads a piece alone, for as long as the plan allows.
  const show = isReading ? { ...found.show, format: 'solo' as const, lengthMin: maxLengthMin } : found.show;

  const chosen = castOf(show, date, lastGuest);
  const isAllowed =
    !isPremium(chosen) ||
    (await countEpisodes(db, userId, weekOf(date), eq(episodes.voiceTier, 'premium'))) < premiumPerWeek;
  const cast = isAllowed ? chosen : castOf(withDefaultVoices(show), date, lastGuest);
  return { userId, timeZone, cast, minutes: Math.min(show.lengthMin, maxLengthMin) };
}

export async function requestFor(
  { db, clock, newsroom }: Worker,
  { userId, ...brief }: Brief,
  followed: FollowedFeed[],
  airsAt: Date,
): Promise<EpisodeRequest> {
  const published = await Promise.all(followed.map((feed) => newsroom.itemsOf(feed)));
  const recent = await db
    .select({ told: scripts.told })
    .from(episodes)
    .innerJoin(scripts, eq(scripts.episodeId, episodes.id))
    .where(and(eq(episodes.userId, userId), gt(episodes.scheduledFor, before(clock.now(), MEMORY_MS))));
  const outlets = new Map(followed.map(({ source }, index) => [source.id, published[index]?.[0]?.sourceTitle]));
  return {
    ...brief,
    preferences: await preferencesOf(db, userId, outlets),
    items: [...published.flat(), ...(await waitingItems(db, userId))],
    since: before(airsAt, NEWS_AGE_MS),
    airsAt,
    told: recent.flatMap((script) => script.told),
    scope: listenerScope(userId),
  };
}
