import type { VoiceId } from '@daybrief/contract';
import type { ModelOptions } from '../models/index.ts';
import type { Shelf } from '../shelf.ts';
import type { Line } from '../types.ts';

/** One spoken line, levelled, as whole MP3 frames. A line with no words has no frames. */
export interface Clip {
  frames: Uint8Array;
  durationSec: number;
}

export type ClipLine = Pick<Line, 'text' | 'voice' | 'scope'>;

export interface SpeechSettings extends Pick<ModelOptions, 'modelsDir' | 'onDownload'> {
  shelf: Shelf;
  /** Defaults to one a core, as far as memory allows. */
  processes?: number;
  pronunciationsFile?: string;
}

export interface Speech {
  /** The line's clip, from the shelf or newly voiced. The earliest `dueAt` is voiced first. */
  clip(line: ClipLine, options: { dueAt: Date; signal?: AbortSignal }): Promise<Clip>;
  findClip(line: ClipLine): Promise<Clip | undefined>;
  /** Starts the voices ahead of the first clip. A failure is left for that clip to report. */
  warmUp(): void;
  download(): Promise<void>;
  close(): Promise<void>;
}

/** What a speech process is asked to say. */
export interface Utterance {
  spoken: string;
  voice: VoiceId;
}
