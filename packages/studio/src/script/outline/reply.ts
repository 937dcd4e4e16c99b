import { ACCUSATIONS, CLAIMING, NEGATIONS, unquoted, wordSet } from '../../english/index.ts';
import type { Scored } from './piece.ts';

/** These deny something only when it is a claim: a judge may reject a motion. */
const CONTESTING = wordSet('reject dispute refute');
const SPOKESPEOPLE = wordSet('lawyer lawyers attorney attorneys spokesman spokeswoman spokesperson');

export const accuses = ({ tokens }: Scored) => unquoted(tokens).some(({ lemma }) => ACCUSATIONS.has(lemma));

/** "He denies it", "Her lawyer said…", "The firm did not respond". An Attorney General speaks for nobody accused. */
export function isReply({ tokens, speaker }: Scored): boolean {
  const lemmas = tokens.map(({ lemma }) => lemma);
  const denies = lemmas.some((lemma, at) => {
    const contests =
      CONTESTING.has(lemma) && lemmas.slice(at + 1, at + 5).some((next) => ACCUSATIONS.has(next) || CLAIMING.has(next));
    return lemma === 'deny' || contests || (lemma === 'not' && lemmas[at + 1] === 'guilty');
  });
  const isSilence =
    (lemmas.includes('respond') || lemmas.includes('comment')) &&
    lemmas.some((lemma) => NEGATIONS.has(lemma) || lemma === 'decline');
  return denies || isSilence || (speaker?.split(/[ ,]/).some((word) => SPOKESPEOPLE.has(word)) ?? false);
}
