import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FIRST_SHOW } from '@daybrief/contract';
import { eq } from 'drizzle-orm';
import * as fc from 'fast-check';
import { voicedShare } from '../../src/capacity/workload.ts';
import { lastMomentToWrite } from '../../src/capacity/writing-time.ts';
import { changeListener } from '../../src/changes/change-listener.ts';
import { MINUTE } from '../../src/clock.ts';
import { generateNow } from '../../src/runs/on-demand.ts';
import { shows } from '../../src/shows/tables.ts';
import { until } from '../support/until.ts';
import { openJobs } from './support/jobs.ts';
import { SOLO_SHOW } from './support/listeners.ts';
import { STORIES } from './support/site.ts';

// The server plans for a model. What the studio is asked to do is recorded, and no model runs.
const { context, site, hooks, listener, goTo } = await openJobs({ PREPARE_HOURS: '3', WRITER_MODEL: 'any.gguf' });
const { db, clock } = context;
const feeds = [site.page().publish(STORIES.ferry)];
const minutesAhead = (time?: Date) => time && (time.getTime() - clock.now().getTime()) / MINUTE;

async function crowdOf(count: number, profile: Parameters<typeof listener>[0]) {
  const crowd = [];
  while (crowd.length < count) crowd.push(await listener({ feeds, ...profile }));
  return crowd;
}

test('if the voices start when the model has to stop, every show is on time', () => {
  const show = fc.record({ dueMin: fc.integer({ min: 0, max: 240 }), minutes: fc.integer({ min: 3, max: 20 }) });
  const property = fc.property(fc.array(show, { minLength: 1, maxLength: 200 }), fc.nat(60_000), (given, pace) => {
    const shows = given
      .toSorted((a, b) => a.dueMin - b.dueMin)
      .map(({ dueMin, minutes }) => ({ dueAt: new Date(dueMin * MINUTE), minutes, isPrepared: false }));
    let time = lastMomentToWrite(shows, pace, 1);
    for (const { dueAt, minutes } of shows) {
      time += minutes * pace;
      assert.ok(time <= dueAt.getTime());
    }
  });
  fc.assert(property, { seed: 12, numRuns: 200 });
});

test("everyone's stories are given to the model before anyone's are voiced", async () => {
  await crowdOf(5, { show: { deliveryTime: '12:00' } });
  await goTo('2027-02-01T09:00Z');
  await until('the preparations', () => hooks.prepared.length === 5);
  assert.deepEqual(
    hooks.writtenAhead.map(({ prepared }) => prepared),
    [0, 0, 0, 0, 0],
  );
  for (const { request } of hooks.writtenAhead) assert.ok((minutesAhead(request.writeUntil) ?? 0) > 60);
});

test('Generate gives the model four minutes, but none while a crowd needs the cores', async () => {
  const ann = await listener({ feeds, show: { days: [0] } });
  await ann.generate();
  assert.equal(minutesAhead(hooks.recorded[0]?.writeUntil), 4);

  await crowdOf(4, { paid: true, show: { lengthMin: 20, deliveryTime: '06:50' } });
  await ann.generate();
  assert.equal(hooks.recorded[1]?.writeUntil, undefined);
});

test('runs that wait for the model leave two places free', async () => {
  const { promise, resolve } = Promise.withResolvers<void>();
  hooks.beforeRecording = async ({ writeUntil }) => writeUntil && promise;
  const crowd = await crowdOf(3, { show: { days: [0] } });
  for (const { id } of crowd) await generateNow(context, id);
  await until('three runs', () => hooks.recorded.length === 3);
  assert.equal(hooks.recorded.filter(({ writeUntil }) => writeUntil).length, 2);
  resolve();
  for (const one of crowd) await one.finished();
});

test('how much a crowd shares is learnt from its deliveries', async () => {
  assert.equal(await voicedShare(db, clock.now()), 1);
  const crowd = await crowdOf(4, {});
  await goTo('2027-02-01T06:30Z');
  for (const one of crowd) await one.finished();
  const share = await voicedShare(db, clock.now());
  assert.ok(share >= 0.25 && share < 0.7, `${share}`);
});

test("a newcomer's show is prepared as soon as they have a source, and again as they choose it", async () => {
  const ann = await listener();
  await db.delete(shows).where(eq(shows.userId, ann.id));
  await ann.follow(site.page().publish(STORIES.comet));
  await changeListener(context, ann.id, async () => {});
  const suggested = await until('the suggested show', () => hooks.prepared[0]);
  assert.partialDeepStrictEqual(suggested, { minutes: FIRST_SHOW.lengthMin, cast: { format: FIRST_SHOW.format } });

  await goTo('2027-02-01T06:01Z');
  await changeListener(context, ann.id, (tx) => tx.insert(shows).values({ userId: ann.id, ...SOLO_SHOW }));
  const chosen = await until('the chosen show', () => hooks.prepared.find(({ cast }) => cast.format === 'solo'));
  assert.deepEqual(await ann.episodes(), []);

  assert.deepEqual((await ann.generate()).told, [STORIES.comet.title]);
  assert.partialDeepStrictEqual(hooks.recorded[0], { items: chosen.items, cast: chosen.cast });
  assert.equal(minutesAhead(hooks.recorded[0]?.writeUntil), 3);
});
