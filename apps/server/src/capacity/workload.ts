import { and, eq, inArray, lt, lte, sql } from 'drizzle-orm';
import { after, before, HOUR, WEEK } from '../clock.ts';
import type { Database } from '../database/database.ts';
import { episodes } from '../episodes/tables.ts';
import { isOwed, UNFINISHED } from '../scheduling/episode-jobs.ts';
import { timetables } from '../scheduling/tables.ts';
import { onDemandDueAt } from '../scheduling/timetable.ts';
import { shows } from '../shows/tables.ts';

/** Nothing is written this far ahead of the deliveries after it. */
const HORIZON_MS = 13 * HOUR;
/** A run that has failed this often is waiting for its sources, not for the voices. */
const STUCK_FAULTS = 3;
const SAMPLE_EPISODES = 300;

/** A show that is yet to be voiced. */
export interface PendingShow {
  dueAt: Date;
  minutes: number;
  isPrepared: boolean;
}

/** The shows in hand and those that are coming, earliest first. */
export async function workload(db: Database, now: Date): Promise<PendingShow[]> {
  const { lengthMin: minutes } = shows;
  const { preparedFor, nextAt } = timetables;
  const inHand = await db
    .select({ at: episodes.scheduledFor, minutes, preparedFor, isOwed: sql<boolean>`${isOwed}` })
    .from(episodes)
    .innerJoin(shows, eq(shows.userId, episodes.userId))
    .leftJoin(timetables, eq(timetables.userId, episodes.userId))
    .where(and(inArray(episodes.status, UNFINISHED), lt(episodes.faults, STUCK_FAULTS)));
  const coming = await db
    .select({ at: nextAt, minutes, preparedFor, isOwed: sql<boolean>`true` })
    .from(timetables)
    .innerJoin(shows, eq(shows.userId, timetables.userId))
    .where(lte(nextAt, after(now, HORIZON_MS)));
  return [...inHand, ...coming]
    .map(({ at, minutes, preparedFor, isOwed }) => ({
      dueAt: isOwed ? at : onDemandDueAt(now),
      minutes,
      isPrepared: preparedFor?.getTime() === at.getTime(),
    }))
    .sort((a, b) => a.dueAt.getTime() - b.dueAt.getTime());
}

/** Of the speech in the latest deliveries, the share that had to be voiced. The rest was the same clips again. */
export async function voicedShare(db: Database, now: Date): Promise<number> {
  const { rows } = await db.execute<{ share: number | null }>(sql`
    select (count(distinct (line->>'voice') || (line->>'text')) / nullif(count(*), 0)::float) as share
    from (
      select lines from scripts join episodes on episodes.id = episode_id
      where trigger = 'schedule' and scheduled_for > ${before(now, WEEK).toISOString()}
      order by scheduled_for desc limit ${SAMPLE_EPISODES}
    ) latest, jsonb_array_elements(lines) line`);
  return rows[0]?.share ?? 1;
}
