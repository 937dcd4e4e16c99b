import type { Group } from './group.ts';
import { kinship } from './kinship.ts';

/** This many stories open the show in order of rank; the rest are gathered by topic. */
const TOP_STORIES = 3;

const isPersonal = ([{ item }]: Group) => item.kind !== 'feed';
const topicOf = ([{ item }]: Group) => item.topic ?? null;

/** The order on air of stories given by rank: the listener's own first, and related stories side by side. */
export function runningOrder<T extends { group: Group }>(ranked: T[]): T[] {
  const order = ranked.filter(({ group }) => isPersonal(group));
  const waiting = ranked.filter(({ group }) => !isPersonal(group));
  let previous: Group | undefined;
  for (let aired = 0; waiting.length > 0; aired++) {
    const next = waiting.splice(previous ? indexToFollow(previous, waiting, aired >= TOP_STORIES) : 0, 1)[0] as T;
    order.push(next);
    previous = next.group;
  }
  return order;
}

function indexToFollow(previous: Group, waiting: { group: Group }[], byTopic: boolean): number {
  const related = waiting.findIndex(({ group }) => kinship(previous, group) !== 'none');
  if (related >= 0) return related;
  return byTopic
    ? Math.max(
        0,
        waiting.findIndex(({ group }) => topicOf(group) === topicOf(previous)),
      )
    : 0;
}
