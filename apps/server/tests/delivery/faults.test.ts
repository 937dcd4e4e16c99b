import assert from 'node:assert/strict';
import { existsSync, mkdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { test } from 'node:test';
import { eq } from 'drizzle-orm';
import { audioFileOf, audioPath } from '../../src/episodes/audio-files.ts';
import { episodes } from '../../src/episodes/tables.ts';
import { sweep } from '../../src/housekeeping/sweep.ts';
import { deliveryTrouble } from '../../src/operator/health.ts';
import { generateNow, retryEpisode } from '../../src/runs/on-demand.ts';
import { runEpisode } from '../../src/runs/run-episode.ts';
import { asWorker } from '../../src/runs/worker.ts';
import { until } from '../support/until.ts';
import { openJobs } from './support/jobs.ts';
import { STORIES } from './support/site.ts';
import { filesIn } from './support/surroundings.ts';

const { context, site, hooks, listener, goTo } = await openJobs({ RUNS_AT_ONCE: '2', KEEP_EPISODES_DAYS: '30' });
const { config } = context;
const { ferry, comet, bees } = STORIES;
const answering = (status: number) => Object.assign(site.page().publish(ferry), { status });

/** Holds the next recording, and only that one, until the returned function is called. */
function holdNextRecording(): () => void {
  const { promise, resolve } = Promise.withResolvers<void>();
  const next = hooks.recorded.length + 1;
  hooks.beforeRecording = async () => hooks.recorded.length === next && promise;
  return resolve;
}

test('when every source fails, so does the episode: with a reason, a notice and three retries', async () => {
  const ann = await listener({ feeds: [answering(404), answering(410)] });
  const { id, status, failureReason } = await ann.generate();
  assert.equal(status, 'failed');
  assert.match(failureReason ?? '', /^None of your sources could be read\. The Gazette: \w/);
  assert.deepEqual(await ann.notices('episode_failed'), [`Monday's Daybrief could not be made. ${failureReason}`]);

  for (let count = 0; count < 3; count++) {
    await retryEpisode(context, ann.id, id);
    await ann.finished();
  }
  await assert.rejects(retryEpisode(context, ann.id, id), { status: 409, code: 'no_retries_left' });
});

test("a retry asks the sources again, and only the episode's listener can make one", async () => {
  const feed = answering(404);
  const [ann, ben] = [await listener({ feeds: [feed] }), await listener()];
  const { id } = await ann.generate();
  feed.status = 200;
  await assert.rejects(retryEpisode(context, ben.id, id), { status: 404 });
  await retryEpisode(context, ann.id, id);
  assert.partialDeepStrictEqual(await ann.finished(), {
    id,
    status: 'ready',
    failureReason: null,
    told: [ferry.title],
  });
  await assert.rejects(retryEpisode(context, ann.id, id), { code: 'not_failed' });
});

test('under Retry-After the failure says until when, and an earlier Retry costs no try', async () => {
  const feed = Object.assign(answering(503), { headers: { 'retry-after': '1230' } });
  const ann = await listener({ feeds: [feed, answering(404)], zone: 'Asia/Tokyo', show: { days: [0] } });
  const { id, failureReason, retryAt } = await ann.generate();
  assert.match(failureReason ?? '', /wait until 15:21\.$/);
  assert.deepEqual(retryAt, new Date('2027-02-01T06:20:30Z'));

  feed.status = 200;
  for (let count = 0; count < 5; count++) {
    await assert.rejects(retryEpisode(context, ann.id, id), { code: 'retry_later', message: /until 15:21/ });
  }
  await goTo('2027-02-01T06:21Z');
  await retryEpisode(context, ann.id, id);
  assert.partialDeepStrictEqual(await ann.finished(), { status: 'ready', retries: 1, retryAt: null });
  assert.equal(feed.requests.length, 2);
});

test('a run shows its progress and time left, and a stalled one shows in the health check', async () => {
  const ann = await listener({ feeds: [site.page().publish(ferry)] });
  const release = holdNextRecording();
  await goTo('2027-02-01T06:30Z');
  const { secondsLeft } = await until('progress', async () => (await ann.episodes())[0]?.progress);
  assert.ok(secondsLeft > 0);
  assert.equal(await deliveryTrouble(context), undefined);
  await goTo('2027-02-01T07:10Z');
  assert.match((await deliveryTrouble(context)) ?? '', /overdue/);
  release();
  assert.equal((await ann.finished()).progress, null);
  assert.equal(await deliveryTrouble(context), undefined);
  const withNoScheduler = { ...context, clock: { now: () => new Date('2027-02-03T06:40Z') } };
  assert.match((await deliveryTrouble(withNoScheduler)) ?? '', /not been started/);
});

test('an old episode whose file is cut short fails, and is ready again when the file is put back', async () => {
  const ann = await listener({ feeds: [site.page().publish(ferry)] });
  const { id, audioFile } = await ann.generate();
  await context.db
    .update(episodes)
    .set({ scheduledFor: new Date('2027-01-20') })
    .where(eq(episodes.id, id));
  const path = audioPath(config, audioFile ?? '');
  const audio = readFileSync(path);
  writeFileSync(path, audio.subarray(0, 10));
  await sweep(context);
  assert.partialDeepStrictEqual(await ann.episodes(), [
    { status: 'failed', failureReason: 'Its audio is missing from the server.' },
  ]);
  writeFileSync(path, audio);
  await sweep(context);
  assert.partialDeepStrictEqual(await ann.episodes(), [{ status: 'ready', failureReason: null }]);
});

test('one working source is enough, and none at all is a failure that says what to do', async () => {
  const ann = await listener({ feeds: [answering(500), site.page().publish(comet)] });
  assert.deepEqual((await ann.generate()).told, [comet.title]);
  assert.match((await (await listener()).generate()).failureReason ?? '', /no sources switched on/);
});

test('a passing fault is retried until the delivery time, and only then shown', async () => {
  const [recovers, staysDown] = [answering(503), answering(503)];
  const [ann, ben] = [await listener({ feeds: [recovers] }), await listener({ feeds: [staysDown] })];
  await goTo('2027-02-01T06:30Z');
  await until('a second try', () => recovers.requests.length >= 2);
  recovers.status = 200;
  assert.equal((await ann.finished()).status, 'ready');
  assert.deepEqual(await ann.notices('episode_failed'), []);

  await until('four tries', async () => ((await ben.episodes())[0]?.faults ?? 0) >= 4);
  await goTo('2027-02-01T07:00Z');
  const [waiting] = await ben.episodes();
  assert.ok(waiting?.jobId);
  const job = { id: waiting.jobId, signal: new AbortController().signal };
  await runEpisode(asWorker(context), job);
  assert.equal((await ben.finished()).status, 'failed');
});

test('a full disk costs no shared item or premium credit, and leaves no stray file', {
  skip: !existsSync('/dev/full') && 'needs /dev/full',
}, async () => {
  const ann = await listener({ paid: true, feeds: [site.page().publish(ferry)], show: { hostVoice: 'af_heart' } });
  await ann.share(site.page().article(bees));
  hooks.beforeRecording = async () => {
    const [episode] = await ann.episodes();
    assert.ok(episode);
    const path = audioPath(config, audioFileOf(episode));
    mkdirSync(dirname(path), { recursive: true });
    symlinkSync('/dev/full', path);
  };
  const failed = await ann.generate();
  assert.partialDeepStrictEqual(failed, {
    failureReason: 'The server ran out of disk space.',
    voiceTier: 'default',
    attempt: 4,
  });
  await until('the file to go', () => filesIn(config.mediaDir).length === 0);

  hooks.beforeRecording = async () => {};
  await retryEpisode(context, ann.id, failed.id);
  const episode = await ann.finished();
  assert.partialDeepStrictEqual(episode, { voiceTier: 'premium', told: [bees.title, ferry.title] });
  assert.deepEqual(filesIn(config.mediaDir), [episode.audioFile]);
});

test('a worker that was given up for dead changes nothing when it comes back', async () => {
  const feed = site.page().publish(ferry);
  const ann = await listener({ feeds: [feed] });
  const wake = holdNextRecording();
  const { jobId } = await generateNow(context, ann.id);
  await until('the first worker to record', () => hooks.recorded.length === 1);

  await ann.share(site.page().article(bees));
  await runEpisode(asWorker(context), {
    id: jobId ?? '',
    signal: new AbortController().signal,
  });
  const [successors] = await ann.episodes();
  wake();
  // Only the first worker's place takes runs that a listener asked for, so this one waits for it to end.
  const other = await (await listener({ feeds: [feed] })).generate();

  assert.deepEqual(await ann.episodes(), [successors]);
  assert.equal((await ann.notices('episode_ready')).length, 1);
  assert.deepEqual(filesIn(config.mediaDir).sort(), [successors?.audioFile, other.audioFile].sort());
  assert.match(readFileSync(audioPath(config, successors?.audioFile ?? ''), 'utf8'), /beehives/);
});

test('scheduled runs go first, earliest deadline first, and have a place of their own', async () => {
  const feeds = [site.page().publish(ferry)];
  const { promise, resolve } = Promise.withResolvers<void>();
  hooks.beforeRecording = (request) => (request.minutes === 3 ? promise : Promise.resolve());
  await generateNow(context, (await listener({ feeds })).id);
  await until('the first run', () => hooks.recorded.length === 1);
  const waiting = await listener({ feeds, show: { lengthMin: 4, days: [0] } });
  await generateNow(context, waiting.id);

  const later = await listener({ feeds, show: { deliveryTime: '06:45', lengthMin: 6 } });
  await listener({ feeds, show: { deliveryTime: '06:40', lengthMin: 5 } });
  await goTo('2027-02-01T06:20Z');
  await later.finished();
  resolve();
  await waiting.finished();
  assert.deepEqual(
    hooks.recorded.map(({ minutes }) => minutes),
    [3, 5, 6, 4],
  );
});

test("a scheduled run waits for the listener's own, so that no story is told in both", async () => {
  const ann = await listener({ feeds: [site.page().publish(ferry)] });
  await ann.share(site.page().article(bees));
  const release = holdNextRecording();
  await generateNow(context, ann.id);
  await until('the first run', () => hooks.recorded.length === 1);
  await goTo('2027-02-01T06:30Z');
  const { jobId } = (await ann.episodes())[1] ?? {};
  await until('the second run to step back', async () => (await ann.episodes())[1]?.jobId !== jobId);
  release();
  await ann.finished();
  assert.partialDeepStrictEqual(hooks.recorded[1]?.items, [{ title: ferry.title, offeredBefore: true }]);
  assert.equal(hooks.recorded[1]?.items.length, 1);
});

test('a run that an outage has left 12 hours late fails, and can be retried', async () => {
  const feed = answering(503);
  const ann = await listener({ feeds: [feed] });
  await goTo('2027-02-01T06:30Z');
  await until('a first try', async () => (await ann.episodes())[0]?.faults);
  await goTo('2027-02-01T19:00Z');
  const { id, failureReason } = await ann.finished();
  assert.equal(failureReason, 'The server was down when it was due.');
  feed.status = 200;
  await retryEpisode(context, ann.id, id);
  assert.equal((await ann.finished()).status, 'ready');
});

test("the sweep takes losing attempts' files and expired episodes, but no audio that it knows nothing of", async () => {
  const ann = await listener({ feeds: [site.page().publish(ferry)] });
  const [old, recent] = [await ann.generate(), await ann.generate()];
  await context.db
    .update(episodes)
    .set({ scheduledFor: new Date('2027-01-01') })
    .where(eq(episodes.id, old.id));
  const unknown = audioFileOf({ ...recent, id: crypto.randomUUID() });
  for (const file of [unknown, audioFileOf({ ...recent, attempt: 9 })]) writeFileSync(audioPath(config, file), 'audio');
  await sweep(context);
  assert.deepEqual(await ann.episodes(), [recent]);
  assert.deepEqual(filesIn(config.mediaDir).sort(), [recent.audioFile, unknown].sort());
});
