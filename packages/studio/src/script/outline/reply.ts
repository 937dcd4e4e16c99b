import { ACCUSATIONS, NEGATIONS, wordSet } from '../../english/index.ts';
import type { Scored } from './piece.ts';

const DENIALS = wordSet('deny reject dispute refute');
const SPOKESPEOPLE = wordSet('lawyer lawyers attorney attorneys spokesman spokeswoman spokesperson');

export const accuses = ({ tokens }: Scored) => tokens.some(({ lemma }) => ACCUSATIONS.has(lemma));
export const denies = ({ tokens }: Scored) =>
  tokens.some(
    ({ lemma, pos }, at) =>
      (pos === 'VERB' && DENIALS.has(lemma)) || (lemma === 'not' && tokens[at + 1]?.lemma === 'guilty'),
  );

/** "He denies it", "Her lawyer said…", "The firm did not respond". An Attorney General speaks for nobody accused. */
export function isReply(candidate: Scored): boolean {
  const lemmas = candidate.tokens.map(({ lemma }) => lemma);
  const isSilence =
    (lemmas.includes('respond') || lemmas.includes('comment')) &&
    lemmas.some((lemma) => NEGATIONS.has(lemma) || lemma === 'decline');
  return (
    denies(candidate) || isSilence || (candidate.speaker?.split(/[ ,]/).some((word) => SPOKESPEOPLE.has(word)) ?? false)
  );
}
