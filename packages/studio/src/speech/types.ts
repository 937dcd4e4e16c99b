import type { VoiceId } from '@daybrief/contract';
import type { DiskCache } from '../cache/index.ts';
import type { ModelOptions } from '../model-files/index.ts';
import type { Clip, Line } from '../types.ts';

export type ClipLine = Pick<Line, 'text' | 'voice' | 'scope'>;

export interface SpeechSettings extends Pick<ModelOptions, 'modelsDir' | 'onDownload'> {
  cache: DiskCache;
  /** Defaults to one a core, as far as memory allows. */
  processes?: number;
  pronunciationsFile?: string;
}

export interface Speech {
  /** The line's clip, from the cache or newly voiced. The earliest `dueAt` is voiced first. */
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
