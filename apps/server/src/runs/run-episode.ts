import { eq } from 'drizzle-orm';
import { isShortOfRoom } from '../capacity/disk-room.ts';
import { after, before, laterOf } from '../clock.ts';
import type { Context } from '../context.ts';
import { discardAttempts } from '../episodes/audio-files.ts';
import { episodes } from '../episodes/tables.ts';
import { forgetDeparted } from '../erasing/erase.ts';
import { TryLater } from '../queue/queue.ts';
import { type EpisodeRow, isOnDemand } from '../scheduling/episode-jobs.ts';
import { LATE_LIMIT_MS, LEAD_MS } from '../scheduling/timetable.ts';
import type { FollowedFeed } from '../sources/feed-loader.ts';
import { ClaimLost, claimEpisode } from './claim.ts';
import { diskFull, Fault, faultOf } from './faults.ts';
import { remakeAudio } from './lost-audio.ts';
import { makeEpisode } from './make-episode.ts';
import { makeReading } from './make-reading.ts';
import { fail, putBack } from './outcome.ts';
import type { Worker } from './worker.ts';

/** A passing fault is retried until the episode is due, and at least this often. */
const PATIENCE = 3;
/** Those tries are over within seconds, so they cannot outlast a longer Retry-After. */
const SHORT_WAIT_MS = 5000;
/** An episode whose worker has died this often may be what kills it. */
const MAX_DEATHS = 5;

interface RunJob {
  id: string;
  signal: AbortSignal;
}

/** One attempt at an episode. It is safe to repeat, and to run beside an attempt that was thought dead. */
export async function runEpisode(context: Worker, job: RunJob): Promise<void> {
  const claim = await claimEpisode(context, job.id);
  if (!claim) return;
  const { episode } = claim;
  context.log.debug({ episodeId: episode.id, attempt: episode.attempt }, 'run started');
  let followed: FollowedFeed[] = [];
  try {
    await discardAttempts(context.config, { ...episode, attempt: episode.attempt - 1 }, episode.audioFile);
    refuseIfHopeless(episode, context.clock.now());
    if (await isShortOfRoom(context)) throw diskFull();
    if (episode.readyAt) return await remakeAudio(context, claim, job.signal);
    if (episode.piece) return await makeReading(context, claim, episode.piece, job.signal);
    const freshAfter = laterOf(episode.freshAfter ?? episode.createdAt, before(context.clock.now(), 2 * LEAD_MS));
    followed = await context.feedLoader.refresh(episode.userId, freshAfter);
    await makeEpisode(context, { claim, followed, signal: job.signal });
  } catch (error) {
    await recover(context, episode, error, job.signal).catch((unrecovered) => {
      if (!(unrecovered instanceof ClaimLost)) throw unrecovered;
      context.log.info({ episodeId: episode.id }, 'run abandoned');
    });
  } finally {
    await tidyUp(context, episode, followed);
  }
}

function refuseIfHopeless(episode: EpisodeRow, now: Date): void {
  if (!isOnDemand(episode) && now >= after(episode.scheduledFor, LATE_LIMIT_MS)) {
    throw new Fault('The server was down when it was due.', { passing: false });
  }
  if (episode.deaths >= MAX_DEATHS) {
    throw new Fault('The server stopped each time it tried to make it.', { passing: false });
  }
}

/** Fails the episode, or puts it back and throws so that its job comes round again. */
async function recover(context: Context, episode: EpisodeRow, error: unknown, signal: AbortSignal): Promise<void> {
  const now = context.clock.now();
  if (signal.aborted) {
    await putBack(context, episode, { freshAfter: now });
    throw new TryLater();
  }
  const fault = faultOf(error);
  const hasTime = !isOnDemand(episode) && now < episode.scheduledFor;
  const isLongWait = fault.retryAt !== undefined && fault.retryAt > after(now, SHORT_WAIT_MS);
  const isRetried = fault.passing && (hasTime || (episode.faults < PATIENCE && !isLongWait));
  if (isRetried) await putBack(context, episode, { faults: episode.faults + 1, freshAfter: now });
  else await fail(context, episode, fault);

  // A fault's own words may name a listener's source, so they stay out of the log.
  const cause = error instanceof Fault ? {} : { err: error };
  context.log.warn({ episodeId: episode.id, ...cause }, isRetried ? 'episode will be tried again' : 'episode failed');
  if (isRetried) throw new TryLater();
}

/** Asks the database which file to keep, since a commit can succeed although its reply is lost. */
async function tidyUp(context: Context, episode: EpisodeRow, followed: FollowedFeed[]): Promise<void> {
  const [stored] = await context.db
    .select({ file: episodes.audioFile })
    .from(episodes)
    .where(eq(episodes.id, episode.id));
  await discardAttempts(context.config, episode, stored?.file ?? null);
  await forgetDeparted(context, episode.userId, followed);
}
