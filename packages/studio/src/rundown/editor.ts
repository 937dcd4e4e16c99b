import type { Item } from '../types.ts';
import { newestOfEachSource, toCandidates } from './candidates.ts';
import { type Estimator, loadEstimator } from './estimate.ts';
import { type Group, groupByEvent, itemsOf } from './group.ts';
import { whyNotNews } from './newsworthy.ts';
import { orderOnAir, type Placed } from './order.ts';
import { rankStories } from './shortlist.ts';
import { loadSteering, type Steering } from './steering.ts';
import { type Candidate, gistOf } from './subject.ts';
import { loadMemory, type Memory } from './told.ts';
import type { Rundown, RundownRequest, RundownStory, RundownTools } from './types.ts';
import { latestStageOf, reportsWithNews } from './updates.ts';
import { topicOf, topicSharesOf } from './worth.ts';

const WEEK_MS = 7 * 86_400_000;
/** A recap puts what the listener has not heard before what they have. */
const HEARD_WEIGHT = 0.6;
/** A story is told from this many pages at most. */
const PAGES_A_STORY = 2;

export async function makeRundown(request: RundownRequest, tools: RundownTools): Promise<Rundown> {
  const { embedder } = tools;
  const { told, preferences = {}, scope } = request;
  const [estimate, memory] = await Promise.all([loadEstimator(embedder), loadMemory(told, embedder, scope)]);
  const steering = await loadSteering(preferences, scope, embedder, estimate);
  const editor = new Editor({ request, tools, estimate, memory, steering });
  return {
    news: editor.news(),
    recap: editor.recap(),
    isMuted: async (piece) => steering.hasMutes && steering.isMuted(piece, await embedder.embed(gistOf(piece), scope)),
    runningOrder: (entries, storyOf) =>
      orderOnAir(entries.map((entry) => ({ entry, ...editor.placeOf(storyOf(entry)) }))).map(({ entry }) => entry),
  };
}

interface Knowledge {
  request: RundownRequest;
  tools: RundownTools;
  estimate: Estimator;
  memory: Memory;
  steering: Steering;
}

/** Chooses one show's stories. */
class Editor {
  readonly #known: Knowledge;
  readonly #places = new Map<RundownStory, Placed>();

  constructor(known: Knowledge) {
    this.#known = known;
  }

  async *news(): AsyncGenerator<RundownStory> {
    const { request, tools, memory } = this.#known;
    const ownItems = ['shared', 'mail'].flatMap((kind) => request.items.filter((item) => item.kind === kind));
    const own = await toCandidates(ownItems, tools.embedder);
    const published = await this.#published((item) => this.#isNew(item));
    const groups = groupByEvent([...own, ...published.filter(({ item }) => memory.toldFrom(item).length === 0)]);
    const ownGroups = own.flatMap((candidate) => groups.filter(([first]) => first === candidate));
    for (const group of ownGroups) yield this.#offer(group, { items: itemsOf(group), isUpdate: false, isRecap: false });

    const others = groups.filter((group) => !ownGroups.includes(group));
    yield* this.#byRank(
      others,
      published,
      () => 1,
      async (group) => {
        const earlier = memory.toldAbout(group);
        const isUpdate = earlier.length > 0;
        const [first, ...rest] = isUpdate
          ? await reportsWithNews(itemsOf(group), earlier, request.scope, tools)
          : itemsOf(group);
        return first && { items: [first, ...rest], isUpdate, isRecap: false };
      },
    );
  }

  async *recap(): AsyncGenerator<RundownStory> {
    const { request, memory } = this.#known;
    const week = await this.#published((item) => isAfter(item, request.airsAt.getTime() - WEEK_MS));
    // A new report that the news passed over only says again what was told.
    const isRewording = (candidate: Candidate) =>
      this.#isNew(candidate.item) &&
      memory.toldFrom(candidate.item).length === 0 &&
      memory.toldAbout([candidate]).length > 0;
    const toldOf = (group: Group) => [...memory.toldAbout(group), ...itemsOf(group).flatMap(memory.toldFrom)];
    yield* this.#byRank(
      groupByEvent(week.filter((candidate) => !isRewording(candidate))),
      week,
      (group) => (toldOf(group).length > 0 ? HEARD_WEIGHT : 1),
      async (group) =>
        toldOf(group).some((story) => story.isRecap)
          ? undefined
          : { items: itemsOf(group), isUpdate: false, isRecap: true },
    );
  }

  placeOf(story: RundownStory): Placed {
    const place = this.#places.get(story);
    if (!place) throw new Error('The story is not one that this rundown gave.');
    return place;
  }

  #isNew(item: Item): boolean {
    return !item.offeredBefore && isAfter(item, this.#known.request.since.getTime());
  }

  async #published(isWanted: (item: Item) => boolean): Promise<Candidate[]> {
    const { request, tools, estimate } = this.#known;
    const items = newestOfEachSource(request.items.filter((item) => item.kind === 'feed' && isWanted(item)));
    const candidates = await toCandidates(items, tools.embedder);
    return candidates.filter(({ item, vector }) => whyNotNews(item, estimate(vector)).length === 0);
  }

  /** `storyOf` may cost a question to the model, so it is asked only of a story whose turn has come. */
  async *#byRank(
    groups: Group[],
    followed: Candidate[],
    weightOf: (group: Group) => number,
    storyOf: (group: Group) => Promise<RundownStory | undefined>,
  ): AsyncGenerator<RundownStory> {
    const { request, tools, estimate, steering } = this.#known;
    const ranking = await rankStories(
      groups.filter((group) => !group.some((report) => steering.isMutedByHeadline(report))).map(latestStageOf),
      {
        estimate,
        shares: topicSharesOf(followed, estimate),
        weightOf: (group) => weightOf(group) * steering.weightOf(group),
      },
      request,
      tools,
    );
    for (let next = ranking.takeBest(); next; next = ranking.takeBest()) {
      const story = (await this.#isMutedInFull(next.group)) ? undefined : await storyOf(next.group);
      if (!story) continue;
      ranking.countAsTold(next);
      yield this.#offer(next.group, story);
    }
  }

  async #isMutedInFull(group: Group): Promise<boolean> {
    const { tools, steering } = this.#known;
    if (!steering.hasMutes) return false;
    const verdicts = group
      .slice(0, PAGES_A_STORY)
      .map(
        async ({ item, vector }) =>
          steering.isMuted(item, vector) || steering.isMuted(await tools.readPage(item), vector),
      );
    return (await Promise.all(verdicts)).includes(true);
  }

  #offer(group: Group, story: RundownStory): RundownStory {
    this.#places.set(story, { group, topic: group[0].item.topic ?? topicOf(group[0], this.#known.estimate) });
    return story;
  }
}

const isAfter = (item: Item, time: number) => !item.publishedAt || item.publishedAt.getTime() > time;
