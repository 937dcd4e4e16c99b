import { eq, inArray, lte } from 'drizzle-orm';
import { planOf } from '../billing/plan.ts';
import { before, MINUTE } from '../clock.ts';
import type { Context } from '../context.ts';
import { inBatches } from '../database/batches.ts';
import { briefFor, requestFor } from './brief.ts';
import { isCrowded } from './crowding.ts';
import { isShortOfRoom } from './disk-room.ts';
import { priorityByDeadline } from './episode-jobs.ts';
import { forgetDeparted } from './erase.ts';
import type { Newsroom } from './newsroom.ts';
import { timetables } from './tables.ts';
import { firstOpen, LEAD_MS, nextPreparation } from './timetable.ts';

/** Preparing is a guess, so it makes do with feeds of this age. */
const FEED_AGE_MS = 20 * MINUTE;

export async function queuePreparations(context: Context): Promise<void> {
  await inBatches(context.db, async (tx, size) => {
    const now = context.clock.now();
    const due = await tx
      .select({ id: timetables.id, nextAt: timetables.nextAt })
      .from(timetables)
      .where(lte(timetables.prepareAt, now))
      .limit(size)
      .for('no key update', { skipLocked: true });
    for (const [time, crowd] of Map.groupBy(due, (timetable) => timetable.nextAt.getTime())) {
      const prepareAt = nextPreparation(new Date(time), context.config.prepareHours, now);
      await tx
        .update(timetables)
        .set({ prepareAt })
        .where(
          inArray(
            timetables.id,
            crowd.map(({ id }) => id),
          ),
        );
    }
    const jobs = due.map(({ id, nextAt }) => ({
      data: { timetableId: id, deliveryAt: nextAt.toISOString() },
      singletonKey: `${id} ${nextAt.toISOString()}`,
      priority: priorityByDeadline(nextAt),
    }));
    await context.queue.add(tx, 'prepare', jobs);
    return due.length;
  });
}

/** Writes and voices what a listener's next episode would hold now. It changes nothing that the listener has. */
export async function prepareEpisode(
  context: Context,
  newsroom: Newsroom,
  { data, signal }: { data: { timetableId: string; deliveryAt: string }; signal: AbortSignal },
): Promise<void> {
  const { db, clock, studio } = context;
  const now = clock.now();
  const airsAt = new Date(data.deliveryAt);
  const msUntilRun = before(airsAt, LEAD_MS).getTime() - now.getTime();
  const [timetable] = await db.select().from(timetables).where(eq(timetables.id, data.timetableId));
  if (timetable?.nextAt.getTime() !== airsAt.getTime() || msUntilRun <= 0) return;
  if (await isShortOfRoom(context)) return;

  const { userId, schedule } = timetable;
  const { date } = firstOpen(schedule, before(airsAt, 1), new Set());
  const brief = await briefFor(db, userId, await planOf(db, userId, airsAt), date);
  const followed = await newsroom.refresh(userId, before(now, FEED_AGE_MS));
  if (!brief) return;
  const request = await requestFor(context, newsroom, brief, followed, airsAt);
  if (request.items.length === 0) return;

  // Until the run starts, every real run is due sooner than this work, and so gets the voices first.
  const stop = AbortSignal.any([signal, AbortSignal.timeout(msUntilRun)]);
  try {
    await studio.prepare({ ...request, hurry: await isCrowded(context, airsAt) }, { signal: stop });
  } catch (error) {
    if (!stop.aborted) throw error;
  } finally {
    await forgetDeparted(context, userId, followed);
  }
}
