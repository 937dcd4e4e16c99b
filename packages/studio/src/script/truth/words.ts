import {
  isAccording,
  isTerm,
  isWord,
  NEUTRAL_SAYING,
  type Token,
  tokensOf,
  withCurlyQuotes,
} from '../../english/index.ts';
import { cardinalOf } from './numbers.ts';

/** A token, with what it must share with another to count as the same word. */
export interface Word extends Token {
  key: string;
  isTerm: boolean;
  isNumber: boolean;
  /** Which sentence of its text, and which stretch between commas. */
  sentence: number;
  clause: number;
}

const SAME: Record<string, string> = {
  $: 'dollar',
  '£': 'pound',
  '€': 'euro',
  '%': 'percent',
  cent: 'percent',
  bn: 'billion',
  m: 'million',
  purchas: 'buy',
  acquir: 'buy',
  firm: 'compani',
  start: 'begin',
  shut: 'close',
  rough: 'about',
  enorm: 'huge',
};
const HYPHEN = /(?<=\p{L})-(?=\p{L})/gu;
const CLAUSE_MARKS = [',', ';', ':', '—', '–', '--'];

export function wordsOf(sentences: string[]): Word[] {
  let clause = 0;
  return sentences.flatMap((text, sentence) => {
    clause++;
    return tokensOf(withCurlyQuotes(text).replace(HYPHEN, ' ')).flatMap((token) => {
      if (CLAUSE_MARKS.includes(token.text)) clause++;
      const same = SAME[token.stem] ?? SAME[token.text];
      if (!isWord(token) && !same) return [];
      const number = cardinalOf(token.text);
      const key = number ?? same ?? (NEUTRAL_SAYING.has(token.lemma) || isAccording(token) ? 'say' : token.stem);
      const isNumber = number !== null || ['million', 'billion', 'trillion', 'thousand', 'hundr'].includes(key);
      const counts = (isTerm(token) || same !== undefined) && !['say', 'per', 'about'].includes(key);
      return [{ ...token, key, isTerm: counts, isNumber, sentence, clause }];
    });
  });
}
