import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { START_MS } from './fakeServer.ts';
import { Phone } from './phone.ts';

const near = (actual: number | undefined, expected: number, within = 0.01) =>
  assert.ok(Math.abs((actual ?? Number.NaN) - expected) <= within, `${actual} is not ${expected}`);

for (const platform of ['ios', 'android'] as const) {
  async function pausedAt(positionSec: number, episodeId = 'monday') {
    const phone = new Phone(platform);
    phone.engine.play(episodeId);
    await phone.wait(2);
    phone.engine.pause();
    phone.engine.seek(positionSec);
    await phone.wait(1);
    phone.starts.length = 0;
    phone.stored.length = 0;
    return phone;
  }

  async function playingFrom(positionSec: number, episodeId?: string) {
    const phone = await pausedAt(positionSec, episodeId);
    phone.engine.play();
    await phone.wait(3.4);
    return phone;
  }

  async function resume(phone: Phone) {
    phone.engine.play();
    await phone.wait(2);
    return phone.starts.at(-1);
  }

  describe(`resuming on ${platform}`, () => {
    test('paused at 2:10, a player that lost its track plays from 2:10 on remote play and never saves zero', async () => {
      const phone = await pausedAt(130);
      phone.player.loseTrack();
      await resume(phone);
      assert.deepEqual(phone.starts, [130]);
      assert.ok(phone.stored.every((positionSec) => positionSec >= 130));
    });

    test('it seeks before it sounds, and a seek that never lands makes no sound and saves nothing', async () => {
      const phone = await pausedAt(130);
      phone.relaunch();
      phone.player.dropsSeeks = true;
      phone.engine.play();
      await phone.wait(60);
      assert.deepEqual([phone.now.status, phone.starts, phone.positionOf('monday')], ['failed', [], 130]);
    });

    test('a failed load keeps the position, and the next play goes on from it', async () => {
      const phone = await pausedAt(130);
      phone.failsLoads = true;
      phone.player.loseTrack();
      await resume(phone);
      assert.equal(phone.now.status, 'failed');
      phone.failsLoads = false;
      assert.equal(await resume(phone), 130);
    });

    test('a scrub while paused outlives a kill that comes at once', async () => {
      const phone = await pausedAt(130);
      phone.engine.seek(400);
      phone.relaunch();
      assert.equal(await resume(phone), 400);
    });

    test('a relaunch shows the last episode paused and makes no sound', async () => {
      const phone = await playingFrom(130);
      phone.relaunch();
      await phone.wait(5);
      assert.deepEqual([phone.now.episodeId, phone.now.status, phone.player.isSounding], ['monday', 'paused', false]);
    });

    test('switching episodes keeps the last fraction of a second', async () => {
      const phone = await playingFrom(130);
      const reading = phone.player.read();
      phone.engine.play('tuesday');
      await phone.wait(2);
      near(phone.positionOf('monday'), (await reading).positionSec);
    });

    test('unplugged headphones save the exact position, on the server too', async () => {
      const phone = await playingFrom(130);
      phone.player.pauseBySystem();
      const reading = phone.player.read();
      await phone.wait(1);
      near(phone.positionOf('monday'), (await reading).positionSec);
      assert.deepEqual([phone.now.status, phone.server.positionOf('monday')], ['paused', 133]);
    });

    test('zero and the first seconds are positions like any other', async () => {
      for (const positionSec of [0, 3]) {
        const phone = await pausedAt(130);
        phone.engine.seek(positionSec);
        phone.relaunch();
        assert.equal(await resume(phone), positionSec);
      }
    });

    test('the last minute is not played until it ends; then it starts from zero and saves again', async () => {
      const phone = await playingFrom(1170);
      assert.equal(phone.places.get('monday')?.completed, false);
      await phone.wait(30);
      assert.deepEqual([phone.now.status, phone.server.states.get('monday')?.completed], ['paused', true]);
      assert.equal(await resume(phone), 0);
      assert.ok(phone.positionOf('monday') > 0);
    });

    test('after the end, Back 15 goes 15 seconds back from it, and neither that nor a seek clears Played', async () => {
      const phone = await playingFrom(1199);
      phone.engine.skip(-15);
      assert.equal(await resume(phone), 1185);
      phone.engine.seek(60);
      await phone.wait(7);
      assert.equal(phone.server.states.get('monday')?.completed, true);
    });

    test('stopping 4 seconds short is played, and keeps its place', async () => {
      const phone = await playingFrom(1193);
      phone.engine.pause();
      await phone.wait(1);
      assert.partialDeepStrictEqual(phone.server.states.get('monday'), { positionSec: 1196, completed: true });
    });

    test('a skip past the end can be undone', async () => {
      const phone = await playingFrom(1172);
      phone.engine.skip(30);
      await phone.wait(1);
      assert.deepEqual([phone.now.status, phone.server.states.get('monday')?.completed], ['paused', true]);
      phone.engine.takeWayBack();
      await phone.wait(2);
      near(phone.starts[1], 1175, 1);
      assert.deepEqual([phone.now.status, phone.server.states.get('monday')?.completed], ['playing', false]);
    });

    test('the next unplayed episode follows at its own place, but not after a sleep timer set to the end', async () => {
      for (const sleepAt of [null, 'end'] as const) {
        const phone = await playingFrom(1190);
        phone.playsNext = true;
        phone.engine.seek(40, 'tuesday');
        phone.engine.setSleepAt(sleepAt);
        await phone.wait(12);
        assert.deepEqual([phone.starts, phone.now.sleepAt], [sleepAt ? [1190] : [1190, 40], null]);
      }
    });

    test('the sleep timer pauses and saves; one that ran out during a pause does not stop the next play', async () => {
      const phone = await playingFrom(130);
      phone.engine.setSleepAt(START_MS + phone.time.nowMs + 60_000);
      await phone.wait(90);
      assert.equal(phone.player.isSounding, false);
      near(phone.server.positionOf('monday'), 193.5, 1.5);
      phone.engine.setSleepAt(START_MS + phone.time.nowMs + 1000);
      await phone.wait(5);
      await resume(phone);
      assert.equal(phone.player.isSounding, true);
    });

    test('a relaunch does not bring back a finished episode', async () => {
      const phone = await playingFrom(1199);
      phone.relaunch();
      assert.equal(phone.now.episodeId, null);
    });

    test('skips add up, stop at the start, and finish the episode past the end', async () => {
      const phone = await pausedAt(130);
      for (const bySec of [30, 30, -15]) phone.engine.skip(bySec);
      assert.equal(phone.positionOf('monday'), 175);
      phone.engine.skip(-500);
      assert.equal(phone.positionOf('monday'), 0);
      phone.engine.skip(1200);
      assert.equal(phone.places.get('monday')?.completed, true);
    });

    test('the speed holds across episodes and changes while playing', async () => {
      const phone = await playingFrom(130);
      phone.engine.setRate(1.5);
      await phone.wait(0.5);
      assert.equal(phone.player.rate, 1.5);
      phone.player.rate = 1;
      phone.engine.play('tuesday');
      await phone.wait(1);
      assert.equal(phone.player.rate, 1.5);
    });

    test('the end of a call resumes what the call stopped, however late the word of it came', async () => {
      const phone = await playingFrom(130);
      phone.player.pauseBySystem();
      await phone.wait(0.8);
      phone.engine.interruptionBegan();
      await phone.wait(60);
      phone.engine.interruptionEnded(true);
      await phone.wait(1);
      near(phone.starts[1], 133.3, 0.2);
    });

    test('the end of a call does not start an episode that the listener paused, before or during it', async () => {
      for (const phone of [await pausedAt(130), await playingFrom(130)]) {
        phone.engine.interruptionBegan();
        if (phone.starts.length) phone.engine.pause();
        phone.engine.interruptionEnded(true);
        await phone.wait(2);
        assert.equal(phone.player.isSounding, false);
      }
    });

    test('a stream goes on from its place when the private feed is regenerated under it', async () => {
      const phone = await playingFrom(130, 'tuesday');
      phone.server.feedToken++;
      phone.player.checkSource();
      await phone.wait(2);
      assert.equal(phone.now.status, 'playing');
      near(phone.starts[1], 133, 1.5);
    });

    test('a voice sample borrows the player and leaves the episode paused at its place', async () => {
      const phone = await pausedAt(130);
      phone.engine.playSample({ url: 'sample/file', title: '', subtitle: '', artworkUrl: undefined, durationSec: 0 });
      await phone.wait(8);
      assert.partialDeepStrictEqual(phone.now, { episodeId: 'monday', sampleUrl: null, status: 'paused' });
      assert.equal(await resume(phone), 130);
    });

    test('after sign-out it is silent and stores nothing more', async () => {
      const phone = await playingFrom(130);
      phone.engine.seek(200);
      phone.engine.shutDown();
      phone.places.clear();
      await phone.wait(10);
      assert.deepEqual([phone.player.isSounding, phone.places.size], [false, 0]);
    });
  });
}

test('when Android refuses the audio focus, it shows paused and keeps the place, and the next play works', async () => {
  const phone = new Phone('android');
  phone.engine.seek(130, 'monday');
  phone.player.refusesFocus = true;
  phone.engine.play('monday');
  await phone.wait(2);
  assert.deepEqual([phone.now.status, phone.starts], ['paused', []]);
  phone.player.refusesFocus = false;
  phone.engine.play();
  await phone.wait(2);
  assert.deepEqual(phone.starts, [130]);
});
