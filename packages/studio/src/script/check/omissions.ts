import { type Alignment, type Objection, type Pair, pairsOf } from './align.ts';
import { type Parse, phraseEnd, phraseStart, span, verbStart } from './grammar.ts';
import {
  BOUNDS,
  CONDITIONS,
  FINDINGS,
  HEDGES,
  LIMITERS,
  NEGATIONS,
  PARTICLES,
  RELATIVES,
  SUBORDINATORS,
  SUPPOSITIONS,
} from './lexicon.ts';
import { isMainVerb } from './speaker.ts';
import { isAttached, isNominal, isReport, isVerb, type Word } from './words.ts';

const SUPERLATIVE =
  /^(?:1th|worst|best|most|(?:low|high|larg|bigg|small|long|short|old|young|fast|slow|strong|weak|hott|cold|wett|dri|deadli|rich|poor|great)est)$/;
const MULTIPLE = /^(?:times|twice|double|triple|half)$/;

const isOperator = (word: Word) =>
  !word.isName && (NEGATIONS.has(word.stem) || HEDGES.has(word.stem)) && !(word.text === 'may' && word.kind === 'noun');

/** The words that a negation or hedge bears on: the rest of its clause. */
function reachOf({ words }: Parse, operator: number): number[] {
  const isParenthetical = words[operator]?.kind === 'adverb' && (words[operator + 1]?.afterPause ?? true);
  if (isParenthetical && (operator === 0 || words[operator]?.afterPause)) return span(0, words.length);
  // In "denied that the founder, Ruiz, lied", the clause goes on at least to its verb.
  const opensClause = words[operator + 1]?.link === 'that' || CONDITIONS.has(words[operator]?.stem ?? '');
  const verb = opensClause ? span(operator + 1, words.length).find((at) => isMainVerb(words, at)) : undefined;
  const end = span((verb ?? operator + 1) + 1, words.length).find((at) => {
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
  const firstVerb = span(verb + 1, words.length).find((at) => words[at]?.kind === 'verb');
  const isNewReport = (at: number) => at !== firstVerb && isReport(words[at] as Word);
  const end = span(verb + 1, words.length).find((at) => isNewReport(at) || (isAside && words[at]?.afterPause));
  return span(verb + 1, end ?? words.length);
}

function isCondition(words: Word[], at: number): boolean {
  const { stem } = words[at] as Word;
  if (SUPPOSITIONS.has(stem)) {
    const start = phraseStart(words, at);
    return start < 2 && (words[start - 1]?.text === 'under' || words[start]?.preposition === 'in');
  }
  if (stem === 'until') return words.slice(0, at).some((word) => word.text === 'not');
  return CONDITIONS.has(stem);
}

/** A source word that the line leaves out, and the positions of those that it keeps. */
interface Cut {
  source: Parse;
  at: number;
  word: Word;
  next: Word | undefined;
  keepsAny(places: (number | undefined)[]): boolean;
  keepsVerb(places: (number | undefined)[]): boolean;
}

/** A small word on which the words beside it turn: "no", "or", "against", "more than". */
function dropsPivot({ at, word, next, keepsAny }: Cut): boolean {
  const keepsNext = keepsAny([at + 1]) && !next?.afterPause;
  if (word.text === 'or') return keepsNext || (keepsAny([at - 1]) && !word.afterPause);
  if (/^(?:no|not|never|nobody|upto|atleast)$/.test(word.text)) return keepsNext;
  const isPivot =
    NEGATIONS.has(word.stem) || CONDITIONS.has(word.stem) || BOUNDS.has(word.key) || word.kind === 'joint';
  return isPivot && !PARTICLES.has(word.stem) && keepsNext && keepsAny([at - 1]);
}

function dropsSpeaker({ source, at, word, next, keepsAny, keepsVerb }: Cut): boolean {
  // Being asked "to report how much" passes on no claim.
  if (!isReport(word) || (word.preposition === 'to' && next?.text === 'how')) return false;
  const { words, subjects } = source;
  const claim = next || !/^sa(?:id|ys?)$/.test(word.text) ? claimOf(source, at) : span(0, at);
  const speaker = subjects.get(at) ?? [];
  const hasSameSpeaker = (verb: number) =>
    isReport(words[verb] as Word) && subjects.get(verb)?.some((place) => speaker.includes(place));
  const keepsClaim = keepsVerb(span(0, words.length)) ? keepsVerb(claim) : keepsAny(claim);
  return keepsClaim && !keepsAny(span(0, at).filter(hasSameSpeaker));
}

/** "Found that", "the rumour that", "the study shows": whatever introduces a clause may be all that vouches for it. */
function dropsFrame({ source, at, word, next, keepsAny, keepsVerb }: Cut): boolean {
  const { words } = source;
  if (!next || !isNominal(next) || word.text === 'fact') return false;
  const verb = span(at + 1, words.length).find((later) => isMainVerb(words, later) && !words[later]?.preposition);
  if (verb === undefined || !keepsVerb([verb])) return false;
  if (next.link === 'that') return !keepsAny([words.slice(0, at).findLastIndex(isVerb)]);
  const runsOn = !words
    .slice(at + 1, verb + 1)
    .some((later) => later.afterPause || later.link || later.kind === 'joint');
  return isVerb(word) && !next.preposition && FINDINGS.has(word.stem) && runsOn;
}

function dropsOperator({ source, at, word, next, keepsAny, keepsVerb }: Cut): boolean {
  const isMereNoun =
    word.kind === 'noun' && !NEGATIONS.has(word.stem) && next?.link !== 'that' && next?.preposition !== 'to';
  if (!isOperator(word) || isMereNoun) return false;
  const reach = reachOf(source, at);
  return keepsVerb(reach) || (keepsAny([source.owners[at]]) && keepsAny(reach));
}

function dropsCondition({ source, at, word, keepsVerb }: Cut): boolean {
  const { words, owners } = source;
  if (!isCondition(words, at)) return false;
  if (word.text === 'whether') return keepsVerb(reachOf(source, at));
  const verbBefore = words.slice(0, at).findLastIndex(isVerb);
  const opensClause = verbBefore < 0 || word.link !== '';
  return keepsVerb(opensClause ? span(at, words.length) : [verbBefore, owners[at - 1], ...reachOf(source, at)]);
}

/** "The worst since 2008" and "the largest in Europe" are not simply the worst and the largest. */
function dropsRange({ source, at, word, keepsAny }: Cut): boolean {
  if (word.afterPause || (word.text !== 'since' && word.preposition !== 'in')) return false;
  const ranks = span(Math.max(0, at - 3), at).filter((before) => SUPERLATIVE.test(source.words[before]?.text ?? ''));
  return keepsAny(ranks) && !keepsAny(span(at, phraseEnd(source.words, at)));
}

/** "Former" before a title, "about" before a number, "two of" or "twice" before a whole. */
function dropsLimit({ source, at, word, next, keepsAny }: Cut): boolean {
  if (!next) return false;
  const isPartOf =
    next.preposition === 'of'
      ? word.kind === 'number' || LIMITERS.has(word.stem)
      : next.hasArticle && MULTIPLE.test(word.text);
  const limits =
    isPartOf || (LIMITERS.has(word.stem) && isAttached(next)) || (BOUNDS.has(word.key) && next.kind === 'number');
  return limits && keepsAny(span(at + 1, phraseEnd(source.words, at + 1)));
}

const LOSSES = [dropsSpeaker, dropsFrame, dropsPivot, dropsOperator, dropsCondition, dropsRange, dropsLimit];

/** A negation or hedge that is kept must still bear on the same words. */
function objectToShift(alignment: Alignment): Objection {
  const { source, places } = alignment;
  for (const { at, place, original } of pairsOf(alignment)) {
    const next = places[at + 1];
    if (!isOperator(original) || original.kind === 'noun' || next === undefined || next <= place + 1) continue;
    const skipsVerb = source.words.slice(place + 1, next).some(isVerb);
    if (skipsVerb || !reachOf(source, place).includes(next)) return `"${original.text}" belongs to other words`;
  }
  return undefined;
}

/** Nothing may be left out that denies, doubts, limits or attributes what is kept. */
export function objectToOmissions(alignment: Alignment): Objection {
  const { line, source, places } = alignment;
  const kept = new Set(places.filter((place) => place !== undefined));
  const keepsAny: Cut['keepsAny'] = (some) => some.some((place) => kept.has(place ?? -1));
  // The tagger misses verbs, so either side's word counts, and any word does in a line that seems to have none.
  const states = ({ word, original }: Pair) => isVerb(word) || isVerb(original) || !line.words.some(isVerb);
  const verbs = pairsOf(alignment).filter(states);
  const keepsVerb: Cut['keepsVerb'] = (some) => verbs.some(({ place }) => some.includes(place));
  for (const [at, word] of source.words.entries()) {
    if (kept.has(at)) continue;
    const cut = { source, at, word, next: source.words[at + 1], keepsAny, keepsVerb };
    const loss = LOSSES.find((drops) => drops(cut));
    if (loss) return loss === dropsSpeaker ? 'it leaves out who said so' : `it leaves out "${word.text}"`;
  }
  return objectToShift(alignment);
}
