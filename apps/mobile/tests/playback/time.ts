import { setImmediate } from 'node:timers/promises';

/** Simulated time, with seeded delays. */
export class Time {
  nowMs = 0;
  private timers: { atMs: number; run(): void }[] = [];
  private seed: number;

  constructor(seed: number) {
    this.seed = seed;
  }

  /** A delay of up to `maxMs`. */
  upTo(maxMs: number): number {
    this.seed = (Math.imul(this.seed, 1664525) + 1013904223) >>> 0;
    return Math.floor((this.seed / 2 ** 32) * maxMs);
  }

  after(ms: number, run: () => void) {
    const atMs = this.nowMs + ms;
    this.timers.splice(this.timers.findLastIndex((timer) => timer.atMs <= atMs) + 1, 0, { atMs, run });
  }

  sleep = (ms: number) => new Promise<void>((resolve) => this.after(ms, resolve));

  async pass(ms: number) {
    const untilMs = this.nowMs + ms;
    await setImmediate();
    for (let next = this.timers[0]; next && next.atMs <= untilMs; next = this.timers[0]) {
      this.timers.shift();
      this.nowMs = next.atMs;
      next.run();
      await setImmediate();
    }
    this.nowMs = untilMs;
  }
}
