import { layOut } from '../mix/index.ts';
import { type Embedder, makeRundown, type Rundown } from '../rundown/index.ts';
import { composeShow } from '../script/index.ts';
import type { Show, ShowPlan } from '../script/types.ts';
import type { Shelf } from '../shelf.ts';
import type { Item, Line } from '../types.ts';
import { type Articles, linkSitesAmong } from './articles.ts';
import { Budget } from './budget.ts';
import { describe } from './describe.ts';
import { type Entry, writeEntry } from './desk.ts';
import { lineUp } from './lineup.ts';
import type { Episode, EpisodeOptions, EpisodeRequest } from './types.ts';

const RECAP_SEC = 120;
/** A show that falls further short than this tells the listener why. */
const SHORT_SHARE = 0.94;

export interface Tools {
  shelf: Shelf;
  articles: Articles;
  embedder: Embedder;
  onNewStory?: () => void;
}

/** An episode's script while its length is still being fitted. */
export interface Draft {
  entries: Entry[];
  /** How far the show is from its length, as a share of it. */
  miss(): number;
  fit(): Promise<void>;
  show(): Show;
  episode(): Episode;
}

export async function draftEpisode(
  request: EpisodeRequest,
  { shelf, articles, embedder, onNewStory }: Tools,
  durationOf: (line: Line) => number,
  { onProgress, signal }: EpisodeOptions,
): Promise<Draft> {
  const { cast, airsAt, timeZone, scope } = request;
  const { personal, unreadable } = await readPersonal(request.items, articles, onProgress);
  const feedItems = request.items.filter((item) => item.kind === 'feed');
  const desk = { shelf, articles, onNewStory, linkSites: linkSitesAmong(feedItems), listenerScope: scope };
  const rundown = await makeRundown(
    { ...request, items: [...feedItems, ...personal] },
    { embedder, shelf, readPage: (item) => articles.expand(item, { isLinkSite: false }) },
  );
  const runningOrder = (entries: Entry[]) => rundown.runningOrder(entries, (entry) => entry.group);

  const compose = (entries: Entry[], kind: ShowPlan['kind']) =>
    composeShow({ tellings: runningOrder(entries), kind, cast, airsAt, timeZone, scope });
  const measure = (entries: Entry[], kind: ShowPlan['kind']) =>
    layOut(compose(entries, kind).segments, durationOf).durationSec;

  async function plan(kind: ShowPlan['kind'], targetSec: number, stories: Rundown['news']) {
    let written = 0;
    const write: Parameters<typeof lineUp>[1] = async (group) => {
      signal?.throwIfAborted();
      const entry = await writeEntry(group, desk);
      onProgress?.({ stage: 'scripting', done: ++written, total: 0 });
      return entry;
    };
    const lineup = lineUp(
      stories,
      write,
      ({
        story: {
          items: [item],
        },
      }) => {
        if (item.kind !== 'feed')
          unreadable.push({ itemId: item.id, reason: 'It holds nothing that can be read on air.', passing: false });
      },
    );
    const budget = new Budget(lineup, targetSec, (entries) => measure(entries, kind));
    await budget.fill();
    return budget;
  }

  const targetSec = request.minutes * 60;
  const news = await plan('full', targetSec, rundown.news);
  const quietDay = news.entries.length === 0;
  const budget = quietDay ? await plan('quiet', RECAP_SEC, rundown.recap) : news;
  const { entries } = budget;
  const miss = () => (quietDay ? 0 : measure(entries, 'full') / targetSec - 1);
  const show = () => compose(entries, quietDay ? 'quiet' : 1 + miss() < SHORT_SHARE ? 'short' : 'full');
  return {
    entries,
    miss,
    fit: () => budget.fit(),
    show,
    episode: () => ({ ...describe(show(), runningOrder(entries), durationOf), quietDay, unreadable }),
  };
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
