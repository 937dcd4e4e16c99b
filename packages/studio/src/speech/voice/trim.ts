import { SAMPLE_RATE } from '../../mix/mp3.ts';

const WINDOW = SAMPLE_RATE / 100;
/** 45 dB under the loudest moment, which keeps a faint "f" or "th". */
const QUIET_POWER_RATIO = 10 ** -4.5;
const LEAD_IN = WINDOW * 2;
const TAIL = WINDOW * 3;
const FADE = WINDOW;

/** The samples without the silence at either end, faded so that the cuts do not click. */
export function trim(samples: Float32Array): Float32Array {
  const powers = Array.from({ length: Math.ceil(samples.length / WINDOW) }, (_, index) =>
    samples.subarray(index * WINDOW, (index + 1) * WINDOW).reduce((sum, sample) => sum + sample * sample, 0),
  );
  const floor = Math.max(...powers) * QUIET_POWER_RATIO;
  const isSound = (power: number) => power >= floor;
  const start = Math.max(0, powers.findIndex(isSound) * WINDOW - LEAD_IN);
  const kept = samples.subarray(start, (powers.findLastIndex(isSound) + 1) * WINDOW + TAIL);
  return kept.map((sample, index) => sample * Math.min(1, index / FADE, (kept.length - 1 - index) / FADE));
}
