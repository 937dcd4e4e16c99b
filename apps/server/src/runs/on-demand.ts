import { MAX_RETRIES, PLAN_LIMITS } from '@daybrief/contract';
import { localDate, weekOf } from '@daybrief/contract/schedule';
import { and, eq, inArray } from 'drizzle-orm';
import { lockListener } from '../accounts/lock.ts';
import { planOf } from '../billing/plan.ts';
import type { Context } from '../context.ts';
import type { Transaction } from '../database/database.ts';
import { countEpisodes } from '../episodes/allowance.ts';
import { episodes } from '../episodes/tables.ts';
import { Refusal } from '../http/refusal.ts';
import { type EpisodeRow, type Order, queueAgain, queueEpisodes, UNFINISHED } from '../scheduling/episode-jobs.ts';
import { shows } from '../shows/tables.ts';
import { followedBy } from '../sources/feed-loader.ts';
import { askedToWait, waitingUntil } from './faults.ts';
import { waitingItems } from './waiting-items.ts';

/** Queues a show, or with `reading` one piece to be read in full. The two share one allowance. */
export function generateNow(
  context: Context,
  userId: string,
  reading?: Pick<Order, 'piece' | 'title'>,
): Promise<EpisodeRow> {
  return context.db.transaction(async (tx) => {
    const listener = await lockListener(tx, userId);
    if (!listener || (await tx.$count(shows, eq(shows.userId, userId))) === 0) {
      throw new Refusal(409, 'no_show', 'Set up your show first.');
    }
    const now = context.clock.now();
    const date = localDate(listener.timezone, now);
    await refuseIfBusy(tx, userId);
    await refuseIfUsedUp(tx, userId, date, now);
    const order = { ...reading, userId, trigger: 'listener', scheduledFor: now, localDate: date } as const;
    const [episode] = await queueEpisodes(context, tx, [order]);
    if (!episode) throw new Error('The episode was not stored.');
    return episode;
  });
}

export function retryEpisode(context: Context, userId: string, episodeId: string): Promise<EpisodeRow> {
  return context.db.transaction(async (tx) => {
    const listener = await lockListener(tx, userId);
    const isTheEpisode = and(eq(episodes.id, episodeId), eq(episodes.userId, userId));
    const [episode] = await tx.select().from(episodes).where(isTheEpisode);
    if (!listener || !episode) throw new Refusal(404, 'not_found', 'There is no such episode.');
    if (episode.status !== 'failed') throw new Refusal(409, 'not_failed', 'Only a failed episode can be retried.');
    if (episode.retries >= MAX_RETRIES) {
      throw new Refusal(
        409,
        'no_retries_left',
        `This episode has been retried ${MAX_RETRIES} times. Generate a new one.`,
      );
    }
    const now = context.clock.now();
    await refuseIfBusy(tx, userId);
    if (episode.trigger === 'listener') await refuseIfUsedUp(tx, userId, episode.localDate, now);
    if (!episode.piece && !episode.readyAt) await refuseIfAskedToWait(tx, userId, listener.timezone, now);
    return queueAgain(context, tx, { ...episode, retries: episode.retries + 1 });
  });
}

/** Such a run could ask no source and would have nothing to tell, so it must not cost a try. */
async function refuseIfAskedToWait(tx: Transaction, userId: string, timeZone: string, now: Date): Promise<void> {
  const until = waitingUntil(await followedBy(tx, userId), now);
  if (!until || (await waitingItems(tx, userId)).length > 0) return;
  throw new Refusal(409, 'retry_later', `${askedToWait(until, now, timeZone)} No retry was used.`);
}

async function refuseIfBusy(tx: Transaction, userId: string): Promise<void> {
  const unfinished = await tx.$count(episodes, and(eq(episodes.userId, userId), inArray(episodes.status, UNFINISHED)));
  if (unfinished > 0) throw new Refusal(409, 'already_generating', 'An episode is already being made.');
}

async function refuseIfUsedUp(tx: Transaction, userId: string, date: string, now: Date): Promise<void> {
  const plan = await planOf(tx, userId, now);
  const { count, per } = PLAN_LIMITS[plan].onDemand;
  const period = per === 'week' ? weekOf(date) : { first: date, last: date };
  if ((await countEpisodes(tx, userId, period, eq(episodes.trigger, 'listener'))) < count) return;
  throw plan === 'free'
    ? new Refusal(403, 'limit_episodes', `More than ${count} extra episodes a ${per} needs the paid plan.`)
    : new Refusal(429, 'daily_limit', `You have generated ${count} episodes today. You can make more tomorrow.`);
}
