import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { scratchDir } from '../../../../packages/studio/tests/support/folders.ts';
import { readConfig } from '../../src/config/config.ts';
import { openContext } from '../../src/context.ts';
import type { Database } from '../../src/database/database.ts';
import { openDurably } from '../../src/database/durable.ts';
import { preparingQuery } from '../../src/database/statements.ts';
import { feeds } from '../../src/sources/tables.ts';
import { setUp } from '../delivery/support/surroundings.ts';

const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

test('the embedded database flushes each commit, refuses a second process and survives a cut-off first start', {
  skip: onPostgres && 'is about the embedded database',
}, async (t) => {
  const { config, tearDown } = await setUp();
  fs.mkdirSync(join(config.dataDir, 'database.part'), { recursive: true });
  fs.writeFileSync(join(config.dataDir, 'database.part', 'PG_VERSION'), '19');
  const first = await openContext(config);
  await assert.rejects(openContext(config), /Another Daybrief process is using/);

  for (let count = 0; count < 5; count++)
    await first.db.insert(feeds).values({ url: `feed ${count}`, isPrivate: true });
  await first.vacuum();
  await first.close();

  // In this thread, where its calls can be counted.
  const pglite = await openDurably(join(config.dataDir, 'database'));
  const query = preparingQuery(pglite);
  const fsync = t.mock.method(fs, 'fsyncSync');
  for (let count = 1; count <= 5; count++) await query('update feeds set checks = $1', [count], {});
  assert.ok(fsync.mock.callCount() >= 5);
  await pglite.close();

  const second = await openContext(config);
  t.after(() => second.close().finally(tearDown));
  assert.equal(await second.db.$count(feeds), 5);
});

test('a statement or transaction that fails harms none of those around it', async (t) => {
  const { config, tearDown } = await setUp();
  const { db, close } = await openContext(config);
  t.after(() => close().finally(tearDown));
  const add = (to: Database, url: string) => to.insert(feeds).values({ url, isPrivate: true });
  await add(db, 'taken');
  const outcomes = await Promise.allSettled([
    db.transaction((tx) => add(tx, 'rolled back').then(() => add(tx, 'taken'))),
    add(db, 'beside it'),
    add(db, 'taken'),
    db.execute(sql`select no_such_column from feeds`),
    ...Array.from({ length: 300 }, (_, number) => db.execute(sql.raw(`select ${number}`))),
    db.transaction((tx) => add(tx, 'after it')),
  ]);
  assert.deepEqual(
    outcomes.flatMap((outcome) => (outcome.status === 'rejected' ? outcome.reason.cause.code : [])),
    ['23505', '23505', '42703'],
  );
  const urls = (await db.select().from(feeds)).map(({ url }) => url);
  assert.deepEqual(urls.sort(), ['after it', 'beside it', 'taken']);
});

/** Runs a shell script for which `DATA_DIR` is a disk of 160 MB that no other process sees. */
function onSmallDisk(script: string, env: Record<string, string> = {}) {
  const mounted = `mount -t tmpfs -o size=160m none "$DATA_DIR" || exit; ${script}`;
  return spawnSync('unshare', ['--map-root-user', '--mount', 'sh', '-c', mounted], {
    env: { PATH: process.env.PATH, ...env, DATA_DIR: scratchDir() },
    encoding: 'utf8',
  });
}

test('on a full disk the embedded database says so and exits, and reopens with every commit', {
  skip: (onPostgres || onSmallDisk('true').status !== 0) && 'needs the embedded database and a mount namespace',
}, async (t) => {
  const { env, tearDown } = await setUp();
  t.after(tearDown);
  const program = `"${process.execPath}" "${fileURLToPath(new URL('./fill-disk.ts', import.meta.url))}"`;
  const { stdout, stderr } = onSmallDisk(`${program} fill; echo "exit: $?"; ${program} look`, env);
  assert.match(stderr, /the embedded database has stopped: .*No space left on device/);
  assert.deepEqual(stdout.trim().split('\n'), [
    'rows: 0, short of room: false',
    'short of room: true',
    'exit: 1',
    'rows: 1, short of room: false',
  ]);
});

test('several processes can start together on an empty PostgreSQL database', {
  skip: !onPostgres && 'needs TEST_DATABASE_URL',
}, async (t) => {
  const { config, tearDown } = await setUp();
  const contexts = await Promise.all([1, 2, 3, 4].map(() => openContext(config)));
  t.after(() => Promise.all(contexts.map((context) => context.close())).finally(tearDown));
  for (const { db } of contexts) assert.equal(await db.$count(feeds), 0);
});

test('a bad setting is named with what it should be, and an empty one counts as not set', () => {
  assert.throws(() => readConfig({ PORT: 'eighty' }), /PORT must be a whole number from 0 to 65535/);
  assert.throws(
    () => readConfig({ DATABASE_URL: 'mysql://user:secret@host' }),
    (error: Error) => {
      return error.message.startsWith('DATABASE_URL must be') && !error.message.includes('secret');
    },
  );
  assert.partialDeepStrictEqual(readConfig({ PORT: '', DATABASE_URL: ' ' }), { port: 3000, databaseUrl: undefined });
});
