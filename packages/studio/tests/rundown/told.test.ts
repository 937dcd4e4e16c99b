import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { DiskCache } from '../../src/cache/index.ts';
import { toldStoryOf } from '../../src/rundown/index.ts';
import type { ToldStory } from '../../src/types.ts';
import { scratchDir } from '../support/folders.ts';
import { hoursAgo, item } from '../support/items.ts';
import { final, leadsOf, newsOf, otters, reportsOf, rundownOf, takeover, toldOf } from './support.ts';

const missing = item(
  'Wire',
  'Diver missing off Gull Point',
  'Coastguards are searching for a diver missing off Gull Point.',
  {
    publishedAt: hoursAgo(26),
  },
);
const found = item('Post', 'Missing Gull Point diver found', 'Coastguards found the diver missing off Gull Point.');
const stillMissing = item(
  'Herald',
  'Hunt continues for Gull Point diver',
  'Boats and a helicopter are combing the sea off Gull Point for a missing diver.',
);
const update = (...items: unknown[]) => [{ items, isUpdate: true, isRecap: false }];
const answering = (yes: number) => ({
  cache: new DiskCache(scratchDir()),
  model: {
    choose: async (_prompt: unknown, _input: string, options: string[]) =>
      options.length === 2 ? [yes, 1 - yes] : null,
  },
});

test('a story is not told again in other words', async () => {
  const again = item('Post', 'Bolt sold to Acme', 'Bolt has been sold to its rival Acme in a $2 billion deal.');
  assert.deepEqual(await newsOf([again, takeover, otters], { told: [toldOf(takeover)] }), [
    { items: [otters], isUpdate: false, isRecap: false },
  ]);
});

test('without the model, each kind of change is told as an update', async () => {
  const doubtful = item(
    'Wire',
    'Lund doubtful for final',
    'Rovers captain Eva Lund may miss the cup final with an ankle injury.',
  );
  const changes = {
    'a word of outcome': [missing, found],
    'one below the headline': [
      missing,
      { ...missing, text: `${missing.text} The diver is alive.`, publishedAt: hoursAgo(1) },
    ],
    'a new figure': [takeover, item('Post', 'Acme buys Bolt for $3 billion', 'Acme has agreed to buy its rival Bolt.')],
    'a doubt that is gone': [
      doubtful,
      item('Post', 'Lund in final', 'Rovers captain Eva Lund will play the cup final.'),
    ],
    'a new verb': [takeover, item('Post', 'Acme rethinks $2 billion Bolt buy', 'Acme agreed to buy its rival Bolt.')],
    'many new words': [
      takeover,
      item('Post', 'Acme’s Bolt deal in trouble', 'Shareholders and unions are unhappy about Acme buying Bolt.'),
    ],
  } as const;
  for (const [kind, [first, next]] of Object.entries(changes))
    assert.deepEqual(await newsOf([next], { told: [toldOf(first)] }), update(next), kind);
});

test('the model settles what the words leave unsure', async () => {
  const told = [toldOf(missing)];
  assert.deepEqual(await newsOf([stillMissing], { told }), update(stillMissing));
  assert.deepEqual(await newsOf([stillMissing], { told, ...answering(0.75) }), []);
  assert.deepEqual(await newsOf([found], { told, ...answering(0.75) }), update(found));
});

test('an answer that quotes a listener’s newsletter is kept under that listener', async () => {
  const folder = scratchDir();
  const told = [toldOf({ ...missing, kind: 'mail', scope: 'listener' })];
  await newsOf([found], { told, ...answering(0), cache: new DiskCache(folder) });
  assert.deepEqual(await readdir(folder), ['listener']);
});

test('an update is told from the outcome, not from a longer report of the old news', async () => {
  assert.deepEqual(await newsOf([stillMissing, found], { told: [toldOf(missing)] }), update(found));
});

test('an earlier stage is told neither beside its outcome nor after it', async () => {
  assert.deepEqual(await reportsOf([missing, found]), [[found]]);
  assert.deepEqual(await newsOf([missing], { told: [toldOf(found)] }), []);
});

test('a record without a date or a recap mark still counts', async () => {
  const stored: ToldStory = {
    urls: ['https://www.wire.example/diver/?utm_source=rss'],
    gists: [{ text: `${missing.title}\n${missing.text}`, isPublic: true }],
    evidence: [missing.text],
  };
  const edited = { ...missing, text: 'A sailor raised the alarm at noon.', url: 'https://wire.example/diver?src=uk' };
  assert.deepEqual(await leadsOf([edited], { told: [stored] }), []);
  assert.deepEqual(await newsOf([found], { told: [stored] }), update(found));
});

test('a recap puts unheard stories first, and no later recap tells one again', async () => {
  const week = [takeover, otters, final].map((each) => ({ ...each, publishedAt: hoursAgo(80) }));
  const told = [toldOf(takeover)];
  const recapped = [];
  for (let day = 0; day < 4; day++) {
    const { value: story } = await (await rundownOf(week, { told })).recap.next();
    if (story) told.push(toldStoryOf(story, []));
    recapped.push(story?.items[0].title);
  }
  assert.deepEqual(new Set(recapped.slice(0, 2)), new Set([otters.title, final.title]));
  assert.deepEqual(recapped.slice(2), [takeover.title, undefined]);
});

test('a repeat that the news skipped does not come back as the recap', async () => {
  const rundown = await rundownOf([stillMissing], { told: [toldOf(missing)] });
  assert.deepEqual(await Array.fromAsync(rundown.recap), []);
});
