import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '../../../src/clock.ts';
import { seedEpisode, type TestClock, type TestServer } from '../../support/index.ts';

const at = (time: string) => `2027-03-02T${time}:00.000Z`;

export function playback({ context, signIn }: TestServer, clock: TestClock): void {
  async function listen() {
    const { api, id } = await signIn();
    const episodeId = await seedEpisode(context, id, { durationSec: 1 });
    return {
      /** The position that stands afterwards. */
      save: async (positionSec: number, updatedAt?: string, sentAt?: string) =>
        (await api.savePlayback({ body: { episodeId, positionSec, completed: false, updatedAt, sentAt } })).positionSec,
      stored: async () => (await api.listEpisodes())[0]?.playback,
    };
  }

  test('a phone that listened later while offline wins when it reconnects', async () => {
    const { save, stored } = await listen();
    await save(60, at('08:00'));
    clock.set(at('08:30'));
    assert.equal(await save(240, at('08:10'), at('08:30')), 240);
    const state = await stored();
    assert.deepEqual([state?.positionSec, state?.updatedAt], [240, at('08:10')]);
  });

  test('an older write that arrives late loses, and is told what stands', async () => {
    const { save } = await listen();
    await save(240);
    assert.equal(await save(60, at('07:50'), at('08:00')), 240);
  });

  test('the newer write wins when it goes backwards, and on a tie the later arrival does', async () => {
    const { save } = await listen();
    await save(240);
    clock.advance(5000);
    assert.equal(await save(10), 10);
    assert.equal(await save(11), 11);
  });

  test('a clock that is ahead cannot pin a position', async () => {
    const { save } = await listen();
    for (const sentAt of [undefined, '2099-01-01T00:00:00Z', '2001-01-01T00:00:00Z']) {
      await save(60, '2099-01-01T00:00:00Z', sentAt);
      clock.advance(1000);
      assert.equal(await save(90), 90);
    }
  });

  test('a clock that is behind still wins with its newer position', async () => {
    const { save } = await listen();
    await save(60);
    clock.advance(10 * MINUTE);
    assert.equal(await save(90, '2001-01-01T00:00:00Z', '2001-01-01T00:01:00Z'), 90);
    assert.equal(await save(5, '0000-01-01T00:00:00Z', '9999-12-31T00:00:00Z'), 90);
  });

  test("putting the server's own clock back does not pin a position", async () => {
    const { save } = await listen();
    await save(60);
    clock.advance(-DAY);
    assert.equal(await save(90), 90);
  });

  test('of many simultaneous writes, the newest stands', async () => {
    const { save, stored } = await listen();
    await Promise.all([13, 47, 59, 21, 35, 58, 10].map((minute) => save(minute, at(`07:${minute}`), at('08:00'))));
    assert.equal((await stored())?.positionSec, 59);
  });
}
