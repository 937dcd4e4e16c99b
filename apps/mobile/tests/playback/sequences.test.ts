import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { neighbourStory } from '../../src/episodes/outline.ts';
import { START_MS } from './fakeServer.ts';
import { LENGTHS, Phone, storyStarts, syncAll } from './phone.ts';
import { Witness } from './witness.ts';

const SEQUENCES = Number(process.env.SEQUENCES ?? 5000);
const LAUNCH_SEC = 0.15;
const EPISODES = ['monday', 'tuesday', 'brief'];
const SAMPLE = { url: 'sample/file', title: 'Sample', subtitle: '', artworkUrl: undefined, durationSec: 0 };

interface Scene {
  phone: Phone;
  witness: Witness;
  episodeId: string;
  /** From 0 to 1. */
  amount: number;
}

/** Does something that may take the player away, and allows the witness's slack only if it did. */
function disturb({ phone, witness }: Scene, disturbance: () => void) {
  const wasInUse = phone.player.isSounding || phone.time.nowMs - phone.player.silentSinceMs < 400;
  disturbance();
  if (wasInUse && !phone.player.isSounding) witness.cutOff();
}

async function comeToRest({ phone }: Pick<Scene, 'phone'>) {
  phone.engine.pause();
  await phone.wait(1);
  assert.equal(phone.player.isSounding, false, 'a pause must bring silence');
}

const ACTIONS = {
  play: ({ phone, episodeId }) => phone.engine.play(episodeId),
  remotePlay: ({ phone }) => phone.engine.play(),
  pause: ({ phone }) => phone.engine.pause(),
  close: ({ phone }) => phone.engine.close(),
  sample: ({ phone }) => phone.engine.playSample(SAMPLE),
  speed: ({ phone, amount }) => phone.engine.setRate(0.8 + 1.2 * amount),
  listen: ({ phone, amount }) => phone.wait(amount * 9),
  seek({ phone, witness, episodeId, amount }) {
    const target = phone.now.episodeId ?? episodeId;
    const sec = amount * (LENGTHS[target] ?? 0);
    phone.engine.seek(sec, target);
    witness.sought(target, sec);
  },
  unplug: ({ phone }) => phone.player.pauseBySystem(),
  async call({ phone, amount }) {
    const wasPaused = phone.now.status === 'paused' && phone.time.nowMs - phone.changedAtMs > 2000;
    phone.player.pauseBySystem();
    await phone.wait(amount / 3);
    phone.engine.interruptionBegan();
    await phone.wait(3);
    phone.engine.interruptionEnded(true);
    if (wasPaused) assert.equal(phone.now.status, 'paused', 'the end of a call must not start a paused episode');
  },
  async kill(scene) {
    disturb(scene, () => scene.phone.relaunch());
    await scene.phone.wait(LAUNCH_SEC);
  },
  loseTrack: (scene) => disturb(scene, scene.phone.player.loseTrack),
  // No program could notice a loss between its last look at the player and its play command.
  losePlace: (scene) => scene.phone.now.status === 'paused' && disturb(scene, scene.phone.player.losePlace),
  failLoads: ({ phone, amount }) => Object.assign(phone, { failsLoads: amount < 0.5 }),
  dropSeeks: ({ phone, amount }) => Object.assign(phone.player, { dropsSeeks: amount < 0.3 }),
  loseReplies: ({ phone, amount }) => Object.assign(phone, { losesReplies: amount < 0.5 }),
  offline(scene) {
    scene.phone.isOnline = scene.amount > 0.6;
    disturb(scene, () => scene.phone.player.checkSource());
  },
  regenerateFeed(scene) {
    scene.phone.server.feedToken++;
    disturb(scene, () => scene.phone.player.checkSource());
  },
  refuseFocus: ({ phone, amount }) => Object.assign(phone.player, { refusesFocus: amount < 0.3 }),
  slow: ({ phone, amount }) => Object.assign(phone, { latencyMs: amount < 0.5 ? amount * 8000 : 0 }),
  story({ phone, witness, episodeId, amount }) {
    const target = phone.now.episodeId ?? episodeId;
    const toSec = neighbourStory(storyStarts(target), phone.positionOf(target), amount < 0.5 ? -1 : 1);
    if (toSec === undefined) return;
    phone.engine.skip(toSec - phone.positionOf(target), target);
    witness.sought(target, toSec);
  },
  mark({ phone, witness, episodeId, amount }) {
    phone.engine.markPlayed(episodeId, amount < 0.5);
    witness.sought(episodeId, amount < 0.5 ? Number.POSITIVE_INFINITY : 0);
  },
  skipPastEndAndUndo({ phone, witness, episodeId }) {
    const target = phone.now.episodeId ?? episodeId;
    const before = phone.places.get(target);
    if (before?.positionSec === LENGTHS[target]) return;
    phone.engine.skip(5000, target);
    phone.engine.takeWayBack();
    witness.sought(target, before?.positionSec ?? 0);
    assert.equal(phone.places.get(target)?.completed, before?.completed ?? false);
  },
  playNext: ({ phone }) => Object.assign(phone, { playsNext: true }),
  async sleep({ phone, amount }) {
    if (amount > 0.7) return phone.engine.setSleepAt('end');
    phone.engine.setSleepAt(START_MS + phone.time.nowMs + phone.clockErrorMs + amount * 3000);
    const wasPlaying = phone.player.isSounding && phone.now.sampleUrl === null;
    await phone.wait(amount * 3 + 2);
    if (wasPlaying && !phone.now.sleepAt) assert.equal(phone.player.isSounding, false, 'the timer must bring silence');
  },
} satisfies Record<string, (scene: Scene) => unknown>;

