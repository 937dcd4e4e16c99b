import { isWord, type Token, tokensOf } from './tokens.ts';
import { COMMON_WORDS } from './words.ts';

/** "US" is a country and "May" a month, though their lemmas are common words. */
const isCommon = ({ lemma, pos, text }: Token) => COMMON_WORDS.has(lemma) && !(pos === 'PROPN' && text !== lemma);

/** Whether a token tells what its text is about. */
export const isTerm = (token: Token) => isWord(token) && !isCommon(token);

/** The stems of the words that tell what a text is about. */
export function termsOf(text: string): Set<string> {
  return new Set(tokensOf(text).flatMap((token) => (isTerm(token) ? token.stem : [])));
}

/** How much of `terms` is found in `known`, from 0 to 1. */
export function shareKnown(terms: ReadonlySet<string>, known: ReadonlySet<string>): number {
  return terms.size === 0 ? 1 : [...terms].filter((term) => known.has(term)).length / terms.size;
}

export function countWords(text: string): number {
  return text.match(/\S+/g)?.length ?? 0;
}
