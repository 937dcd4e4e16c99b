import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { listenerScope } from '../../src/accounts/scopes.ts';
import { readConfig } from '../../src/config/config.ts';
import { runCommand } from '../support/command.ts';
import { createClient, signIn } from '../support/index.ts';
import { until } from '../support/until.ts';
import { SOLO_SHOW } from './support/listeners.ts';
import { inMinutes, openMachine, reachesStage } from './support/processes.ts';
import { STORIES } from './support/site.ts';
import { filesIn } from './support/surroundings.ts';

test('a server on the real clock, with real voices', async (t) => {
  const { site, apple, env, mediaDir, start, assertWhole } = await openMachine(t);
  let server = await start('serve');
  const feed = site.page().publish(STORIES.ferry);
  async function newListener() {
    const listener = await signIn(server.url, apple, { paid: true });
    await listener.api.addSource({ body: { kind: 'rss', feedUrl: feed.url } });
    return listener;
  }
  /** A shared article is the listener's own, so it is always voiced anew. */
  async function startRendering() {
    const listener = await newListener();
    await listener.api.saveShowSettings({ body: { ...SOLO_SHOW, ...inMinutes(-60) } });
    await listener.api.shareItem({ body: { url: site.page().article(STORIES.bees).url, title: 'Bees' } });
    const { id } = await listener.api.generateEpisode();
    await reachesStage(listener.api, id, 'rendering');
    return { ...listener, episodeId: id };
  }

  await t.test('delivers two minutes ahead, and by its own timer, without another request', async () => {
    const [soon, later] = [await newListener(), await newListener()];
    await soon.api.saveShowSettings({ body: { ...SOLO_SHOW, ...inMinutes(2) } });
    await later.api.saveShowSettings({ body: { ...SOLO_SHOW, ...inMinutes(31.1) } });
    await until('both episodes', () => server.logged('episode ready').length === 2);

    for (const { api } of [soon, later]) {
      const library = await api.listEpisodes();
      assert.equal(library.length, 1);
      assert.equal((await assertWhole(api, library[0]?.id ?? '')).showNotes[0]?.title, STORIES.ferry.title);
    }
    const { stdout } = await runCommand(['deliveries'], env);
    const { onTime, late, failed } = JSON.parse(stdout);
    assert.deepEqual([onTime + late, failed], [2, 0]);
    for (const { api } of [soon, later]) await api.deleteAccount();
  });

  await t.test('stops cleanly in the middle of a run, and finishes it after a restart', async () => {
    const { token, episodeId } = await startRendering();
    assert.equal((await server.stop()).exitCode, 0);
    server = await start('serve');
    const api = createClient(server.url, token);
    await reachesStage(api, episodeId, 'ready');
    await assertWhole(api, episodeId);
    await api.deleteAccount();
  });

  await t.test('starts another studio when its own crashes', async () => {
    const { api, episodeId } = await startRendering();
    const { stdout } = await promisify(execFile)('pgrep', ['-P', String(server.pid), '-f', 'studio.child']);
    process.kill(Number(stdout), 'SIGKILL');
    await reachesStage(api, episodeId, 'ready');
    await assertWhole(api, episodeId);
    assert.equal(server.logged('episode will be tried again').length, 1);
    await api.deleteAccount();
  });

  await t.test('keeps nothing of an account that is deleted while its episode is voiced', async () => {
    const { api, id, episodeId } = await startRendering();
    await api.deleteAccount();
    await until('the run to end', () => server.logged('run abandoned').some((line) => line.episodeId === episodeId));
    const folders = [mediaDir, readConfig(env).cacheDir].map((folder) => join(folder, listenerScope(id)));
    await until('the files to go', () => folders.flatMap(filesIn).length === 0);
  });
});
