import assert from 'node:assert/strict';
import { cp, mkdir, symlink, writeFile } from 'node:fs/promises';
import { basename, dirname, join, relative } from 'node:path';
import { test } from 'node:test';
import { checksumOf, ensureModel, loadOnnxRuntime, modelPath } from '../../src/model-files/index.ts';
import { loadKokoro, styleOf, UNCROPPED } from '../../src/speech/voice/kokoro.ts';
import { WITHOUT_SILENCE } from '../../src/speech/voice/render.ts';
import { symbolIdsOf } from '../../src/speech/voice/symbols.ts';
import { isCutOff } from '../../src/speech/voice/trim.ts';
import { ensureVoiceModel, KOKORO } from '../../src/speech/voice-model.ts';
import { VOICE_SPEEDS } from '../../src/speech/voices.ts';
import { modelsDir, scratchDir } from '../support/folders.ts';

const PHONEMES = 'ðə bɹˈɪʤ ˈOpənz tədˈA.';
const speak = await loadKokoro(await ensureVoiceModel({ modelsDir }));

test('the tuned model makes the original model’s audio, to 80 dB', async () => {
  const { InferenceSession, Tensor } = await loadOnnxRuntime();
  const original = await InferenceSession.create(await ensureModel(KOKORO, { modelsDir }), { intraOpNumThreads: 1 });
  const tokens = symbolIdsOf(PHONEMES);
  for (const voice of ['af_bella', 'bm_george'] as const) {
    const { waveform } = await original.run({
      input_ids: new Tensor('int64', BigInt64Array.from([0, ...tokens, 0], BigInt), [1, tokens.length + 2]),
      style: new Tensor('float32', await styleOf(voice, tokens.length), [1, 256]),
      speed: new Tensor('float32', [VOICE_SPEEDS[voice]], [1]),
    });
    const expected = waveform?.data as Float32Array;
    const actual = await speak(PHONEMES, voice, UNCROPPED);
    assert.equal(actual.length, expected.length);
    const signal = expected.reduce((sum, sample) => sum + sample ** 2, 0);
    const noise = expected.reduce((sum, sample, index) => sum + (sample - (actual[index] ?? 0)) ** 2, 0);
    const decibels = 10 * Math.log10(signal / noise);
    assert.ok(decibels >= 80, `${voice}: ${decibels} dB`);
  }
});

test('a crop that reaches into the words is noticed, and one that takes only silence is not', async () => {
  assert.equal(isCutOff(await speak(PHONEMES, 'af_bella', WITHOUT_SILENCE)), false);
  assert.equal(isCutOff(await speak(PHONEMES, 'af_bella', { rowsBefore: 7, rowsAfter: -15 })), true);
});

test('a tuned model that is cut short is made again', async () => {
  const folder = scratchDir();
  const original = modelPath(KOKORO, folder);
  await mkdir(dirname(original), { recursive: true });
  await symlink(modelPath(KOKORO, modelsDir), original);
  const tuned = dirname(await ensureVoiceModel({ modelsDir }));
  const copy = join(folder, relative(modelsDir, tuned));
  await cp(tuned, copy, { recursive: true, filter: (path) => !path.endsWith('.weights') });
  const weights = basename(await ensureVoiceModel({ modelsDir })).replace('.onnx', '.weights');
  await writeFile(join(copy, weights), 'cut short');

  await ensureVoiceModel({ modelsDir: folder });
  assert.equal(await checksumOf(join(copy, weights)), await checksumOf(join(tuned, weights)));
});
