import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eq } from 'drizzle-orm';
import { users } from '../../src/accounts/tables.ts';
import { tidy } from '../../src/housekeeping/tidy.ts';
import { lateness } from '../../src/operator/lateness.ts';
import { nextDeliveryAt } from '../../src/scheduling/scheduler.ts';
import { until } from '../support/until.ts';
import { openJobs } from './support/jobs.ts';
import { STORIES } from './support/site.ts';

const { context, site, hooks, listener, goTo } = await openJobs({ PREPARE_HOURS: '3' });
const { ferry, comet, cheese, chess, bees } = STORIES;
const at = (time: string) => new Date(time);

test('the run starts 30 minutes ahead, and the listener is told when it is ready', async () => {
  const ann = await listener({ feeds: [site.page().publish(ferry)] });
  await goTo('2027-02-01T06:29Z');
  assert.deepEqual(await ann.episodes(), []);

  await goTo('2027-02-01T06:30Z');
  const episode = await ann.finished();
  assert.partialDeepStrictEqual(episode, { status: 'ready', localDate: '2027-02-01', told: [ferry.title] });
  assert.deepEqual(await ann.notices('episode_ready'), ["Monday's Daybrief is ready."]);
  const [account] = await context.db.select().from(users).where(eq(users.id, ann.id));
  assert.deepEqual(account?.firstEpisodeAt, at('2027-02-01T06:30Z'));
  assert.deepEqual(await nextDeliveryAt(context.db, ann.id, at('2027-02-01T06:59Z')), at('2027-02-01T07:00Z'));
  assert.deepEqual(await nextDeliveryAt(context.db, ann.id, at('2027-02-01T07:00Z')), at('2027-02-03T07:00Z'));
});

test('a time saved inside the lead starts at once, and a later one that day gives no second episode', async () => {
  const ann = await listener({ feeds: [site.page().publish(ferry)], show: { deliveryTime: '06:10' } });
  assert.equal((await ann.finished()).status, 'ready');
  await ann.edit({ deliveryTime: '09:00' });
  await goTo('2027-02-01T08:45Z');
  assert.equal((await ann.episodes()).length, 1);
  assert.deepEqual(await nextDeliveryAt(context.db, ann.id, context.clock.now()), at('2027-02-03T09:00Z'));
});

test('an episode tells the last 48 hours at most, and nothing that the one before had', async () => {
  const feed = site.page().publish(cheese, at('2027-01-30T05:00Z')).publish(ferry, at('2027-01-31T12:00Z'));
  const ann = await listener({ feeds: [feed] });
  assert.deepEqual((await ann.generate()).told, [ferry.title]);

  feed.publish(comet, at('2027-02-01T06:10Z'));
  await goTo('2027-02-01T06:30Z');
  assert.deepEqual((await ann.finished()).told, [comet.title]);
});

test('an item dated before the last episode, but listed only after it, is still told', async () => {
  const feed = site.page().publish(ferry);
  const ann = await listener({ feeds: [feed] });
  await ann.generate();
  feed.publish(chess, at('2027-02-01T04:00Z'));
  assert.deepEqual((await ann.generate()).told, [chess.title]);
});

test('a story is not told again when another source brings it', async () => {
  const ann = await listener({ feeds: [site.page().publish(ferry)] });
  await ann.generate();
  await ann.follow(site.page().publish(ferry).publish(comet));
  assert.deepEqual((await ann.generate()).told, [comet.title]);
});

test('with nothing new, the episode is a recap of the week', async () => {
  const ann = await listener({ feeds: [site.page().publish(cheese, at('2027-01-28T12:00Z'))] });
  const episode = await ann.generate();
  assert.partialDeepStrictEqual(episode, { status: 'ready', told: [cheese.title] });
});

test('shared articles come first, then mail, and each is told once; a code is never told', async () => {
  const ann = await listener({ feeds: [site.page().publish(ferry)] });
  await ann.receive(chess);
  await ann.receive(comet, { expiresAt: at('2027-02-02T06:00Z') });
  await ann.share(site.page().article(bees));
  const first = await ann.generate();
  assert.deepEqual(first.told, [bees.title, chess.title, ferry.title]);
  assert.equal((await ann.sharedItems())[0]?.consumedByEpisodeId, first.id);

  await ann.generate();
  assert.deepEqual(
    hooks.recorded.at(-1)?.items.map((item) => item.kind),
    ['feed'],
  );
});

test('a listener with only newsletters gets a quiet day, not a failure, when none has come', async () => {
  const ann = await listener();
  await ann.receive(chess);
  assert.deepEqual((await ann.generate()).told, [chess.title]);
  assert.partialDeepStrictEqual(await ann.generate(), { status: 'ready' });
});

test('a shared page that is gone is set aside with a notice, and one that is down waits for a week', async () => {
  const ann = await listener({ feeds: [site.page().publish(ferry)], show: { days: [0] } });
  const down = Object.assign(site.page(), { status: 503 });
  await ann.share(Object.assign(site.page(), { status: 404 }));
  await ann.share(down);
  await ann.generate();
  const waiting = async () => (await ann.sharedItems()).filter((item) => !item.setAsideReason).map(({ url }) => url);
  assert.deepEqual(await waiting(), [down.url]);
  assert.equal((await ann.notices('item_dropped')).length, 1);

  await goTo('2027-02-08T06:01Z');
  await tidy(context);
  assert.deepEqual(await waiting(), []);
  assert.equal((await ann.sharedItems()).length, 2);
  assert.match((await ann.notices('item_dropped'))[1] ?? '', /waited a week/);
});

test('preparing ahead makes no episode and uses nothing up', async () => {
  const ann = await listener({ feeds: [site.page().publish(ferry)], show: { deliveryTime: '12:00' } });
  await ann.share(site.page().article(bees));
  await goTo('2027-02-01T09:00Z');
  await until('the first preparation', () => hooks.prepared.length === 1);
  await goTo('2027-02-01T11:00Z');
  await until('the second preparation', () => hooks.prepared.length === 2);
  assert.deepEqual(await ann.episodes(), []);

  await goTo('2027-02-01T11:30Z');
  assert.deepEqual((await ann.finished()).told, [bees.title, ferry.title]);
  assert.partialDeepStrictEqual(hooks.recorded[0], { ...hooks.prepared[1], writeUntil: hooks.recorded[0]?.writeUntil });
});

test('the operator sees how late deliveries were', async () => {
  const feeds = [site.page().publish(ferry)];
  const early = await listener({ feeds });
  const late = await listener({ feeds, show: { deliveryTime: '08:00' } });
  await goTo('2027-02-01T06:30Z');
  await early.finished();
  await goTo('2027-02-01T08:10Z');
  await late.finished();
  assert.partialDeepStrictEqual(await lateness(context.db, context.clock.now(), 24), {
    ...{ onTime: 1, late: 1, failed: 0, overdue: 0, notStarted: 0 },
    ...{ medianLateSec: -1800, worstLateSec: 600, nextDeliveryAt: '2027-02-03T07:00:00.000Z' },
  });
  assert.partialDeepStrictEqual(await lateness(context.db, at('2027-02-03T07:00Z'), 1), {
    notStarted: 1,
    worstLateSec: null,
  });
});
