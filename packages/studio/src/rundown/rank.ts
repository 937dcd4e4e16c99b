import type { Topic } from './estimate.ts';
import { type Group, itemsOf, outletsOf } from './group.ts';
import { type Overlap, overlapOf } from './overlap.ts';

/** A story that may get a place. */
export interface Contender {
  group: Group;
  topic: Topic;
  /** What it is worth to this listener before any story is picked. */
  worth: number;
}

/** How much of what a listener follows is on each topic. They add up to 1. */
export type TopicShares = Map<Topic, number>;

/** What a story is still worth once one that overlaps it has been picked. */
const NOVELTY: Record<Overlap, number> = { none: 1, related: 0.75, 'near-repeat': 0.001 };
const COST_OF_SAME_SOURCE = 0.07;
/** What a story gains for each place that its topic is short of its share, and loses for each place over. */
const TOPIC_BALANCE = 1.08;
/** Or the balance would in the end undo a listener's "less like this". */
const MOST_PLACES_SHORT = 3;

/** Picks the best story left. Each that is told counts against the next from the same source, topic or matter. */
export class Ranking {
  readonly #waiting: (Contender & { novelty: number })[];
  readonly #shares: TopicShares;
  readonly #bySource = new Map<string, number>();
  readonly #topics: Topic[] = [];

  constructor(contenders: Contender[], shares: TopicShares) {
    this.#waiting = contenders.map((contender) => ({ ...contender, novelty: 1 }));
    this.#shares = shares;
  }

  takeBest(): Contender | undefined {
    const scores = this.#waiting.map((contender) => contender.novelty * this.#scoreOf(contender));
    return this.#waiting.splice(scores.indexOf(Math.max(...scores)), 1)[0];
  }

  countAsTold({ group, topic }: Contender): void {
    const outlets = outletsOf(itemsOf(group));
    for (const outlet of outlets) this.#bySource.set(outlet, (this.#bySource.get(outlet) ?? 0) + 1 / outlets.size);
    this.#topics.push(topic);
    for (const other of this.#waiting) other.novelty = Math.min(other.novelty, NOVELTY[overlapOf(group, other.group)]);
  }

  #scoreOf({ group, topic, worth }: Contender): number {
    const fromSource = Math.min(...group.map(({ item }) => this.#bySource.get(item.sourceTitle) ?? 0));
    const placesShort =
      (this.#shares.get(topic) ?? 0) * this.#topics.length - this.#topics.filter((told) => told === topic).length;
    return (worth * TOPIC_BALANCE ** Math.min(placesShort, MOST_PLACES_SHORT)) / (1 + COST_OF_SAME_SOURCE * fromSource);
  }
}
