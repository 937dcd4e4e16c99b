import { stopsOf } from '../script/index.ts';
import { depthWithin } from './scripts.ts';
import type { Entry, StorySupply } from './supply.ts';

/** A show this close to its length is left alone, since each change costs new clips. */
const CLOSE_ENOUGH = 0.012;

/** Shares a show's time among its stories. Every function gives a new list. */
export interface Length {
  targetSec: number;
  measure(entries: Entry[]): number;
  supply: Pick<StorySupply, 'after'>;
}

const atLeast = (entry: Entry): Entry => ({ ...entry, depth: depthWithin(entry.outline, 0) });

/** How many points a story gets when time is not short: about four in the shortest show, and six in the longest. */
function deserved({ item, outline, parts }: Entry, isLead: boolean, targetSec: number): number {
  const usual = 3.5 + targetSec / 600;
  if (outline.kind === 'brief') return 1;
  if (parts > 1) return usual / 2;
  if (item.kind !== 'feed') return usual * 1.5;
  return isLead ? usual * 1.2 : usual;
}

/** Takes stories until the show is full. The listener's own are squeezed before any of them is left out. */
export async function filled(length: Length, entries: Entry[] = []): Promise<Entry[]> {
  const next = await length.supply.after(entries);
  if (!next) return fitted(length, entries);
  const standing = next.item.kind === 'feed' ? entries : entries.map(atLeast);
  if (entries.length > 0 && length.measure([...standing, atLeast(next)]) > length.targetSec)
    return fitted(length, entries);
  const depth = depthWithin(next.outline, deserved(next, entries.length === 0, length.targetSec));
  return filled(length, [...entries, { ...next, depth }]);
}

/** Adds or drops points, and then stories, until the show is as near its length as it can get. */
export async function fitted(length: Length, entries: Entry[]): Promise<Entry[]> {
  const { targetSec, measure } = length;
  const gap = targetSec - measure(entries);
  if (Math.abs(gap) <= targetSec * CLOSE_ENOUGH) return entries;
  for await (const trial of gap > 0 ? longer(length, entries) : shorter(length, entries)) {
    if (Math.abs(targetSec - measure(trial)) < Math.abs(gap)) return fitted(length, trial);
  }
  return entries;
}

/** A brief stays one sentence while there are other stories to tell. */
async function* longer({ supply, targetSec }: Length, entries: Entry[]): AsyncGenerator<Entry[]> {
  const hasRoom = (entry: Entry) =>
    entry.outline.kind !== 'brief' && entry.depth < 1.5 * deserved(entry, false, targetSec);
  yield* stepped(entries, 1, targetSec, hasRoom);
  const next = await supply.after(entries);
  if (next) yield [...entries, atLeast(next)];
  yield* stepped(entries, 1, targetSec, (entry) => !hasRoom(entry));
}

function* shorter({ targetSec }: Length, entries: Entry[]): Generator<Entry[]> {
  yield* stepped(entries, -1, targetSec, () => true);
  if (entries.length > 1) yield entries.slice(0, -1);
}

/** The show with one story a stop longer or shorter, starting with the story that is furthest from its due. */
function stepped(entries: Entry[], step: 1 | -1, targetSec: number, isMovable: (entry: Entry) => boolean): Entry[][] {
  return entries
    .flatMap((entry, index) => {
      const stops = stopsOf(entry.outline);
      const depth = stops[stops.indexOf(entry.depth) + step];
      return depth && isMovable(entry)
        ? [{ index, moved: { ...entry, depth }, share: entry.depth / deserved(entry, index === 0, targetSec) }]
        : [];
    })
    .sort((a, b) => step * (a.share - b.share))
    .map(({ index, moved }) => entries.with(index, moved));
}
