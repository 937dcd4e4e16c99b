import assert from 'node:assert/strict';
import { type ChildProcess, spawn } from 'node:child_process';
import { subscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { ensureVoiceModel } from '../../src/speech/model.ts';
import { Pool } from '../../src/speech/pool.ts';
import { modelsDir } from '../support/folders.ts';

const model = await ensureVoiceModel({ modelsDir });
const YES = { spoken: 'Yes.', voice: 'af_bella' } as const;
const LONG_AFTER_MS = 3_600_000;

const children: ChildProcess[] = [];
subscribe('child_process', (message) => children.push((message as { process: ChildProcess }).process));

test('a process that crashes or hangs is replaced, and an idle one is stopped', async (context) => {
  const pool = new Pool(async () => model);
  context.after(() => pool.close(new Error('closed')));
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const nextTurn = () => new Promise(setImmediate);

  const afterCrash = pool.say(YES);
  await nextTurn();
  children.at(-1)?.kill('SIGKILL');
  const frames = await afterCrash;
  assert.ok(frames.length > 0);

  const frozen = children.at(-1) as ChildProcess;
  frozen.kill('SIGSTOP');
  const afterHang = pool.say(YES);
  await nextTurn();
  context.mock.timers.tick(LONG_AFTER_MS);
  assert.deepEqual(await afterHang, frames);
  assert.equal(frozen.signalCode, 'SIGKILL');

  context.mock.timers.tick(LONG_AFTER_MS);
  assert.deepEqual(await once(children.at(-1) as ChildProcess, 'exit'), [null, 'SIGKILL']);
});

test('a model that cannot be loaded gives its reason', async () => {
  const pool = new Pool(async () => `${model}.missing`);
  await assert.rejects(pool.say(YES), /could not be voiced.*\.missing/);
});

test('a speech process ends when its parent is killed', { skip: process.platform !== 'linux' }, async () => {
  const parent = spawn(process.execPath, [fileURLToPath(new URL('./support/parent.ts', import.meta.url)), model]);
  const pid = Number(await once(parent.stdout, 'data'));
  const isRunning = async () => /State:\s+[^Z\s]/.test(await readFile(`/proc/${pid}/status`, 'utf8').catch(() => ''));
  assert.ok(await isRunning());
  parent.kill('SIGKILL');
  for (let tries = 0; tries < 600 && (await isRunning()); tries++) await sleep(100);
  assert.equal(await isRunning(), false);
});
