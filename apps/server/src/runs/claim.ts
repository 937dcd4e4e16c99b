import { randomUUID } from 'node:crypto';
import { and, eq, inArray, isNull, ne } from 'drizzle-orm';
import { lockListener } from '../accounts/lock.ts';
import { planOf } from '../billing/plan.ts';
import type { Context } from '../context.ts';
import type { Transaction } from '../database/database.ts';
import { episodes } from '../episodes/tables.ts';
import { clampToFreePlan } from '../lapsing/lapse.ts';
import { type EpisodeRow, jobFor, RUNNING, UNFINISHED } from '../scheduling/episode-jobs.ts';
import { isPremium } from '../shows/cast.ts';
import { type EpisodeSettings, settingsFor } from './episode-settings.ts';

const WAIT_FOR_OTHER_RUN_SEC = 2;

/** The right to make an episode. It ends when another worker takes the episode, or the account is deleted. */
export interface Claim {
  episode: EpisodeRow;
  settings: EpisodeSettings;
}

export class ClaimLost extends Error {}

/** Takes the episode for this worker, away from any other. Nothing if the job has nothing to do now. */
export function claimEpisode(context: Context, jobId: string): Promise<Claim | undefined> {
  return context.db.transaction(async (tx) => {
    const isWaiting = and(eq(episodes.jobId, jobId), inArray(episodes.status, UNFINISHED));
    const [owner] = await tx.select({ userId: episodes.userId }).from(episodes).where(isWaiting);
    if (!owner) return undefined;
    const { userId } = owner;
    await lockListener(tx, userId);
    const [found] = await tx.select().from(episodes).where(isWaiting).for('update');
    if (!found || (await yieldToOtherRun(context, tx, found))) return undefined;

    const plan = await planOf(tx, userId, context.clock.now());
    if (plan === 'free') await clampToFreePlan(context, tx, userId);
    // A premium episode that was interrupted gives its credit back before the credits are counted.
    if (found.voiceTier === 'premium') await tx.update(episodes).set({ voiceTier: 'default' }).where(isWaiting);
    const settings = await settingsFor(tx, userId, plan, found.localDate, found.piece !== null);
    if (!settings) throw new Error('An episode was queued for a listener without a show.');

    const tier = isPremium(settings.cast) ? 'premium' : 'default';
    const changes = {
      status: 'fetching',
      // One that was ready before keeps the voices that it had.
      voiceTier: found.readyAt ? found.voiceTier : tier,
      progress: null,
      attempt: found.attempt + 1,
      // An episode that is still running was left by a worker that died.
      deaths: found.deaths + (found.status === 'queued' ? 0 : 1),
    } as const;
    await tx.update(episodes).set(changes).where(isWaiting);
    return { episode: { ...found, ...changes }, settings };
  });
}

/** Matches the episode for as long as the claim on it stands. */
export const isClaimed = ({ id, attempt }: EpisodeRow) =>
  and(eq(episodes.id, id), eq(episodes.attempt, attempt), inArray(episodes.status, RUNNING));

/** Two runs at once would tell a listener the same stories, so the later one goes back to the queue. A reading tells none. */
async function yieldToOtherRun(context: Context, tx: Transaction, episode: EpisodeRow): Promise<boolean> {
  if (episode.piece) return false;
  const isOtherRun = and(
    isNull(episodes.piece),
    eq(episodes.userId, episode.userId),
    ne(episodes.id, episode.id),
    inArray(episodes.status, RUNNING),
  );
  if ((await tx.$count(episodes, isOtherRun)) === 0) return false;
  const jobId = randomUUID();
  await tx.update(episodes).set({ jobId }).where(eq(episodes.id, episode.id));
  await context.queue.add(tx, 'run', [{ ...jobFor({ ...episode, jobId }), startAfter: WAIT_FOR_OTHER_RUN_SEC }]);
  return true;
}
