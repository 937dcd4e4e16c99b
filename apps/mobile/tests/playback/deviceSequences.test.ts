import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { neighbourStory } from '../../src/episodes/outline.ts';
import { LENGTHS, Phone, storyStarts, syncAll } from './phone.ts';
import { Progress } from './progress.ts';

const SEQUENCES = Number(process.env.SEQUENCES ?? 5000) / 5;
const EPISODE = 'monday';
const END_SEC = LENGTHS[EPISODE] ?? 0;

const SLOWEST_SEC = 4;
const PICKS = ['seek', 'mark', 'wayBack'];

interface Scene {
  device: Phone;
  devices: Phone[];
  progress: Progress;
  /** From 0 to 1. */
  amount: number;
}

const isWellConnected = (device: Phone) => device.isOnline && !device.losesReplies && device.latencyMs === 0;

function step({ device, progress }: Scene, toSec: number) {
  const fromSec = device.positionOf(EPISODE);
  device.engine.skip(toSec - fromSec, EPISODE);
  progress.stepped(device, fromSec, Math.min(END_SEC, Math.max(0, toSec)));
}

async function listen({ device, progress }: Scene, seconds: number) {
  if (device.positionOf(EPISODE) >= END_SEC) progress.stepped(device, END_SEC, 0);
  device.stretches.length = 0;
  device.engine.play(EPISODE);
  await device.wait(seconds);
  device.engine.pause();
  await device.wait(0.5);
  for (const { fromSec, toSec } of device.stretches) {
    progress.heard(device, fromSec, toSec);
    if (toSec >= END_SEC) progress.marked(true);
  }
}

const ACTIONS = {
  tap: (scene) => listen(scene, 1 + scene.amount * 3),
  listen: (scene) => listen(scene, 5 + scene.amount * 45),
  async seek({ device, devices, progress, amount }) {
    const sec = Math.floor(amount * (END_SEC - 5));
    const othersHaveTold = devices.every((other) => other === device || !other.places.get(EPISODE)?.unsent);
    device.engine.seek(sec, EPISODE);
    progress.picked(device, sec);
    if (!othersHaveTold || !devices.every(isWellConnected)) return;
    await device.wait(1.5);
    assert.equal(device.server.positionOf(EPISODE), sec, 'a deliberate seek wins');
  },
  skip: (scene) => step(scene, scene.device.positionOf(EPISODE) + (scene.amount < 0.5 ? -15 : 30)),
  story(scene) {
    const toSec = neighbourStory(storyStarts(EPISODE), scene.device.positionOf(EPISODE), scene.amount < 0.5 ? -1 : 1);
    if (toSec !== undefined) step(scene, toSec);
  },
  mark({ device, progress, amount }) {
    const isPlayed = amount < 0.6;
    device.engine.markPlayed(EPISODE, isPlayed);
    // Either way, there is no place left that the listener wants kept.
    progress.picked(device, isPlayed ? END_SEC : 0);
    progress.picked(device, 0);
    progress.marked(isPlayed);
  },
  wayBack({ device, progress }) {
    const { wayBack } = device.now;
    if (!wayBack) return;
    device.engine.takeWayBack();
    device.engine.pause();
    progress.picked(device, wayBack.positionSec);
    if (!wayBack.completed) progress.marked(false);
  },
  relaunch: ({ device }) => device.relaunch(),
  refresh: ({ device }) => device.sync(),
  offline: ({ device, amount }) => Object.assign(device, { isOnline: amount > 0.6 }),
  loseReplies: ({ device, amount }) => Object.assign(device, { losesReplies: amount < 0.5 }),
  slow: ({ device, amount }) => Object.assign(device, { latencyMs: amount < 0.5 ? amount * 2000 * SLOWEST_SEC : 0 }),
} satisfies Record<string, (scene: Scene) => unknown>;

const sequence = fc.record({
  seed: fc.nat(),
  clockErrorMs: fc.constantFrom(0, 86_400_000, -86_400_000),
  steps: fc.array(
    fc.record({
      action: fc.constantFrom(...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[]), 'tap', 'listen', 'offline'),
      onTablet: fc.boolean(),
      amount: fc.noBias(fc.integer({ min: 0, max: 100 })).map((percent) => percent / 100),
      gapSec: fc.constantFrom(1, 3, 60),
    }),
    { minLength: 3, maxLength: 12, size: 'max' },
  ),
});

test(`in ${SEQUENCES} random sequences on two devices, no progress is lost`, async () => {
  const property = fc.asyncProperty(sequence, async ({ seed, clockErrorMs, steps }) => {
    const phone = new Phone('ios', seed);
    const tablet = Object.assign(phone.another('android'), { clockErrorMs });
    const devices = [phone, tablet];
    const progress = new Progress();
    for (const { action, onTablet, amount, gapSec } of steps) {
      await ACTIONS[action]({ device: onTablet ? tablet : phone, devices, progress, amount });
      // A pick is dated to within a request's time, and wins a tie. Nobody changes devices faster than that.
      await phone.wait(PICKS.includes(action) ? Math.max(gapSec, SLOWEST_SEC + 1) : gapSec);
    }

    await syncAll(...devices);
    const standing = phone.server.states.get(EPISODE) ?? { positionSec: 0, completed: false };
    assert.equal(progress.faultIn(standing), undefined);
    for (const device of devices) {
      assert.equal(Math.floor(device.positionOf(EPISODE)), standing.positionSec, 'every device agrees');
      assert.equal(device.places.get(EPISODE)?.completed ?? false, standing.completed, 'every device agrees');
    }
  });
  await fc.assert(property, { numRuns: SEQUENCES, seed: 20270106 });
});
