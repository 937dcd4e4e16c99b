import { randomUUID } from 'node:crypto';
import type { EpisodeStatus } from '@daybrief/contract';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { before, MINUTE } from '../clock.ts';
import type { Context } from '../context.ts';
import type { Transaction } from '../database/database.ts';
import { episodes } from '../episodes/tables.ts';
import type { NewJob } from '../queue/queue.ts';

export type EpisodeRow = typeof episodes.$inferSelect;
export type Order = Pick<EpisodeRow, 'userId' | 'trigger' | 'scheduledFor' | 'localDate'> &
  Partial<Pick<EpisodeRow, 'piece' | 'title'>>;

export const RUNNING: EpisodeStatus[] = ['fetching', 'scripting', 'rendering'];
export const UNFINISHED: EpisodeStatus[] = ['queued', ...RUNNING];

/** Scheduled runs have priorities above this, and the others below. */
export const SCHEDULED_PRIORITY = 0;
/** Added to a deadline's priority, it outranks every deadline: it is the minutes of 2,000 years. */
export const FIRST_OF_ALL = 2 ** 30;

/** A crowd that is due together shares one fetch of each feed, and so the same stories and clips. */
const SHARED_FETCH_MS = 5 * MINUTE;

const weekdayName = new Intl.DateTimeFormat('en', { weekday: 'long', timeZone: 'UTC' });

/** Creates the episodes with their jobs. A scheduled one is left out if its listener has one for that date. */
export async function queueEpisodes(context: Context, tx: Transaction, orders: Order[]): Promise<EpisodeRow[]> {
  if (orders.length === 0) return [];
  const now = context.clock.now();
  const rows = orders.map((order) => ({
    ...order,
    title: order.title ?? `${weekdayName.format(new Date(order.localDate))}'s Daybrief`,
    status: 'queued' as const,
    voiceTier: 'default' as const,
    jobId: randomUUID(),
    freshAfter: order.trigger === 'schedule' ? before(now, SHARED_FETCH_MS) : now,
    createdAt: now,
  }));
  const queued = await tx.insert(episodes).values(rows).onConflictDoNothing().returning();
  await context.queue.add(tx, 'run', queued.map(jobFor));
  return queued;
}

/** Gives a failed episode a new job and a fresh start. */
export async function queueAgain(context: Context, tx: Transaction, episode: EpisodeRow): Promise<EpisodeRow> {
  const changes = {
    status: 'queued' as const,
    failureReason: null,
    retryAt: null,
    retries: episode.retries,
    faults: 0,
    deaths: 0,
    jobId: randomUUID(),
    freshAfter: context.clock.now(),
  };
  const queued = { ...episode, ...changes };
  await tx.update(episodes).set(changes).where(eq(episodes.id, episode.id));
  await context.queue.add(tx, 'run', [jobFor(queued)]);
  return queued;
}

/** Earliest deadline first, and every scheduled run before any that a listener asked for. */
export function jobFor(episode: EpisodeRow): NewJob<'run'> {
  return {
    id: episode.jobId ?? undefined,
    data: {},
    priority: priorityByDeadline(episode.scheduledFor) + (isOnDemand(episode) ? 0 : FIRST_OF_ALL),
  };
}

export const priorityByDeadline = (dueAt: Date) => -Math.floor(dueAt.getTime() / MINUTE);

/** It has no delivery time to keep: the listener asked for it, or it was delivered and has lost its audio. */
export const isOnDemand = (episode: Pick<EpisodeRow, 'trigger' | 'retries' | 'readyAt'>) =>
  episode.trigger === 'listener' || episode.retries > 0 || episode.readyAt !== null;

/** Matches the unfinished episodes that do have a delivery time. */
export const isOwed = and(
  inArray(episodes.status, UNFINISHED),
  eq(episodes.trigger, 'schedule'),
  eq(episodes.retries, 0),
  isNull(episodes.readyAt),
);
