import { nextPause, span, verbStart } from './grammar.ts';
import { CONDITIONS, SUBORDINATORS, SUPPOSITIONS, TIMES } from './lexicon.ts';
import { frameLength } from './speaker.ts';
import { isNominal, isReport, isVerb, opening, PLAIN, type Word } from './words.ts';

/** "On Monday, A did B" as "A did B on Monday". */
function openingLast(words: Word[], start = 0): Word[] | undefined {
  const first = words[start];
  const isBareTime =
    TIMES.has(first?.stem ?? '') &&
    !first?.isPossessive &&
    !!words[start + 1]?.isName &&
    !TIMES.has(words[start + 1]?.stem ?? '');
  const pause = isBareTime ? start + 1 : nextPause(words, start);
  const isWhen = TIMES.has(first?.stem ?? '') || /^(?:ago|later|earlier)$/.test(words[pause - 1]?.text ?? '');
  const isOpening = first && (first.preposition || SUBORDINATORS.has(first.stem) || isWhen || first.kind === 'joint');
  const verb = span(pause, words.length).find((at) => isVerb(words[at] as Word));
  // What follows "At issue is whether the founder," is still inside that clause, and "In the film," frames all the rest.
  const runsOn = words
    .slice(start, pause)
    .some(
      (word) => SUPPOSITIONS.has(word.stem) || (word !== first && (CONDITIONS.has(word.stem) || word.link === 'that')),
    );
  if (!isOpening || runsOn || verb === undefined) return undefined;
  const end = isReport(words[verb] as Word) && !SUBORDINATORS.has(first.stem) ? verb + 1 : nextPause(words, verb);
  return [
    ...words.slice(0, start),
    ...opening(words.slice(pause, end), { afterPause: false, link: first.link }),
    ...opening(words.slice(start, pause), { link: '' }),
    ...words.slice(end),
  ];
}

/** "B was bought by A" as "A bought B". With no doer named, "B was bought" as "bought B". */
function activeVoice(words: Word[]): Word[] | undefined {
  const verb = words.findIndex((word) => word.isPassive);
  const start = words.slice(0, verb).findLastIndex((word) => isVerb(word) || SUBORDINATORS.has(word.stem)) + 1;
  const opener = words[start - 1];
  const hasOpening = words[start]?.preposition || words[start]?.kind === 'joint';
  if (verb < 0 || hasOpening || (opener && isVerb(opener) && !isReport(opener))) return undefined;
  const own = verbStart(words, verb);
  const by = span(verb + 1, nextPause(words, verb)).find(
    (at) => words[at]?.preposition === 'by' || isVerb(words[at] as Word),
  );
  const hasDoer = by !== undefined && !isVerb(words[by] as Word) && words[by]?.kind !== 'number';
  const endsDoer = (word: Word) =>
    word.afterPause ||
    !isNominal(word) ||
    (word.preposition && word.preposition !== 'of' && !word.isName) ||
    TIMES.has(word.stem);
  const doerStart = hasDoer ? by : verb + 1;
  const doerEnd = hasDoer
    ? (span(by + 1, words.length).find((at) => endsDoer(words[at] as Word)) ?? words.length)
    : doerStart;
  return [
    ...words.slice(0, start),
    ...opening(words.slice(doerStart, doerEnd), { ...PLAIN, link: opener && isReport(opener) ? 'that' : '' }),
    ...opening([...words.slice(own, verb), { ...(words[verb] as Word), isPassive: false }], PLAIN),
    ...opening(words.slice(start, own), PLAIN),
    ...words.slice(verb + 1, doerStart),
    ...words.slice(doerEnd),
  ];
}

/** A sentence, and its other orders that mean the same. */
export function formsOf(words: Word[]): Word[][] {
  const reordered = openingLast(words) ?? openingLast(words, frameLength(words));
  return [words, reordered, activeVoice(reordered ?? words)].filter((form) => form !== undefined);
}
