import { HEDGES, RELATIVES } from './lexicon.ts';
import { isPastForm } from './stem.ts';
import { isAttached, isNominal, isReport, type Word } from './words.ts';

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

/** The position after the noun phrase that holds a word. */
export function phraseEnd(words: Word[], at: number): number {
  let end = at + 1;
  while (end < words.length && isAttached(words[end] as Word)) end++;
  return end;
}

/** The first noun phrase from a position on, with any that "and" or a comma sets beside it. */
function headWords(words: Word[], start: number, end: number): number[] {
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
function subjectStart(words: Word[], last: number, isFirstClause: boolean): number {
  let start = phraseStart(words, last);
  while (start > 0 && words[start - 1]?.kind !== 'verb') {
    const word = words[start] as Word;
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
function afterOpening(words: Word[], start: number, end: number): number {
  const first = words[start];
  if (!first || (isNominal(first) && !first.preposition)) return start;
  const pause = span(start + 1, end).find((at) => words[at]?.afterPause);
  return pause === undefined ? start : afterOpening(words, pause, end);
}

export function parse(words: Word[]): Parse {
  const subjects = new Map<number, number[]>();
  const owners: Parse['owners'] = [];
  /** The last verb outside any aside, the last verb of all, and where a subject still waiting for its verb begins. */
  let main: number | undefined;
  let last: number | undefined;
  let waiting: number | undefined = 0;
  let lastIsAside = false;

  for (const [at, word] of words.entries()) {
    if (word.kind !== 'verb') {
      if (word.afterPause && lastIsAside) last = main;
      owners[at] = last;
      continue;
    }
    const start = verbStart(words, at);
    const opener = words[start] as Word;
    const previous = words[start - 1];
    const inherited = (verb?: number) => subjects.get(verb ?? -1) ?? [];
    const nounBefore = previous && isNominal(previous) ? span(phraseStart(words, start - 1), start) : [];
    const isParticiple =
      !word.hasAuxiliary &&
      start === at &&
      ((word.text.endsWith('ing') && word.text !== 'according') || !!word.preposition);
    const isRelative = RELATIVES.has(opener.link) || (opener.link === 'that' && nounBefore.length > 0);
    const isTrimmedAside =
      opener.afterPause &&
      !word.hasAuxiliary &&
      isPastForm(word.text) &&
      !!words[at + 1]?.preposition &&
      waiting !== undefined &&
      words.slice(at + 1).some((later) => later.afterPause && later.kind !== 'noun');
    const wasAside: boolean = lastIsAside;
    lastIsAside = isRelative || isTrimmedAside || (isParticiple && (wasAside || waiting !== undefined));

    let from = start;
    if (isRelative || isTrimmedAside) {
      const whole = nounBefore.length > 0 ? headWords(words, subjectStart(words, start - 1, false), start) : [];
      const apposed = waiting === undefined ? [] : headWords(words, afterOpening(words, waiting, start), start);
      subjects.set(at, [...nounBefore, ...whole, ...apposed]);
    } else if (isParticiple) {
      subjects.set(at, [
        ...(opener.afterPause ? [] : nounBefore),
        ...inherited(last),
        ...inherited(main),
        ...(isReport(word) ? ([...subjects.values()][0] ?? []) : []),
      ]);
    } else if (opener.link || (nounBefore.length === 0 && !opener.afterPause)) {
      lastIsAside = wasAside && !opener.afterPause && !!opener.link;
      const stillWaiting = waiting !== undefined && !lastIsAside;
      subjects.set(
        at,
        stillWaiting ? headWords(words, waiting ?? 0, start) : [...inherited(lastIsAside ? last : main)],
      );
    } else {
      const near = subjectStart(words, start - 1, last === undefined);
      const isOwnClause =
        !opener.afterPause && !!(words[near]?.link || words[near]?.afterPause || words[near - 1]?.kind === 'joint');
      if (RELATIVES.has(words[near]?.link ?? '') && !opener.afterPause) {
        lastIsAside = true;
        from = near;
      } else if (
        waiting !== undefined &&
        (!isOwnClause || (wasAside === false && afterOpening(words, waiting, start) === near))
      ) {
        from = afterOpening(words, waiting, start);
      } else if (opener.afterPause) {
        from = main === undefined ? near : restart(words, main, start);
      } else {
        from = near;
      }
      const isObjectOfLast =
        waiting === undefined &&
        !isOwnClause &&
        !opener.afterPause &&
        !!words[near]?.preposition &&
        words[near]?.preposition !== 'as' &&
        !isReport(words[last ?? 0] as Word);
      const heads = headWords(words, from, start);
      subjects.set(at, isObjectOfLast || heads.length === 0 ? [...nounBefore, ...inherited(main)] : heads);
    }

    for (const own of span(from, at + 1)) if (own >= start || !isOwnedByAside(owners[own], main)) owners[own] = at;
    last = at;
    if (lastIsAside) continue;
    if (waiting !== undefined) for (const early of span(0, at)) owners[early] ??= at;
    main = at;
    waiting = isReport(word) || HEDGES.has(word.stem) ? claimStart(words, at) : undefined;
  }
  return { words, subjects, owners };
}

const isOwnedByAside = (owner: number | undefined, main: number | undefined) => owner !== undefined && owner !== main;

/** After an aside, a verb belongs to the last clause that "and" or "but" began, or else to the main one. */
function restart(words: Word[], main: number, end: number): number {
  const begins = (at: number) =>
    /^(?:and|but|while|that)$/.test(words[at]?.link ?? '') || words[at - 1]?.kind === 'joint';
  return span(main + 1, end).findLast((at) => begins(at) && isNominal(words[at] as Word)) ?? end;
}

/** Where the reported clause begins in "said that the …" and "said the …". */
function claimStart(words: Word[], verb: number): number | undefined {
  const nextVerb = span(verb + 1, words.length).find((at) => words[at]?.kind === 'verb') ?? verb;
  const marked = span(verb + 1, nextVerb).find((at) => words[at]?.link === 'that');
  const next = words[verb + 1];
  return marked ?? (next && isNominal(next) && !next.preposition && words[verb]?.stem !== 'tel' ? verb + 1 : undefined);
}
