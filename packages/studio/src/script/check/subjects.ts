import { phraseStart, span } from './grammar.ts';
import { isAttached, isNominal, type Word } from './words.ts';

/** The first noun phrase from a position on, with any that "and" or a comma sets beside it. */
export function headWords(words: Word[], start: number, end: number): number[] {
  const heads: number[] = [];
  let isHead = true;
  for (const at of span(start, end)) {
    const word = words[at] as Word;
    const isApposed = word.afterPause && !word.link && !word.preposition && isNominal(word);
    if (heads.length > 0 && !isAttached(word)) isHead = isApposed || (isHead && word.link === 'and');
    if (isHead && isNominal(word) && !word.isPossessive) heads.push(at);
  }
  return heads;
}

/** Where a subject that ends at a position begins, taking in its "of …" phrases but no earlier clause. */
export function subjectStart(words: Word[], last: number, isFirstClause: boolean): number {
  let start = phraseStart(words, last);
  while (start > 0 && words[start - 1]?.kind !== 'verb') {
    const word = words[start] as Word;
    const joinsNames =
      word.link === 'and' &&
      word.isName &&
      words[start - 1]?.isName &&
      words[phraseStart(words, start - 1) - 1]?.kind === 'joint';
    if (joinsNames && !word.afterPause) return phraseStart(words, start - 1);
    const goesOn =
      word.preposition ||
      word.kind === 'joint' ||
      words[start - 1]?.kind === 'joint' ||
      (isFirstClause && word.link === 'and');
    if (
      !goesOn ||
      word.afterPause ||
      (word.link && !isFirstClause) ||
      (!isFirstClause && words[start - 1]?.kind === 'joint')
    )
      break;
    start = phraseStart(words, start - 1);
  }
  return start;
}

/** Where the clause in hand begins, behind an opening such as "On Monday,". */
export function afterOpening(words: Word[], start: number, end: number): number {
  const first = words[start];
  if (!first || (isNominal(first) && !first.preposition)) return start;
  const pause = span(start + 1, end).find((at) => words[at]?.afterPause);
  return pause === undefined ? start : afterOpening(words, pause, end);
}

/** After an aside, a verb belongs to the last clause that "and" or "but" began, or else to the main one. */
export function restart(words: Word[], main: number, end: number): number {
  const begins = (at: number) =>
    /^(?:and|but|while|that)$/.test(words[at]?.link ?? '') || words[at - 1]?.kind === 'joint';
  return span(main + 1, end).findLast((at) => begins(at) && isNominal(words[at] as Word)) ?? end;
}

/** Where the reported clause begins in "said that the …" and "said the …". */
export function claimStart(words: Word[], verb: number): number | undefined {
  const nextVerb = span(verb + 1, words.length).find((at) => words[at]?.kind === 'verb') ?? verb;
  const marked = span(verb + 1, nextVerb).find((at) => words[at]?.link === 'that');
  const next = words[verb + 1];
  return marked ?? (next && isNominal(next) && !next.preposition && words[verb]?.stem !== 'tel' ? verb + 1 : undefined);
}
