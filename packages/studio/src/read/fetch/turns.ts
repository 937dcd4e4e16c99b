import { addAbortListener } from 'node:events';
import pLimit, { type LimitFunction } from 'p-limit';

const REQUESTS_PER_HOST = 6;

/** Runs a few tasks a host at once. A caller that gives up while waiting is answered at once. */
export function createHostTurns() {
  const hosts = new Map<string, { limit: LimitFunction; tasks: number }>();

  return async function inTurn<T>(host: string, signal: AbortSignal | undefined, task: () => Promise<T>): Promise<T> {
    const queue = hosts.get(host) ?? { limit: pLimit(REQUESTS_PER_HOST), tasks: 0 };
    hosts.set(host, queue);
    queue.tasks += 1;

    const abandoned = Promise.withResolvers<never>();
    const listener = signal && addAbortListener(signal, () => abandoned.reject(signal.reason));
    try {
      return await Promise.race([queue.limit(task), abandoned.promise]);
    } finally {
      listener?.[Symbol.dispose]();
      queue.tasks -= 1;
      if (queue.tasks === 0) hosts.delete(host);
    }
  };
}
