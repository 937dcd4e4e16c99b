import type { CacheKey, DiskCache } from '../cache/index.ts';
import { type Claim, Turns } from './turns.ts';
import type { Utterance } from './types.ts';

/** A clip whose lock takes longer than this to get is being voiced by another worker. */
const LOCK_PATIENCE_MS = 150;

interface Order {
  cacheKey: CacheKey;
  utterance: Utterance;
}

interface Job {
  claim: Claim;
  callers: number;
  frames: Promise<Uint8Array>;
}

/** The clips that are yet to be voiced. All callers that want the same clip share one job. */
export class ClipQueue {
  readonly #jobs = new Map<string, Job>();
  readonly #cache: DiskCache;
  readonly #turns: Turns;
  readonly #say: (utterance: Utterance) => Promise<Uint8Array>;

  constructor(cache: DiskCache, atOnce: number, say: (utterance: Utterance) => Promise<Uint8Array>) {
    this.#cache = cache;
    this.#turns = new Turns(atOnce);
    this.#say = say;
  }

  async add(order: Order, dueAt: Date, signal?: AbortSignal): Promise<Uint8Array> {
    signal?.throwIfAborted();
    const key = JSON.stringify(order.cacheKey);
    const job = this.#jobs.get(key) ?? this.#start(key, order, dueAt);
    job.claim.dueAt = Math.min(job.claim.dueAt, dueAt.getTime());
    job.callers++;
    const aborted = Promise.withResolvers<never>();
    // A signal of its own, since one listener a line would pass the limit on the caller's.
    const own = signal && AbortSignal.any([signal]);
    const leave = () => aborted.reject(own?.reason);
    own?.addEventListener('abort', leave);
    try {
      return await Promise.race([job.frames, aborted.promise]);
    } finally {
      own?.removeEventListener('abort', leave);
      if (--job.callers === 0) {
        this.#jobs.delete(key);
        if (job.claim.withdrawable) this.#turns.withdraw(job.claim);
      }
    }
  }

  close(reason: Error): void {
    this.#turns.close(reason);
  }

  #start(key: string, order: Order, dueAt: Date): Job {
    const claim = { dueAt: dueAt.getTime(), size: order.utterance.spoken.length, withdrawable: true };
    const job = { claim, callers: 0, frames: this.#make(order, claim) };
    this.#jobs.set(key, job);
    return job;
  }

  /**
   * The cache's lock is taken only when a clip's turn has come, and a clip that another worker holds
   * gives its turn to the next. So workers with the same episode share its clips between them.
   */
  async #make({ cacheKey, utterance }: Order, claim: Claim): Promise<Uint8Array> {
    let turn = await this.#turns.take(claim);
    claim.withdrawable = false;
    const patience = setTimeout(() => turn.end(), LOCK_PATIENCE_MS);
    try {
      return await this.#cache.once(cacheKey, async () => {
        clearTimeout(patience);
        if (turn.isOver) turn = await this.#turns.take(claim);
        return this.#say(utterance).finally(() => turn.end());
      });
    } finally {
      clearTimeout(patience);
      turn.end();
    }
  }
}
