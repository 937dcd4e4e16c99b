import { similarity } from '../embedder/index.ts';
import { namesClash, type Subject } from './subject.ts';

/**
 * `related` stories are two sides of one matter. `near-repeat` ones may be too unlike to be told as one story,
 * but a listener would hear the second as more of the first.
 */
export type Overlap = 'none' | 'related' | 'near-repeat';

const RELATED = 0.48;
const NEAR_REPEAT = 0.54;
const NEAR_REPEAT_DESPITE_NAMES = 0.62;

export function overlapOf(first: Subject[], second: Subject[]): Overlap {
  let closest: Overlap = 'none';
  for (const a of first) {
    for (const b of second) {
      const likeness = similarity(a.vector, b.vector);
      if (likeness >= NEAR_REPEAT && isNearRepeat(a, b, likeness)) return 'near-repeat';
      if (likeness >= RELATED) closest = 'related';
    }
  }
  return closest;
}

function isNearRepeat(a: Subject, b: Subject, likeness: number): boolean {
  if (!namesClash(a, b)) return true;
  return likeness >= NEAR_REPEAT_DESPITE_NAMES && !a.words().names.isDisjointFrom(b.words().names);
}
