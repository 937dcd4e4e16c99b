import type { EpisodeOptions, Progress } from '@daybrief/studio';
import { MINUTE } from '../clock.ts';
import type { Database } from '../database/database.ts';
import { episodes } from '../episodes/tables.ts';
import { type EpisodeRow, RUNNING } from '../scheduling/episode-jobs.ts';
import { ClaimLost, isClaimed } from './claim.ts';
import { Fault } from './faults.ts';
import { type Expectation, TimeLeft } from './time-left.ts';

const REPORT_MS = 3000;
/** Work that reports nothing for this long is waiting for something that will not come. */
const SILENCE_MS = 20 * MINUTE;

/**
 * Does a run's work in the studio, and writes its stage and progress as they are reported: in order, and never
 * backwards. The work is aborted when a write fails or finds that the episode is no longer this worker's.
 */
export async function inStages<Result>(
  db: Database,
  { episode, expected, signal }: { episode: EpisodeRow; expected: Expectation; signal: AbortSignal },
  work: (options: Required<EpisodeOptions>) => Promise<Result>,
): Promise<Result> {
  const start = performance.now();
  const elapsedMs = () => performance.now() - start;
  const timeLeft = new TimeLeft(expected);
  const lost = new AbortController();
  let status: Progress['stage'] = 'fetching';
  let writing = Promise.resolve();

  function write(): void {
    const changes = { status, progress: timeLeft.at(elapsedMs()) };
    writing = writing
      .then(async () => {
        const changed = await db.update(episodes).set(changes).where(isClaimed(episode)).returning({ id: episodes.id });
        if (changed.length === 0) throw new ClaimLost();
      })
      .catch((error) => lost.abort(error));
  }

  const reports = setInterval(write, REPORT_MS);
  const silence = setTimeout(() => lost.abort(new Fault('It took too long to make.', { passing: true })), SILENCE_MS);
  function onProgress(progress: Progress): void {
    silence.refresh();
    timeLeft.report(progress, elapsedMs());
    if (RUNNING.indexOf(progress.stage) <= RUNNING.indexOf(status)) return;
    status = progress.stage;
    write();
  }

  try {
    return await work({ onProgress, signal: AbortSignal.any([signal, lost.signal]) });
  } finally {
    clearInterval(reports);
    clearTimeout(silence);
    await writing;
  }
}
