import { revokeToken } from '../accounts/apple/grants.ts';
import type { Context } from '../context.ts';
import { forget } from '../erasing/erase.ts';
import { sweep } from '../housekeeping/sweep.ts';
import { tidy } from '../housekeeping/tidy.ts';
import { prepareFirstShow } from '../preparing/first-show.ts';
import { prepareEpisode, queuePreparations } from '../preparing/prepare.ts';
import { runEpisode } from '../runs/run-episode.ts';
import { asWorker } from '../runs/worker.ts';
import { SCHEDULED_PRIORITY } from '../scheduling/episode-jobs.ts';
import { startDueRuns } from '../scheduling/scheduler.ts';

const NEWCOMERS_AT_ONCE = 2;

/** One turn of the scheduler. */
export async function tick(context: Context): Promise<void> {
  await startDueRuns(context);
  await queuePreparations(context);
}

/** Makes this process a worker. */
export async function startJobs(context: Context): Promise<void> {
  const { queue, config } = context;
  const worker = asWorker(context);
  const runs = new Set<Promise<void>>();

  for (let place = 0; place < config.runsAtOnce; place++) {
    // One place is kept for scheduled runs, so that they never all wait behind listeners who tapped Generate.
    const only = place === 1 ? { minPriority: SCHEDULED_PRIORITY } : {};
    await queue.work(
      'run',
      (job) => {
        const run = runEpisode(worker, job).finally(() => runs.delete(run));
        runs.add(run);
        return run;
      },
      only,
    );
  }
  await queue.work('prepare', async (job) => {
    while (job.data.step !== 'write' && runs.size > 0) await Promise.allSettled(runs);
    await prepareEpisode(worker, job);
  });
  for (let place = 0; place < NEWCOMERS_AT_ONCE; place++)
    await queue.work('first', (job) => prepareFirstShow(worker, job));
  await queue.work('tick', () => tick(context));
  await queue.work('forget', ({ data }) => forget(context, data.scopes));
  await queue.work('revoke', ({ data }) => revokeToken(context, data));
  await queue.work('tidy', () => tidy(context));
  await queue.work('sweep', () => sweep(context));

  // Off the hour and the half hour, when most runs start.
  await queue.repeat('tidy', '17 * * * *');
  await queue.repeat('sweep', '47 1 * * *');
  await queue.repeat('tick', '* * * * *');
  await queue.add(context.db, 'tick', [{ data: {} }]);
}
