import { layOut } from '../mix/index.ts';
import type { Embedder } from '../rundown/embedder.ts';
import { makeRundown } from '../rundown/index.ts';
import { runningOrder } from '../rundown/order.ts';
import { composeShow } from '../script/index.ts';
import type { Show, ShowPlan } from '../script/types.ts';
import type { Shelf } from '../shelf.ts';
import type { Item, Line, ToldStory } from '../types.ts';
import { type Articles, linkSitesAmong } from './articles.ts';
import { Budget } from './budget.ts';
import { describe } from './describe.ts';
import { type Entry, writeEntry } from './desk.ts';
import { lineUp } from './lineup.ts';
import type { Episode, EpisodeOptions, EpisodeRequest } from './types.ts';

const WEEK_MS = 7 * 86_400_000;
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
  const publishedAfter = (time: number) =>
    feedItems.filter((item) => !item.publishedAt || item.publishedAt.getTime() > time);

  const compose = (entries: Entry[], kind: ShowPlan['kind']) =>
    composeShow({ tellings: runningOrder(entries), kind, cast, airsAt, timeZone, scope });
  const measure = (entries: Entry[], kind: ShowPlan['kind']) =>
    layOut(compose(entries, kind).segments, durationOf).durationSec;

  async function plan(
    kind: ShowPlan['kind'],
    targetSec: number,
    news: { personal: Item[]; published: Item[]; told: ToldStory[] },
  ) {
    const rundown = await makeRundown({ ...news, now: airsAt, scope }, embedder);
    let written = 0;
    const write: Parameters<typeof lineUp>[1] = async (group) => {
      signal?.throwIfAborted();
      const entry = await writeEntry(group, desk);
      onProgress?.({ stage: 'scripting', done: ++written, total: 0 });
      return entry;
    };
    const lineup = lineUp(
      rundown,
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
  const fresh = publishedAfter(request.since.getTime()).filter((item) => !item.offeredBefore);
  const news = await plan('full', targetSec, { personal, published: fresh, told: request.told });
  const quietDay = news.entries.length === 0;
  const budget = quietDay
    ? await plan('quiet', RECAP_SEC, { personal: [], published: publishedAfter(airsAt.getTime() - WEEK_MS), told: [] })
    : news;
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
