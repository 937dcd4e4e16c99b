import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Notice } from '@daybrief/contract';
import { messageFor, remindersFor } from '../../src/notifications/messages.ts';
import { episodeOn } from './episode.ts';

const MINUTE_MS = 60_000;
const episode = episodeOn(6);
const dueMs = Date.parse(episode.scheduledFor);

function noticeAt(minutesAfterDue: number, kind: Notice['kind'] = 'episode_ready', message = 'Ready.'): Notice {
  const createdAt = new Date(dueMs + minutesAfterDue * MINUTE_MS).toISOString();
  return { id: 1, kind, message, episodeId: episode.id, createdAt };
}

test('a reminder says "ready" only for an episode that this device has seen ready', () => {
  for (const episodes of [[], [episodeOn(5)], [episodeOn(6, { status: 'rendering' })]]) {
    const [reminder] = remindersFor([dueMs], episodes);
    assert.doesNotMatch(`${reminder?.title} ${reminder?.body}`, /ready/i);
    assert.deepEqual(reminder?.destination, { to: 'delivery', atMs: dueMs });
  }
  const [reminder] = remindersFor([dueMs], [episode]);
  assert.deepEqual([reminder?.title, reminder?.atMs], ['Your episode is ready', dueMs]);
  assert.deepEqual(reminder?.destination, { to: 'episode', episodeId: episode.id });
});

test('a failed delivery has no reminder', () => {
  assert.deepEqual(remindersFor([dueMs], [episodeOn(6, { status: 'failed' })]), []);
});

test('an episode ready ahead of time neither wakes the listener early nor doubles its reminder later', () => {
  for (const nowMs of [dueMs - 25 * MINUTE_MS, dueMs + 40 * MINUTE_MS]) {
    assert.equal(messageFor(noticeAt(-25), { episode, remindedMs: [dueMs], nowMs }), null);
  }
});

test("a late episode is announced, in its reminder's place", () => {
  const message = messageFor(noticeAt(8), { episode, remindedMs: [dueMs], nowMs: dueMs + 8 * MINUTE_MS });
  assert.equal(message?.id, remindersFor([dueMs], [])[0]?.id);
});

test('an episode made on request is announced at once', () => {
  assert.equal(messageFor(noticeAt(0.5), { episode, remindedMs: [], nowMs: dueMs })?.body, episode.title);
});

test('a failure that a retry has since put right is not announced', () => {
  assert.equal(messageFor(noticeAt(0, 'episode_failed'), { episode, remindedMs: [], nowMs: dueMs }), null);
});

test('a code leads to Sources, unless it has expired', () => {
  const notice = noticeAt(0, 'code_received', 'Your code from The Ledger is ready.');
  const message = messageFor(notice, { episode: undefined, remindedMs: [], nowMs: dueMs });
  assert.deepEqual([message?.body, message?.destination], [notice.message, { to: 'codes' }]);
  assert.equal(messageFor(notice, { episode: undefined, remindedMs: [], nowMs: dueMs + 25 * 60 * MINUTE_MS }), null);
});
