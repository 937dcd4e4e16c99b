import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { type Episode, type EpisodeRequest, type Item, openStudio } from '../../src/index.ts';
import { modelsDir, scratchDir, sharedCacheDir } from '../support/folders.ts';
import { hoursAgo, item, NOW, sampleItems } from '../support/items.ts';
import { articlePage, servePages } from '../support/site.ts';

const morning = sampleItems();
const about = (word: string) => morning.find(({ title }) => title.includes(word)) as Item;
const [otters, wheat, bridge] = ['otters', 'wheat', 'bridge'].map(about) as [Item, Item, Item];

const site = await servePages({
  '/otters': articlePage(otters),
  '/wheat': articlePage(wheat),
  '/bridge': articlePage(bridge),
  '/wall': '<html><body>Enable JavaScript to continue.</body></html>',
});
const cacheDir = scratchDir();
const settings = { modelsDir, fetchAllow: [site.origin], writerModel: 'none' };
const studio = openStudio({ ...settings, cacheDir });
after(() => studio.close());

const request = (change: Partial<EpisodeRequest>): EpisodeRequest => ({
  items: morning,
  since: hoursAgo(48),
  airsAt: NOW,
  timeZone: 'UTC',
  minutes: 5,
  cast: { format: 'duo', host: 'af_bella', partner: 'am_fenrir' },
  told: [],
  scope: 'listener',
  ...change,
});
const shared = (path: string) =>
  item('', '', '', { kind: 'shared', url: site.origin + path, publishedAt: null, scope: 'listener' });
const wordsOf = (episode: Episode) => episode.lines.map((line) => line.text).join(' ');

test('a voiced show is within 5% of its length, and its transcript runs in order to the end', async () => {
  const voiced = openStudio({ ...settings, cacheDir: sharedCacheDir });
  after(() => voiced.close());
  const { episode, audio } = await voiced.record(request({ minutes: 3 }));
  assert.ok(Math.abs(episode.durationSec - 180) <= 9, `${episode.durationSec} s`);
  assert.ok(audio.length > episode.durationSec * 4000);
  let previousEnd = 0;
  for (const { startSec, endSec } of episode.lines) {
    assert.ok(previousEnd <= startSec && startSec < endSec);
    previousEnd = endSec;
  }
  assert.ok(Math.abs(previousEnd - episode.durationSec) < 5);
});

test('every format is planned to its length', async () => {
  for (const format of ['solo', 'duo', 'guest'] as const) {
    for (const minutes of [3, 4, 6]) {
      const cast = { format, host: 'af_sarah', partner: format === 'solo' ? null : 'bm_george' } as const;
      const { durationSec, lines } = await studio.script(request({ minutes, cast }));
      assert.ok(Math.abs(durationSec / 60 / minutes - 1) <= 0.03, `${format}, ${minutes} minutes: ${durationSec} s`);
      assert.equal(new Set(lines.map((line) => line.voice)).size, format === 'solo' ? 1 : 2);
    }
  }
});

test('each line of news quotes the item that its note names', async () => {
  const { lines, showNotes } = await studio.script(request({}));
  for (const { note, evidence } of lines.filter((line) => line.note !== null)) {
    const source = about(showNotes[note as number]?.title ?? 'no such note');
    assert.ok(
      `${source.title} ${source.text}`.replace(/\s+/g, ' ').includes(evidence?.replace(/\s+/g, ' ') ?? 'no evidence'),
      evidence ?? '',
    );
  }
});

test('one event from two outlets has one chapter and a note for each outlet', async () => {
  const { chapters, showNotes } = await studio.script(request({}));
  assert.equal(chapters.filter(({ title }) => title.includes('Voltaic')).length, 1);
  assert.deepEqual(
    showNotes
      .filter(({ title }) => title.includes('Voltaic'))
      .map((note) => note.sourceTitle)
      .sort(),
    ['Circuit Weekly', 'Field Notes'],
  );
});

test('too little news gives a short show with nothing said twice', async () => {
  const episode = await studio.script(request({ items: [otters, wheat], minutes: 20 }));
  assert.ok(episode.durationSec < 300);
  assert.match(wordsOf(episode), /short/i);
  assert.equal(new Set(episode.lines.map((line) => line.text)).size, episode.lines.length);
});

