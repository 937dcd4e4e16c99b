import { readFile } from 'node:fs/promises';
import type { VoiceId } from '@daybrief/contract';
import { loadOnnxRuntime } from '../../models/index.ts';
import { VOICE_SPEEDS, voiceFile } from '../voices.ts';
import { tokensOf } from './tokens.ts';

const STYLE_SIZE = 256;

/** Gives a function from phonemes to samples. It uses one core: a process a core is faster than threads. */
export async function loadKokoro(model: string): Promise<(phonemes: string, voice: VoiceId) => Promise<Float32Array>> {
  const { InferenceSession, Tensor } = await loadOnnxRuntime();
  const session = await InferenceSession.create(model, { intraOpNumThreads: 1, interOpNumThreads: 1 });
  return async (phonemes, voice) => {
    const tokens = tokensOf(phonemes);
    const ids = BigInt64Array.from([0, ...tokens, 0], BigInt);
    const { waveform } = await session.run({
      input_ids: new Tensor('int64', ids, [1, ids.length]),
      style: new Tensor('float32', await styleOf(voice, tokens.length), [1, STYLE_SIZE]),
      speed: new Tensor('float32', [VOICE_SPEEDS[voice]], [1]),
    });
    return waveform?.data as Float32Array;
  };
}

/** A voice has a style for each length of utterance. */
async function styleOf(voice: VoiceId, tokenCount: number): Promise<Float32Array> {
  const styles = new Float32Array(new Uint8Array(await readFile(voiceFile(voice))).buffer);
  return styles.slice(tokenCount * STYLE_SIZE, (tokenCount + 1) * STYLE_SIZE);
}
