import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Scope } from '@daybrief/studio';
import { and, eq, inArray } from 'drizzle-orm';
import { lockListener } from '../accounts/lock.ts';
import { feedScope, listenerScope } from '../accounts/scopes.ts';
import { users } from '../accounts/tables.ts';
import type { Context } from '../context.ts';
import type { Transaction } from '../database/database.ts';
import { episodes } from '../episodes/tables.ts';
import { UNFINISHED } from '../scheduling/episode-jobs.ts';
import type { FollowedFeed } from '../sources/feed-loader.ts';
import { feeds, sources } from '../sources/tables.ts';

/** By then any run that was under way has noticed the deletion, or its worker has died. */
const SECOND_PASS_SEC = 600;

/** Deletes the account with all its rows, jobs and files. Once the rows are gone, no crash can save the files. */
export async function eraseListener(context: Context, userId: string): Promise<void> {
  const scopes = await context.db.transaction(async (tx) => {
    await lockListener(tx, userId);
    const unfinished = await tx
      .select({ jobId: episodes.jobId })
      .from(episodes)
      .where(and(eq(episodes.userId, userId), inArray(episodes.status, UNFINISHED)));
    // A worker stops its run when its next heartbeat finds the job gone.
    await context.queue.remove(
      tx,
      'run',
      unfinished.flatMap(({ jobId }) => jobId ?? []),
    );
    const followed = await tx.delete(sources).where(eq(sources.userId, userId)).returning({ feedId: sources.feedId });
    await tx.delete(users).where(eq(users.id, userId));

    const scopes = [listenerScope(userId)];
    for (const feedId of followed.map((source) => source.feedId).sort()) scopes.push(...(await dropFeed(tx, feedId)));
    await queueForgetting(context, tx, scopes);
    return scopes;
  });
  await forget(context, scopes).catch((err) => context.log.error({ err }, 'a job will finish deleting an account'));
}

/** Follows the deletion of a source. A pasted feed goes with its last listener, and so does all that was made from it. */
export async function releaseFeed(context: Context, tx: Transaction, feedId: string): Promise<void> {
  const scopes = await dropFeed(tx, feedId);
  if (scopes.length > 0) await queueForgetting(context, tx, scopes);
}

export async function forget(context: Context, scopes: Scope[]): Promise<void> {
  for (const scope of scopes) {
    await rm(join(context.config.mediaDir, scope), { recursive: true, force: true, maxRetries: 3 });
    await context.studio.forget(scope);
  }
}

/** After work in the studio: deletes what it wrote for a listener or a pasted feed that was deleted meanwhile. */
export async function forgetDeparted(context: Context, userId: string, followed: FollowedFeed[]): Promise<void> {
  const { db } = context;
  const privateFeedIds = followed.filter(({ feed }) => feed.isPrivate).map(({ feed }) => feed.id);
  const scopes = (await db.$count(users, eq(users.id, userId))) === 0 ? [listenerScope(userId)] : [];
  if (privateFeedIds.length > 0) {
    const remaining = await db.select({ id: feeds.id }).from(feeds).where(inArray(feeds.id, privateFeedIds));
    const departed = privateFeedIds.filter((id) => !remaining.some((feed) => feed.id === id));
    scopes.push(...departed.map((id) => feedScope({ id, isPrivate: true })));
  }
  await forget(context, scopes);
}

/** The scope to forget, if the feed was private and nobody follows it any more. */
async function dropFeed(tx: Transaction, feedId: string): Promise<Scope[]> {
  const isTheFeed = and(eq(feeds.id, feedId), eq(feeds.isPrivate, true));
  const [feed] = await tx.select().from(feeds).where(isTheFeed).for('update');
  if (!feed || (await tx.$count(sources, eq(sources.feedId, feedId))) > 0) return [];
  await tx.delete(feeds).where(isTheFeed);
  return [feedScope(feed)];
}

function queueForgetting(context: Context, tx: Transaction, scopes: Scope[]): Promise<void> {
  return context.queue.add(tx, 'forget', [{ data: { scopes } }, { data: { scopes }, startAfter: SECOND_PASS_SEC }]);
}
