import assert from 'node:assert/strict';
import { chmodSync, existsSync, mkdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { scratchDir } from '../../../../packages/studio/tests/support/folders.ts';
import { makePrivate } from '../../src/database/folders.ts';
import { runCommand } from '../support/command.ts';
import { startServer } from '../support/index.ts';
import { until } from '../support/until.ts';

const modeOf = (path: string) => statSync(path).mode & 0o7777;

function folderWith(mode: number): string {
  const folder = scratchDir();
  chmodSync(folder, mode);
  return folder;
}

test('a running server', async (t) => {
  const folders = { DATA_DIR: folderWith(0o755), MEDIA_DIR: folderWith(0o777), CACHE_DIR: folderWith(0o775) };
  const server = await startServer({ env: folders, jobs: true });
  t.after(() => server.stop());

  await t.test('has shut other users out of folders that were there before it', () => {
    const database = server.context.config.databaseUrl ? [] : [join(folders.DATA_DIR, 'database')];
    for (const folder of [...Object.values(folders), ...database]) assert.equal(modeOf(folder), 0o700, folder);
  });

  await t.test('revokes a deleted account’s token once Apple answers again', async () => {
    const { api, sub } = await server.signIn();
    server.apple.isDown = true;
    await api.deleteAccount();
    assert.deepEqual(server.apple.revoked, []);
    server.apple.isDown = false;
    await until('the revocation', () => server.apple.revoked.includes(sub));
  });
});

test('the episode command makes its data folder private too', async () => {
  const DATA_DIR = folderWith(0o755);
  await runCommand(['episode', join(DATA_DIR, 'no-feed.xml'), '--out', scratchDir()], { DATA_DIR });
  assert.equal(modeOf(DATA_DIR), 0o700);
});

test('a folder that is everybody’s, as /tmp is, stays so', async () => {
  const folder = folderWith(0o1777);
  await makePrivate(folder);
  assert.equal(modeOf(folder), 0o1777);
});

test('episodes without their database stop the start, which says what to do and makes no empty one', async () => {
  const DATA_DIR = scratchDir();
  mkdirSync(join(DATA_DIR, 'media/listener-5f'), { recursive: true });
  writeFileSync(join(DATA_DIR, 'media/listener-5f/episode.1.mp3'), '');
  const refusal = /media holds episodes, but there is no database .*Restore it from a backup/;
  await assert.rejects(startServer({ env: { DATA_DIR } }), refusal);
  assert.equal(existsSync(join(DATA_DIR, 'database')), false);

  // As when a volume was not mounted.
  mkdirSync(join(DATA_DIR, 'database'));
  await assert.rejects(startServer({ env: { DATA_DIR } }), refusal);
});

test('a bad pronunciation list stops the start with the setting’s name and the line', async () => {
  const PRONUNCIATIONS_FILE = join(scratchDir(), 'names.txt');
  await assert.rejects(startServer({ env: { PRONUNCIATIONS_FILE } }), /PRONUNCIATIONS_FILE .*names\.txt/);
  writeFileSync(PRONUNCIATIONS_FILE, 'Siobhan = shivawn\nNiamh\n');
  await assert.rejects(startServer({ env: { PRONUNCIATIONS_FILE } }), /PRONUNCIATIONS_FILE .*line 2/);
});
