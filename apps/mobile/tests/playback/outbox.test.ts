import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Phone } from './phone.ts';

const DAY_MS = 86_400_000;
const elsewhere = (phone: Phone, positionSec: number) =>
  phone.server.save({ episodeId: 'monday', positionSec, completed: false });

async function seekOffline(phone: Phone, positionSec: number) {
  phone.isOnline = false;
  phone.engine.seek(positionSec, 'monday');
  await phone.wait(600);
}

async function reconnect(phone: Phone) {
  phone.isOnline = true;
  await phone.sync();
  return [phone.positionOf('monday'), phone.server.positionOf('monday')];
}

test('the server has 60 s from 08:00 and the phone 240 s from 08:10: after a restart both have 240 s', async () => {
  const phone = new Phone();
  elsewhere(phone, 60);
  await phone.wait(600);
  await seekOffline(phone, 240);
  phone.relaunch();
  assert.deepEqual(await reconnect(phone), [240, 240]);
});

test('while playing, the server hears of the position every five seconds', async () => {
  const phone = new Phone();
  phone.engine.play('monday');
  await phone.wait(62);
  assert.ok(phone.server.writes >= 11 && phone.server.writes <= 13, `${phone.server.writes} writes`);
});

test('a phone whose date is a day ahead cannot pin a stale position', async () => {
  const phone = new Phone();
  phone.clockErrorMs = DAY_MS;
  await seekOffline(phone, 240);
  elsewhere(phone, 500);
  assert.deepEqual(await reconnect(phone), [500, 500]);
});

for (const relaunches of [false, true]) {
  const when = relaunches ? 'across a restart' : 'while running';

  test(`a date set back ${when} does not make a stale position look new`, async () => {
    const phone = new Phone();
    await seekOffline(phone, 240);
    elsewhere(phone, 500);
    phone.clockErrorMs = -DAY_MS;
    if (relaunches) phone.relaunch();
    assert.deepEqual(await reconnect(phone), [500, 500]);
  });

  test(`a date that jumps either way ${when} does not lose the position to an older one`, async () => {
    for (const clockErrorMs of [DAY_MS, -DAY_MS]) {
      const phone = new Phone();
      elsewhere(phone, 60);
      await phone.sync();
      await seekOffline(phone, 240);
      phone.clockErrorMs = clockErrorMs;
      if (relaunches) phone.relaunch();
      assert.deepEqual(await reconnect(phone), [240, 240]);
    }
  });
}

test('a write whose answer was lost is not mistaken for another device', async () => {
  const phone = new Phone();
  phone.losesReplies = true;
  phone.engine.seek(100, 'monday');
  await phone.wait(1);
  phone.losesReplies = false;
  await seekOffline(phone, 240);
  phone.clockErrorMs = DAY_MS;
  assert.deepEqual(await reconnect(phone), [240, 240]);
});

test("a second device's position is taken while paused, and never while playing", async () => {
  const phone = new Phone();
  phone.engine.play('monday');
  await phone.wait(3);
  phone.engine.adopt(elsewhere(phone, 700));
  assert.ok(phone.positionOf('monday') < 4);
  phone.engine.pause();
  await phone.wait(2);
  phone.engine.adopt(elsewhere(phone, 800));
  phone.engine.play();
  await phone.wait(2);
  assert.deepEqual(phone.starts, [0, 800]);
});

test('an episode list that was slow to arrive does not undo a newer position', async () => {
  const phone = new Phone();
  const slow = elsewhere(phone, 60);
  await phone.wait(1);
  phone.engine.seek(240, 'monday');
  await phone.wait(1);
  phone.engine.adopt(slow);
  assert.equal(phone.positionOf('monday'), 240);
});
