import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DiskCache } from '../../src/cache/index.ts';
import { estimateSec } from '../../src/speech/index.ts';
import { decode, lineOf, loudnessOf, openTestSpeech } from '../support/audio.ts';
import { scratchDir } from '../support/folders.ts';

const speech = openTestSpeech();
after(() => speech.close());
const clip = (text: string) => speech.clip(lineOf(text), { dueAt: new Date() });

test('the last word of a 130-word sentence is spoken', async () => {
  const start = 'we ate a fig and a pear and a plum and then also '.repeat(10);
  const [without, withLast] = await Promise.all([clip(`${start}.`), clip(`${start}a very large pineapple.`)]);
  assert.ok(withLast.durationSec - without.durationSec > 0.6, `${without.durationSec} s, ${withLast.durationSec} s`);
});

test('markup and emoji are not spoken, so the line shares the plain line’s clip', async () => {
  const plain = await clip('Good morning.');
  for (const text of ['<speak>Good morning.</speak>', 'Good **morning**. 🌞']) {
    assert.deepEqual(await speech.findClip(lineOf(text)), plain);
  }
});

test('a clip is kept apart by voice and by scope', async () => {
  await clip('Kept apart.');
  assert.equal(await speech.findClip(lineOf('Kept apart.', 'am_puck')), undefined);
  assert.equal(await speech.findClip({ ...lineOf('Kept apart.'), scope: 'someone' }), undefined);
});

test('a single word is as loud as a sentence', async () => {
  const clips = await Promise.all(['Right.', 'The ferry leaves the harbour at noon.'].map(clip));
  const [word = 0, sentence = 0] = await Promise.all(clips.map(async ({ frames }) => loudnessOf(await decode(frames))));
  assert.ok(Math.abs(word - sentence) < 1.5, `${word} and ${sentence} LUFS`);
});

test('a line with no words takes no time', async () => {
  assert.equal((await clip('🌞')).durationSec, 0);
  assert.equal(estimateSec('🌞'), 0);
});

test('the estimate follows what is said, not what is written', async () => {
  const text = 'The port handled 1,248 ships and earned $37.5m in 2026.';
  const ratio = estimateSec(text) / (await clip(text)).durationSec;
  assert.ok(Math.abs(ratio - 1) < 0.15, String(ratio));
});

test('a kept clip needs no model', async () => {
  const kept = await clip('Good morning.');
  const withoutModels = openTestSpeech({ modelsDir: scratchDir(), onDownload: () => assert.fail('downloaded') });
  assert.deepEqual(await withoutModels.clip(lineOf('Good morning.'), { dueAt: new Date() }), kept);
});

test('closing fails the lines that are not yet voiced', async () => {
  const closing = openTestSpeech({ cache: new DiskCache(scratchDir()) });
  const refused = assert.rejects(closing.clip(lineOf('Too late.'), { dueAt: new Date() }), /closed/);
  await closing.close();
  await refused;
});
