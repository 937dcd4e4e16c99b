import { performance } from 'node:perf_hooks';

const CHECK_MS = 100;
/** A thread that is never free must still give up on a site at last. */
const LONGEST_FACTOR = 12;

/**
 * Aborts after `ms` of waiting. Time that this thread spends on other work, such as parsing other
 * documents, is not the site's fault and does not count.
 */
export function waitingDeadline(ms: number): { signal: AbortSignal } & Disposable {
  const controller = new AbortController();
  const start = performance.eventLoopUtilization();
  const timer = setInterval(() => {
    const { idle, active } = performance.eventLoopUtilization(start);
    if (idle >= ms || idle + active >= ms * LONGEST_FACTOR) controller.abort();
  }, CHECK_MS);
  return { signal: controller.signal, [Symbol.dispose]: () => clearInterval(timer) };
}
