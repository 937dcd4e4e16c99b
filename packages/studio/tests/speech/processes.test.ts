import assert from 'node:assert/strict';
import type { ChildProcess } from 'node:child_process';
import { subscribe } from 'node:diagnostics_channel';
import { test } from 'node:test';
import { Pool } from '../../src/speech/pool.ts';
import { ensureVoiceModel } from '../../src/speech/voice-model.ts';
import { modelsDir } from '../support/folders.ts';

const model = await ensureVoiceModel({ modelsDir });
const YES = { spoken: 'Yes.', voice: 'af_bella' } as const;

const children: ChildProcess[] = [];
subscribe('child_process', (message) => children.push((message as { process: ChildProcess }).process));

test('a line is voiced although its process crashes', async (context) => {
  const pool = new Pool(async () => model);
  context.after(() => pool.close(new Error('closed')));
  const saying = pool.say(YES);
  await new Promise(setImmediate);
  assert.ok(children.at(-1)?.kill('SIGKILL'));
  assert.ok((await saying).length > 0);
});

test('words that the voices fail on are blamed, once, and other words are still voiced', async (context) => {
  const pool = new Pool(async () => model);
  context.after(() => pool.close(new Error('closed')));
  const broken = { ...YES, spoken: 7 as unknown as string };
  await assert.rejects(pool.say(broken), { name: 'UnspeakableError' });
  const started = children.length;
  await assert.rejects(pool.say(broken), { name: 'UnspeakableError' });
  assert.ok((await pool.say(YES)).length > 0);
  assert.equal(children.length, started);
});

test('a model that cannot be loaded gives its reason', async () => {
  const pool = new Pool(async () => `${model}.missing`);
  await assert.rejects(pool.say(YES), { name: 'Error', message: /could not be voiced.*\.missing/ });
});