test('two shared articles are told first, and the notes list only what was told', async () => {
  const shares = [shared('/wheat'), shared('/otters')];
  const others = morning.filter((each) => each !== wheat && each !== otters);
  const episode = await studio.script(request({ items: [...others, ...shares], minutes: 3 }));
  assert.deepEqual(
    episode.showNotes.slice(0, 2).map((note) => note.url),
    shares.map((share) => share.url),
  );
  assert.ok(shares.every(({ id }) => episode.toldItemIds.includes(id)));
  assert.ok(episode.showNotes.length < morning.length);
  const toldTitles = others.filter(({ id }) => episode.toldItemIds.includes(id)).map(({ title }) => title);
  assert.deepEqual(
    episode.showNotes
      .slice(2)
      .map((note) => note.title)
      .sort(),
    toldTitles.sort(),
  );
  assert.equal(episode.told.length, episode.chapters.length - 2);
});

test('a shared page that cannot be read is reported and the show goes on', async () => {
  const shares = [shared('/wall'), shared('/gone')];
  const episode = await studio.script(request({ items: [...morning, ...shares] }));
  assert.deepEqual(
    episode.unreadable.map(({ itemId }) => itemId),
    shares.map(({ id }) => id),
  );
  assert.doesNotMatch(wordsOf(episode), /JavaScript/);
});

test('a teaser is told from its article, fetched once for all listeners', async () => {
  const teaser = item('Wire', bridge.title, 'Port Ansel has its bridge back.', { url: `${site.origin}/bridge` });
  for (const scope of ['first', 'second']) {
    assert.match(wordsOf(await studio.script(request({ items: [teaser], scope }))), /48 million/);
  }
  assert.equal(site.hits.filter((path) => path === '/bridge').length, 1);
});

test('a teaser keeps its own text when its page is walled or about something else', async () => {
  for (const path of ['/wall', '/wheat']) {
    const teaser = item('Wire', 'Ferry fares will rise in May', 'Ferry fares in Port Ansel will rise by 5% in May.', {
      url: site.origin + path,
    });
    const words = wordsOf(await studio.script(request({ items: [teaser] })));
    assert.match(words, /5%/);
    assert.doesNotMatch(words, /JavaScript|wheat/);
  }
});

test('with nothing new, a quiet day recaps the past week and nothing older', async () => {
  const items = [
    { ...otters, publishedAt: hoursAgo(100) },
    { ...bridge, offeredBefore: true },
    { ...wheat, publishedAt: hoursAgo(200) },
  ];
  const episode = await studio.script(request({ items }));
  assert.ok(episode.quietDay);
  assert.deepEqual(episode.showNotes.map((note) => note.title).sort(), [bridge.title, otters.title]);
});

test('an empty week still gives a show that says so', async () => {
  const episode = await studio.script(request({ items: [] }));
  assert.ok(episode.quietDay && episode.lines.length > 0);
  assert.deepEqual(episode.showNotes, []);
});

test('the next episode tells none of the same stories', async () => {
  const first = await studio.script(request({ minutes: 3 }));
  const second = await studio.script(request({ minutes: 3, told: first.told }));
  assert.ok(!second.quietDay);
  assert.deepEqual(
    second.toldItemIds.filter((id) => first.toldItemIds.includes(id)),
    [],
  );
});

test('what a newsletter says is kept only under its listener, and goes when they do', async () => {
  const text =
    'The Quillon glassworks has hired 30 apprentices for its new furnace.\n\nThe Quillon furnace will be lit in June.';
  const letter = item('Glass Letter', 'Quillon hires apprentices', text, { kind: 'mail', scope: 'reader' });
  assert.match(wordsOf(await studio.script(request({ items: [...morning, letter], scope: 'reader' }))), /Quillon/);
  await studio.forget('reader');
  for (const entry of await readdir(cacheDir, { recursive: true, withFileTypes: true })) {
    if (entry.isFile()) assert.ok(!(await readFile(join(entry.parentPath, entry.name))).includes('Quillon'));
  }
});
