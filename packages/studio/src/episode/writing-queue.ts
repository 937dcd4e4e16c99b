import type { Scope } from '../types.ts';
import { cacheKeyOf, type Order } from './scripts.ts';

/** A show that must be written within this long goes before those that are only being prepared. */
const SOON_MS = 30 * 60_000;

/** One listener's wish for a story. */
export interface Want {
  order: Order;
  listener: Scope;
  /** Its place in that listener's show. */
  rank: number;
  until: Date;
}

interface Job {
  wants: Map<Scope, Want>;
  done: PromiseWithResolvers<void>;
  stop: AbortController;
}

/**
 * The stories that wait for the language model, which writes one at a time: those needed soon before the rest,
 * then the one with the most listeners, then the one nearest the top of a show.
 */
export class WritingQueue {
  readonly #waiting = new Map<string, Job>();
  readonly #write: (order: Order, stop: AbortSignal) => Promise<void>;
  #current?: Job;

  /** `write` must not reject. */
  constructor(write: (order: Order, stop: AbortSignal) => Promise<void>) {
    this.#write = write;
  }

  /** Resolves when the story has had its turn, or nobody wants it any more. */
  add(want: Want): Promise<void> {
    const key = JSON.stringify(cacheKeyOf(want.order.item, want.order.part));
    const job = this.#waiting.get(key) ?? {
      wants: new Map(),
      done: Promise.withResolvers(),
      stop: new AbortController(),
    };
    job.wants.set(want.listener, want);
    this.#waiting.set(key, job);
    // Later, so that the rest of this show's stories are there to choose from.
    setImmediate(() => this.#work());
    return job.done.promise;
  }

  /** Resolves once nothing more will be written from the scope's text, or for its listener. All scopes, without one. */
  async forget(scope?: Scope): Promise<void> {
    const isGone = ({ order, listener }: Want) =>
      scope === undefined || listener === scope || order.item.scope === scope;
    this.#drop(isGone);
    const current = this.#current;
    if (!current?.wants.values().every(isGone)) return;
    current.stop.abort();
    await current.done.promise;
  }

  async #work(): Promise<void> {
    while (!this.#current) {
      const job = this.#takeNext();
      if (!job) return;
      this.#current = job;
      const wants = [...job.wants.values()];
      const order = {
        ...(wants[0] as Want).order,
        depth: Math.max(...wants.map(({ order }) => order.depth)),
        wantsRemark: wants.some(({ order }) => order.wantsRemark),
      };
      const timer = setTimeout(
        () => job.stop.abort(),
        Math.min(SOON_MS, Math.max(...wants.map(({ until }) => until.getTime())) - Date.now()),
      );
      await this.#write(order, job.stop.signal);
      clearTimeout(timer);
      this.#current = undefined;
      job.done.resolve();
    }
  }

  #takeNext(): Job | undefined {
    const now = Date.now();
    this.#drop(({ until }) => until.getTime() <= now);
    const [next] = [...this.#waiting]
      .map(([key, job]) => {
        const wants = [...job.wants.values()];
        const isSoon = wants.some(({ until }) => until.getTime() - now < SOON_MS);
        return { key, job, isSoon, rank: Math.min(...wants.map(({ rank }) => rank)) };
      })
      .sort((a, b) => Number(b.isSoon) - Number(a.isSoon) || b.job.wants.size - a.job.wants.size || a.rank - b.rank);
    if (next) this.#waiting.delete(next.key);
    return next?.job;
  }

  #drop(isGone: (want: Want) => boolean): void {
    for (const [key, job] of this.#waiting) {
      for (const want of job.wants.values()) if (isGone(want)) job.wants.delete(want.listener);
      if (job.wants.size > 0) continue;
      this.#waiting.delete(key);
      job.done.resolve();
    }
  }
}
