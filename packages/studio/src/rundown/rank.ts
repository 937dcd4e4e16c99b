import type { Item } from '../types.ts';
import { similarity } from './embedder.ts';
import type { Group } from './group.ts';
import { isSoft } from './newsworthy.ts';

const DAY_MS = 86_400_000;
/** Not alike enough to be told as one, but a listener might hear the second as a repeat. */
const ECHO = 0.6;
/** Another side of the same matter. */
export const RELATED = 0.48;

export function likeness(first: Group, second: Group): number {
  return Math.max(...first.flatMap((a) => second.map((b) => similarity(a.vector, b.vector))));
}

export const outletsOf = (items: Item[]) => new Set(items.map((item) => item.sourceTitle));

/** The most alike pair of two large groups is no likelier to be found among their later items. */
const sample = (group: Group) => group.slice(0, 6) as Group;

function newsValue(group: Group, now: Date): number {
  const items = group.map(({ item }) => item);
  const newest = Math.max(...items.map((item) => item.publishedAt?.getTime() ?? now.getTime() - DAY_MS));
  const ageInDays = Math.max(0, now.getTime() - newest) / DAY_MS;
  const coverage = outletsOf(items).size ** 1.5;
  return (coverage * (items.every(isSoft) ? 0.45 : 1)) / (1 + ageInDays / 2);
}

/**
 * The stories in the order they earn a place. What most outlets carry comes first, and each pick
 * counts against the next from the same source, topic or matter.
 */
export function* rank(groups: Group[], now: Date): Generator<Group> {
  const waiting = groups.map((group) => ({ group, value: newsValue(group, now), nearest: 0 }));
  const picksBySource = new Map<string, number>();
  const picksByTopic = new Map<string, number>();
  const topicOf = ([{ item }]: Group) => item.topic ?? item.sourceTitle;

  function score({ group, value, nearest }: (typeof waiting)[number]): number {
    const sourcePicks = Math.min(...group.map(({ item }) => picksBySource.get(item.sourceTitle) ?? 0));
    const topicPicks = picksByTopic.get(topicOf(group)) ?? 0;
    const novelty = nearest >= ECHO ? 0.001 : nearest >= RELATED ? 0.7 : 1;
    return (value * novelty) / ((1 + 0.6 * sourcePicks) * (1 + 0.15 * topicPicks));
  }

  while (waiting.length > 0) {
    const scores = waiting.map(score);
    const [{ group }] = waiting.splice(scores.indexOf(Math.max(...scores)), 1) as [(typeof waiting)[number]];
    yield group;
    const outlets = outletsOf(group.map(({ item }) => item));
    for (const outlet of outlets) picksBySource.set(outlet, (picksBySource.get(outlet) ?? 0) + 1 / outlets.size);
    picksByTopic.set(topicOf(group), (picksByTopic.get(topicOf(group)) ?? 0) + 1);
    for (const other of waiting) other.nearest = Math.max(other.nearest, likeness(sample(group), other.group));
  }
}
