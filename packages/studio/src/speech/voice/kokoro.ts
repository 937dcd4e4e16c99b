import { readFile } from 'node:fs/promises';
import type { VoiceId } from '@daybrief/contract';
import { loadOnnxRuntime } from '../../model-files/index.ts';
import { VOICE_SPEEDS, voiceFile } from '../voices.ts';
import { symbolIdsOf } from './symbols.ts';

export const STYLE_SIZE = 256;

/** How much to render around the words, in rows of features, 80 to a second. */
export interface Crop {
  rowsBefore: number;
  rowsAfter: number;
}

export const UNCROPPED: Crop = { rowsBefore: 100_000, rowsAfter: 100_000 };

export type Speak = (phonemes: string, voice: VoiceId, crop: Crop) => Promise<Float32Array>;

/** Gives a function from phonemes to samples. It uses one core: a process a core is faster than threads. */
export async function loadKokoro(model: string): Promise<Speak> {
  const { InferenceSession, Tensor } = await loadOnnxRuntime();
  // Memory patterns pay only when inputs repeat their size.
  const session = await InferenceSession.create(model, { intraOpNumThreads: 1, enableMemPattern: false });
  const integers = (values: number[], shape: number[]) =>
    new Tensor('int64', BigInt64Array.from(values, BigInt), shape);
  return async (phonemes, voice, crop) => {
    const tokens = symbolIdsOf(phonemes);
    const { waveform } = await session.run({
      input_ids: integers([0, ...tokens, 0], [1, tokens.length + 2]),
      style: new Tensor('float32', await styleOf(voice, tokens.length), [1, STYLE_SIZE]),
      speed: new Tensor('float32', [VOICE_SPEEDS[voice]], [1]),
      rows_before: integers([crop.rowsBefore], [1]),
      rows_after: integers([crop.rowsAfter], [1]),
    });
    return waveform?.data as Float32Array;
  };
}

/** A voice has a style for each length of utterance. */
export async function styleOf(voice: VoiceId, tokenCount: number): Promise<Float32Array> {
  const styles = new Float32Array(new Uint8Array(await readFile(voiceFile(voice))).buffer);
  return styles.slice(tokenCount * STYLE_SIZE, (tokenCount + 1) * STYLE_SIZE);
}
