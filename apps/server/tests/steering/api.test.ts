import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { SEARCH_PAGE } from '@daybrief/contract';
import { DAY } from '../../src/clock.ts';
import { feedback } from '../../src/feedback/tables.ts';
import { choices } from '../../src/steering/tables.ts';
import { type Client, seedEpisode, startServer, testClock } from '../support/index.ts';
import { tablesHolding } from '../support/traces.ts';
import { MORNING } from './morning.ts';

const clock = testClock('2027-03-02T08:00:00Z');
const server = await startServer({ clock });
after(() => server.stop());
const { context, site } = server;

async function listenerWithEpisode() {
  const listener = await server.signIn({ show: {} });
  return { ...listener, episodeId: await seedEpisode(context, listener.id, { durationSec: 60, script: MORNING }) };
}
const standing = async (api: Client) =>
  (await api.listChoices()).map(({ kind, subject }) => `${kind} ${subject}`).sort();

describe('choices', () => {
  test('a later choice about the same thing replaces the earlier, and each can be undone', async () => {
    const { api, episodeId } = await listenerWithEpisode();
    await api.addChoice({ body: { kind: 'mute', subject: ' Café\n culture ' } });
    await api.addChoice({ body: { kind: 'more', story: { episodeId, note: 0 } } });
    assert.deepEqual(await standing(api), ['more Wildfires close the coast road', 'mute Café culture']);

    await api.addChoice({ body: { kind: 'more', subject: 'cafe culture' } });
    const list = await api.addChoice({ body: { kind: 'less', story: { episodeId, note: 0 } } });
    assert.deepEqual(await standing(api), ['less Wildfires close the coast road', 'more cafe culture']);
    for (const params of list) await api.deleteChoice({ params });
    assert.deepEqual(await standing(api), []);
  });

  test('a subject without a word, and one choice too many, are refused', async () => {
    const { api, id } = await server.signIn();
    for (const subject of ['', '?!', 'x'.repeat(81)]) {
      await assert.rejects(api.addChoice({ body: { kind: 'mute', subject } }), { status: 400 });
    }
    await context.db.insert(choices).values(
      Array.from({ length: 200 }, (_, n) => ({
        userId: id,
        kind: 'mute' as const,
        subject: `Team ${n}`,
        createdAt: clock.now(),
      })),
    );
    await assert.rejects(api.addChoice({ body: { kind: 'mute', subject: 'tennis' } }), { code: 'too_many_items' });
    assert.equal((await api.addChoice({ body: { kind: 'more', subject: 'Team 7' } })).length, 200);
  });

  test('a favourite goes with its source', async () => {
    const { api } = await server.signIn();
    const [source] = await api.addSource({ body: { kind: 'catalog', catalogId: 'harbor-courier' } });
    await api.addChoice({ body: { kind: 'favourite', sourceId: source?.id ?? '' } });
    assert.deepEqual(await standing(api), ['favourite Harbor Courier']);
    await api.deleteSource({ params: source });
    assert.deepEqual(await standing(api), []);
  });

  test('feedback reaches the operator and offers choices, but makes none', async () => {
    const { api } = await server.signIn();
    const text = 'No more Iran, Epstein or Trump';
    const { offers } = await api.sendFeedback({ body: { text } });
    assert.deepEqual(
      offers,
      ['Iran', 'Epstein', 'Trump'].map((subject) => ({ kind: 'mute', subject })),
    );
    assert.partialDeepStrictEqual(await context.db.select().from(feedback), [{ text }]);
    assert.deepEqual(await standing(api), []);
  });
});

