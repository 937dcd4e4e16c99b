import { stat } from 'node:fs/promises';
import { ifMissing } from '@daybrief/studio/system';
import { and, eq, gt, inArray, isNotNull, type SQL } from 'drizzle-orm';
import { lockListener } from '../accounts/lock.ts';
import { listenerScope } from '../accounts/scopes.ts';
import { voicingMs } from '../capacity/pace.ts';
import { before, DAY } from '../clock.ts';
import type { Context } from '../context.ts';
import { audioFileOf, audioPath, storeAudio } from '../episodes/audio-files.ts';
import { episodes, scripts } from '../episodes/tables.ts';
import { type EpisodeRow, queueAgain } from '../scheduling/episode-jobs.ts';
import { onDemandDueAt } from '../scheduling/timetable.ts';
import type { Claim } from './claim.ts';
import { Fault } from './faults.ts';
import { republish } from './outcome.ts';
import { inStages } from './stages.ts';

/** Older episodes wait for a Retry, or a disk that failed to mount would have every library voiced again. */
export const REMADE_UNASKED_MS = 2 * DAY;
const PAGE_SIZE = 500;

type Stored = Pick<EpisodeRow, 'id' | 'userId' | 'status' | 'audioFile' | 'audioBytes'>;

/**
 * Says whether an episode's file is whole, and makes its status agree. One that has lost its audio is queued
 * to be voiced again, or fails if it is old. One whose file has come back is ready again.
 */
export async function checkAudio(context: Context, { id, userId, status, audioFile, audioBytes }: Stored) {
  if (!audioFile) return false;
  const isWhole = (await stat(audioPath(context.config, audioFile)).catch(ifMissing))?.size === audioBytes;
  if (status !== (isWhole ? 'failed' : 'ready')) return isWhole;

  await context.db.transaction(async (tx) => {
    await lockListener(tx, userId);
    const changes = isWhole
      ? ({ status: 'ready', failureReason: null } as const)
      : ({ status: 'failed', failureReason: 'Its audio is missing from the server.' } as const);
    const isUnchanged = and(eq(episodes.id, id), eq(episodes.status, status), eq(episodes.audioFile, audioFile));
    const [episode] = await tx.update(episodes).set(changes).where(isUnchanged).returning();
    if (!episode || isWhole) return;
    context.log.error({ episodeId: id }, "an episode's audio is missing or damaged");
    if (episode.scheduledFor > before(context.clock.now(), REMADE_UNASKED_MS)) await queueAgain(context, tx, episode);
  });
  return isWhole;
}

/** Checks the file of every episode that has had one, or of those that match `only`. */
export async function checkStoredAudio(context: Context, only?: SQL): Promise<void> {
  const { id, userId, status, audioFile, audioBytes } = episodes;
  let page: Stored[] = [];
  do {
    const lastId = page.at(-1)?.id;
    page = await context.db
      .select({ id, userId, status, audioFile, audioBytes })
      .from(episodes)
      .where(and(isNotNull(audioFile), inArray(status, ['ready', 'failed']), only, lastId ? gt(id, lastId) : undefined))
      .orderBy(id)
      .limit(PAGE_SIZE);
    for (const episode of page) await checkAudio(context, episode);
  } while (page.length === PAGE_SIZE);
}

/** Voices the stored transcript again. The episode stays the same one, and uses nothing up. */
export async function remakeAudio(context: Context, { episode }: Claim, signal: AbortSignal): Promise<void> {
  const { config, db, clock, log, studio } = context;
  const [script] = await db.select().from(scripts).where(eq(scripts.episodeId, episode.id));
  if (!script) throw new Fault('Its audio and its transcript are missing from the server.', { passing: false });
  const { showNotes, chapters, lines } = script;
  const request = {
    showNotes,
    chapters,
    lines,
    title: episode.title,
    date: episode.localDate,
    dueAt: onDemandDueAt(clock.now()),
    scope: listenerScope(episode.userId),
  };
  const expected = { writingMs: 0, voicingMs: voicingMs(config, episode.durationSec / 60) };
  const audio = await inStages(db, { episode, expected, signal }, (options) => studio.remake(request, options));
  await storeAudio(config, audioFileOf(episode), audio);
  await republish(context, episode, audio.length);
  log.info({ episodeId: episode.id }, 'audio made again');
}
