import { similarity } from '../../embedder/index.ts';
import { CLAIMING, NEGATIONS, VERDICTS, wordSet } from '../../english/index.ts';
import { type Choice, continueFrom, leadOf } from './choose.ts';
import { isHardToHear } from './clarity.ts';
import { best, type Piece, type Scored } from './piece.ts';

const PROOF = wordSet('evidence proof record');

const has = ({ tokens }: Scored, words: ReadonlySet<string>) =>
  tokens.some(({ lemma, text }) => words.has(lemma) || words.has(text.toLowerCase()));
export const isVerdict = (candidate: Scored) =>
  has(candidate, VERDICTS) || (has(candidate, PROOF) && has(candidate, NEGATIONS));

/**
 * The claim, said to be a claim, then the verdict and its grounds. A fact check may state the claim baldly before it
 * knocks it down, so no other sentence from before the verdict is told. Without a verdict, nothing is.
 */
export function chooseFromFactCheck(piece: Piece, most: number): Choice[] {
  const verdict = best(
    piece.candidates.filter(isVerdict),
    (candidate) =>
      similarity(candidate.vector, piece.title.vector) +
      (candidate.speaker ? 0 : 0.15) +
      0.6 / (1 + candidate.position / 3) -
      (isHardToHear(candidate) ? 0.1 : 0),
  )?.option;
  if (!verdict) return [];
  const claims = piece.candidates.filter(
    (one) => one.position < verdict.position && !one.leans && !isVerdict(one) && (has(one, CLAIMING) || one.speaker),
  );
  // "The answer is yes" answers the headline.
  const claim = piece.title.text.endsWith('?') ? undefined : leadOf(piece, claims);
  const start = [...(claim ? [{ candidate: claim }] : []), { candidate: verdict, isOwed: true }];
  const grounds = piece.candidates.filter(({ position, isSummary }) => position > verdict.position && !isSummary);
  return continueFrom(start, { ...piece, candidates: grounds }, most);
}