describe('saved stories', () => {
  test('a story is saved once, and keeps its link when its episode is deleted', async () => {
    const { api, episodeId } = await listenerWithEpisode();
    const body = { episodeId, note: 0, startSec: 10 };
    const saved = await api.saveStory({ body });
    await api.saveStory({ body });
    assert.partialDeepStrictEqual(saved, { ...body, ...MORNING.showNotes[0] });
    assert.deepEqual(await api.listSavedStories(), [saved]);
    await assert.rejects(api.saveStory({ body: { ...body, note: 9 } }), { status: 404 });

    await api.deleteEpisode({ params: { id: episodeId } });
    assert.deepEqual(await api.listSavedStories(), [{ ...saved, episodeId: null }]);
    assert.deepEqual(await api.searchEpisodes({ query: { words: 'wildfire' } }), []);
    await api.deleteSavedStory({ params: saved });
    assert.deepEqual(await api.listSavedStories(), []);
  });
});

describe('search', () => {
  test('finds each story once, at the line that holds the words', async () => {
    const { api } = await listenerWithEpisode();
    const places = {
      wildfire: [10],
      'WILDFIRES coast': [10],
      helicopter: [16],
      helicop: [16],
      'road helicopters': [10],
      'sao tome': [34],
      "O'Brien": [34],
      who: [30],
      US: [30],
      '2300': [16],
      'Valley Post': [10],
      'good morning': [0],
      'wildfire measles': [],
      hel: [],
      "' & ! :* \\ (": [],
      '': [],
    };
    for (const [words, startsSec] of Object.entries(places)) {
      const hits = await api.searchEpisodes({ query: { words } });
      assert.deepEqual(
        hits.map((hit) => hit.startSec),
        startsSec,
        words,
      );
    }
    assert.partialDeepStrictEqual(await api.searchEpisodes({ query: { words: 'helicopter' } }), [
      {
        title: 'Wildfires close the coast road',
        sourceTitle: 'Harbor Courier',
        date: '2027-03-02',
        matched: ['helicopters.'],
      },
    ]);
  });

  test('pages run from the newest episode to the oldest', async () => {
    const { api, id } = await server.signIn();
    const ids = [];
    for (let days = 0; days < SEARCH_PAGE + 2; days++) {
      const scheduledFor = new Date(clock.now().getTime() - days * DAY);
      ids.push(await seedEpisode(context, id, { durationSec: 1, scheduledFor }));
    }
    const pages = [0, SEARCH_PAGE].map((skip) => api.searchEpisodes({ query: { words: 'bikes', skip } }));
    assert.deepEqual(
      (await Promise.all(pages)).flat().map((hit) => hit.episodeId),
      ids,
    );
  });
});

test("nobody else can see or touch a listener's choices, stories or pieces, and all go with the account", async () => {
  const [owner, { api }] = [await listenerWithEpisode(), await server.signIn({ show: {} })];
  const story = { episodeId: owner.episodeId, note: 0 };
  const [source] = await owner.api.addSource({ body: { kind: 'catalog', catalogId: 'harbor-courier' } });
  const [choice] = await owner.api.addChoice({ body: { kind: 'mute', subject: 'Tolliver' } });
  const saved = await owner.api.saveStory({ body: { ...story, startSec: 10 } });
  const item = await owner.api.shareItem({ body: { url: site.articleUrl } });

  for (const attempt of [
    () => api.addChoice({ body: { kind: 'more', story } }),
    () => api.addChoice({ body: { kind: 'favourite', sourceId: source?.id ?? '' } }),
    () => api.deleteChoice({ params: choice }),
    () => api.getStoryOptions({ params: { id: story.episodeId }, query: { note: 0 } }),
    () => api.saveStory({ body: { ...story, startSec: 10 } }),
    () => api.deleteSavedStory({ params: saved }),
    () => api.readInFull({ body: { kind: 'shared', id: item.id } }),
  ]) {
    await assert.rejects(attempt, { status: 404 });
  }
  const seen = [api.listChoices(), api.listSavedStories(), api.searchEpisodes({ query: { words: 'wildfire' } })];
  assert.deepEqual(await Promise.all(seen), [[], [], []]);

  const holding = () => tablesHolding(context.db, [owner.id, 'Tolliver']);
  for (const table of ['choices', 'saved_stories', 'search_entries'])
    assert.ok((await holding()).includes(table), table);
  await owner.api.deleteAccount();
  assert.deepEqual(await holding(), []);
});
