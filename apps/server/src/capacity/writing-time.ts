import { LRUCache } from 'lru-cache';
import { HOUR, MINUTE } from '../clock.ts';
import type { Context } from '../context.ts';
import { voicingMs } from './pace.ts';
import { type PendingShow, voicedShare, workload } from './workload.ts';

/** How long the language model may keep a listener waiting. With the voicing, that is about five minutes. */
export const ON_DEMAND_WRITING_MS = 4 * MINUTE;
/** For fetching, fitting and one fault. */
const MARGIN_MS = 5 * MINUTE;
/** For a machine that is slower, or busier, than the one that was measured. */
const SLOWNESS = 1.5;
/** So few shows are counted in full, however much a crowd shares. */
const SHARE_NOTHING = 8;
/** Of a show that was voiced ahead, what may be new by the time of its run. */
const NEW_SINCE_PREPARED = 0.5;
/** A reckoning is used again for this long for each show in it, since a large one takes long to make. */
const KEPT_MS_A_SHOW = 10;

/** The last moment at which the cores can all go to the voices and every show still be on time. */
export function lastMomentToWrite(shows: PendingShow[], msAMinute: number, voiced: number): number {
  let workMs = 0;
  let moment = Number.POSITIVE_INFINITY;
  for (const [place, { dueAt, minutes, isPrepared }] of shows.entries()) {
    const share = (place < SHARE_NOTHING ? 1 : voiced) * (isPrepared ? NEW_SINCE_PREPARED : 1);
    workMs += minutes * share * msAMinute * SLOWNESS;
    moment = Math.min(moment, dueAt.getTime() - MARGIN_MS - workMs);
  }
  return moment;
}

/** Decides how long the language model may write, so that its work never makes a delivery late. */
export class WritingTime {
  readonly #context: Context;
  readonly #kept = new LRUCache<string, number>({ max: 2 });
  #waitingRuns = 0;

  constructor(context: Context) {
    this.#context = context;
  }

  /** `wanted`, or sooner if the voices need the time. Nothing if they need all of it. */
  async until(wanted: Date): Promise<Date | undefined> {
    const until = new Date(Math.min(wanted.getTime(), await this.#lastMoment()));
    return until > this.#context.clock.now() ? until : undefined;
  }

  /**
   * The same for a run, which holds its place while the model writes. Two places are kept from that,
   * so that neither a sudden delivery nor a Generate finds them all taken.
   */
  async forRun(wanted: Date): Promise<{ until?: Date } & Disposable> {
    const until = await this.until(wanted);
    const places = Math.max(1, this.#context.config.runsAtOnce - 2);
    if (!until || this.#waitingRuns >= places) return { [Symbol.dispose]() {} };
    this.#waitingRuns++;
    return { until, [Symbol.dispose]: () => void this.#waitingRuns-- };
  }

  async #lastMoment(): Promise<number> {
    const kept = this.#kept.get('moment');
    if (kept !== undefined) return kept;
    const { db, clock, config, queue } = this.#context;
    const shows = await workload(db, clock.now());
    const isCrowd = shows.length > SHARE_NOTHING;
    const msAMinute = voicingMs(config, 1) / Math.max(1, await queue.workerCount());
    const moment = lastMomentToWrite(shows, msAMinute, isCrowd ? await this.#voicedShare() : 1);
    if (isCrowd) this.#kept.set('moment', moment, { ttl: shows.length * KEPT_MS_A_SHOW });
    return moment;
  }

  async #voicedShare(): Promise<number> {
    const share = this.#kept.get('share') ?? (await voicedShare(this.#context.db, this.#context.clock.now()));
    this.#kept.set('share', share, { ttl: HOUR, noUpdateTTL: true });
    return share;
  }
}
