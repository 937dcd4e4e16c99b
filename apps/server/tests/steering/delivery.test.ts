import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { NewChoice, PieceAddress } from '@daybrief/contract';
import { eq } from 'drizzle-orm';
import { sharedCacheDir } from '../../../../packages/studio/tests/support/folders.ts';
import { inboundEmails } from '../../src/mail/tables.ts';
import { pieceBehind, requirePiece } from '../../src/readings/pieces.ts';
import { generateNow, retryEpisode } from '../../src/runs/on-demand.ts';
import { sources } from '../../src/sources/tables.ts';
import { addChoice } from '../../src/steering/choices.ts';
import { openJobs } from '../delivery/support/jobs.ts';
import type { Listener } from '../delivery/support/listeners.ts';
import { STORIES } from '../delivery/support/site.ts';
import { seedEpisode } from '../support/episodes.ts';
import { until } from '../support/until.ts';

const { context, site, hooks, listener, goTo } = await openJobs({ PREPARE_HOURS: '3', CACHE_DIR: sharedCacheDir });
const { db, clock } = context;
const { ferry, comet, bees } = STORIES;

// Readings are really voiced, so they share their clips here. Each must have asked for its listener's own scope.
const { read } = context.studio;
context.studio.read = (request, options) => {
  assert.match(request.item.scope, /^listener-/);
  return read({ ...request, item: { ...request.item, scope: 'public' } }, options);
};

const choose = ({ id }: Listener, choice: NewChoice) => db.transaction((tx) => addChoice(tx, id, choice, clock.now()));

async function readInFull(reader: Listener, piece: PieceAddress) {
  const { id } = await generateNow(context, reader.id, await requirePiece(db, reader.id, piece));
  return reader.finished(id);
}

async function shared(sharer: Listener, page: Parameters<Listener['share']>[0]): Promise<PieceAddress> {
  await sharer.share(page);
  return { kind: 'shared', id: (await sharer.sharedItems()).at(-1)?.id ?? '' };
}

test('choices reach the studio for on-demand, prepared and scheduled runs, and only for their listener', async () => {
  const feed = site.page().publish(ferry);
  const ann = await listener({ feeds: [feed], show: { deliveryTime: '12:00' } });
  const first = await ann.generate();
  const [source] = await db.select().from(sources).where(eq(sources.userId, ann.id));
  await choose(ann, { kind: 'mute', subject: 'comets' });
  await choose(ann, { kind: 'more', subject: 'cheese' });
  await choose(ann, { kind: 'less', story: { episodeId: first.id, note: 0 } });
  await choose(ann, { kind: 'favourite', sourceId: source?.id ?? '' });

  feed.publish(comet).publish(bees);
  await goTo('2027-02-01T06:10Z');
  assert.deepEqual((await ann.generate()).told, [bees.title]);
  await goTo('2027-02-01T09:00Z');
  await until('the preparation', () => hooks.prepared.length === 1);
  await goTo('2027-02-01T11:30Z');
  assert.ok(!(await ann.finished()).told.includes(comet.title));

  for (const request of [hooks.recorded[1], hooks.prepared[0], hooks.recorded[2]]) {
    const { lessLike = [], ...rest } = request?.preferences ?? {};
    assert.deepEqual(rest, {
      mutes: ['comets'],
      moreLike: ['cheese'],
      favouriteSources: [request?.items[0]?.sourceTitle],
    });
    assert.match(lessLike.join(), new RegExp(`^${ferry.title}\n\\w`));
  }
  const bob = await listener({ feeds: [feed] });
  assert.ok((await bob.generate()).told.includes(comet.title));
});

test("a reading uses up its own piece, but not the day's show, the news or another voice's credit", async () => {
  const show = { format: 'duo', cohostVoice: 'af_heart' } as const;
  const ann = await listener({ feeds: [site.page().publish(ferry)], paid: true, show });
  const reading = await readInFull(ann, await shared(ann, site.page().article(bees)));
  assert.partialDeepStrictEqual(reading, {
    status: 'ready',
    title: bees.title,
    told: [bees.title],
    voiceTier: 'default',
  });
  assert.deepEqual(reading.voices, ['af_bella']);

  await goTo('2027-02-01T06:30Z');
  assert.partialDeepStrictEqual(await ann.finished(), { trigger: 'schedule', status: 'ready' });
  assert.deepEqual((await ann.finished()).told, [ferry.title]);
});

test('a newsletter that a show has told can be read in full, until the extra episodes run out', async () => {
  const ann = await listener();
  await ann.receive(bees);
  const show = await ann.generate();
  const [mail] = await db.select().from(inboundEmails).where(eq(inboundEmails.userId, ann.id));
  const piece = { kind: 'mail', id: mail?.id ?? '' } as const;
  assert.deepEqual(await pieceBehind(db, show.id, { title: bees.title, url: null, sourceTitle: '' }), piece);
  await assert.rejects(readInFull(await listener(), piece), { status: 404 });

  assert.equal((await readInFull(ann, piece)).status, 'ready');
  assert.equal((await readInFull(ann, piece)).status, 'ready');
  await assert.rejects(readInFull(ann, piece), { code: 'limit_episodes' });
  await assert.rejects(ann.generate(), { code: 'limit_episodes' });
});

test('a page that cannot be read fails with the cause, and Retry reads it', async () => {
  const ann = await listener();
  const page = Object.assign(site.page().article(bees), { status: 404 });
  const failed = await readInFull(ann, await shared(ann, page));
  assert.equal(failed.status, 'failed');
  assert.match(failed.failureReason ?? '', /404|not found|nothing at/i);

  page.status = 200;
  await retryEpisode(context, ann.id, failed.id);
  assert.partialDeepStrictEqual(await ann.finished(failed.id), { status: 'ready', title: bees.title });
});

test('a scheduled show does not wait for a reading', async () => {
  const ann = await listener({ feeds: [site.page().publish(ferry)] });
  const stuck = await seedEpisode(context, ann.id, { status: 'rendering', piece: { kind: 'mail', id: ann.id } });
  await goTo('2027-02-01T06:30Z');
  await until('the show', async () =>
    (await ann.episodes()).some(({ id, status }) => id !== stuck && status === 'ready'),
  );
});
