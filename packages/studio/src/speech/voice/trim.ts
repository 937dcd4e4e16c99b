import { SAMPLE_RATE } from '../../mp3/index.ts';

const WINDOW = SAMPLE_RATE / 100;
/** 45 dB under the loudest moment, which keeps a faint "f" or "th". */
const QUIET_POWER_RATIO = 10 ** -4.5;
const AUDIBLE_POWER_RATIO = 10 ** -3.5;
/** The model damps its very first and last samples, so one window would miss a cut. */
const EDGE_WINDOWS = 3;
const LEAD_IN = WINDOW * 2;
const TAIL = WINDOW * 3;
const FADE = WINDOW;

function powersOf(samples: Float32Array): number[] {
  return Array.from({ length: Math.ceil(samples.length / WINDOW) }, (_, index) =>
    samples.subarray(index * WINDOW, (index + 1) * WINDOW).reduce((sum, sample) => sum + sample * sample, 0),
  );
}

/** Whether the voice is still sounding at either end. */
export function isCutOff(samples: Float32Array): boolean {
  const powers = powersOf(samples);
  return (
    Math.max(...powers.slice(0, EDGE_WINDOWS), ...powers.slice(-EDGE_WINDOWS)) >
    Math.max(...powers) * AUDIBLE_POWER_RATIO
  );
}

/** The samples without the silence at either end, faded so that the cuts do not click. */
export function trim(samples: Float32Array): Float32Array {
  const powers = powersOf(samples);
  const floor = Math.max(...powers) * QUIET_POWER_RATIO;
  const isSound = (power: number) => power >= floor;
  const start = Math.max(0, powers.findIndex(isSound) * WINDOW - LEAD_IN);
  const kept = samples.subarray(start, (powers.findLastIndex(isSound) + 1) * WINDOW + TAIL);
  return kept.map((sample, index) => sample * Math.min(1, index / FADE, (kept.length - 1 - index) / FADE));
}
