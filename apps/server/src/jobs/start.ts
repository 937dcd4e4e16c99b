import type { Context } from '../context.ts';
import { forget } from '../delivery/erase.ts';
import { startDueRuns } from '../delivery/scheduler.ts';

/** Makes this process a worker. */
export async function startJobs(context: Context): Promise<void> {
  const { queue } = context;
  await queue.work('tick', () => startDueRuns(context));
  await queue.work('forget', ({ data }) => forget(context, data.scopes));
  await queue.repeat('tick', '* * * * *');
}
