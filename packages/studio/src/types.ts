import type { ShowFormat, VoiceId } from '@daybrief/contract';

/**
 * Whose work a cached thing is, as a folder name: `public`, or a name that the caller chooses
 * for one listener or one private feed. Forgetting a scope deletes all that was made from it.
 */
export type Scope = string;
export const PUBLIC_SCOPE: Scope = 'public';

/** One thing that a source published. */
export interface Item {
  /** The caller's name for the item; results refer to it. */
  id: string;
  /** Shared articles and mail are told first and have no age limit. */
  kind: 'feed' | 'shared' | 'mail';
  title: string;
  url: string | null;
  publishedAt: Date | null;
  /** Plain paragraphs, a blank line between them. Empty for a shared address that is yet to be read. */
  text: string;
  /** The feed's own teaser, once `text` is the article behind it. */
  summary?: string;
  author?: string | null;
  categories?: string[];
  sourceTitle: string;
  topic?: string | null;
  /** An earlier episode passed it over, so it now serves only a quiet day's recap. */
  offeredBefore?: boolean;
  scope: Scope;
}

/** One event, with the items that report it. The first item is the one to tell it from. */
export interface Story {
  items: [Item, ...Item[]];
}

/** The gap that comes before a line. */
export type Gap = 'sentence' | 'turn' | 'story';

/** One sentence of a show, ready to be spoken. */
export interface Line {
  voice: VoiceId;
  text: string;
  gap: Gap;
  source: { itemId: string; evidence: string } | null;
  scope: Scope;
}

/** One spoken line, levelled, as whole MP3 frames. A line with no words has no frames. */
export interface Clip {
  frames: Uint8Array;
  durationSec: number;
}

/** The opening, one story or the close. Each is a chapter of the episode. */
export interface Segment {
  kind: 'opening' | 'story' | 'close';
  title: string;
  url: string | null;
  lines: Line[];
}

export interface Cast {
  format: ShowFormat;
  host: VoiceId;
  /** The second host or today's guest; null in a solo show. */
  partner: VoiceId | null;
}

/** What an episode said of a story, for later episodes to avoid. Plain JSON, stored by the caller. */
export interface ToldStory {
  urls: string[];
  /** Each item's headline and opening, and whether it came from a public source. */
  gists: { text: string; isPublic: boolean }[];
  /** The source passages that were told. */
  evidence: string[];
  /** When its newest report was published. An older report is no update on it. */
  publishedAt?: string;
  isRecap?: boolean;
}

/** A listener's choices. They change which stories are picked, never how one is written. */
export interface Preferences {
  /** Words, names or subjects as typed. A story about one is left out, unless the listener shared it. */
  mutes: string[];
  /** Each is a typed subject, or a story's title, a line break and its opening. */
  moreLike: string[];
  lessLike: string[];
  /** The `sourceTitle` that each favourite source's items carry. */
  favouriteSources: string[];
}
