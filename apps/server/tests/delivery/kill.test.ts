import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createClient, signIn } from '../support/index.ts';
import { until } from '../support/until.ts';
import { SOLO_SHOW } from './support/listeners.ts';
import { inMinutes, openMachine, reachesStage } from './support/processes.ts';
import { STORIES } from './support/site.ts';
import { filesIn } from './support/surroundings.ts';

const { ferry, comet, bees } = STORIES;

test('a server killed in every stage of a run still delivers one whole episode, and nothing is lost', async (t) => {
  const { site, apple, mediaDir, start, assertWhole } = await openMachine(t);
  let server = await start('serve');
  let { api, token } = await signIn(server.url, apple, { paid: true });
  async function killAndRestart() {
    await server.stop('SIGKILL');
    server = await start('serve');
    api = createClient(server.url, token);
  }

  // The studio fetches a teaser's page while it writes, which gives the test a hold on that stage.
  const teased = site.page().article(comet);
  const teaser = { title: comet.title, sentences: ['An amateur astronomer has found…'] };
  const feed = site.page().publish(teaser, undefined, teased.url).publish(ferry);
  await api.addSource({ body: { kind: 'rss', feedUrl: feed.url } });
  await api.shareItem({ body: { url: site.page().article(bees).url, title: bees.title } });
  const [releaseFeed, releasePage] = [feed.hold(), teased.hold()];

  // As soon as it is queued.
  await api.saveShowSettings({ body: { ...SOLO_SHOW, hostVoice: 'af_heart', ...inMinutes(25) } });
  await killAndRestart();
  const [{ id } = { id: '' }] = await api.listEpisodes();

  const requestsSoFar = feed.requests.length;
  await until('the feed to be asked for', () => feed.requests.length > requestsSoFar);
  await reachesStage(api, id, 'fetching');
  await killAndRestart();
  releaseFeed();

  await reachesStage(api, id, 'scripting');
  await killAndRestart();
  releasePage();

  await reachesStage(api, id, 'rendering');
  await killAndRestart();
  assert.equal((await api.listSharedItems()).length, 1);

  await until('the episode', () => server.logged('episode ready')[0] ?? server.logged('episode failed')[0]);
  const episode = await assertWhole(api, id);
  assert.equal(episode.showNotes[0]?.title, bees.title);
  assert.equal(episode.voiceTier, 'premium');
  assert.equal((await api.listEpisodes()).length, 1);
  assert.equal(filesIn(mediaDir).length, 1);
  assert.deepEqual(await api.listSharedItems(), []);
  assert.deepEqual(
    (await api.listNotices()).map((notice) => notice.kind),
    ['episode_ready'],
  );
  await api.deleteAccount();
});