type Name = keyof typeof ACTIONS;
const FREQUENT: Name[] = ['play', 'play', 'remotePlay', 'remotePlay', 'listen', 'listen', 'pause', 'seek'];

const step = fc.record({
  action: fc.constantFrom(...(Object.keys(ACTIONS) as Name[]), ...FREQUENT),
  episodeId: fc.constantFrom(...EPISODES),
  amount: fc.noBias(fc.integer({ min: 0, max: 100 })).map((percent) => percent / 100),
  /** Short gaps land the next action in the middle of a load, a seek or a late event. */
  gapMs: fc.constantFrom(0, 10, 60, 200, 700),
});

const sequence = fc.record({
  platform: fc.constantFrom('ios' as const, 'android' as const),
  seed: fc.nat(),
  clockErrorMs: fc.constantFrom(0, 86_400_000, -86_400_000),
  steps: fc.array(step, { minLength: 3, maxLength: 16, size: 'max' }),
});

test(`in ${SEQUENCES} random sequences, sound only ever starts where the listener left off`, async () => {
  let checkedStarts = 0;
  const property = fc.asyncProperty(sequence, async ({ platform, seed, clockErrorMs, steps }) => {
    const witness = new Witness();
    const phone = new Phone(platform, seed, witness);
    phone.clockErrorMs = clockErrorMs;
    for (const { action, gapMs, ...rest } of steps) {
      await ACTIONS[action]({ phone, witness, ...rest });
      await phone.time.pass(gapMs);
    }

    await comeToRest({ phone });
    phone.failsLoads = false;
    Object.assign(phone.player, { dropsSeeks: false, refusesFocus: false });
    await syncAll(phone);
    for (const episodeId of EPISODES) {
      witness.expectAt(episodeId, phone.positionOf(episodeId), 'the stored position is');
      assert.equal(phone.server.positionOf(episodeId), Math.floor(phone.positionOf(episodeId)), 'both sides agree');
    }

    const startsBefore = phone.starts.length;
    phone.engine.setSleepAt(null);
    phone.engine.play(phone.now.episodeId ?? 'monday');
    await phone.wait(1.5);
    assert.ok(phone.starts.length > startsBefore, 'after any history, play must bring sound');
    assert.deepEqual(witness.faults, []);
    checkedStarts += witness.checkedStarts;
  });
  await fc.assert(property, { numRuns: SEQUENCES, seed: 20270106 });
  assert.ok(checkedStarts > SEQUENCES, `only ${checkedStarts} starts were checked`);
});
