import assert from 'node:assert/strict';
import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { PGlite } from '@electric-sql/pglite';
import { sql } from 'drizzle-orm';
import { createTransport } from 'nodemailer';
import pg from 'pg';
import { type Client, createClient, finishedEpisode, silence, startWorld, testClock } from '../support/index.ts';
import { runUnvoiced } from '../support/unvoiced.ts';

const FIXTURE = join(import.meta.dirname, 'fixtures/0.1.0');
const PUBLIC_URL = 'https://brief.example';
const read = (name: string) => readFileSync(join(FIXTURE, name), 'utf8');

const { now, site: oldSite } = JSON.parse(read('replies.json'));
const clock = testClock(now);
const world = await startWorld({ clock, env: { PUBLIC_URL } });
const { DATA_DIR = '', DATABASE_URL } = world.environment;
/** The test's news site stands where that version's did. */
const stored = (name: string) => read(name).replaceAll(oldSite, world.site.url);
const { ann, bo, ownerCode, queuedEpisodeId } = JSON.parse(stored('replies.json'));

cpSync(join(FIXTURE, 'media'), join(DATA_DIR, 'media'), { recursive: true });
// The queue goes by the database's clock, so its job is dated as if it had only just been left there.
const dump = `${stored('database.sql')}; update pgboss.job set start_after = now(), keep_until = now() + '1 day'`;
if (DATABASE_URL) {
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  await client.query(dump).finally(() => client.end());
} else {
  const pglite = await PGlite.create(join(DATA_DIR, 'database'));
  await pglite.exec(dump).finally(() => pglite.close());
}

const server = await runUnvoiced(world.environment, clock);
after(() => server.stop().finally(world.close));
const api = createClient(server.url, ann.token);
const fetchPublic = (address: string) => fetch(address.replace(PUBLIC_URL, server.url));

test('the embedded database still has the file format of that version', { skip: Boolean(DATABASE_URL) }, () => {
  assert.equal(readFileSync(join(DATA_DIR, 'database/PG_VERSION'), 'utf8'), read('PG_VERSION'));
});

test('a listener’s session works, and gets all that it got before', async () => {
  for (const [name, before] of Object.entries(ann.replies)) {
    assert.partialDeepStrictEqual(await api[name as keyof Client](), before, name);
  }
  for (const before of ann.episodes) assert.partialDeepStrictEqual(await api.getEpisode({ params: before }), before);
});

test('a plan renews if it is still running on the real day of the upgrade', async () => {
  const [{ expiresAt, renews } = assert.fail()] = await api.listEntitlements();
  assert.equal(renews, Date.parse(expiresAt) > Date.now());
});

test('the private feed and the audio are at their old addresses', async () => {
  const [{ audioUrl }] = ann.episodes;
  assert.ok((await (await fetchPublic(ann.replies.getAccount.feedUrl)).text()).includes(audioUrl));
  assert.deepEqual(Buffer.from(await (await fetchPublic(audioUrl)).bytes()), silence(1));
});

test('its mail is listed with what became of it, and its alias takes more', async () => {
  const messages = await api.listMessages();
  assert.partialDeepStrictEqual(messages, [
    { subject: 'Confirm your subscription', status: 'code' },
    { subject: 'Hello', status: 'code' },
    { subject: 'Café on the quay reopens', status: 'waiting' },
    { subject: 'Board votes to dredge the north channel', status: 'told', episodeId: ann.episodes[0].id },
  ]);
  const params = { id: messages[2]?.id ?? '' };
  assert.match(JSON.stringify((await api.getMessage({ params })).paragraphs), /after a flood.*by half a metre/);

  // That version kept only a sender's name, which is enough to block them by.
  await api.blockSender({ params });
  const mail = { from: 'Quay News <desk@quay.example>', to: ann.replies.getAccount.emailAlias, text: 'Tides turn.' };
  clock.advance(1000);
  await createTransport({ host: '127.0.0.1', port: server.smtpPort }).sendMail(mail);
  assert.equal((await api.listMessages())[0]?.reason, 'You blocked its sender.');
});

test('a run that was queued is finished, with the mail that waited for it', async () => {
  const theirs = createClient(server.url, bo.token);
  assert.partialDeepStrictEqual(await finishedEpisode(theirs, queuedEpisodeId), {
    status: 'ready',
    showNotes: [{ title: 'New ferry links the two banks' }],
  });
  assert.partialDeepStrictEqual(await theirs.getEpisode({ params: bo.episodes[1] }), bo.episodes[1]);
});

test('what the API does not show is there too: feedback, items, Apple’s token and the owner’s link', async () => {
  for (const table of ['feedback', 'feed_items', 'device_tokens', 'apple_grants', 'spent_nonces']) {
    const before = read('database.sql').split(`INSERT INTO public.${table} `).length - 1;
    assert.equal(await server.context.db.$count(sql.raw(table)), before, table);
  }
  assert.ok(await createClient(server.url).signInWithCode({ body: { code: ownerCode } }));
});
