import { similarity } from './embedder.ts';
import type { Group } from './group.ts';
import { namesClash, type Subject } from './subject.ts';

/**
 * `related` stories are two sides of one matter. An `echo` is not alike enough to be told as one
 * story, but a listener might hear the second as a repeat.
 */
export type Kinship = 'none' | 'related' | 'echo';

const RELATED = 0.48;
const ECHO = 0.54;
const ECHO_DESPITE_NAMES = 0.62;

export function kinship(first: Group, second: Group): Kinship {
  let closest: Kinship = 'none';
  for (const a of first) {
    for (const b of second) {
      const likeness = similarity(a.vector, b.vector);
      if (likeness >= ECHO && isEcho(a, b, likeness)) return 'echo';
      if (likeness >= RELATED) closest = 'related';
    }
  }
  return closest;
}

function isEcho(a: Subject, b: Subject, likeness: number): boolean {
  return !namesClash(a, b) || (likeness >= ECHO_DESPITE_NAMES && !a.names.isDisjointFrom(b.names));
}
