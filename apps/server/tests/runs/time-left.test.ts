import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TimeLeft } from '../../src/runs/time-left.ts';

test('the time left is soon right on a machine three times slower or faster than expected, with half the show cached', () => {
  for (const totalSec of [20, 180]) {
    const timeLeft = new TimeLeft({ writingMs: 0, voicingMs: 120_000 });
    let lastShare = 0;
    for (let step = 0; step < 50; step++) {
      const atSec = (totalSec * step) / 50;
      timeLeft.report({ stage: 'rendering', done: 50 + step, total: 100 }, atSec * 1000);
      const { share, secondsLeft } = timeLeft.at(atSec * 1000);
      assert.ok(share >= lastShare && share < 1);
      if (step >= 25) assert.ok(Math.abs(secondsLeft - (totalSec - atSec)) <= 10, `${secondsLeft} s at ${atSec} s`);
      lastShare = share;
    }
  }
});

test('while the model writes, the time left is its limit and the voicing, or less if it is ahead', () => {
  const timeLeft = new TimeLeft({ writingMs: 240_000, voicingMs: 60_000 });
  assert.equal(timeLeft.at(0).secondsLeft, 300);
  timeLeft.report({ stage: 'scripting', done: 1, total: 10 }, 60_000);
  assert.equal(timeLeft.at(60_000).secondsLeft, 240);
  timeLeft.report({ stage: 'scripting', done: 9, total: 10 }, 90_000);
  assert.equal(timeLeft.at(90_000).secondsLeft, 70);
});
