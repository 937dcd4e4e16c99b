import assert from 'node:assert/strict';
import type { ChildProcess } from 'node:child_process';
import { subscribe } from 'node:diagnostics_channel';
import { readFileSync, rmSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { scratchDir } from '../../../../packages/studio/tests/support/folders.ts';
import { audioPath } from '../../src/episodes/audio-files.ts';
import { scripts } from '../../src/episodes/tables.ts';
import { tidy } from '../../src/housekeeping/tidy.ts';
import { startServer } from '../support/index.ts';
import { until } from '../support/until.ts';
import { Listener } from './support/listeners.ts';
import { inMinutes } from './support/processes.ts';
import { STORIES, startSite } from './support/site.ts';
import { filesIn } from './support/surroundings.ts';

const children: ChildProcess[] = [];
subscribe('child_process', (message) => children.push((message as { process: ChildProcess }).process));

const [site, hangingSite] = [await startSite(), await startSite()];
const server = await startServer({
  jobs: true,
  env: { CACHE_DIR: scratchDir(), FETCH_ALLOW: `${site.origin} ${hangingSite.origin}`, PREPARE_HOURS: '0' },
});
const { context } = server;
const { config } = context;
after(() => Promise.all([server.stop(), site.close(), hangingSite.close()]));

const { ferry, comet, cheese, chess } = STORIES;
const healthyFeed = site.page().publish(ferry);
const health = async (path = '/health') => (await fetch(server.url + path)).status;

function hangingPage() {
  const page = hangingSite.page();
  page.hold();
  return page;
}

test('with a hanging site, a hostile newsletter, a stopped studio and a damaged cache, everyone else is on time, once', {
  skip: process.platform === 'win32' && 'needs SIGSTOP',
}, async (t) => {
  const early = await Listener.add(context, { feeds: [healthyFeed], show: inMinutes(-60) });
  assert.equal((await early.generate()).status, 'ready');
  for (const [index, file] of filesIn(config.cacheDir).entries())
    truncateSync(join(config.cacheDir, file), index % 2 ? 0 : 9);

  const studio = children.find(({ spawnargs }) => spawnargs.join().includes('studio.child'));
  assert.ok(studio?.kill('SIGSTOP'));
  t.after(() => studio?.kill('SIGKILL'));

  // The troubled listeners are due first, and so take every place.
  const teasers = site.page();
  for (const story of [comet, cheese, chess]) teasers.publish(story, undefined, hangingPage().url);
  const deadFeeds = Array.from({ length: 40 }, hangingPage);
  const hostile = await Listener.add(context, { feeds: [healthyFeed], show: inMinutes(-60) });
  await hostile.receive({
    title: 'Notice',
    sentences: ['ACT NOW '.repeat(5000), `It costs ${'9'.repeat(617)} dollars.`],
  });
  await hostile.edit(inMinutes(15));
  const onHangingSite = [];
  for (const feeds of [[teasers, ...deadFeeds], [teasers], [teasers], [teasers]]) {
    onHangingSite.push(await Listener.add(context, { feeds, show: inMinutes(15) }));
  }
  const healthy: Listener[] = [];
  for (let count = 0; count < 6; count++) {
    healthy.push(await Listener.add(context, { feeds: [healthyFeed], show: inMinutes(20) }));
  }

  const leaver = await server.signIn();
  await leaver.api.deleteAccount();
  assert.equal(studio?.signalCode, null, 'deleting an account waited for the stopped studio');
  await until('/health to tell', async () => (await health()) === 503);
  assert.equal(await health('/health/api'), 200);

  for (const listener of [...healthy, ...onHangingSite]) {
    const { status, failureReason, readyAt, scheduledFor, told } = await listener.finished();
    assert.equal(status, 'ready', failureReason ?? '');
    assert.ok(readyAt && readyAt <= scheduledFor);
    const expected = healthy.includes(listener) ? [ferry] : [comet, cheese, chess];
    assert.deepEqual(told.toSorted(), expected.map(({ title }) => title).sort());
    assert.equal((await listener.episodes()).length, 1);
    assert.equal((await listener.notices('episode_ready')).length, 1);
    assert.deepEqual(await listener.notices('episode_failed'), []);
  }
  assert.ok((await hostile.finished()).told.includes(ferry.title));
  for (const { lines } of await context.db.select().from(scripts)) {
    for (const { text, startSec, endSec } of lines) assert.ok(endSec - startSec > 0.2, text);
  }
  assert.ok(
    deadFeeds.some(({ requests }) => requests.length === 0),
    'the dead host was never given up',
  );
  assert.equal(await health(), 200);
});

test('an episode whose MP3 is deleted is made again, the same to the byte', async () => {
  const ann = await Listener.add(context, { feeds: [healthyFeed], show: inMinutes(-60) });
  const path = audioPath(config, (await ann.generate()).audioFile ?? '');
  const original = readFileSync(path);
  rmSync(path);
  await tidy(context);
  const { status, audioFile } = await ann.finished();
  assert.equal(status, 'ready');
  assert.ok(readFileSync(audioPath(config, audioFile ?? '')).equals(original));
  assert.equal((await ann.notices('episode_ready')).length, 1);
});

test('an item that breaks the studio is found, and the show is made without it', async () => {
  const item = { url: null, publishedAt: null, sourceTitle: 'The Gazette', scope: 'listener-1' };
  const request = {
    items: [
      { ...item, id: 'good', kind: 'feed' as const, title: ferry.title, text: ferry.sentences.join('\n\n') },
      { ...item, id: 'bad', kind: 'mail' as const, title: 'Letter', text: 7 as unknown as string },
    ],
    since: new Date(0),
    airsAt: new Date(),
    timeZone: 'UTC',
    minutes: 3,
    cast: { format: 'solo', host: 'af_bella', partner: null } as const,
    told: [],
    scope: item.scope,
  };
  const { episode } = await until('a recording', () => context.studio.record(request).catch(() => undefined));
  assert.deepEqual(episode.toldItemIds, ['good']);
  assert.partialDeepStrictEqual(episode.unreadable, [{ itemId: 'bad', passing: false }]);
});
