import assert from 'node:assert/strict';
import { test } from 'node:test';
import { before, DAY } from '../../../src/clock.ts';
import { seedEpisode, type TestClock, type TestServer } from '../../support/index.ts';
import { filesHolding, tablesHolding } from '../../support/traces.ts';

export function library({ context, signIn }: TestServer, clock: TestClock): void {
  test('pages run from newest to oldest and skip nothing, also among episodes of one instant', async () => {
    const { api, id } = await signIn();
    for (const daysAgo of [2, 0, 1, 1, 1, 3, 1]) {
      await seedEpisode(context, id, { durationSec: 1, scheduledFor: before(clock.now(), daysAgo * DAY) });
    }
    const whole = await api.listEpisodes();
    const times = whole.map((episode) => episode.scheduledFor);
    assert.deepEqual(times, times.toSorted().reverse());

    const paged: typeof whole = [];
    for (let page = 0; page < 4; page++) {
      paged.push(...(await api.listEpisodes({ query: { limit: 2, before: paged.at(-1)?.id } })));
    }
    assert.equal(paged.length, 7);
    assert.deepEqual(paged, whole);
  });

  test('a ready episode has show notes and a transcript by speaker', async () => {
    const { api, id } = await signIn();
    const episode = await api.getEpisode({ params: { id: await seedEpisode(context, id) } });
    assert.equal(episode.transcript, 'Bella: Good morning.\n\nFinn: Ferry fares fall in May. Bikes go free.');
    assert.equal(episode.showNotes[0]?.sourceTitle, 'Harbor Courier');
  });

  test('a deleted episode is gone from the Library, the feed and the disk, and still counts against the plan', async () => {
    const { api, id } = await signIn({ show: {} });
    const title = 'Zanzibar regatta';
    const kept = [
      await seedEpisode(context, id, { durationSec: 1 }),
      await seedEpisode(context, id, { durationSec: 1 }),
    ];
    const showNotes = [{ title, url: null, sourceTitle: 'Harbor Courier' }];
    const params = { id: await seedEpisode(context, id, { title, durationSec: 1, script: { showNotes } }) };
    const { audioUrl } = await api.getEpisode({ params });
    const body = { episodeId: params.id, positionSec: 1, completed: false };
    await api.savePlayback({ body });
    await assert.rejects((await signIn()).api.deleteEpisode({ params }), { status: 404 });

    await api.deleteEpisode({ params });
    assert.deepEqual((await api.listEpisodes()).map((episode) => episode.id).sort(), kept.sort());
    await assert.rejects(api.getEpisode({ params }), { status: 404 });
    await assert.rejects(api.getPlayback({ params }), { status: 404 });
    await assert.rejects(api.savePlayback({ body }), { status: 404 });
    assert.equal((await fetch(audioUrl ?? '')).status, 404);
    const feed = await (await fetch((await api.getAccount()).feedUrl)).text();
    assert.equal(feed.match(/<item>/g)?.length, 2);
    assert.deepEqual(await filesHolding(context.config.mediaDir, [params.id]), []);
    assert.deepEqual(await tablesHolding(context.db, [title]), []);
    await assert.rejects(api.generateEpisode(), { code: 'limit_episodes' });
  });

  test('a failed episode can be deleted, and one that is being made cannot', async () => {
    const { api, id } = await signIn();
    await api.deleteEpisode({ params: { id: await seedEpisode(context, id, { status: 'failed' }) } });
    const making = await seedEpisode(context, id, { status: 'rendering' });
    await assert.rejects(api.deleteEpisode({ params: { id: making } }), { status: 409 });
    assert.deepEqual(
      (await api.listEpisodes()).map((episode) => episode.id),
      [making],
    );
  });

  test('Generate queues one episode, however many times it is tapped', async () => {
    const { api } = await signIn({ show: {} });
    await Promise.allSettled([1, 2, 3].map(() => api.generateEpisode()));
    const [queued, ...others] = await api.listEpisodes();
    assert.deepEqual([queued?.status, queued?.audioUrl, others], ['queued', null, []]);
    assert.equal((await api.getEpisode({ params: queued })).transcript, '');
  });

  test('a free listener is offered the paid plan at the fourth extra episode of a week', async () => {
    const { api, id } = await signIn({ show: {} });
    for (let count = 0; count < 3; count++) await seedEpisode(context, id, { durationSec: 1 });
    await assert.rejects(api.generateEpisode(), { status: 403, code: 'limit_episodes' });
  });

  test('a failed episode shows its reason and can be retried until no retries are left', async () => {
    const { api, id } = await signIn({ show: {} });
    const failed = { status: 'failed', failureReason: 'No source answered.' } as const;
    const spent = { id: await seedEpisode(context, id, { ...failed, retries: 3 }) };
    assert.equal((await api.getEpisode({ params: spent })).failureReason, failed.failureReason);
    await assert.rejects(api.retryEpisode({ params: spent }), { status: 409 });

    const retried = await api.retryEpisode({ params: { id: await seedEpisode(context, id, failed) } });
    assert.deepEqual([retried.status, retried.retriesLeft, retried.failureReason], ['queued', 2, null]);
  });
}
