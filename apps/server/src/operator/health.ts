import { and, between, gt, lt } from 'drizzle-orm';
import { after, before, DAY, MINUTE } from '../clock.ts';
import type { Context } from '../context.ts';
import { episodes } from '../episodes/tables.ts';
import { isOwed } from '../scheduling/episode-jobs.ts';
import { timetables } from '../scheduling/tables.ts';
import { LEAD_MS } from '../scheduling/timetable.ts';

const SLACK_MS = 5 * MINUTE;
/** Workers that finish nothing for this long, while deliveries are overdue, are not merely behind. */
const STALL_MS = 15 * MINUTE;

/** What is holding deliveries up, if anything. It is read from the database, so it covers every worker. */
export async function deliveryTrouble({ db, clock, studio }: Context): Promise<string | undefined> {
  const now = clock.now();
  if ((await db.$count(timetables, lt(timetables.nextAt, after(now, LEAD_MS - SLACK_MS)))) > 0) {
    return 'Runs that are due have not been started. Check that a worker is running.';
  }
  const isPastItsTime = between(episodes.scheduledFor, before(now, DAY), before(now, SLACK_MS));
  if ((await db.$count(episodes, and(isPastItsTime, isOwed))) > 0) {
    const isJustMade = and(gt(episodes.scheduledFor, before(now, DAY)), gt(episodes.readyAt, before(now, STALL_MS)));
    if ((await db.$count(episodes, isJustMade)) === 0) return 'Deliveries are overdue, and none is being finished.';
  }
  return studio.trouble();
}
