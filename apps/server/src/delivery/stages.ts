import type { Progress } from '@daybrief/studio';
import type { Database } from '../database/database.ts';
import { episodes } from '../episodes/tables.ts';
import { ClaimLost, isClaimed } from './claim.ts';
import { type EpisodeRow, RUNNING } from './episode-jobs.ts';

/** Writes a run's stage as the studio reports it: in order, and never backwards when a show is fitted again. */
export function trackStages(db: Database, episode: EpisodeRow) {
  const lost = new AbortController();
  let reached = 0;
  let writing = Promise.resolve();

  async function write(status: Progress['stage']): Promise<void> {
    const changed = await db.update(episodes).set({ status }).where(isClaimed(episode)).returning({ id: episodes.id });
    if (changed.length === 0) throw new ClaimLost();
  }

  return {
    /** Aborted when a write fails, or finds that the episode is no longer this worker's. */
    signal: lost.signal,
    onProgress({ stage }: Progress): void {
      if (RUNNING.indexOf(stage) <= reached) return;
      reached = RUNNING.indexOf(stage);
      writing = writing.then(() => write(stage)).catch((error) => lost.abort(error));
    },
    written: () => writing,
  };
}
