import { and, eq, gt } from 'drizzle-orm';
import { after, before, laterOf, WEEK } from '../clock.ts';
import type { Context } from '../context.ts';
import { episodes } from '../episodes/tables.ts';
import { TryLater } from '../jobs/queue.ts';
import { inboundEmails } from '../mail/tables.ts';
import { audioFileOf, discardAttempts, storeAudio } from './audio.ts';
import { requestFor } from './brief.ts';
import { type Claim, ClaimLost, claimEpisode } from './claim.ts';
import { type EpisodeRow, isOnDemand } from './episode-jobs.ts';
import { forgetDeparted } from './erase.ts';
import { Fault, faultOf, feedsFault } from './faults.ts';
import type { FollowedFeed, Newsroom } from './newsroom.ts';
import { fail, publish, putBack } from './outcome.ts';
import { trackStages } from './stages.ts';
import { LATE_LIMIT_MS, LEAD_MS } from './timetable.ts';

/** A passing fault is retried until the episode is due, and at least this often. */
const PATIENCE = 3;
/** An episode whose worker has died this often may be what kills it. */
const MAX_DEATHS = 5;

interface RunJob {
  id: string;
  data: { episodeId: string };
  signal: AbortSignal;
}

/** One attempt at an episode. It is safe to repeat, and to run beside an attempt that was thought dead. */
export async function runEpisode(context: Context, newsroom: Newsroom, job: RunJob): Promise<void> {
  const claim = await claimEpisode(context, job.id, job.data.episodeId);
  if (!claim) return;
  const { episode } = claim;
  context.log.debug({ episodeId: episode.id, attempt: episode.attempt }, 'run started');
  let followed: FollowedFeed[] = [];
  try {
    await discardAttempts(context.config, { ...episode, attempt: episode.attempt - 1 }, null);
    refuseIfHopeless(episode, context.clock.now());
    const freshAfter = laterOf(episode.freshAfter ?? episode.createdAt, before(context.clock.now(), 2 * LEAD_MS));
    followed = await newsroom.refresh(episode.userId, freshAfter);
    await makeEpisode(context, newsroom, claim, followed, job.signal);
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

async function makeEpisode(
  context: Context,
  newsroom: Newsroom,
  claim: Claim,
  followed: FollowedFeed[],
  signal: AbortSignal,
) {
  const { episode, brief } = claim;
  const now = context.clock.now();
  const hurry = isOnDemand(episode);
  const request = await requestFor(context, newsroom, brief, followed, hurry ? now : episode.scheduledFor);

  const fault = feedsFault(followed);
  const hasOwnItems = request.items.some((item) => item.kind !== 'feed');
  if (fault && !hasOwnItems && !(followed.length === 0 && (await getsNewsletters(context, episode.userId))))
    throw fault;

  const stages = trackStages(context.db, episode);
  // Every scheduled run that has begun is due within the lead, so those keep the voices first.
  const dueAt = hurry ? after(now, LEAD_MS) : episode.scheduledFor;
  const { episode: made, audio } = await context.studio
    .record(
      { ...request, dueAt, hurry },
      { onProgress: stages.onProgress, signal: AbortSignal.any([signal, stages.signal]) },
    )
    .finally(stages.written);
  // Without one working feed, and with nothing of the listener's own told, "a quiet day" would not be true.
  if (fault && followed.length > 0 && made.quietDay) throw fault;

  await storeAudio(context.config, audioFileOf(episode), audio);
  await publish(context, claim, { made, audioBytes: audio.length, followed, offered: request.items });
  const lateSec = Math.round((context.clock.now().getTime() - episode.scheduledFor.getTime()) / 1000);
  context.log.info(
    { episodeId: episode.id, trigger: episode.trigger, lateSec, attempt: episode.attempt },
    'episode ready',
  );
}

/** For a listener with newsletters and no feeds, a day without mail is a quiet day. */
async function getsNewsletters({ db, clock }: Context, userId: string): Promise<boolean> {
  const isRecentNewsletter = and(
    eq(inboundEmails.userId, userId),
    eq(inboundEmails.isVerification, false),
    gt(inboundEmails.receivedAt, before(clock.now(), 4 * WEEK)),
  );
  return (await db.$count(inboundEmails, isRecentNewsletter)) > 0;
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
  const isRetried = fault.passing && (hasTime || episode.faults < PATIENCE);
  if (isRetried) await putBack(context, episode, { faults: episode.faults + 1, freshAfter: now });
  else await fail(context, episode, fault.message);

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
