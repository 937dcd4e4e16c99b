import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { after, test } from 'node:test';
import { parseRssFeed } from 'feedsmith';
import { createTransport } from 'nodemailer';
import { scratchDir } from '../../../../packages/studio/tests/support/folders.ts';
import { listenerScope } from '../../src/accounts/scopes.ts';
import { finishedEpisode, seedEpisode, startServer } from '../support/index.ts';
import { filesHolding, tablesHolding } from '../support/traces.ts';

// A real episode from private sources only, spoken into an empty cache.
const server = await startServer({ jobs: true, env: { CACHE_DIR: scratchDir(), PREPARE_HOURS: '0' } });
after(() => server.stop());
const { config, db } = server.context;

const key = randomUUID();
const feedUrl = server.site.serveFeed(`/${key}.xml`, 'Allotment Letter', [
  {
    title: 'Quince harvest doubles at Tolliver Farm',
    text: 'Tolliver Farm picked nine tons of quince this autumn, twice as much as last year. The owners said that a dry spring kept disease away from the trees. Most of the fruit will go to two jam makers in the valley, and the rest will be sold at the gate.',
  },
]);

const { api, id, sub, account } = await server.signIn({ paid: true, show: { format: 'solo', lengthMin: 3 } });
await api.addSource({ body: { kind: 'rss', feedUrl } });
const episode = await finishedEpisode(api, (await api.generateEpisode()).id);

test("the feed gives a real episode's true size and duration", async () => {
  assert.equal(episode.status, 'ready', episode.failureReason ?? '');
  const [item] = parseRssFeed(await (await fetch(account.feedUrl)).text()).items ?? [];
  const audio = Buffer.from(await (await fetch(item?.enclosures?.[0]?.url ?? '')).bytes());
  assert.equal(item?.enclosures?.[0]?.length, audio.length);
  assert.ok(Math.abs(Number(item?.itunes?.duration) - playingTime(audio)) <= 1);
});

test('after a deletion no table and no file holds anything of the listener', async () => {
  const neighbour = await server.signIn();
  const theirs = { id: await seedEpisode(server.context, neighbour.id) };

  await api.savePlayback({ body: { episodeId: episode.id, positionSec: 5, completed: false } });
  await api.sendFeedback({ body: { text: 'More from Tolliver, please.' } });
  await api.registerDevice({ body: { pushToken: key, platform: 'android' } });
  await api.shareItem({ body: { url: `${server.site.articleUrl}?${key}`, title: 'Tolliver' } });
  const mail = {
    from: 'news@letter.example',
    to: account.emailAlias,
    subject: 'Tolliver',
    text: 'Your code is 482913, confirm',
  };
  const post = createTransport({ host: '127.0.0.1', port: server.smtpPort, ignoreTLS: true });
  await post.sendMail(mail);

  const alias = account.emailAlias.split('@')[0] ?? '';
  const traces = [id, sub, alias, key, episode.id, 'Tolliver', 'Allotment'];
  const folderNames = [listenerScope(id), 'feed-'];
  const tablesBefore = await tablesHolding(db, traces);
  for (const table of ['apple_grants', 'feed_items', 'inbound_emails', 'notices', 'playback_states', 'scripts']) {
    assert.ok(tablesBefore.includes(table), table);
  }
  assert.notDeepEqual(await filesHolding(config.cacheDir, ['Tolliver']), []);

  await api.deleteAccount();

  assert.deepEqual(await tablesHolding(db, traces), []);
  assert.deepEqual(await filesHolding(config.cacheDir, traces), []);
  assert.deepEqual(await filesHolding(config.mediaDir, traces), []);
  const cached = await readdir(config.cacheDir, { recursive: true });
  assert.deepEqual(
    cached.filter((path) => folderNames.some((name) => path.includes(name))),
    [],
  );
  assert.deepEqual(await readdir(config.mediaDir), [listenerScope(neighbour.id)]);

  for (const address of [account.feedUrl, episode.audioUrl ?? '']) assert.equal((await fetch(address)).status, 404);
  await assert.rejects(post.sendMail(mail), { responseCode: 550 });
  const { audioUrl } = await neighbour.api.getEpisode({ params: theirs });
  assert.equal((await fetch(audioUrl ?? '', { method: 'HEAD' })).status, 200);
});

/** As a player works it out for a constant bitrate: from the first frame's header and the bytes after the tag. */
function playingTime(mp3: Buffer): number {
  const tagBytes = 10 + mp3.subarray(6, 10).reduce((size, sevenBits) => size * 128 + sevenBits, 0);
  const kilobits = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160][mp3.readUInt8(tagBytes + 2) >> 4];
  return ((mp3.length - tagBytes) * 8) / (Number(kilobits) * 1000);
}
