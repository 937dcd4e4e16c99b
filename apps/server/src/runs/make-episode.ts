import type { EpisodeRequest, Recording } from '@daybrief/studio';
import { voicingMs } from '../capacity/pace.ts';
import { ON_DEMAND_WRITING_MS } from '../capacity/writing-time.ts';
import { after } from '../clock.ts';
import { audioFileOf, storeAudio } from '../episodes/audio-files.ts';
import { type EpisodeRow, isOnDemand } from '../scheduling/episode-jobs.ts';
import { firstShowBegan } from '../scheduling/newcomers.ts';
import { onDemandDueAt } from '../scheduling/timetable.ts';
import type { FollowedFeed } from '../sources/feed-loader.ts';
import type { Claim } from './claim.ts';
import { Fault, feedsFault } from './faults.ts';
import { publish } from './outcome.ts';
import { requestFor } from './request.ts';
import { inStages } from './stages.ts';
import { getsNewsletters } from './waiting-items.ts';
import type { Worker } from './worker.ts';

interface Work {
  claim: Claim;
  followed: FollowedFeed[];
  signal: AbortSignal;
}

/** From refreshed feeds to a ready episode. */
export async function makeEpisode(context: Worker, { claim, followed, signal }: Work): Promise<void> {
  const { config, db, clock, log } = context;
  const { episode, settings } = claim;
  const airsAt = isOnDemand(episode) ? clock.now() : episode.scheduledFor;
  const request = await requestFor(context, settings, followed, airsAt);

  // For a listener with newsletters and no feeds, a day without mail is a quiet day.
  if (followed.length + request.items.length === 0 && !(await getsNewsletters(db, episode.userId, clock.now()))) {
    throw new Fault('You have no sources switched on. Add one in Sources.', { passing: false });
  }
  // When every feed fails, only the listener's own articles and mail can carry the episode.
  const fault = feedsFault(followed, clock.now(), settings.timeZone);
  if (fault && request.items.every((item) => item.kind === 'feed')) throw fault;
  const { episode: made, audio } = await record(context, episode, request, signal);
  if (fault && made.quietDay) throw fault;

  await storeAudio(config, audioFileOf(episode), audio);
  await publish(context, claim, { made, audioBytes: audio.length, followed, offered: request.items });
  const lateSec = Math.round((clock.now().getTime() - episode.scheduledFor.getTime()) / 1000);
  log.info({ episodeId: episode.id, trigger: episode.trigger, lateSec, attempt: episode.attempt }, 'episode ready');
}

async function record(
  context: Worker,
  episode: EpisodeRow,
  request: EpisodeRequest,
  signal: AbortSignal,
): Promise<Recording> {
  const dueAt = isOnDemand(episode) ? onDemandDueAt(request.airsAt) : request.airsAt;
  using writing = await context.writingTime.forRun(await writingWanted(context, episode));
  const writeUntil = writing.until;
  const hasModel = writeUntil && context.config.writerModel !== 'none';
  const writingMs = hasModel ? writeUntil.getTime() - context.clock.now().getTime() : 0;
  const expected = { writingMs, voicingMs: voicingMs(context.config, request.minutes) };
  return await inStages(context.db, { episode, expected, signal }, (options) =>
    context.studio.record({ ...request, dueAt, writeUntil }, options),
  );
}

/** A listener who waits does so once: the limit counts from their request, and a second attempt gets no more. */
async function writingWanted(context: Worker, episode: EpisodeRow): Promise<Date> {
  if (!isOnDemand(episode)) return episode.scheduledFor;
  const askedAt = (episode.faults === 0 && episode.freshAfter) || episode.createdAt;
  return after((await firstShowBegan(context, episode.userId)) ?? askedAt, ON_DEMAND_WRITING_MS);
}
