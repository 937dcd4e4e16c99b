import { similarity } from '../../embedder/index.ts';
import { isChatty, isHardToHear } from './clarity.ts';
import type { Piece, Scored } from './piece.ts';

/** The indexes of the sentences that tell the story best, the main one first. */
export type Picker = (title: string, sentences: string[]) => Promise<number[]>;

const SHORTLIST = 10;
const TOP = 3;

/** Offers the picker the top of the piece and the clearest sentences on its subject. Reading them is most of its cost. */
export async function picksOf(piece: Piece, picker: Picker): Promise<Scored[]> {
  const { candidates, title } = piece;
  const promise = (candidate: Scored, index: number) =>
    similarity(candidate.vector, title.vector) +
    (index < TOP || candidate.isSummary ? 0.3 : 0) +
    0.3 / (1 + index / 6) -
    (isChatty(candidate) || isHardToHear(candidate) ? 0.2 : 0) -
    (candidate.leans ? 0.1 : 0);
  const shortlist = candidates
    .map((candidate, index) => ({ candidate, score: promise(candidate, index) }))
    .sort((a, b) => b.score - a.score)
    .slice(0, SHORTLIST)
    .map(({ candidate }) => candidate)
    .sort((a, b) => a.position - b.position);
  const indexes = await picker(
    title.text,
    shortlist.map(({ text }) => text),
  );
  return indexes.flatMap((index) => shortlist[index] ?? []);
}
