import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Notice } from '@daybrief/contract';
import { millisecondsInMinute } from 'date-fns/constants';
import * as fc from 'fast-check';
import { messageFor, reminderFor } from '../../src/notifications/messages.ts';
import { type Planned, planReminders } from '../../src/notifications/plan.ts';
import { minutesUntilWake } from '../../src/services/wakeTime.ts';
import { episodeOn } from './episode.ts';

const episode = episodeOn(6);
const dueMs = Date.parse(episode.scheduledFor);
const onTime = { dueMs, firesMs: dueMs };

function noticeAt(minutesAfterDue: number, kind: Notice['kind'] = 'episode_ready', message = 'Ready.'): Notice {
  const createdAt = new Date(dueMs + minutesAfterDue * millisecondsInMinute).toISOString();
  return { id: 1, kind, message, episodeId: episode.id, dismissed: false, createdAt };
}

test('a reminder says "ready" only for an episode that this device has seen ready', () => {
  for (const episodes of [[], [episodeOn(5)], [episodeOn(6, { status: 'rendering' })]]) {
    const reminder = reminderFor(onTime, episodes);
    assert.doesNotMatch(`${reminder.title} ${reminder.body}`, /ready/i);
    assert.deepEqual(reminder.destination, { to: 'delivery', atMs: dueMs });
  }
  const reminder = reminderFor(onTime, [episode]);
  assert.deepEqual([reminder.title, reminder.atMs], ['Your episode is ready', dueMs]);
  assert.deepEqual(reminder.destination, { to: 'episode', episodeId: episode.id });
});

test('a failed delivery has no reminder', () => {
  assert.deepEqual(
    planReminders([onTime], [dueMs], [episodeOn(6, { status: 'failed' })], dueMs - millisecondsInMinute),
    [],
  );
});

test('an episode ready ahead of time neither wakes the listener early nor doubles its reminder later', () => {
  for (const nowMs of [dueMs - 25 * millisecondsInMinute, dueMs + 40 * millisecondsInMinute]) {
    assert.equal(messageFor(noticeAt(-25), { episode, planned: [onTime], nowMs }), null);
  }
});

/** Plays a morning minute by minute, and gives each notification that the listener gets. */
function morning(readyMin: number, isLooking: (minute: number) => boolean) {
  const got: { minute: number; title: string }[] = [];
  let planned: Planned[] = [onTime];
  let known: (typeof episode)[] = [];
  for (let minute = -30; minute <= 60; minute++) {
    const nowMs = dueMs + minute * millisecondsInMinute;
    const fired = planned.filter(({ firesMs }) => firesMs === nowMs).map((each) => reminderFor(each, known));
    got.push(...fired.map(({ title }) => ({ minute, title })));
    if (!isLooking(minute)) continue;
    const isNews = minute >= readyMin && known[0]?.status !== 'ready';
    known = [minute >= readyMin ? episode : episodeOn(6, { status: 'rendering' })];
    planned = planReminders(planned, [dueMs], known, nowMs);
    const message = isNews && messageFor(noticeAt(readyMin), { episode, planned, nowMs });
    if (message) got.push({ minute, title: message.title });
  }
  return got;
}

test('with the app open, a late episode notifies once, when it is ready', () => {
  assert.deepEqual(
    morning(8, () => true),
    [{ minute: 8, title: 'Your episode is ready' }],
  );
});

test('however late the episode and whenever the app is open, there is one notification, and never early', async () => {
  const minute = fc.integer({ min: -30, max: 40 });
  const mornings = fc.property(minute, fc.array(fc.tuple(minute, fc.nat(15))), (readyMin, spells) => {
    const got = morning(readyMin, (now) => spells.some(([from, length]) => now >= from && now <= from + length));
    assert.equal(got.length, 1);
    assert.ok(got.every(({ minute, title }) => minute >= (/ready/.test(title) ? Math.max(0, readyMin) : 0)));
  });
  await fc.assert(mornings, { seed: 7, numRuns: 1000 });
});

test('an app that is closed during a late run is reminded when the run should have ended', () => {
  const running = episodeOn(6, { status: 'rendering', progress: { share: 0.4, secondsLeft: 600 } });
  const [{ firesMs } = assert.fail()] = planReminders([onTime], [dueMs], [running], dueMs - millisecondsInMinute);
  assert.equal(firesMs, dueMs + 11 * millisecondsInMinute);
});

test('wakes are routine by day, and saved up for the delivery by night', () => {
  const wakeAt = (minutesBefore: number) => minutesUntilWake([onTime], dueMs - minutesBefore * millisecondsInMinute);
  assert.deepEqual([900, 300, 20, 10, -5].map(wakeAt), [30, 285, 5, 10, 30]);
});

test('an episode made on request is announced at once', () => {
  assert.equal(messageFor(noticeAt(0.5), { episode, planned: [], nowMs: dueMs })?.body, episode.title);
});

test('a failure that a retry has since put right is not announced', () => {
  assert.equal(messageFor(noticeAt(0, 'episode_failed'), { episode, planned: [], nowMs: dueMs }), null);
});

test('a code leads to Sources, unless it has expired', () => {
  const notice = noticeAt(0, 'code_received', 'Your code from The Ledger is ready.');
  const message = messageFor(notice, { episode: undefined, planned: [], nowMs: dueMs });
  assert.deepEqual([message?.body, message?.destination], [notice.message, { to: 'codes' }]);
  assert.equal(
    messageFor(notice, { episode: undefined, planned: [], nowMs: dueMs + 25 * 60 * millisecondsInMinute }),
    null,
  );
});
