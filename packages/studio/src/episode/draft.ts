import type { DiskCache } from '../cache/index.ts';
import type { Embedder } from '../embedder/index.ts';
import type { LanguageModel } from '../language-model/index.ts';
import { layOut } from '../mix/index.ts';
import { makeRundown, type Rundown } from '../rundown/index.ts';
import { composeShow, type Show, type ShowPlan } from '../script/index.ts';
import type { Item, Line } from '../types.ts';
import { type Articles, linkSitesAmong } from './articles.ts';
import { describe } from './describe.ts';
import { filled, fitted } from './length.ts';
import { type Entry, StorySupply, type SupplyTools } from './supply.ts';
import type { Episode, EpisodeOptions, EpisodeRequest } from './types.ts';

const RECAP_SEC = 120;
/** A show that falls further short than this tells the listener why. */
const SHORT_SHARE = 0.94;
/** This many of the feeds' stories keep their place, however brief. Other briefs wait for the round-up. */
const TOP_STORIES = 3;

export interface Tools extends Pick<SupplyTools, 'articles' | 'scripts' | 'onNewStory' | 'onWarning'> {
  cache: DiskCache;
  embedder: Embedder;
  model?: LanguageModel;
  durationOf(line: Line): number;
}

/** One episode's plan, and what can be made of any choice of its stories. */
export interface Draft {
  /** The first choice, by rank. */
  entries: Entry[];
  /** How far the show is from its length, as a share of it. */
  miss(entries: Entry[]): number;
  fit(entries: Entry[]): Promise<Entry[]>;
  without(entries: Entry[], itemIds: Set<string>, reason: string): Entry[];
  show(entries: Entry[]): Show;
  episode(entries: Entry[]): Episode;
}

export async function draftEpisode(
  request: EpisodeRequest,
  tools: Tools,
  { onProgress, signal }: EpisodeOptions,
): Promise<Draft> {
  const { cast, airsAt, timeZone, scope } = request;
  const { articles, durationOf } = tools;
  const { personal, unreadable } = await readPersonal(request.items, articles, onProgress);
  onProgress?.({ stage: 'scripting', done: 0, total: 0 });
  const feedItems = request.items.filter((item) => item.kind === 'feed');
  const rundown = await makeRundown(
    { ...request, items: [...feedItems, ...personal] },
    { ...tools, readPage: (item) => articles.expand(item, { isLinkSite: false }) },
  );
  const runningOrder = (entries: Entry[]) => withRoundUp(rundown.runningOrder(entries, ({ story }) => story));
  const compose = (entries: Entry[], kind: ShowPlan['kind']) =>
    composeShow({ tellings: runningOrder(entries), kind, cast, airsAt, timeZone, scope });

  async function plan(kind: ShowPlan['kind'], targetSec: number, stories: Rundown['news']) {
    const supply = new StorySupply(stories, {
      ...tools,
      signal,
      isMuted: rundown.isMuted,
      linkSites: linkSitesAmong(feedItems),
    });
    const length = {
      targetSec,
      supply,
      measure: (entries: Entry[]) => layOut(compose(entries, kind).segments, durationOf).durationSec,
    };
    return { length, entries: await filled(length) };
  }

  const news = await plan('full', request.minutes * 60, rundown.news);
  const quietDay = news.entries.length === 0;
  const { length, entries } = quietDay ? await plan('quiet', RECAP_SEC, rundown.recap) : news;
  const miss = (entries: Entry[]) => (quietDay ? 0 : length.measure(entries) / length.targetSec - 1);
  const show = (entries: Entry[]) =>
    compose(entries, quietDay ? 'quiet' : 1 + miss(entries) < SHORT_SHARE ? 'short' : 'full');
  return {
    entries,
    miss,
    show,
    fit: (entries) => fitted(length, entries),
    without(entries, itemIds, reason) {
      const items = new Set(entries.map(({ item }) => item).filter(({ id }) => itemIds.has(id)));
      for (const item of items) length.supply.withdraw(item, reason);
      return entries.filter(({ item }) => !items.has(item));
    },
    episode: (entries) => ({
      ...describe(show(entries), runningOrder(entries), durationOf),
      quietDay,
      unreadable: [...unreadable, ...news.length.supply.untellable],
    }),
  };
}

function withRoundUp(entries: Entry[]): Entry[] {
  const top = entries.filter(({ item }) => item.kind === 'feed').slice(0, TOP_STORIES);
  const waits = (entry: Entry) => entry.outline.kind === 'brief' && !top.includes(entry);
  return [...entries.filter((entry) => !waits(entry)), ...entries.filter(waits)];
}

async function readPersonal(items: Item[], articles: Articles, onProgress: EpisodeOptions['onProgress']) {
  const own = [...items.filter((item) => item.kind === 'shared'), ...items.filter((item) => item.kind === 'mail')];
  onProgress?.({ stage: 'fetching', done: 0, total: own.length });
  const results = await Promise.all(
    own.map(async (item) => ({ itemId: item.id, result: await articles.readShared(item) })),
  );
  const unreadable: Episode['unreadable'] = results.flatMap(({ itemId, result }) =>
    'reason' in result ? [{ itemId, ...result }] : [],
  );
  return { personal: results.flatMap(({ result }) => ('reason' in result ? [] : [result])), unreadable };
}
