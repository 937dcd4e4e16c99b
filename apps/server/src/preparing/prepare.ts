import type { EpisodeRequest } from '@daybrief/studio';
import { eq, inArray, lte } from 'drizzle-orm';
import { planOf } from '../billing/plan.ts';
import { isShortOfRoom } from '../capacity/disk-room.ts';
import { before, MINUTE } from '../clock.ts';
import type { Context } from '../context.ts';
import { inBatches } from '../database/batches.ts';
import { forgetDeparted } from '../erasing/erase.ts';
import type { JobData } from '../queue/queue.ts';
import { type EpisodeSettings, settingsFor } from '../runs/episode-settings.ts';
import { requestFor } from '../runs/request.ts';
import type { Worker } from '../runs/worker.ts';
import { FIRST_OF_ALL, priorityByDeadline } from '../scheduling/episode-jobs.ts';
import { timetables } from '../scheduling/tables.ts';
import { firstOpen, LEAD_MS, nextPreparation } from '../scheduling/timetable.ts';

/** Preparing is a guess, so it makes do with feeds of this age. */
const FEED_AGE_MS = 20 * MINUTE;

type Step = NonNullable<JobData['prepare']['step']>;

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
    // Everyone's stories are in the model's queue before any are voiced, so that it knows which are wanted most.
    const steps: Step[] = context.config.writerModel === 'none' ? ['voice'] : ['write', 'voice'];
    const jobs = steps.flatMap((step) =>
      due.map(({ id, nextAt }) => ({
        data: { timetableId: id, deliveryAt: nextAt.toISOString(), step },
        singletonKey: `${id} ${nextAt.toISOString()} ${step}`,
        priority: priorityByDeadline(nextAt) + (step === 'write' ? FIRST_OF_ALL : 0),
      })),
    );
    await context.queue.add(tx, 'prepare', jobs);
    return due.length;
  });
}

/** Has the stories of a listener's next episode written, or written and voiced, as it would be now. */
export async function prepareEpisode(worker: Worker, job: { data: JobData['prepare']; signal: AbortSignal }) {
  const { db, clock, studio, writingTime } = worker;
  const airsAt = new Date(job.data.deliveryAt);
  const runStarts = before(airsAt, LEAD_MS);
  const msUntilRun = runStarts.getTime() - clock.now().getTime();
  const isTheTimetable = eq(timetables.id, job.data.timetableId);
  const [timetable] = await db.select().from(timetables).where(isTheTimetable);
  if (timetable?.nextAt.getTime() !== airsAt.getTime() || msUntilRun <= 0) return;
  const writeUntil = await writingTime.until(runStarts);
  if (job.data.step === 'write' && !writeUntil) return;

  const { userId, schedule } = timetable;
  const { date } = firstOpen(schedule, before(airsAt, 1), new Set());
  const settings = await settingsFor(db, userId, await planOf(db, userId, airsAt), date);
  if (!settings) return;
  // Until the run starts, every real run is due sooner than this work, and so gets the voices first.
  const signal = AbortSignal.any([job.signal, AbortSignal.timeout(msUntilRun)]);
  await workAhead(worker, { settings, airsAt, signal }, async (request) => {
    if (job.data.step === 'write') return studio.writeAhead({ ...request, writeUntil });
    await studio.prepare({ ...request, writeUntil }, { signal });
    await db.update(timetables).set({ preparedFor: airsAt }).where(isTheTimetable);
  });
}

/** Gives `work` a listener's show as it would be now. It changes nothing that the listener has, and an abort is no fault. */
export async function workAhead(
  worker: Worker,
  { settings, airsAt, signal }: { settings: EpisodeSettings; airsAt: Date; signal: AbortSignal },
  work: (request: EpisodeRequest) => Promise<void>,
): Promise<void> {
  if (await isShortOfRoom(worker)) return;
  const followed = await worker.feedLoader.refresh(settings.userId, before(worker.clock.now(), FEED_AGE_MS));
  const request = await requestFor(worker, settings, followed, airsAt);
  if (request.items.length === 0) return;
  try {
    await work(request);
  } catch (error) {
    if (!signal.aborted) throw error;
  } finally {
    await forgetDeparted(worker, settings.userId, followed);
  }
}
