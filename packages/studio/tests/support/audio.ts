import assert from 'node:assert/strict';
import type { VoiceId } from '@daybrief/contract';
import { ebur128_integrated_mono } from 'ebur128-wasm/ebur128_wasm.js';
import { MPEGDecoder } from 'mpg123-decoder';
import { DiskCache } from '../../src/cache/index.ts';
import { layOut, mixEpisode } from '../../src/mix/index.ts';
import { SAMPLE_RATE } from '../../src/mp3/index.ts';
import { openSpeech, type Speech, type SpeechSettings } from '../../src/speech/index.ts';
import type { Clip } from '../../src/types.ts';
import { type Line, PUBLIC_SCOPE, type Segment } from '../../src/types.ts';
import { modelsDir, sharedCacheDir } from './folders.ts';

export function openTestSpeech(settings: Partial<SpeechSettings> = {}): Speech {
  return openSpeech({ cache: new DiskCache(sharedCacheDir), modelsDir, processes: 2, ...settings });
}

export function lineOf(text: string, voice: VoiceId = 'af_bella'): Line {
  return { text, voice, gap: 'sentence', source: null, scope: PUBLIC_SCOPE };
}

/** A segment whose lines go round the voices. */
export function segmentOf(kind: Segment['kind'], texts: string[], voices: readonly VoiceId[]): Segment {
  const lines = texts.map((text, index) => lineOf(text, voices[index % voices.length]));
  return { kind, title: texts[0] ?? '', url: null, lines };
}

export async function recordShow(speech: Speech, segments: Segment[]) {
  const dueAt = new Date();
  const lines = segments.flatMap((segment) => segment.lines);
  const clips = await Promise.all(lines.map((line) => speech.clip(line, { dueAt })));
  const clipOf = (line: Line) => clips[lines.indexOf(line)] as Clip;
  const showNotes = [{ title: 'Café reopens', url: 'https://example.com/cafe', sourceTitle: 'Harbor Courier' }];
  const audio = await mixEpisode({ title: 'Señor Ruiz’s morning', date: '2027-03-04', segments, clipOf, showNotes });
  return { audio, clips, layout: layOut(segments, (line) => clipOf(line).durationSec) };
}

/** An MP3's samples, by a decoder that shares no code with the encoder. */
export async function decode(mp3: Uint8Array): Promise<Float32Array> {
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const { channelData, errors } = decoder.decode(mp3);
  decoder.free();
  assert.deepEqual(errors, []);
  return channelData[0] ?? new Float32Array();
}

export const loudnessOf = (samples: Float32Array): number => ebur128_integrated_mono(SAMPLE_RATE, samples);

export const peakOf = (samples: Float32Array): number =>
  samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

export function between(samples: Float32Array, startSec: number, endSec: number): Float32Array {
  return samples.subarray(Math.round(startSec * SAMPLE_RATE), Math.round(endSec * SAMPLE_RATE));
}
