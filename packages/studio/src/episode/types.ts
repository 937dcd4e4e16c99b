import type { Chapter, NoteItem, TranscriptLine } from '@daybrief/contract';
import type { Cast, Item, Preferences, Scope, ToldStory } from '../types.ts';

/** All that one episode depends on. It survives structured cloning, so it can cross to a child process. */
export interface EpisodeRequest {
  /** The past week's feed items, then shared articles and mail in the order they came. */
  items: Item[];
  /** Feed items published after this moment are news; older ones serve a quiet day's recap. */
  since: Date;
  /** When the episode is meant to be heard. It dates the show. */
  airsAt: Date;
  /** The earliest request gets the voices first, and the language model works only well ahead of it. Defaults to `airsAt`. */
  dueAt?: Date;
  /** The language model writes this show's stories until then. Without it, only what it has already written is used. */
  writeUntil?: Date;
  timeZone: string;
  minutes: number;
  cast: Cast;
  /** What the listener's recent episodes told. */
  told: ToldStory[];
  preferences?: Preferences;
  /** Where to keep work that mixes this listener's private sources with others. */
  scope: Scope;
}

export interface Progress {
  stage: 'fetching' | 'scripting' | 'rendering';
  done: number;
  total: number;
}

export interface EpisodeOptions {
  onProgress?: (progress: Progress) => void;
  signal?: AbortSignal;
}

export interface Episode {
  title: string;
  durationSec: number;
  showNotes: NoteItem[];
  chapters: Chapter[];
  lines: TranscriptLine[];
  quietDay: boolean;
  /** `rules`, or the language model's name. */
  writer: string;
  /** Lines that the checker refused and replaced with safer ones. */
  replacedLines: number;
  told: ToldStory[];
  /** The items that were told; shared articles and mail among them are now consumed. */
  toldItemIds: string[];
  /** Shared articles and mail that hold nothing to tell. A passing fault may be gone by the next run. */
  unreadable: { itemId: string; reason: string; passing: boolean }[];
}

export interface Recording {
  episode: Episode;
  /** The whole MP3, tags included. */
  audio: Uint8Array;
}
