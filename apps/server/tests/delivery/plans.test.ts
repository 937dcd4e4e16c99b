import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { ShowSettings } from '@daybrief/contract';
import { and, eq } from 'drizzle-orm';
import { entitlements } from '../../src/billing/tables.ts';
import { generateNow } from '../../src/runs/on-demand.ts';
import { nextDeliveryAt } from '../../src/scheduling/scheduler.ts';
import { shows } from '../../src/shows/tables.ts';
import { sources } from '../../src/sources/tables.ts';
import { openJobs } from './support/jobs.ts';
import { STORIES } from './support/site.ts';

const { context, site, catalogFeeds, hooks, listener, goTo } = await openJobs();
const { db } = context;
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const aFeed = () => site.page().publish(STORIES.ferry);

test("three episodes of the listener's own week have premium voices, and a failed one is not among them", async () => {
  const feed = aFeed();
  const show = { format: 'duo', hostVoice: 'af_heart', cohostVoice: 'af_bella', days: EVERY_DAY } as const;
  // 07:00 in Auckland is 18:00 UTC on the day before, so Monday's episode is made on a Sunday in UTC.
  const ann = await listener({ paid: true, zone: 'Pacific/Auckland', feeds: [feed], show });
  await ann.generate();
  for (const day of [1, 2, 3, 4, 7]) {
    feed.status = day === 1 ? 404 : 200;
    await goTo(`2027-02-0${day}T17:30Z`);
    await ann.finished();
  }
  const made = await ann.episodes();
  assert.deepEqual(
    made.map(({ localDate, status, voiceTier }) => `${localDate} ${status === 'ready' ? voiceTier : status}`),
    ['01 premium', '02 failed', '03 premium', '04 premium', '05 default', '08 premium'].map((day) => `2027-02-${day}`),
  );
  assert.deepEqual(made[0]?.voices.sort(), ['af_bella', 'af_heart']);
  assert.deepEqual(made[4]?.voices.sort(), ['af_bella', 'af_sarah']);
});

test('the guest changes with every episode, also on alternate days', async () => {
  const show = {
    format: 'guest',
    guestPool: ['af_sarah', 'bm_george'],
    days: [1, 3, 5],
  } satisfies Partial<ShowSettings>;
  const ann = await listener({ feeds: [aFeed()] });
  await ann.edit(show);
  for (const day of [1, 3, 5, 8]) {
    await goTo(`2027-02-0${day}T06:30Z`);
    await ann.finished();
  }
  const [first, second, ...rest] = hooks.recorded.map(({ cast }) => cast.partner);
  assert.deepEqual([first, second].sort(), show.guestPool);
  assert.deepEqual(rest, [first, second]);
});

test('after a lapse the next run clamps the show and its sources, and says so once', async () => {
  const ann = await listener({ paid: true, show: { hostVoice: 'am_puck', lengthMin: 20, days: EVERY_DAY } });
  await ann.follow(catalogFeeds.starter.publish(STORIES.comet), 'starter');
  await ann.follow(catalogFeeds.full.publish(STORIES.chess), 'full');
  for (let count = 0; count < 11; count++) await ann.follow(aFeed());
  await db
    .update(entitlements)
    .set({ expiresAt: new Date('2027-02-01T06:15Z') })
    .where(eq(entitlements.userId, ann.id));

  await goTo('2027-02-01T06:30Z');
  const episode = await ann.finished();
  assert.ok(episode.told.includes(STORIES.comet.title));
  assert.ok(!episode.told.includes(STORIES.chess.title));
  assert.partialDeepStrictEqual(hooks.recorded, [{ minutes: 10, cast: { host: 'bm_george' } }]);
  const [show] = await db.select().from(shows).where(eq(shows.userId, ann.id));
  assert.partialDeepStrictEqual(show, { hostVoice: 'bm_george', lengthMin: 10 });
  assert.deepEqual(show?.days, [1, 3, 5]);
  assert.equal(await db.$count(sources, and(eq(sources.userId, ann.id), eq(sources.enabled, false))), 2);
  assert.deepEqual(await nextDeliveryAt(db, ann.id, new Date('2027-02-01T08:00Z')), new Date('2027-02-03T07:00Z'));

  await ann.generate();
  assert.deepEqual(await ann.notices('plan_lapsed'), [
    'Your paid plan has ended, so episodes last 10 minutes, your show comes on 3 days a week, default voices present it, and 2 of your sources are switched off.',
  ]);
});

test('a free listener may generate three episodes a week, besides the scheduled ones', async () => {
  const ann = await listener({ feeds: [aFeed()], show: { days: [1] } });
  await goTo('2027-02-01T06:30Z');
  await ann.finished();
  for (let count = 0; count < 3; count++) await ann.generate();
  await goTo('2027-02-07T23:59Z');
  await assert.rejects(ann.generate(), { status: 403, code: 'limit_episodes' });
  await goTo('2027-02-08T00:00Z');
  assert.equal((await ann.generate()).status, 'ready');
});

test('a paid listener may generate three a day, and is then not sent to Upgrade', async () => {
  const ann = await listener({ paid: true, feeds: [aFeed()] });
  for (let count = 0; count < 3; count++) await ann.generate();
  await assert.rejects(ann.generate(), { status: 429, code: 'daily_limit' });
  await goTo('2027-02-02T00:00Z');
  assert.equal((await ann.generate()).status, 'ready');
});

test('five taps on Generate at once make one episode', async () => {
  const feed = aFeed();
  const release = feed.hold();
  const ann = await listener({ feeds: [feed] });
  const taps = await Promise.allSettled(Array.from({ length: 5 }, () => generateNow(context, ann.id)));
  release();
  await ann.finished();
  const refusals = taps.flatMap((tap) => (tap.status === 'rejected' ? [tap.reason.code] : []));
  assert.deepEqual(refusals, Array(4).fill('already_generating'));
});
