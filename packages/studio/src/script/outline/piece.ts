import { similarity, type Vector } from '../../embedder/index.ts';
import type { Casing } from '../source/casing.ts';
import type { Passage } from '../source/passages.ts';
import type { Kind, Person } from '../types.ts';
import type { Candidate } from './candidates.ts';

export type Embed = (text: string) => Promise<Vector>;

export interface Scored extends Candidate {
  vector: Vector;
  /** It comes from the feed's own summary of the article. */
  isSummary: boolean;
}

/** An article, or one topic of a digest, taken apart for choosing. */
export interface Piece {
  kind: Kind;
  title: Passage & { vector: Vector };
  /** All its sentences, fit or not. */
  passages: Passage[];
  candidates: Scored[];
  people: Person[];
  casing: Casing;
}

export const nearest = (vector: Vector, others: { vector: Vector }[]) =>
  Math.max(0, ...others.map((other) => similarity(vector, other.vector)));

export function best<T>(options: T[], score: (option: T) => number): { option: T; score: number } | undefined {
  return options.map((option) => ({ option, score: score(option) })).sort((a, b) => b.score - a.score)[0];
}
