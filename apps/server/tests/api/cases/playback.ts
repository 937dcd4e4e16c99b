import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '../../../src/clock.ts';
import { playbackStates } from '../../../src/episodes/tables.ts';
import { seedEpisode, type TestClock, type TestServer } from '../../support/index.ts';

export function playback({ context, signIn }: TestServer, clock: TestClock): void {
  async function listen() {
    const { api, id } = await signIn();
    const episodeId = await seedEpisode(context, id, { durationSec: 1 });
    return {
      episodeId,
      save: (positionSec: number, basedOn?: string | null, completed = false) =>
        api.savePlayback({ body: { episodeId, positionSec, completed, basedOn, tag: `at ${positionSec}` } }),
      stored: async () => (await api.getPlayback({ params: { id: episodeId } })).playback,
      listed: async () => (await api.listEpisodes())[0]?.playback,
    };
  }

  test('a device that has not seen the latest is refused, and told what stands and how old it is', async () => {
    const { save, stored, listed } = await listen();
    assert.equal(await stored(), null);
    const seen = await save(249, null);
    const { ageMs, ...latest } = await save(430, seen.updatedAt);
    clock.advance(MINUTE);
    for (const [positionSec, basedOn] of [
      [251, seen.updatedAt],
      [500, seen.updatedAt],
      [5, null],
    ] as const) {
      assert.deepEqual(await save(positionSec, basedOn), { ...latest, ageMs: MINUTE - 1 });
    }
    assert.deepEqual([await stored(), await listed(), latest.tag], [latest, latest, 'at 430']);
  });

  test('a device that has seen the latest may go back, and a write of its own that comes late cannot undo that', async () => {
    const { save } = await listen();
    const { updatedAt } = await save(240, null, true);
    assert.partialDeepStrictEqual(await save(10, updatedAt), { positionSec: 10, completed: false });
    assert.equal((await save(245, updatedAt)).positionSec, 10);
  });

  test('a write that names no state only moves the listener forward', async () => {
    const { save } = await listen();
    await save(60);
    assert.equal((await save(240)).positionSec, 240);
    assert.equal((await save(90)).positionSec, 240);
    assert.equal((await save(0, undefined, true)).completed, true);
    assert.equal((await save(250)).completed, true);
  });

  test("putting the server's clock back neither pins a position nor lets a stale write in", async () => {
    const { save } = await listen();
    const first = await save(60, null);
    clock.advance(-DAY);
    assert.equal((await save(90, first.updatedAt)).positionSec, 90);
    assert.equal((await save(70, first.updatedAt)).positionSec, 90);
  });

  test('a stored row is built on by its date, also from a device that is ahead of a restored backup', async () => {
    for (const basedOn of ['2027-03-01T07:00:00.123Z', '2027-03-01T09:00:00.000Z']) {
      const { save, episodeId } = await listen();
      const updatedAt = new Date('2027-03-01T07:00:00.123Z');
      await context.db.insert(playbackStates).values({ episodeId, positionSec: 130, completed: false, updatedAt });
      assert.equal((await save(20, '2027-03-01T07:00:00.122Z')).positionSec, 130);
      assert.equal((await save(20, basedOn)).positionSec, 20);
    }
  });

  test('of many simultaneous writes on one state, exactly one is taken', async () => {
    const { save, stored } = await listen();
    const { updatedAt } = await save(5, null);
    const answers = await Promise.all([13, 47, 59, 21, 35, 58, 10].map((positionSec) => save(positionSec, updatedAt)));
    const { positionSec } = (await stored()) ?? {};
    assert.notEqual(positionSec, 5);
    assert.deepEqual(new Set(answers.map((answer) => answer.positionSec)), new Set([positionSec]));
  });
}
