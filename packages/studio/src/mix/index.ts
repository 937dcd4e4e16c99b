import { readFile } from 'node:fs/promises';
import { type NoteItem, type VoiceId, voiceIdSchema } from '@daybrief/contract';
import { silence } from '../mp3/index.ts';
import type { Clip, Line, Segment } from '../types.ts';
import { layOut, stretchesOf } from './layout.ts';
import { stingAudio } from './stings.ts';
import { tagsFor } from './tags.ts';

export { coverArt } from './cover.ts';
export { type Layout, layOut } from './layout.ts';

const SAMPLES = new URL('../../assets/voices/', import.meta.url);

export interface Mix {
  title: string;
  /** The listener's local date, as YYYY-MM-DD. */
  date: string;
  segments: Segment[];
  clipOf: (line: Line) => Clip;
  showNotes: NoteItem[];
}

/** The whole MP3. Nothing is decoded or encoded again: clips, pauses and stings are joined frame by frame. */
export async function mixEpisode({ title, date, segments, clipOf, showNotes }: Mix): Promise<Uint8Array> {
  const durationOf = (line: Line) => clipOf(line).durationSec;
  const parts: Uint8Array[] = [await tagsFor(title, date, layOut(segments, durationOf).chapters, showNotes)];
  for (const stretch of stretchesOf(segments, durationOf).flat()) {
    if (stretch.kind === 'line') parts.push(clipOf(stretch.line).frames);
    else if (stretch.kind === 'sting') parts.push(await stingAudio(stretch.sting));
    else parts.push(silence(stretch.frames));
  }
  return Buffer.concat(parts);
}

/** A five-second MP3 of a voice, which plays before any model is downloaded. */
export async function voiceSample(voice: VoiceId): Promise<Uint8Array> {
  return readFile(new URL(`${voiceIdSchema.parse(voice)}.mp3`, SAMPLES));
}
