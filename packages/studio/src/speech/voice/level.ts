import { ebur128_integrated_mono } from 'ebur128-wasm/ebur128_wasm.js';
import { SAMPLE_RATE } from '../../mp3/index.ts';

/** Pauses and the encoder take a little away, which leaves an episode at −16 LUFS. */
const CLIP_LUFS = -15.3;
/** −2 dB, which leaves room for the peaks that encoding adds. */
const CEILING = 0.79;
const ATTACK_STEP = 1 / (0.005 * SAMPLE_RATE);
const RELEASE_STEP = 1 / (0.08 * SAMPLE_RATE);

/** Brings speech to the show's loudness without clipping. */
export function level(samples: Float32Array): Float32Array {
  // Holding peaks down costs some loudness, which the second pass gives back.
  return amplify(amplify(samples));
}

function amplify(samples: Float32Array): Float32Array {
  const lufs = loudnessOf(samples);
  if (!Number.isFinite(lufs)) return samples;
  const gain = 10 ** ((CLIP_LUFS - lufs) / 20);
  return limit(samples.map((sample) => sample * gain));
}

/** The meter needs 0.4 s, so a single short word is measured in a loop. */
function loudnessOf(samples: Float32Array): number {
  if (samples.length >= SAMPLE_RATE) return ebur128_integrated_mono(SAMPLE_RATE, samples);
  return loudnessOf(new Float32Array(SAMPLE_RATE).map((_, index) => samples[index % samples.length] ?? 0));
}

/** Turns the gain down just ahead of each peak and slowly up after it. */
function limit(samples: Float32Array): Float32Array {
  const gains = samples.map((sample) => Math.min(1, CEILING / Math.abs(sample)));
  for (let index = gains.length - 2; index >= 0; index--) {
    gains[index] = Math.min(gains[index] as number, (gains[index + 1] as number) + ATTACK_STEP);
  }
  let gain = 1;
  return samples.map((sample, index) => {
    gain = Math.min(gains[index] as number, gain + RELEASE_STEP);
    return sample * gain;
  });
}
