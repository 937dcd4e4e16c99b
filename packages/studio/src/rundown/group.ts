import { similarity } from '../embedder/index.ts';
import type { Item } from '../types.ts';
import { type Candidate, namesClash, pageOf } from './subject.ts';

/** Reports of one event are at least this alike. */
const SAME_EVENT = 0.66;
/** An outlet seldom reports one event twice, so two of its own items have to be more alike. */
const SAME_EVENT_ONE_OUTLET = 0.8;
/** So alike that only the wording can differ, whatever names each headline picks. */
const SAME_WORDS = 0.93;

export type Group = [Candidate, ...Candidate[]];

export const itemsOf = (group: Group) => group.map(({ item }) => item) as [Item, ...Item[]];
export const outletsOf = (items: Item[]) => new Set(items.map((item) => item.sourceTitle));

/** Joins the items that report one event, the likest first. Each group begins with the report to tell it from. */
export function groupByEvent(candidates: Candidate[]): Group[] {
  const groupOf = new Map(candidates.map((candidate): [Candidate, Group] => [candidate, [candidate]]));
  for (const { a, b, isCopy } of likePairs(candidates)) {
    const first = groupOf.get(a) as Group;
    const second = groupOf.get(b) as Group;
    if (first === second || !(isCopy || canJoin(first, second))) continue;
    first.push(...second);
    for (const member of second) groupOf.set(member, first);
  }
  return [...new Set(groupOf.values())].map((group) => group.sort(fullestFirst));
}

function fullestFirst({ item: a }: Candidate, { item: b }: Candidate): number {
  return (
    Number(a.kind === 'feed') - Number(b.kind === 'feed') ||
    b.text.length - a.text.length ||
    a.title.localeCompare(b.title)
  );
}

function likePairs(candidates: Candidate[]) {
  const pages = candidates.map(({ item }) => item.url && pageOf(item.url));
  const pairs = [];
  for (const [index, a] of candidates.entries()) {
    for (let other = index + 1; other < candidates.length; other++) {
      const b = candidates[other] as Candidate;
      if (a.item.kind === 'mail' || b.item.kind === 'mail') continue;
      const likeness = similarity(a.vector, b.vector);
      // Some feeds give every item the site's front page as its link, so an address alone proves nothing.
      const isCopy =
        a.item.title === b.item.title
          ? likeness >= SAME_WORDS || Boolean(pages[index] && pages[index] === pages[other])
          : likeness >= SAME_EVENT && Boolean(a.item.url) && a.item.url === b.item.url;
      const least = a.item.sourceTitle === b.item.sourceTitle ? SAME_EVENT_ONE_OUTLET : SAME_EVENT;
      if (isCopy || (likeness >= least && !namesClash(a, b))) pairs.push({ a, b, likeness, isCopy });
    }
  }
  return pairs.sort((x, y) => y.likeness - x.likeness);
}

/** Judged on the whole of both groups, so that a chain of near neighbours cannot tie two events together. */
function canJoin(first: Group, second: Group): boolean {
  const hasShared = (group: Group) => group.some(({ item }) => item.kind === 'shared');
  if (hasShared(first) && hasShared(second)) return false;
  const likenesses = first.flatMap((a) => second.map((b) => similarity(a.vector, b.vector)));
  return likenesses.reduce((sum, value) => sum + value) / likenesses.length >= SAME_EVENT - 0.04;
}
