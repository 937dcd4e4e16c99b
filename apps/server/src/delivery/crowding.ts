import { lte, sql } from 'drizzle-orm';
import { after, HOUR } from '../clock.ts';
import type { Context } from '../context.ts';
import { episodes } from '../episodes/tables.ts';
import { timetables } from './tables.ts';

/**
 * Whether more episodes are in hand, or due within an hour of `airsAt`, than a worker has places.
 * The language model would then spend the time of those who wait on the few in front.
 */
export async function isCrowded({ db, config }: Context, airsAt: Date): Promise<boolean> {
  const enough = config.runsAtOnce + 1;
  const inHand = await db
    .select({ id: episodes.id })
    .from(episodes)
    .where(sql`${episodes.status} not in ('ready', 'failed')`)
    .orderBy(episodes.createdAt)
    .limit(enough);
  if (inHand.length === enough) return true;
  const coming = await db
    .select({ id: timetables.id })
    .from(timetables)
    .where(lte(timetables.nextAt, after(airsAt, HOUR)))
    .orderBy(timetables.nextAt)
    .limit(enough);
  return inHand.length + coming.length >= enough;
}
