import { encodeMp3, FRAME_BYTES, FRAME_SEC, SAMPLE_RATE } from '../mp3/index.ts';

export type Sting = 'opening' | 'story';

interface Tune {
  frames: number;
  gain: number;
  ringSec: number;
  notes: { midi: number; atSec: number }[];
}

const arpeggio = (stepSec: number, pitches: number[]) => pitches.map((midi, step) => ({ midi, atSec: step * stepSec }));

/** A rising D major ninth opens the show, and two of its notes mark each story. */
const TUNES: Record<Sting, Tune> = {
  opening: { frames: 96, gain: 0.13, ringSec: 0.55, notes: arpeggio(0.15, [62, 69, 74, 76, 78]) },
  story: { frames: 36, gain: 0.085, ringSec: 0.2, notes: arpeggio(0.13, [69, 74]) },
};

/** A soft mallet's tone: the higher a partial, the weaker it is and the sooner it dies. */
const PARTIALS = [
  { multiple: 1, level: 1 },
  { multiple: 2, level: 0.25 },
  { multiple: 4, level: 0.08 },
];
const ATTACK_SEC = 0.006;
/** The encoder's delay pushes the sound back by up to this much. */
const SPARE_FRAMES = 3;

export const stingFrames = (sting: Sting): number => TUNES[sting].frames;

const encoded = new Map<Sting, Uint8Array>();

export async function stingAudio(sting: Sting): Promise<Uint8Array> {
  const tune = TUNES[sting];
  const audio = encoded.get(sting) ?? (await encodeMp3(play(tune))).subarray(0, tune.frames * FRAME_BYTES);
  encoded.set(sting, audio);
  return audio;
}

function play({ frames, gain, ringSec, notes }: Tune): Float32Array {
  const endSec = (frames - SPARE_FRAMES) * FRAME_SEC;
  return new Float32Array(Math.round(frames * FRAME_SEC * SAMPLE_RATE)).map((_, index) => {
    const time = index / SAMPLE_RATE;
    const fade = Math.max(0, Math.min(1, (endSec - time) / ringSec));
    let sum = 0;
    for (const { midi, atSec } of notes) sum += strike(midi, time - atSec, ringSec);
    return gain * fade * sum;
  });
}

function strike(midi: number, age: number, ringSec: number): number {
  if (age < 0) return 0;
  const phase = 2 * Math.PI * 440 * 2 ** ((midi - 69) / 12) * age;
  let sum = 0;
  for (const { multiple, level } of PARTIALS) {
    sum += level * Math.sin(phase * multiple) * Math.exp((-age * multiple) / ringSec);
  }
  return sum * Math.min(1, age / ATTACK_SEC);
}
