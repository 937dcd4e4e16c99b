import { isAttached, isNominal, type Word } from './words.ts';

/** A sentence with a rough account of who does what in it. Numbers are positions in `words`. */
export interface Parse {
  words: Word[];
  /** For each verb, the words that name its subject, without their "of …" and "in …" phrases. */
  subjects: Map<number, number[]>;
  /** For each word, the verb whose clause it belongs to. */
  owners: (number | undefined)[];
}

export const span = (start: number, end: number) =>
  Array.from({ length: Math.max(0, end - start) }, (_, at) => start + at);

export function nextPause(words: Word[], from: number): number {
  return span(from + 1, words.length).find((at) => words[at]?.afterPause) ?? words.length;
}

/** Where a verb's own words begin: at "may" in "may not open". */
export function verbStart(words: Word[], verb: number): number {
  let start = verb;
  const isBare = (word?: Word) => word && !word.link && !word.afterPause;
  while (words[start - 1]?.kind === 'adverb' && isBare(words[start])) start--;
  return start;
}

/** Where the noun phrase that holds a word begins. */
export function phraseStart(words: Word[], at: number): number {
  let start = at;
  while (start > 0 && isAttached(words[start] as Word) && isNominal(words[start - 1] as Word)) start--;
  return start;
}

/** The same, but at "Ruiz" for the second of "with Ruiz and Lee", since one preposition governs both. */
export function pairStart({ words, owners }: Parse, at: number): number {
  const start = phraseStart(words, at);
  const [before, word] = [words[start - 1], words[start] as Word];
  const isSecond = word.link === 'and' && !word.preposition && !word.afterPause && owners[start] === owners[start - 1];
  return isSecond && before && isNominal(before) ? phraseStart(words, start - 1) : start;
}

/** The position after the noun phrase that holds a word. */
export function phraseEnd(words: Word[], at: number): number {
  let end = at + 1;
  while (end < words.length && isAttached(words[end] as Word)) end++;
  return end;
}
