import { and, eq, gt, inArray, lt, lte, min, type SQL, sql } from 'drizzle-orm';
import { after, before, HOUR, MINUTE } from '../clock.ts';
import type { Database } from '../database/database.ts';
import { episodes } from '../episodes/tables.ts';
import { UNFINISHED } from '../scheduling/episode-jobs.ts';
import { timetables } from '../scheduling/tables.ts';
import { LEAD_MS } from '../scheduling/timetable.ts';

/** The scheduler turns once a minute. */
const SCHEDULER_SLACK_MS = 2 * MINUTE;

/** How the scheduled deliveries of the last `hours` went. Lateness is in seconds, and negative when early. */
export async function lateness(db: Database, now: Date, hours: number) {
  const countOf = (condition?: SQL) => sql`count(*) filter (where ${condition})`.mapWith(Number);
  const lateSec = sql`extract(epoch from ${episodes.readyAt} - ${episodes.scheduledFor})`;
  const percentile = (share: number) =>
    sql`round(percentile_disc(${share}::float) within group (order by ${lateSec}))`.mapWith((sec): number | null =>
      Number(sec),
    );
  const isUnfinished = inArray(episodes.status, UNFINISHED);

  const [made] = await db
    .select({
      onTime: countOf(lte(episodes.readyAt, episodes.scheduledFor)),
      late: countOf(gt(episodes.readyAt, episodes.scheduledFor)),
      failed: countOf(eq(episodes.status, 'failed')),
      inProgress: countOf(isUnfinished),
      overdue: countOf(and(isUnfinished, lt(episodes.scheduledFor, now))),
      medianLateSec: percentile(0.5),
      p99LateSec: percentile(0.99),
      worstLateSec: percentile(1),
    })
    .from(episodes)
    .where(and(eq(episodes.trigger, 'schedule'), gt(episodes.scheduledFor, before(now, hours * HOUR))));
  const notStarted = await db.$count(timetables, lt(timetables.nextAt, after(now, LEAD_MS - SCHEDULER_SLACK_MS)));
  const [next] = await db.select({ at: min(timetables.nextAt) }).from(timetables);
  return { hours, ...made, notStarted, nextDeliveryAt: next?.at?.toISOString() ?? null };
}
