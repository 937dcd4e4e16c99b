import type { Clock } from '../../src/clock.ts';

export interface TestClock extends Clock {
  set(at: Date | string): void;
  advance(ms: number): void;
}

/** A clock that stands still until it is moved. */
export function testClock(start: Date | string = new Date()): TestClock {
  let nowMs = new Date(start).getTime();
  return {
    now: () => new Date(nowMs),
    set(at) {
      nowMs = new Date(at).getTime();
    },
    advance(ms) {
      nowMs += ms;
    },
  };
}
