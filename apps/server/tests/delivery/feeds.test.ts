import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eq } from 'drizzle-orm';
import { listenerScope } from '../../src/accounts/scopes.ts';
import { before } from '../../src/clock.ts';
import { eraseListener, releaseFeed } from '../../src/erasing/erase.ts';
import { generateNow } from '../../src/runs/on-demand.ts';
import { FeedLoader } from '../../src/sources/feed-loader.ts';
import { feedItems, feeds, sources } from '../../src/sources/tables.ts';
import { tablesHolding } from '../support/traces.ts';
import { until } from '../support/until.ts';
import { openJobs } from './support/jobs.ts';
import type { Listener } from './support/listeners.ts';
import { STORIES } from './support/site.ts';
import { filesIn } from './support/surroundings.ts';

const { context, site, catalogFeeds, hooks, listener, goTo } = await openJobs({ RUNS_AT_ONCE: '1' });
const { db, config, clock } = context;
const { ferry, comet, cheese, bees } = STORIES;
/** Sunday's show is out of the way of the tests that move the clock. */
const sunday = { days: [0] };

/** As a worker of its own would. */
async function refresh({ id }: Listener, freshAfter = clock.now()) {
  const feedLoader = new FeedLoader(context);
  const [followed] = await feedLoader.refresh(id, freshAfter);
  assert.ok(followed);
  return { ...followed.feed, items: await feedLoader.itemsOf(followed) };
}

const privateFiles = () => filesIn(config.cacheDir).filter((file) => !file.startsWith('public'));

test('a crowd that is due together costs the site one request', async () => {
  const feed = site.page().publish(ferry);
  const crowd = [];
  for (let count = 0; count < 20; count++) crowd.push(await listener({ feeds: [feed] }));
  await goTo('2027-02-01T06:30Z');
  for (const one of crowd) assert.deepEqual((await one.finished()).told, [ferry.title]);
  assert.equal(feed.requests.length, 1);
});

test('workers that want a feed at the same moment share one request', async () => {
  const feed = site.page().publish(ferry);
  const ann = await listener({ feeds: [feed] });
  // The clock stands still, so a worker that looks just after the request has ended must count it as fresh.
  const results = await Promise.all([1, 2, 3].map(() => refresh(ann, before(clock.now(), 1))));
  assert.deepEqual(
    results.map(({ items }) => items.length),
    [1, 1, 1],
  );
  assert.equal(feed.requests.length, 1);
});

test('an item that an aggregator passes on is credited to its source', async () => {
  const feed = site.page().publish(ferry);
  feed.body = feed.body.replace('</item>', '<source url="https://coast.example">Coast Mail</source></item>');
  const { items } = await refresh(await listener({ feeds: [feed], show: sunday }));
  assert.equal(items[0]?.sourceTitle, 'Coast Mail');
});

test('requests are conditional, and an edit replaces its item without making it new', async () => {
  const feed = site.page().publish(ferry);
  const ann = await listener({ feeds: [feed] });
  await ann.generate();
  assert.equal((await refresh(ann)).items.length, 1);
  assert.ok(feed.requests[1]?.['if-none-match']);

  feed.body = feed.body.replace('first of May', 'first of June');
  const { items } = await refresh(ann);
  assert.match(items[0]?.text ?? '', /June/);
  assert.deepEqual(
    items.map((item) => item.offeredBefore),
    [true],
  );
});

test("a site's fault is recorded, its Retry-After is honoured, and the next good answer clears it", async () => {
  const feed = Object.assign(site.page().publish(ferry), { status: 429, headers: { 'retry-after': '3600' } });
  const ann = await listener({ feeds: [feed], show: sunday });
  assert.equal((await refresh(ann)).errorState, 'unreachable');
  feed.status = 200;
  await goTo('2027-02-01T06:59Z');
  assert.equal((await refresh(ann)).errorState, 'unreachable');
  assert.equal(feed.requests.length, 1);

  await goTo('2027-02-01T07:00Z');
  assert.partialDeepStrictEqual(await refresh(ann), {
    errorState: 'none',
    errorMessage: null,
    lastFetchedAt: clock.now(),
  });
  feed.body = 'This is not a feed.';
  assert.equal((await refresh(ann)).errorState, 'invalid');
});

test('an item with no date or a future one ages from its first sight, and never comes back as new', async () => {
  const feed = site.page().publish(ferry).publish(comet, new Date('2031-01-01')).publish(cheese, clock.now());
  const ann = await listener({ feeds: [feed], show: sunday });
  assert.deepEqual(
    (await refresh(ann)).items.map((item) => item.publishedAt),
    Array(3).fill(clock.now()),
  );
  for (const day of ['09', '10']) {
    await goTo(`2027-02-${day}T06:00Z`);
    feed.body += ' ';
    assert.deepEqual((await refresh(ann)).items, []);
  }
  assert.equal(await db.$count(feedItems), 2);
});

test("a pasted feed's items and cached work go with its last listener; a catalog feed's stay", async () => {
  const [ann, ben] = [await listener(), await listener()];
  const pasted = site.page().publish(ferry);
  const feedId = await ann.follow(pasted);
  await ben.follow(pasted);
  await ann.follow(catalogFeeds.starter.publish(comet), 'starter');
  await ann.generate();
  assert.deepEqual(new Set(hooks.recorded[0]?.items.map((item) => item.scope)), new Set(['public', `feed-${feedId}`]));

  await eraseListener(context, ann.id);
  assert.ok(privateFiles().length > 0 && privateFiles().every((file) => file.startsWith(`feed-${feedId}`)));
  await db.transaction(async (tx) => {
    await tx.delete(sources).where(eq(sources.userId, ben.id));
    await releaseFeed(context, tx, feedId);
  });
  await until('the cached work to go', () => privateFiles().length === 0);
  assert.deepEqual(await db.select({ url: feeds.url }).from(feeds), [{ url: catalogFeeds.starter.url }]);
  assert.deepEqual(await db.select({ title: feedItems.title }).from(feedItems), [{ title: comet.title }]);
});

test('an account deleted in the middle of a run leaves no row, job or file, though the run goes on writing', async () => {
  const pasted = site.page().publish(ferry);
  const ann = await listener({ feeds: [pasted] });
  await ann.generate();
  await ann.share(site.page().article(bees));
  const { promise, resolve } = Promise.withResolvers<void>();
  hooks.beforeRecording = () => promise;
  await generateNow(context, ann.id);
  await until('the run', () => hooks.recorded.length === 2);

  await eraseListener(context, ann.id);
  resolve();
  // There is one place for runs, so this one ends after the other has.
  await (await listener()).generate();

  assert.deepEqual([...filesIn(config.mediaDir), ...privateFiles()], []);
  assert.deepEqual(await tablesHolding(db, [ann.id, pasted.url, 'ferry', 'beehives']), []);
});

test('files that could not be deleted with the account are deleted by a job', async (t) => {
  const ann = await listener({ feeds: [site.page().publish(ferry)] });
  await ann.share(site.page().article(bees));
  await ann.generate();
  assert.ok(privateFiles().some((file) => file.startsWith(listenerScope(ann.id))));

  const broken = { ...context.studio, forget: t.mock.fn(() => Promise.reject(new Error('The process died.'))) };
  await eraseListener({ ...context, studio: broken, log: context.log.child({}, { level: 'silent' }) }, ann.id);
  assert.equal(broken.forget.mock.callCount(), 1);
  await until('the cached work to go', () => privateFiles().length === 0);
});
