import assert from 'node:assert/strict';
import { test } from 'node:test';
import { millisecondsInDay } from 'date-fns/constants';
import { ANSWER_WAIT_MS } from '../../src/playback/engine/engine.ts';
import { PLACE_UPGRADES, placeSchema } from '../../src/playback/engine/place.ts';
import { Phone, syncAll } from './phone.ts';

async function listen(device: Phone, seconds: number) {
  device.engine.play('monday');
  await device.wait(seconds);
  device.engine.pause();
  await device.wait(1);
}

/** Both have seen 4:09, and the phone is paused there. */
async function bothAtFourNine() {
  const phone = new Phone();
  const tablet = phone.another('android');
  await listen(phone, 2);
  phone.engine.seek(249);
  await syncAll(phone, tablet);
  phone.starts.length = 0;
  return { phone, tablet };
}

/** The tablet has gone on to 7:10, and the phone has not heard. */
async function stalePhone() {
  const { phone, tablet } = await bothAtFourNine();
  await listen(tablet, 181.7);
  assert.equal(phone.server.positionOf('monday'), 430);
  return { phone, tablet };
}

async function expectEverywhere(devices: Phone[], positionSec: number, completed = false, withinSec = 0) {
  await syncAll(...devices);
  for (const spot of [devices[0]?.server.states.get('monday'), ...devices.map(({ places }) => places.get('monday'))]) {
    const offSec = Math.floor(spot?.positionSec ?? -1) - positionSec;
    assert.ok(offSec >= 0 && offSec <= withinSec, `${spot?.positionSec} is not ${positionSec}`);
    assert.equal(spot?.completed, completed);
  }
}

for (const relaunches of [false, true]) {
  test(`Play on a stale phone starts where the tablet stopped${relaunches ? ', after a relaunch' : ''}`, async () => {
    const { phone } = await stalePhone();
    if (relaunches) phone.relaunch();
    phone.engine.play();
    await phone.wait(2);
    assert.deepEqual([phone.starts, phone.now.wayBack], [[430], null]);
  });
}

test('a slow server holds sound up for only a moment; its later place is then taken, with a way back', async () => {
  const { phone, tablet } = await stalePhone();
  phone.latencyMs = 4000;
  phone.engine.play();
  await phone.wait(ANSWER_WAIT_MS / 1000 + 0.3);
  assert.deepEqual(phone.starts, [249]);
  await phone.wait(9);
  assert.deepEqual(phone.starts, [249, 430]);
  assert.ok(phone.server.positionOf('monday') >= 430);

  const backSec = phone.now.wayBack?.positionSec ?? 0;
  assert.ok(backSec > 249 && backSec < 258);
  phone.engine.pause();
  phone.engine.takeWayBack();
  await phone.wait(20);
  await expectEverywhere([phone, tablet], Math.floor(backSec));
});

test('a skip on a stale phone is a step from the wrong place, and loses nothing', async () => {
  const { phone, tablet } = await stalePhone();
  phone.engine.skip(-15);
  await expectEverywhere([phone, tablet], 430);
  assert.equal(phone.now.wayBack?.positionSec, 234);
});

test('a seek on a stale phone wins, online or not, whatever its date', async () => {
  for (const clockErrorMs of [0, millisecondsInDay, -millisecondsInDay]) {
    for (const isOnline of [true, false]) {
      const { phone, tablet } = await stalePhone();
      Object.assign(phone, { isOnline, clockErrorMs });
      phone.engine.seek(60);
      await phone.wait(600);
      await expectEverywhere([phone, tablet], 60);
    }
  }
});

test('a seek that waited offline does not undo what was heard after it, also if the date jumps', async () => {
  for (const clockErrorMs of [0, millisecondsInDay, -millisecondsInDay]) {
    const { phone, tablet } = await bothAtFourNine();
    phone.isOnline = false;
    phone.engine.seek(60);
    await listen(tablet, 181.7);
    phone.clockErrorMs = clockErrorMs;
    phone.relaunch();
    await expectEverywhere([phone, tablet], 430);
  }
});

test("a moment's play on a stale phone does not undo the tablet's rewind, but minutes of it are kept", async () => {
  for (const [seconds, expectedSec] of [
    [3, 60],
    [300, 548],
  ] as const) {
    const { phone, tablet } = await bothAtFourNine();
    tablet.engine.seek(60, 'monday');
    phone.isOnline = false;
    await listen(phone, seconds);
    await expectEverywhere([phone, tablet], expectedSec, false, 1);
  }
});

test('1.5 seconds of offline play do not un-finish a played episode', async () => {
  const { phone, tablet } = await bothAtFourNine();
  await listen(tablet, 960);
  phone.isOnline = false;
  await listen(phone, 2);
  await expectEverywhere([phone, tablet], 1200, true);
});

test('the server has 60 s from 08:00 and the phone 240 s from 08:10: after a restart both have 240 s', async () => {
  const phone = new Phone();
  const tablet = phone.another();
  await listen(tablet, 61);
  phone.isOnline = false;
  await listen(phone, 240.8);
  phone.relaunch();
  await expectEverywhere([phone, tablet], 240);
});

test('a write whose answer was lost is not mistaken for another device', async () => {
  const { phone } = await bothAtFourNine();
  phone.losesReplies = true;
  phone.engine.skip(30);
  await phone.wait(1);
  phone.isOnline = false;
  phone.engine.skip(-100);
  await expectEverywhere([phone], 179);
});

test('an episode list that was slow to arrive does not undo a newer position', async () => {
  const { phone } = await bothAtFourNine();
  const slow = phone.server.states.get('monday');
  phone.engine.seek(30);
  await phone.wait(1);
  if (slow) phone.engine.adopt(slow);
  await expectEverywhere([phone], 30);
});

test('while playing, the server hears of the position every five seconds', async () => {
  const phone = new Phone();
  phone.engine.play('monday');
  await phone.wait(62);
  assert.ok(phone.server.writes >= 11 && phone.server.writes <= 13, `${phone.server.writes} writes`);
});

test('positions stored by the first release carry over, sent or not', async () => {
  const stamp = { wallMs: 1, steadyMs: 1, launch: '0.x' };
  const cases = [
    { stored: { positionSec: 249.5, unsent: null }, hasSeenLatest: true, expectedSec: 249 },
    { stored: { positionSec: 100.5, unsent: null }, hasSeenLatest: false, expectedSec: 249 },
    { stored: { positionSec: 30.5, unsent: stamp }, hasSeenLatest: true, expectedSec: 30 },
    { stored: { positionSec: 100.5, unsent: stamp }, hasSeenLatest: false, expectedSec: 249 },
    { stored: { positionSec: 600.5, unsent: stamp }, hasSeenLatest: false, expectedSec: 600 },
  ];
  for (const { stored, hasSeenLatest, expectedSec } of cases) {
    const { phone } = await bothAtFourNine();
    const serverAt = (hasSeenLatest && phone.server.states.get('monday')?.updatedAt) || '2027-01-05T08:00:00.000Z';
    const old = { completed: false, unanswered: [], serverAt, ...stored };
    phone.places.set('monday', placeSchema.parse(PLACE_UPGRADES[0]?.(old)));
    phone.relaunch();
    await expectEverywhere([phone], expectedSec);
  }
});
