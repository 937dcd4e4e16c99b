import type { DiskCache } from '../cache/index.ts';
import type { Embedder } from '../embedder/index.ts';
import type { LanguageModel } from '../language-model/types.ts';
import type { Item, Preferences, Scope, Story, ToldStory } from '../types.ts';

export interface RundownRequest {
  /** Feed items, with shared articles and mail in the order they came. Shared articles are already read. */
  items: Item[];
  since: Date;
  airsAt: Date;
  minutes: number;
  told: ToldStory[];
  preferences?: Preferences;
  scope: Scope;
}

export interface RundownTools {
  embedder: Embedder;
  cache: DiskCache;
  /** Answers that are already cached are used without it. */
  model?: Pick<LanguageModel, 'choose'>;
  /** An item with its page's text in place of a teaser. Only mutes need it. */
  readPage(item: Item): Promise<Item>;
}

export interface RundownStory extends Story {
  /** The listener has heard an earlier stage of it. */
  isUpdate: boolean;
  isRecap: boolean;
}

/** Stories come in the order they earn a place in the show, and the work goes only as far as the caller reads. */
export interface Rundown {
  news: AsyncGenerator<RundownStory>;
  /** The past week, for a day on which the news has nothing to tell. */
  recap: AsyncGenerator<RundownStory>;
  /** For a newsletter's items. The rundown itself leaves out no mail, since a digest may be muted only in part. */
  isMuted(piece: Pick<Item, 'title' | 'text'>): Promise<boolean>;
  /** The order on air of this rundown's stories, given by rank. */
  runningOrder<T>(entries: T[], storyOf: (entry: T) => RundownStory): T[];
}
