import { DiskCache } from '../../src/cache/index.ts';
import { Embedder } from '../../src/embedder/index.ts';
import { makeRundown, type RundownRequest, type RundownTools, toldStoryOf } from '../../src/rundown/index.ts';
import type { Item, Preferences } from '../../src/types.ts';
import { modelsDir, scratchDir, sharedCacheDir } from '../support/folders.ts';
import { hoursAgo, item, NOW } from '../support/items.ts';

export const embedder = new Embedder(new DiskCache(sharedCacheDir), { modelsDir });
const noAnswers = new DiskCache(scratchDir());

export type Options = Partial<Omit<RundownRequest, 'preferences'> & RundownTools & Preferences>;

export function rundownOf(items: Item[], options: Options = {}) {
  const { mutes = [], moreLike = [], lessLike = [], favouriteSources = [] } = options;
  const preferences = { mutes, moreLike, lessLike, favouriteSources };
  return makeRundown(
    { items, since: hoursAgo(48), airsAt: NOW, minutes: 5, told: [], scope: 'listener', preferences, ...options },
    { embedder, cache: noAnswers, readPage: async (teaser) => teaser, ...options },
  );
}

export const newsOf = async (items: Item[], options?: Options) =>
  Array.fromAsync((await rundownOf(items, options)).news);
export const reportsOf = async (items: Item[], options?: Options) =>
  (await newsOf(items, options)).map((story) => story.items);
export const leadsOf = async (items: Item[], options?: Options) =>
  (await newsOf(items, options)).map((story) => story.items[0]);
export const toldOf = (told: Item) => toldStoryOf({ items: [told], isUpdate: false, isRecap: false }, [told.text]);

export const takeover = item(
  'Ledger',
  'Acme buys Bolt for $2 billion',
  'Acme has agreed to buy its rival Bolt for $2 billion in cash, the companies said.',
);
export const otters = item(
  'Nature Desk',
  'Sea otters return to Gull Sound',
  'Sea otters are back in Gull Sound after a century, and the kelp has doubled.',
);
export const final = item(
  'Sports Desk',
  'Rovers reach the cup final',
  'Rovers beat United 2-1 with a late goal and will play in the cup final.',
);
