import { encodeMp3, SAMPLE_RATE } from '../../mp3/index.ts';
import type { Utterance } from '../types.ts';
import { isBritish } from '../voices.ts';
import { type Crop, loadKokoro, type Speak, UNCROPPED } from './kokoro.ts';
import { level } from './level.ts';
import { phonemesOf } from './phonemes.ts';
import { splitPhonemes } from './split.ts';
import { isCutOff, trim } from './trim.ts';

const BREATH_SEC = 0.15;
/** Room for a faint first or last sound, which the planned loudness does not show. */
export const WITHOUT_SILENCE: Crop = { rowsBefore: 7, rowsAfter: 8 };

/** Gives a function from spoken words to MP3 frames. */
export async function loadRenderer(model: string): Promise<(utterance: Utterance) => Promise<Uint8Array>> {
  const speak = await loadKokoro(model);
  return async ({ spoken, voice }) => {
    const parts: Float32Array[] = [];
    for (const piece of splitPhonemes(await phonemesOf(spoken, isBritish(voice)))) {
      if (parts.length > 0) parts.push(new Float32Array(BREATH_SEC * SAMPLE_RATE));
      parts.push(await sayPiece(speak, piece, voice));
    }
    return parts.length > 0 ? encodeMp3(level(join(parts))) : new Uint8Array();
  };
}

async function sayPiece(speak: Speak, phonemes: string, voice: Utterance['voice']): Promise<Float32Array> {
  const samples = await speak(phonemes, voice, WITHOUT_SILENCE);
  return trim(isCutOff(samples) ? await speak(phonemes, voice, UNCROPPED) : samples);
}

function join(parts: Float32Array[]): Float32Array {
  const whole = new Float32Array(parts.reduce((sum, part) => sum + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    whole.set(part, offset);
    offset += part.length;
  }
  return whole;
}
