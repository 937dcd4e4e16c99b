import { PLAN_LIMITS, type Plan } from '@daybrief/contract';
import { weekOf } from '@daybrief/contract/schedule';
import type { Cast } from '@daybrief/studio';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import type { Database } from '../database/database.ts';
import { countEpisodes } from '../episodes/allowance.ts';
import { episodes } from '../episodes/tables.ts';
import { timetables } from '../scheduling/tables.ts';
import { castOf, isPremium, withDefaultVoices } from '../shows/cast.ts';
import { shows } from '../shows/tables.ts';

/** What a listener's settings and plan allow for one episode. */
export interface EpisodeSettings {
  userId: string;
  timeZone: string;
  minutes: number;
  cast: Cast;
}

export async function settingsFor(
  db: Database,
  userId: string,
  plan: Plan,
  date: string,
  isReading = false,
): Promise<EpisodeSettings | undefined> {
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
