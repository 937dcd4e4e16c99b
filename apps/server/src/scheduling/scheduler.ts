import { and, eq, gt, inArray, lte, ne, sql } from 'drizzle-orm';
import { lockListener } from '../accounts/lock.ts';
import { users } from '../accounts/tables.ts';
import { after, before, DAY } from '../clock.ts';
import type { Context } from '../context.ts';
import { inBatches } from '../database/batches.ts';
import type { Database, Transaction } from '../database/database.ts';
import { episodes } from '../episodes/tables.ts';
import { showOf } from '../shows/queries.ts';
import { type Order, queueEpisodes } from './episode-jobs.ts';
import { timetables } from './tables.ts';
import { advance, firstOpen, LEAD_MS, nextPreparation, resumeFrom } from './timetable.ts';

type Timetable = typeof timetables.$inferSelect;

/** Starts every run that is due. Any number of processes may do so at once. */
export async function startDueRuns(context: Context): Promise<void> {
  await inBatches(context.db, async (tx, size) => {
    const now = context.clock.now();
    const due = await tx
      .select({ timetable: timetables })
      .from(users)
      .innerJoin(timetables, eq(timetables.userId, users.id))
      .where(lte(timetables.nextAt, after(now, LEAD_MS)))
      .orderBy(timetables.nextAt)
      .limit(size)
      .for('no key update', { skipLocked: true });
    const steps = due.map(({ timetable }) => ({ ...timetable, from: resumeFrom(timetable.nextAt, now) }));
    await moveOn(context, tx, steps, now);
    return due.length;
  });
}

/** Follows a change to the listener's show or time zone. Inside the lead, the run starts at once. */
export async function reschedule(context: Context, tx: Transaction, userId: string): Promise<void> {
  const found = (await lockListener(tx, userId)) && (await showOf(tx, userId));
  if (!found) return;
  const now = context.clock.now();
  const [previous] = await tx.select().from(timetables).where(eq(timetables.userId, userId));
  if (previous && previous.nextAt <= now) await startMissed(context, tx, previous, now);
  await moveOn(context, tx, [{ userId, schedule: found.schedule, from: now }], now);
}

/** The delivery to show the listener. One whose run has begun stays the next until its time comes. */
export async function nextDeliveryAt(db: Database, userId: string, now: Date): Promise<Date | null> {
  const [begun] = await db
    .select({ at: episodes.scheduledFor })
    .from(episodes)
    .where(and(scheduledAfter([userId], now), ne(episodes.status, 'failed')))
    .limit(1);
  if (begun) return begun.at;
  const [timetable] = await db.select().from(timetables).where(eq(timetables.userId, userId));
  if (!timetable) return null;
  return timetable.nextAt > now ? timetable.nextAt : firstOpen(timetable.schedule, now, new Set()).at;
}

/** An edit that comes in after downtime, before the scheduler's first turn, must not cancel what was owed. */
async function startMissed(context: Context, tx: Transaction, { userId, schedule, nextAt }: Timetable, now: Date) {
  const missed = firstOpen(schedule, resumeFrom(nextAt, now), new Set());
  if (missed.at > now) return;
  await queueEpisodes(context, tx, [{ userId, trigger: 'schedule', scheduledFor: missed.at, localDate: missed.date }]);
}

type Step = Pick<Timetable, 'userId' | 'schedule'> & { from: Date };

async function moveOn(context: Context, tx: Transaction, steps: Step[], now: Date): Promise<void> {
  if (steps.length === 0) return;
  const userIds = steps.map((step) => step.userId);
  const recent = await recentlyScheduled(tx, userIds, now);
  const recentByListener = Map.groupBy(recent, (episode) => episode.userId);

  const orders: Order[] = [];
  const moved = steps.map(({ userId, schedule, from }) => {
    const takenDates = new Set(recentByListener.get(userId)?.map((episode) => episode.date));
    const { due, nextAt } = advance(schedule, from, now, takenDates);
    if (due) orders.push({ userId, trigger: 'schedule', scheduledFor: due.at, localDate: due.date });
    return { userId, schedule, nextAt, prepareAt: nextPreparation(nextAt, context.config.prepareHours) };
  });
  await queueEpisodes(context, tx, orders);
  await tx
    .insert(timetables)
    .values(moved)
    .onConflictDoUpdate({
      target: timetables.userId,
      set: { schedule: sql`excluded.schedule`, nextAt: sql`excluded.next_at`, prepareAt: sql`excluded.prepare_at` },
    });
}

/** Zones are up to 26 hours apart, so after a move an episode of two days ago may hold a date that is still to come. */
export function recentlyScheduled(db: Database, userIds: string[], now: Date) {
  return db
    .select({ userId: episodes.userId, at: episodes.scheduledFor, date: episodes.localDate, status: episodes.status })
    .from(episodes)
    .where(scheduledAfter(userIds, before(now, 3 * DAY)));
}

function scheduledAfter(userIds: string[], time: Date) {
  return and(inArray(episodes.userId, userIds), gt(episodes.scheduledFor, time), eq(episodes.trigger, 'schedule'));
}
