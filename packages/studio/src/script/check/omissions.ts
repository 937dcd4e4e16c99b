import { type Alignment, type Objection, pairsOf } from './align.ts';
import { type Parse, phraseEnd, span, verbStart } from './grammar.ts';
import { BOUNDS, CONDITIONS, HEDGES, LIMITERS, NEGATIONS, RELATIVES, SUBORDINATORS } from './lexicon.ts';
import { isAttached, isReport, type Word } from './words.ts';

const isOperator = (word: Word) =>
  !word.isName && (NEGATIONS.has(word.stem) || HEDGES.has(word.stem)) && !(word.text === 'may' && word.kind === 'noun');

/** The words that a negation or hedge bears on: the rest of its clause. */
function reachOf({ words }: Parse, operator: number): number[] {
  const isParenthetical = words[operator]?.kind === 'adverb' && (words[operator + 1]?.afterPause ?? true);
  if (isParenthetical && (operator === 0 || words[operator]?.afterPause)) return span(0, words.length);
  const end = span(operator + 2, words.length).find((at) => {
    const word = words[at] as Word;
    const sharesOperator =
      word.link === 'and' && word.kind === 'verb' && !word.hasAuxiliary && !word.text.endsWith('ed');
    return !sharesOperator && (word.afterPause || (word.link && word.link !== 'that') || SUBORDINATORS.has(word.stem));
  });
  return span(operator + 1, end ?? words.length);
}

/** The words that a verb of report puts in someone's mouth. */
function claimOf({ words }: Parse, verb: number): number[] {
  const isAside = RELATIVES.has(words[verbStart(words, verb)]?.link ?? '');
  const end = span(verb + 1, words.length).find(
    (at) => isReport(words[at] as Word) || (isAside && words[at]?.afterPause),
  );
  return span(verb + 1, end ?? words.length);
}

function isCondition(words: Word[], at: number): boolean {
  const { stem } = words[at] as Word;
  if (stem === 'until') return words.slice(0, at).some((word) => word.text === 'not');
  if (stem === 'sinc')
    return words.slice(Math.max(0, at - 3), at).some((word) => /(?:est|^1th|^worst|^most)$/.test(word.text));
  return CONDITIONS.has(stem);
}

function objectToDropping({ source }: Alignment, kept: Set<number | undefined>, at: number): Objection {
  const { words, owners, subjects } = source;
  const word = words[at] as Word;
  const next = words[at + 1];
  const keepsAny = (places: number[]) => places.some((place) => kept.has(place));
  const keepsVerb = (places: number[]) => keepsAny(places.filter((place) => words[place]?.kind === 'verb'));
  const keepsOwner = owners[at] !== undefined && kept.has(owners[at]);

  if (isReport(word) && keepsVerb(claimOf(source, at))) {
    const speaker = subjects.get(at) ?? [];
    const isSaidAlready = span(0, at).some(
      (verb) =>
        kept.has(verb) && isReport(words[verb] as Word) && subjects.get(verb)?.some((place) => speaker.includes(place)),
    );
    if (!isSaidAlready) return 'it leaves out who said so';
  }
  if (isOperator(word)) {
    const reach = reachOf(source, at);
    const governs =
      word.kind === 'noun' && !NEGATIONS.has(word.stem) ? next?.link === 'that' || next?.preposition === 'to' : true;
    if (governs && (keepsVerb(reach) || (keepsOwner && keepsAny(reach)))) return `it leaves out "${word.text}"`;
  }
  if (isCondition(words, at)) {
    const verbBefore = words.slice(0, at).findLastIndex((other) => other.kind === 'verb');
    const opensClause = verbBefore < 0 || word.link !== '';
    const bearsOn = opensClause ? span(at, words.length) : [verbBefore, owners[at - 1] ?? -1, ...reachOf(source, at)];
    if (keepsVerb(bearsOn)) return `it leaves out the condition "${word.text}"`;
  }
  const limits =
    LIMITERS.has(word.stem) ||
    (word.kind === 'number' && next?.preposition === 'of') ||
    (BOUNDS.has(word.key) && next?.kind === 'number');
  const isLimited = next && (isAttached(next) || next.preposition === 'of' || next.kind === 'number');
  return limits && isLimited && keepsAny(span(at + 1, phraseEnd(words, at + 1)))
    ? `it leaves out "${word.text}"`
    : undefined;
}

/** Nothing may be left out that denies, doubts, limits or attributes what is kept. */
export function objectToOmissions(alignment: Alignment): Objection {
  const { source, places } = alignment;
  const kept = new Set(places.filter((place) => place !== undefined));
  for (const at of span(0, source.words.length)) {
    const objection = kept.has(at) ? undefined : objectToDropping(alignment, kept, at);
    if (objection) return objection;
  }
  for (const { at, place, original } of pairsOf(alignment)) {
    const next = places[at + 1];
    if (!isOperator(original) || original.kind === 'noun' || next === undefined || next <= place + 1) continue;
    const skipsVerb = span(place + 1, next).some((skipped) => source.words[skipped]?.kind === 'verb');
    if (skipsVerb || !reachOf(source, place).includes(next)) return `"${original.text}" belongs to other words`;
  }
  return undefined;
}
