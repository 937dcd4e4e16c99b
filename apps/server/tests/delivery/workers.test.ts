import assert from 'node:assert/strict';
import { test } from 'node:test';
import pg from 'pg';
import { readConfig } from '../../src/config/config.ts';
import { run } from '../../src/run.ts';
import { signIn } from '../support/index.ts';
import { until } from '../support/until.ts';
import { SOLO_SHOW } from './support/listeners.ts';
import { inMinutes, openMachine, reachesStage } from './support/processes.ts';
import { STORIES } from './support/site.ts';
import { filesIn } from './support/surroundings.ts';

const skip = !process.env.TEST_DATABASE_URL && 'several workers need PostgreSQL: set TEST_DATABASE_URL';

test('of three workers, one is killed between writing its audio and committing; everyone gets one whole episode', {
  skip,
}, async (t) => {
  const { site, apple, env, mediaDir, start, assertWhole } = await openMachine(t, {
    RUNS_AT_ONCE: '1',
    LOG_LEVEL: 'debug',
  });
  const config = readConfig({ ...env, LOG_LEVEL: 'silent' });
  await using opened = new AsyncDisposableStack();
  const server = opened.adopt(await run(config, { jobs: false }), ({ stop }) => stop());
  const workers = await Promise.all([start('worker'), start('worker'), start('worker')]);
  const feed = site.page().publish(STORIES.ferry);
  const crowd = await Promise.all(Array.from({ length: 9 }, () => signIn(server.url, apple, { paid: true })));
  for (const { api } of crowd) await api.addSource({ body: { kind: 'rss', feedUrl: feed.url } });
  const [unlucky] = crowd;
  assert.ok(unlucky);
  await unlucky.api.shareItem({ body: { url: site.page().article(STORIES.bees).url, title: 'Bees' } });

  const requestsSoFar = feed.requests.length;
  const show = { ...SOLO_SHOW, hostVoice: 'af_heart', ...inMinutes(25) } as const;
  for (const { api } of crowd) await api.saveShowSettings({ body: show });
  const [{ id } = { id: '' }] = await unlucky.api.listEpisodes();
  await reachesStage(unlucky.api, id, 'rendering');

  // Holding the listener's row stops the worker just short of its commit.
  const holder = opened.adopt(new pg.Client(config.databaseUrl), (client) => client.end());
  await holder.connect();
  await holder.query('begin');
  await holder.query('select from users where id = $1 for update', [unlucky.id]);
  await until('the audio', () => filesIn(mediaDir).some((file) => file.includes(id)));
  const victim = workers.find((worker) => worker.logged('run started').some((line) => line.episodeId === id));
  assert.ok(victim);
  await victim.stop('SIGKILL');
  await holder.query('rollback');

  for (const { api } of crowd) {
    const library = await api.listEpisodes();
    assert.equal(library.length, 1);
    await reachesStage(api, library[0]?.id ?? '', 'ready');
    assert.equal((await assertWhole(api, library[0]?.id ?? '')).voiceTier, 'premium');
    assert.deepEqual(
      (await api.listNotices()).map((notice) => notice.kind),
      ['episode_ready'],
    );
  }
  assert.equal((await assertWhole(unlucky.api, id)).showNotes[0]?.title, STORIES.bees.title);
  assert.deepEqual(await unlucky.api.listSharedItems(), []);
  assert.equal(filesIn(mediaDir).length, crowd.length);
  assert.equal(feed.requests.length, requestsSoFar + 1);
  for (const { api } of crowd) await api.deleteAccount();
});
