import assert from 'node:assert/strict';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, describe, test } from 'node:test';
import { checkLine } from '../../src/script/check/index.ts';
import { openRewriter } from '../../src/script/model/index.ts';
import { locateModel } from '../../src/script/model/locate.ts';
import { ModelProcess } from '../../src/script/model/process.ts';
import { readReply } from '../../src/script/model/prompt.ts';
import { scratchDir } from '../support/folders.ts';
import { EVIDENCE, script, story } from './support.ts';

const inMs = (ms: number) => new Date(Date.now() + ms);
const AMPLE = 300_000;

test('the setting names a hub model, a file or nothing', () => {
  assert.deepEqual(locateModel(undefined, '/m')?.hubFile, { repo: 'Qwen/Qwen3-4B-GGUF', path: 'Qwen3-4B-Q4_K_M.gguf' });
  assert.equal(locateModel('hf:a/b/sub/c.gguf', '/m')?.path, join('/m', 'a/b/sub/c.gguf'));
  assert.equal(locateModel('/files/mine.gguf', '/m')?.name, 'mine');
  assert.equal(locateModel('none', '/m'), null);
  assert.throws(() => locateModel('hf:qwen', '/m'), /hf:OWNER\/REPO/);
});

test('a model that is not on disk is unavailable, and asking does not fetch it', async () => {
  const modelsDir = scratchDir();
  const rewriter = openRewriter({ modelsDir });
  assert.equal(await rewriter.available(), null);
  assert.equal(await rewriter.rewrite(story, script, { depth: 2, deadline: inMs(AMPLE) }), null);
  assert.deepEqual(readdirSync(modelsDir), []);
});

test('a file that is no model is unavailable', async () => {
  const writerModel = join(scratchDir(), 'broken.gguf');
  writeFileSync(writerModel, 'not a model');
  const rewriter = openRewriter({ modelsDir: scratchDir(), writerModel });
  assert.equal(await rewriter.available(), null);
  await rewriter.close();
});

const writerModel = process.env.TEST_WRITER_MODEL ?? '';
const skip = !existsSync(writerModel) && 'set TEST_WRITER_MODEL to a small GGUF file to test the language model';

describe('with a real model', { skip }, () => {
  const rewriter = openRewriter({ modelsDir: scratchDir(), writerModel, writerThreads: 1 });
  after(() => rewriter.close());

  test('the grammar holds its reply to one line for each line given', async () => {
    const model = new ModelProcess(writerModel, 1);
    const reply = await model.ask(EVIDENCE, AbortSignal.timeout(AMPLE));
    await model.stop();
    assert.equal(readReply(reply, 2).length, 2, reply);
  });

  test('a deadline or a cancellation ends the work', async () => {
    assert.equal(await rewriter.rewrite(story, script, { depth: 2, deadline: inMs(-1) }), null);
    assert.equal(await rewriter.rewrite(story, script, { depth: 2, deadline: inMs(30) }), null);
    const signal = AbortSignal.timeout(30);
    await assert.rejects(rewriter.rewrite(story, script, { depth: 2, deadline: inMs(AMPLE), signal }), {
      name: 'TimeoutError',
    });
  });

  test('whatever it writes, the story stays whole and true', async () => {
    const name = await rewriter.available();
    const reworded = await rewriter.rewrite(story, script, { depth: 1, deadline: inMs(AMPLE) });
    assert.ok(name && reworded);
    assert.equal(reworded.writer, name);
    assert.deepEqual(reworded.facts[1], script.facts[1]);
    for (const { text, evidence } of reworded.facts) {
      assert.ok(checkLine(text, evidence, { names: ['Harbor Courier'] }).supported, text);
    }
  });
});
