import { randomUUID } from 'node:crypto';
import type { EpisodeStatus } from '@daybrief/contract';
import { before, MINUTE } from '../clock.ts';
import type { Context } from '../context.ts';
import type { Transaction } from '../database/database.ts';
import { episodes } from '../episodes/tables.ts';
import type { NewJob } from '../jobs/queue.ts';

export type EpisodeRow = typeof episodes.$inferSelect;
export type Order = Pick<EpisodeRow, 'userId' | 'trigger' | 'scheduledFor' | 'localDate'> &
  Partial<Pick<EpisodeRow, 'piece' | 'title'>>;

export const RUNNING: EpisodeStatus[] = ['fetching', 'scripting', 'rendering'];
export const UNFINISHED: EpisodeStatus[] = ['queued', ...RUNNING];

/** Scheduled runs have priorities above this, and the others below. */
export const SCHEDULED_PRIORITY = 0;
const MINUTES_IN_2000_YEARS = 2 ** 30;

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

/** Earliest deadline first, and every scheduled run before any that a listener asked for. */
export function jobFor(episode: EpisodeRow): NewJob<'run'> {
  return {
    id: episode.jobId ?? undefined,
    data: {},
    priority: priorityByDeadline(episode.scheduledFor) + (isOnDemand(episode) ? 0 : MINUTES_IN_2000_YEARS),
  };
}

export const priorityByDeadline = (dueAt: Date) => -Math.floor(dueAt.getTime() / MINUTE);

export const isOnDemand = (episode: EpisodeRow) => episode.trigger === 'listener' || episode.retries > 0;
