import type { RunProgress } from '@daybrief/contract';
import type { Progress } from '@daybrief/studio';

/** Clips that come this soon were in the cache, and say nothing of the voices' pace. */
const CACHED_WITHIN_MS = 1000;
/** The first guess at the pace weighs as much as this share of the show, voiced. */
const WEIGHT_OF_GUESS = 0.03;

export interface Expectation {
  /** The longest that the language model may write. */
  writingMs: number;
  voicingMs: number;
}

/** A run's progress: first as expected, then more and more by the pace that it shows. Times count from its start. */
export class TimeLeft {
  readonly #expected: Expectation;
  #written = 0;
  #voicing?: { sinceMs: number; cached: number; done: number };
  #share = 0;

  constructor(expected: Expectation) {
    this.#expected = expected;
  }

  report({ stage, done, total }: Progress, atMs: number): void {
    const share = total > 0 ? done / total : 0;
    if (stage === 'scripting') this.#written = share;
    if (stage !== 'rendering') return;
    this.#voicing ??= { sinceMs: atMs, cached: 0, done: 0 };
    // A show that is fitted again reports from further back.
    this.#voicing.done = Math.max(this.#voicing.done, share);
    if (atMs - this.#voicing.sinceMs < CACHED_WITHIN_MS) this.#voicing.cached = this.#voicing.done;
  }

  at(atMs: number): RunProgress {
    const leftMs = Math.max(this.#leftMs(atMs), 1000);
    this.#share = Math.max(this.#share, Math.floor((100 * atMs) / (atMs + leftMs)) / 100);
    return { share: this.#share, secondsLeft: Math.ceil(leftMs / 1000) };
  }

  #leftMs(atMs: number): number {
    const { writingMs, voicingMs } = this.#expected;
    if (!this.#voicing) {
      const byPace = this.#written > 0 ? atMs / this.#written - atMs : writingMs;
      return Math.max(0, Math.min(writingMs - atMs, byPace)) + voicingMs;
    }
    const { sinceMs, cached, done } = this.#voicing;
    return ((1 - done) * (voicingMs * WEIGHT_OF_GUESS + atMs - sinceMs)) / (WEIGHT_OF_GUESS + done - cached);
  }
}
