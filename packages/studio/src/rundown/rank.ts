import type { Item } from '../types.ts';
import type { Group } from './group.ts';
import { type Kinship, kinship } from './kinship.ts';
import { isSoft } from './newsworthy.ts';

const DAY_MS = 86_400_000;
export const outletsOf = (items: Item[]) => new Set(items.map((item) => item.sourceTitle));

/** What a story is still worth once a story of that kinship has been told. */
const NOVELTY: Record<Kinship, number> = { none: 1, related: 0.7, echo: 0.001 };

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
  const waiting = groups.map((group) => ({ group, value: newsValue(group, now), novelty: 1 }));
  const picksBySource = new Map<string, number>();
  const picksByTopic = new Map<string, number>();
  const topicOf = ([{ item }]: Group) => item.topic ?? item.sourceTitle;

  function score({ group, value, novelty }: (typeof waiting)[number]): number {
    const sourcePicks = Math.min(...group.map(({ item }) => picksBySource.get(item.sourceTitle) ?? 0));
    const topicPicks = picksByTopic.get(topicOf(group)) ?? 0;
    return (value * novelty) / ((1 + 0.6 * sourcePicks) * (1 + 0.15 * topicPicks));
  }

  while (waiting.length > 0) {
    const scores = waiting.map(score);
    const [{ group }] = waiting.splice(scores.indexOf(Math.max(...scores)), 1) as [(typeof waiting)[number]];
    yield group;
    const outlets = outletsOf(group.map(({ item }) => item));
    for (const outlet of outlets) picksBySource.set(outlet, (picksBySource.get(outlet) ?? 0) + 1 / outlets.size);
    picksByTopic.set(topicOf(group), (picksByTopic.get(topicOf(group)) ?? 0) + 1);
    for (const other of waiting) other.novelty = Math.min(other.novelty, NOVELTY[kinship(group, other.group)]);
  }
}
