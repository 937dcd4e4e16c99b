import type { Group } from './group.ts';
import { overlapOf } from './overlap.ts';

/** This many stories open the show in order of rank; the rest are gathered by topic. */
const TOP_STORIES = 5;

export interface Placed {
  group: Group;
  topic: string;
}

/** The order on air of stories given by rank: the listener's own first, and related stories side by side. */
export function orderOnAir<T extends Placed>(ranked: T[]): T[] {
  const isOwn = ({ group: [{ item }] }: T) => item.kind !== 'feed';
  const waiting = ranked.filter((story) => !isOwn(story));
  const order: T[] = [];
  while (waiting.length > 0) {
    const previous = order.at(-1);
    order.push(...waiting.splice(previous ? indexToFollow(previous, waiting, order.length) : 0, 1));
  }
  return [...ranked.filter(isOwn), ...order];
}

/** A minor story does not ride to the top of the show on a major one. */
function indexToFollow(previous: Placed, waiting: Placed[], aired: number): number {
  const isTop = aired < TOP_STORIES;
  const choices = isTop ? waiting.slice(0, TOP_STORIES - aired) : waiting;
  const related = choices.findIndex(({ group }) => overlapOf(previous.group, group) !== 'none');
  if (related >= 0 || isTop) return Math.max(0, related);
  return Math.max(
    0,
    choices.findIndex(({ topic }) => topic === previous.topic),
  );
}
