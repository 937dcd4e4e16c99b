import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DEFAULT_SETTINGS, type Situation, surplusDownloads, wantedDownloads } from '../../src/downloads/policy.ts';
import { nextUnplayed, withEpisodes, withoutDeleted } from '../../src/episodes/list.ts';
import { neighbourStory, noteStarts, spokenAt } from '../../src/episodes/outline.ts';
import { episodeOn } from './episode.ts';

const days = (...numbers: number[]) => numbers.map((day) => episodeOn(day));

describe('the stored list', () => {
  test('a poll that brings no news leaves the very same list, and news replaces only its own row', () => {
    const known = days(3, 2, 1);
    assert.equal(withEpisodes(known, days(3, 2)), known);
    const merged = withEpisodes(known, [episodeOn(4), episodeOn(3, { title: 'Renamed' }), episodeOn(2)]);
    assert.deepEqual(merged, [episodeOn(4), episodeOn(3, { title: 'Renamed' }), ...days(2, 1)]);
    assert.equal(merged[2], known[1]);
  });

  test('what the server no longer has is dropped, but not what is merely on a later page', () => {
    assert.deepEqual(withoutDeleted(days(5, 4, 3, 2), days(5, 3), false), days(5, 3, 2));
    assert.deepEqual(withoutDeleted(days(5, 4, 3, 2), days(5, 3), true), days(5, 3));
  });

  test('what follows an episode is the next unplayed in time, then the newest that was passed over', () => {
    const episodes = [episodeOn(6, { status: 'rendering' }), ...days(5, 4, 3, 2, 1)];
    const following = (day: number, ...played: number[]) =>
      nextUnplayed(episodes, episodeOn(day).id, (id) => !days(...played).some((episode) => episode.id === id));
    assert.deepEqual(
      [following(3), following(3, 4), following(3, 4, 5)],
      days(4, 5, 2).map(({ id }) => id),
    );
    assert.equal(following(5, 1, 2, 3, 4), undefined);
  });
});

describe('downloads', () => {
  const done = { state: 'done', byHand: false } as const;
  const situation = (changes: Partial<Situation>): Situation => ({
    episodes: ['d', 'c', 'b', 'a'].map((id) => ({ id, played: id === 'b' })),
    downloads: {},
    settings: DEFAULT_SETTINGS,
    connection: 'wifi',
    loadedId: null,
    ...changes,
  });

  test('the newest episode downloads by itself on Wi-Fi, and on mobile data only if allowed', () => {
    assert.deepEqual(wantedDownloads(situation({})), ['d']);
    assert.deepEqual(wantedDownloads(situation({ connection: 'metered' })), []);
    const settings = { ...DEFAULT_SETTINGS, wifiOnly: false };
    assert.deepEqual(wantedDownloads(situation({ connection: 'metered', settings })), ['d']);
  });

  test('an older episode downloads as soon as it is in the player, unless it was played', () => {
    assert.deepEqual(wantedDownloads(situation({ loadedId: 'a' })), ['d', 'a']);
    assert.deepEqual(wantedDownloads(situation({ loadedId: 'b' })), ['d']);
  });

  test('a failed download is tried again, and one that the listener removed is not', () => {
    assert.deepEqual(wantedDownloads(situation({ downloads: { d: { ...done, state: 'failed' } } })), ['d']);
    assert.deepEqual(wantedDownloads(situation({ downloads: { d: { ...done, state: 'removed' } } })), []);
  });

  test('the oldest go first, but never one in the player or one that was asked for', () => {
    const downloads = { d: done, c: done, b: done, a: { ...done, byHand: true } };
    const settings = { ...DEFAULT_SETTINGS, keep: 1 };
    assert.deepEqual(surplusDownloads(situation({ downloads, settings, loadedId: 'c' })), ['b']);
  });

  test('a played episode is deleted only if the listener chose that', () => {
    const downloads = { c: done, b: done };
    assert.deepEqual(surplusDownloads(situation({ downloads })), []);
    const settings = { ...DEFAULT_SETTINGS, deleteWhenPlayed: true };
    assert.deepEqual(surplusDownloads(situation({ downloads, settings })), ['b']);
  });
});

describe('the outline of an episode', () => {
  test("a note starts with its story's chapter, also when only the opening quotes it, or nothing does", () => {
    const lines = [
      { startSec: 0, note: 0 },
      { startSec: 4, note: 1 },
      { startSec: 12, note: 0 },
      { startSec: 44, note: 2 },
    ];
    const chapters = [
      { startSec: 0, endSec: 10 },
      { startSec: 10, endSec: 40 },
      { startSec: 40, endSec: 90 },
    ];
    assert.deepEqual(noteStarts({ showNotes: [{}, {}, {}, {}], chapters, lines }), [10, 10, 40, 40]);
  });

  test('Previous restarts a story that is under way, and Next has nowhere to go from the last', () => {
    const from = (direction: -1 | 1) => [0, 10, 12, 25, 50].map((sec) => neighbourStory([0, 10, 40], sec, direction));
    assert.deepEqual(from(-1), [0, 0, 0, 10, 40]);
    assert.deepEqual(from(1), [10, 40, 40, 40, undefined]);
  });

  test('a seek that lands a hair early marks the line that was asked for', () => {
    assert.deepEqual(
      [0, 9, 9.9, 99].map((positionSec) => spokenAt([2, 10], positionSec)),
      [-1, 0, 1, 1],
    );
  });
});
