import type { Episode, Item } from '@daybrief/studio';
import { eq } from 'drizzle-orm';
import { lockListener } from '../accounts/lock.ts';
import { users } from '../accounts/tables.ts';
import type { Context } from '../context.ts';
import type { Transaction } from '../database/database.ts';
import { audioFileOf } from '../episodes/audio-files.ts';
import { episodes, scripts } from '../episodes/tables.ts';
import { addNotice } from '../notices/notices.ts';
import type { EpisodeRow } from '../scheduling/episode-jobs.ts';
import { timetables } from '../scheduling/tables.ts';
import type { FollowedFeed } from '../sources/feed-loader.ts';
import { sources } from '../sources/tables.ts';
import { type Claim, ClaimLost, isClaimed } from './claim.ts';
import type { Fault } from './faults.ts';
import { settleItems } from './waiting-items.ts';

interface Result {
  made: Episode;
  audioBytes: number;
  followed: FollowedFeed[];
  offered: Item[];
}

/** Puts the episode in the library. All that an episode uses up is used up in this one transaction. */
export function publish(context: Context, { episode, settings }: Claim, result: Result): Promise<void> {
  const { id: episodeId, userId } = episode;
  const { made, audioBytes, followed, offered } = result;
  const { title, showNotes, chapters, lines, told, writer, replacedLines } = made;
  return context.db.transaction(async (tx) => {
    const now = context.clock.now();
    const listener = await changeClaimed(tx, episode, {
      status: 'ready',
      title,
      durationSec: Math.round(made.durationSec),
      audioFile: audioFileOf(episode),
      audioBytes,
      readyAt: now,
    });
    await tx
      .insert(scripts)
      .values({ episodeId, ...storable({ showNotes, chapters, lines, told }), writer, replacedLines });
    await settleItems(tx, episodeId, offered, made, now);
    for (const { source, feed } of followed) {
      if (feed.revision === source.offeredRevision) continue;
      await tx.update(sources).set({ offeredRevision: feed.revision }).where(eq(sources.id, source.id));
    }
    if (settings.cast.format === 'guest') {
      await tx.update(timetables).set({ lastGuest: settings.cast.partner }).where(eq(timetables.userId, userId));
    }
    if (!listener.firstEpisodeAt) await tx.update(users).set({ firstEpisodeAt: now }).where(eq(users.id, userId));
    await addNotice(tx, {
      userId,
      kind: 'episode_ready',
      message: `${episode.title} is ready.`,
      episodeId,
      createdAt: now,
    });
  });
}

/** Puts an episode back in the library, with the audio that was made again. */
export function republish(context: Context, episode: EpisodeRow, audioBytes: number): Promise<unknown> {
  const changes = { status: 'ready', audioFile: audioFileOf(episode), audioBytes } as const;
  return context.db.transaction((tx) => changeClaimed(tx, episode, changes));
}

export function fail(context: Context, episode: EpisodeRow, { message: reason, retryAt }: Fault): Promise<void> {
  return context.db.transaction(async (tx) => {
    await changeClaimed(tx, episode, { status: 'failed', failureReason: reason, retryAt, voiceTier: 'default' });
    await addNotice(tx, {
      userId: episode.userId,
      kind: 'episode_failed',
      message: `${episode.title} could not be made. ${reason}`,
      episodeId: episode.id,
      createdAt: context.clock.now(),
    });
  });
}

/** The episode waits for its job to come round again. */
export function putBack(context: Context, episode: EpisodeRow, changes: Partial<EpisodeRow>): Promise<unknown> {
  return context.db.transaction((tx) =>
    changeClaimed(tx, episode, { ...changes, status: 'queued', voiceTier: 'default' }),
  );
}

async function changeClaimed(tx: Transaction, episode: EpisodeRow, changes: Partial<EpisodeRow>) {
  const listener = await lockListener(tx, episode.userId);
  const changed = await tx
    .update(episodes)
    .set({ ...changes, progress: null })
    .where(isClaimed(episode))
    .returning({ id: episodes.id });
  if (!listener || changed.length === 0) throw new ClaimLost();
  return listener;
}

/** PostgreSQL's JSON refuses half of a surrogate pair, which is what cutting a text through an emoji leaves. */
function storable<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value, (_key, part) => (typeof part === 'string' ? part.toWellFormed() : part)));
}
